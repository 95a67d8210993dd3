import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useBusiness } from '../context/SessionContext';
import { useFormFields } from '../hooks/useFormFields';
import { shiftDay } from '../utils/dates';
import { listPeriodPresets } from '../utils/periods';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Divider } from './Divider';
import { DateField } from './form/DateField';
import { FieldRow } from './form/FieldRow';
import { PeriodPresetChips } from './PeriodPresetChips';
import { Sheet } from './sheet/Sheet';
import { SheetBody } from './sheet/SheetBody';
import { SheetHeader } from './sheet/SheetHeader';

/**
 * Chooses a preset or a custom range up to today, and closes itself. `period` and the argument of
 * `onSelect` are `{ from, to }`. `maxDayCount` limits the length of a custom range.
 */
export function PeriodSheet({ period, maxDayCount, headerAction, onSelect, onClose }) {
  const { currentDate } = useBusiness();
  const form = useFormFields({ from: period.from, to: period.to });
  const { from, to } = useWatch({ control: form.control });
  const { setValue } = form;
  const limitDay = maxDayCount ? shiftDay(from, maxDayCount - 1) : currentDate;
  const latestEndDay = limitDay < currentDate ? limitDay : currentDate;

  // The end follows the start, so the range is always valid.
  useEffect(() => {
    if (to < from || to > latestEndDay) setValue('to', latestEndDay);
  }, [from, to, latestEndDay, setValue]);

  function selectPeriod(selectedPeriod) {
    onClose();
    onSelect(selectedPeriod);
  }

  return (
    <Sheet label="Period" onClose={onClose}>
      <SheetBody>
        <SheetHeader title="Period" action={headerAction} />
        <PeriodPresetChips
          presets={listPeriodPresets(currentDate)}
          period={{ from, to }}
          onSelect={selectPeriod}
        />
        <Divider />
        <Column>
          <AppText variant="section" role="heading">
            Custom range
          </AppText>
          {maxDayCount && <AppText variant="secondary">At most {maxDayCount} days</AppText>}
        </Column>
        <FieldRow>
          <DateField form={form} name="from" label="From" maximum={currentDate} />
          <DateField form={form} name="to" label="To" minimum={from} maximum={latestEndDay} />
        </FieldRow>
        <Button label="Show this range" onPress={() => selectPeriod({ from, to })} />
      </SheetBody>
    </Sheet>
  );
}
