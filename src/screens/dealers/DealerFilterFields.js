import { listRegions } from '../../api/dealers';
import { PickerField } from '../../components/form/PickerField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { LabelPicker } from '../../components/sheet/LabelPicker';
import { DEALER_SORTS } from './dealerSorts';

export function DealerFilterFields({ form }) {
  return (
    <>
      <PickerField
        form={form}
        name="region"
        label="Region"
        emptyLabel="All regions"
        picker={LabelPicker}
        title="Choose a region"
        request={listRegions()}
      />
      <SelectField form={form} name="sort" label="Sort by" options={DEALER_SORTS} />
      <SwitchField form={form} name="overCreditLimit" label="Over credit limit" offValue={null} />
    </>
  );
}
