import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { SkeletonBlock } from '../../components/SkeletonBlock';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, typography } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { AgeingBar } from './AgeingBar';

/** `summary` is undefined while the list loads. */
export function OutstandingCard({ summary, dealer, onOpenPayments }) {
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormat();

  return (
    <Card>
      <Touchable
        role="link"
        accessibilityHint="Opens the outstanding receivables report"
        onPress={() => navigation.push('Report', { type: 'outstanding-receivables', dealer })}
        style={styles.summary}
      >
        <Column>
          <AppText variant="secondary">{joinDetails('Outstanding', dealer?.name)}</AppText>
          {summary ? (
            <Figure value={formatMoney(summary.outstandingTotal)} variant="headline" />
          ) : (
            <SkeletonBlock width="60%" height={typography.headline.lineHeight} />
          )}
        </Column>
        <AgeingBar summary={summary} />
      </Touchable>
      <ButtonRow>
        <Button
          label="Record payment"
          variant="tinted"
          isCompact
          needsConnection
          onPress={() => navigation.push('DealerPayment', { dealer })}
        />
        <Button label="Payments" variant="secondary" isCompact onPress={onOpenPayments} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, margin: -spacing.xs, padding: spacing.xs, borderRadius: radii.small },
});
