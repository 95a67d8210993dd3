import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { UNPAID_STATUSES } from '../../utils/invoices';

export function CreditLimitCard({ dealer, onOpenStatement }) {
  const navigation = useNavigation();
  const { formatMoney } = useNumberFormat();
  const { unpaidBalance, creditLimit, overCreditLimit } = dealer;
  const openUnpaidInvoices = () =>
    navigation.push('InvoiceList', { dealer, status: UNPAID_STATUSES });

  return (
    <Card>
      <Row isSpread style={styles.heading}>
        <AppText variant="section" role="heading">
          Credit
        </AppText>
        <TextLink label="Statement" onPress={onOpenStatement} />
      </Row>
      <KeyValueRow
        label="Unpaid balance"
        value={formatMoney(unpaidBalance)}
        isNumeric
        onPress={Number(unpaidBalance) > 0 ? openUnpaidInvoices : undefined}
      />
      <KeyValueRow
        label="Credit limit"
        value={Number(creditLimit) > 0 ? formatMoney(creditLimit) : 'No credit'}
        isNumeric
      />
      <ProgressBar
        fraction={unpaidBalance / creditLimit}
        color={overCreditLimit ? 'chartAmber' : 'chartSlate'}
      />
    </Card>
  );
}

// The padding keeps the touch targets of the two links apart.
const styles = StyleSheet.create({ heading: { paddingBottom: spacing.md } });
