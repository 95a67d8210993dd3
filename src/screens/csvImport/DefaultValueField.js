import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { PickerField } from '../../components/form/PickerField';
import { QuantityField } from '../../components/form/QuantityField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { STATUSES } from '../../constants/statuses';

const UNSET_OPTION = { value: null, label: 'Not set' };
const BOOLEAN_OPTIONS = [
  UNSET_OPTION,
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const buildChoiceOption = (value) => ({ value, label: STATUSES[value]?.label ?? value });

/** The input for the one value that new rows get for `field`, chosen by its `kind`. */
export function DefaultValueField({ form, field }) {
  const props = { form, name: `defaultValues.${field.name}`, label: `${field.label} for new rows` };

  if (field.name === 'dealerCode') {
    return <PickerField {...props} label="Dealer for all rows" picker={DealerPicker} />;
  }
  switch (field.kind) {
    case 'amount':
      return <AmountField {...props} />;
    case 'percentage':
      return <AmountField {...props} unit="%" />;
    case 'integer':
      return <QuantityField {...props} />;
    case 'date':
      return <DateField {...props} emptyLabel={UNSET_OPTION.label} />;
    case 'boolean':
      return <SelectField {...props} options={BOOLEAN_OPTIONS} />;
    case 'choice':
      return (
        <SelectField {...props} options={[UNSET_OPTION, ...field.choices.map(buildChoiceOption)]} />
      );
    default:
      return <TextField {...props} kind="name" />;
  }
}
