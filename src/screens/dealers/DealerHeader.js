import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { callPhone } from '../../utils/contactLinks';
import { joinDetails } from '../../utils/text';

/** Scrolls with the content of each tab, whose gutter it covers. `children` is the tab bar. */
export function DealerHeader({ dealer, actions, children }) {
  const styles = useStyles();
  const { formatMoney } = useNumberFormat();

  return (
    <Column gap="xs" style={styles.panel}>
      <Column gap="md" style={styles.profile}>
        <Row gap="md">
          <Avatar name={dealer.name} isMuted={dealer.status === 'suspended'} size="largeAvatar" />
          <Column isFlexible>
            <AppText variant="figure" role="heading">
              {dealer.name}
            </AppText>
            <AppText variant="secondary">
              {joinDetails(dealer.code, dealer.city, dealer.region)}
            </AppText>
          </Column>
        </Row>
        <Row isWrapping>
          <StatusBadge status={dealer.status} />
          {dealer.overCreditLimit && (
            <Badge
              label={`Over credit limit by ${formatMoney(dealer.overCreditLimitBy)}`}
              tone="amber"
              icon={TriangleAlert}
            />
          )}
        </Row>
        <ButtonRow>
          <Button
            label="Call"
            icon={Phone}
            variant="secondary"
            isCompact
            onPress={() => callPhone(dealer.phone)}
          />
          <Button {...actions.notify} variant="secondary" isCompact />
          <Button {...actions.toggleStatus} variant="secondary" isCompact />
        </ButtonRow>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginBottom: spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  profile: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
}));
