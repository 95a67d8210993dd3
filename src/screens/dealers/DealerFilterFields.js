import { PickerField } from '../../components/form/PickerField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { RegionPicker } from '../../components/sheet/RegionPicker';
import { DEALER_SORTS } from './dealerSorts';

export function DealerFilterFields({ form }) {
  return (
    <>
      <PickerField
        form={form}
        name="region"
        label="Region"
        emptyLabel="All regions"
        picker={RegionPicker}
      />
      <SelectField form={form} name="sort" label="Sort by" options={DEALER_SORTS} />
      <SwitchField form={form} name="overCreditLimit" label="Over credit limit" offValue={null} />
    </>
  );
}
