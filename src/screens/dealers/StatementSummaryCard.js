import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { KeyValueRow } from '../../components/KeyValueRow';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDayRange } from '../../utils/dates';

export function StatementSummaryCard({ statement: { from, to, openingBalance, closingBalance } }) {
  const { formatMoney } = useNumberFormat();
  return (
    <Card gap="sm">
      <AppText variant="secondary">{formatDayRange(from, to)}</AppText>
      <KeyValueRow label="Opening balance" value={formatMoney(openingBalance)} isNumeric />
      <KeyValueRow label="Closing balance" value={formatMoney(closingBalance)} isNumeric isStrong />
    </Card>
  );
}
