import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { Column } from '../Column';
import { KeyValueRow } from '../KeyValueRow';

/** The last row of a RowCard of lines. An undefined amount, not yet previewed, shows a dash. */
export function TotalsRows({ subtotal, taxTotal, total }) {
  const { formatMoney } = useNumberFormat();
  const formatAmount = (amount) => (amount === undefined ? '—' : formatMoney(amount));

  return (
    <Column gap="xs" style={styles.totals}>
      <KeyValueRow label="Subtotal" value={formatAmount(subtotal)} isNumeric />
      <KeyValueRow label="Tax" value={formatAmount(taxTotal)} isNumeric />
      <KeyValueRow label="Total" value={formatAmount(total)} isNumeric isStrong />
    </Column>
  );
}

const styles = StyleSheet.create({ totals: { padding: spacing.lg } });
