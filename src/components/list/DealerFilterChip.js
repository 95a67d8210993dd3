import { useState } from 'react';

import { Chip } from '../Chip';
import { DealerPicker } from '../sheet/DealerPicker';

/** `dealer` is `{ id, name }`, or null for all dealers. */
export function DealerFilterChip({ dealer, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDealer(selectedDealer) {
    setIsOpen(false);
    onChange(selectedDealer);
  }

  return (
    <>
      <Chip
        label={dealer?.name ?? 'All dealers'}
        isSelected={Boolean(dealer)}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DealerPicker
          selectedIds={[dealer?.id]}
          headerAction={dealer && { label: 'Clear', onPress: () => selectDealer(null) }}
          onSelect={selectDealer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
