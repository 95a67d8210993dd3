import { useWatch } from 'react-hook-form';

import { useBusiness } from '../../context/SessionContext';
import { listFilterPresets } from '../../utils/periods';
import { Column } from '../Column';
import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';
import { PeriodPresetChips } from '../PeriodPresetChips';

/**
 * The `from` and `to` filters of a Filter sheet, with their presets. Each limits the other.
 * `dateLabel` names the date that they apply to, such as "Issued".
 */
export function DateFilterFields({ form, dateLabel }) {
  const { currentDate } = useBusiness();
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });

  function selectPeriod(period) {
    form.setValue('from', period.from);
    form.setValue('to', period.to);
  }

  return (
    <Column gap="sm">
      <FieldRow>
        <DateField
          form={form}
          name="from"
          label={`${dateLabel} from`}
          emptyLabel="Any date"
          maximum={to}
        />
        <DateField
          form={form}
          name="to"
          label={`${dateLabel} until`}
          emptyLabel="Any date"
          minimum={from}
        />
      </FieldRow>
      <PeriodPresetChips
        presets={listFilterPresets(currentDate)}
        period={{ from, to }}
        onSelect={selectPeriod}
      />
    </Column>
  );
}
