import { useState } from 'react';

import { useBusiness } from '../context/SessionContext';
import { formatPeriod } from '../utils/periods';
import { Chip } from './Chip';
import { PeriodSheet } from './PeriodSheet';

/** `period` is `{ from, to }`. With `onClear`, the chip is a filter and `period` may be null. */
export function PeriodChip({ period, onChange, onClear }) {
  const { currentDate } = useBusiness();
  const [isOpen, setIsOpen] = useState(false);
  const isFiltering = Boolean(period && onClear);

  function clearPeriod() {
    setIsOpen(false);
    onClear();
  }

  return (
    <>
      <Chip
        label={period ? formatPeriod(period, currentDate) : 'Any date'}
        isSelected={isFiltering}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodSheet
          period={period ?? { from: currentDate, to: currentDate }}
          headerAction={isFiltering && { label: 'Clear', onPress: clearPeriod }}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
