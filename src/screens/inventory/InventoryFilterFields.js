import { PickerField } from '../../components/form/PickerField';
import { ProductPicker } from '../../components/records/ProductPicker';
import { DealerPicker } from '../../components/sheet/DealerPicker';

export function InventoryFilterFields({ form }) {
  return (
    <>
      <PickerField
        form={form}
        name="dealer"
        label="Dealer"
        emptyLabel="All dealers"
        picker={DealerPicker}
      />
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
