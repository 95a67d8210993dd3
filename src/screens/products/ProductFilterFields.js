import { PickerField } from '../../components/form/PickerField';
import { BrandPicker } from './BrandPicker';
import { CategoryPicker } from './CategoryPicker';

export function ProductFilterFields({ form }) {
  return (
    <>
      <PickerField
        form={form}
        name="brand"
        label="Brand"
        emptyLabel="All brands"
        picker={BrandPicker}
      />
      <PickerField
        form={form}
        name="category"
        label="Category"
        emptyLabel="All categories"
        picker={CategoryPicker}
      />
    </>
  );
}
