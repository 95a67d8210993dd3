import { useNavigation } from '@react-navigation/native';

import { adjustStock, getInventoryItem } from '../../api/inventory';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerField';
import { QuantityField } from '../../components/form/QuantityField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { useApiForm } from '../../hooks/useApiForm';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';
import { REASON_LABELS, REASONS_BY_DIRECTION } from './movementReasons';
import { StockFigures } from './StockFigures';

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
];

const NEW_ADJUSTMENT = {
  direction: 'add',
  qty: 1,
  reason: 'restock',
  counterpartDealer: null,
  note: '',
};

const convertToAdjustment = ({ direction, qty, reason, counterpartDealer, note }) => ({
  delta: qty && direction === 'remove' ? -qty : qty,
  reason,
  counterpartDealerId: reason === 'transfer' ? counterpartDealer?.id : undefined,
  note,
});

export function StockAdjustmentSheet({ item: initialItem, linksToHistory, onClose }) {
  const navigation = useNavigation();
  const { formatNumber } = useNumberFormat();
  const item = useApiQuery(getInventoryItem(initialItem.id)).data ?? initialItem;

  const form = useApiForm({
    getValues: () => NEW_ADJUSTMENT,
    buildRequest: (values) => adjustStock(item.id, convertToAdjustment(values)),
    fieldNames: { delta: 'qty' },
    successMessage: ({ qtyOnHand }) => `Stock adjusted: ${formatNumber(qtyOnHand)} on hand`,
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });
  const [direction, qty, reason] = form.watch(['direction', 'qty', 'reason']);
  const isAdding = direction === 'add';

  function selectFittingReason(newDirection) {
    const reasons = REASONS_BY_DIRECTION[newDirection];
    if (!reasons.includes(reason)) form.setValue('reason', reasons[0]);
    form.clearRejection();
  }

  function openHistory() {
    // A sheet with unsaved input stays mounted, so that it reappears on return.
    if (!form.isDirty) onClose();
    navigation.push('InventoryItem', { itemId: item.id });
  }

  return (
    <FormSheet
      form={form}
      title="Adjust stock"
      subtitle={joinDetails(item.productName, item.dealerName)}
      headerAction={linksToHistory && { label: 'History', onPress: openHistory }}
      submitLabel={`${isAdding ? 'Add' : 'Remove'} ${qty ? formatNumber(qty) : 'stock'}`}
      onClose={onClose}
    >
      <StockFigures item={item} />
      <SegmentedField
        form={form}
        name="direction"
        label="Add or remove"
        isLabelHidden
        options={DIRECTION_OPTIONS}
        onChange={selectFittingReason}
      />
      <QuantityField form={form} name="qty" label="Quantity" minimum={1} />
      <SelectField
        form={form}
        name="reason"
        label="Reason"
        options={REASONS_BY_DIRECTION[direction].map((value) => ({
          value,
          label: REASON_LABELS[value],
        }))}
      />
      {reason === 'transfer' && (
        <PickerField
          form={form}
          name="counterpartDealer"
          label={isAdding ? 'From' : 'To'}
          hint="Head office or another dealer"
          emptyLabel="Head office"
          picker={DealerPicker}
        />
      )}
      <TextField form={form} name="note" label="Note" hint="Optional" enterKeyHint="done" />
    </FormSheet>
  );
}
