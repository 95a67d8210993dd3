import { PickerField } from '../../components/form/PickerField';
import { DealerFilterField } from '../../components/list/DealerFilterField';
import { ProductPicker } from '../../components/records/ProductPicker';

export function InventoryFilterFields({ form }) {
  return (
    <>
      <DealerFilterField form={form} />
      <PickerField
        form={form}
        name="product"
        label="Product"
        emptyLabel="All products"
        picker={ProductPicker}
      />
    </>
  );
}
