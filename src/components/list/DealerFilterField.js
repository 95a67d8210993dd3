import { PickerField } from '../form/PickerField';
import { DealerPicker } from '../sheet/DealerPicker';

/** The `dealer` filter of a Filter sheet. */
export function DealerFilterField({ form }) {
  return (
    <PickerField
      form={form}
      name="dealer"
      label="Dealer"
      emptyLabel="All dealers"
      picker={DealerPicker}
    />
  );
}
