import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { AmountField } from '../../components/form/AmountField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { QuantityField } from '../../components/form/QuantityField';
import { IconButton } from '../../components/IconButton';
import { RecordRow } from '../../components/RecordRow';
import { StockLabel } from '../../components/records/StockLabel';
import { Row } from '../../components/Row';
import { sizes, spacing } from '../../constants/theme';
import { useField } from '../../hooks/useField';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';

/**
 * `unitPrice`, `lineTotal`, `qtyOnHand` and `isShort` come from the preview. Every prop is a
 * primitive or keeps its identity, so that typing in one line renders no other.
 */
export const OrderLineFields = memo(function OrderLineFields({
  form,
  index,
  product,
  unitPrice = product.unitPrice,
  lineTotal,
  qtyOnHand,
  isShort,
  onRemove,
}) {
  const { decimalSeparator, formatMoney, formatPercentage } = useNumberFormat();
  const { error, viewRef } = useField(form, `lines.${index}.product`);
  const [isPriceShown, setIsPriceShown] = useState(false);

  return (
    <Column gap="md" style={styles.line}>
      <FieldFrame ref={viewRef} error={error}>
        <RecordRow
          title={product.name}
          subtitle={joinDetails(
            `${formatMoney(unitPrice)} each`,
            `${formatPercentage(product.taxRatePct)} tax`,
          )}
          value={lineTotal && formatMoney(lineTotal)}
          trailing={lineTotal && <StockLabel qtyOnHand={qtyOnHand} isShort={isShort} />}
          lineCount={2}
          style={styles.summary}
        />
      </FieldFrame>
      <Row gap="xs" isWrapping style={styles.controls}>
        <Column style={styles.quantity}>
          <QuantityField
            form={form}
            name={`lines.${index}.qty`}
            accessibleName={`Quantity of ${product.name}`}
            minimum={1}
          />
        </Column>
        <Row gap="xxs">
          {!isPriceShown && (
            <Button
              label="Edit price"
              aria-label={`Edit price of ${product.name}`}
              variant="text"
              isCompact
              onPress={() => setIsPriceShown(true)}
            />
          )}
          <IconButton
            icon={Trash}
            label={`Remove ${product.name}`}
            color="textSecondary"
            onPress={() => onRemove(index)}
            style={styles.remove}
          />
        </Row>
      </Row>
      {isPriceShown && (
        <AmountField
          form={form}
          name={`lines.${index}.unitPrice`}
          label="Unit price"
          aria-label={`Unit price of ${product.name}`}
          hint={`Was ${formatMoney(product.unitPrice)}`}
          placeholder={product.unitPrice.replace('.', decimalSeparator)}
          autoFocus
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  line: { padding: spacing.lg },
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  controls: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  remove: { height: sizes.control },
  quantity: { flexGrow: 1, flexBasis: sizes.stepper },
});
