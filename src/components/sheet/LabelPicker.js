import { useState } from 'react';

import { useApiQuery } from '../../hooks/useApiQuery';
import { PickerSheet } from './PickerSheet';

/** Chooses one of the labels in use, such as a region, or with `canAdd` a new one. */
export function LabelPicker({ request, selectedIds, canAdd, onSelect, onClose, ...sheetProps }) {
  const [searchText, setSearchText] = useState('');
  const query = useApiQuery(request);
  const typedLabel = searchText.trim();
  const typedKey = typedLabel.toLowerCase();
  const matches = query.data?.items.filter((label) => label.toLowerCase().includes(typedKey));
  const isNewLabel = typedKey !== '' && !matches?.some((label) => label.toLowerCase() === typedKey);

  function selectLabel(label) {
    onClose();
    onSelect(label);
  }

  return (
    <PickerSheet
      query={query}
      options={matches?.map((label) => ({
        id: label,
        title: label,
        isSelected: selectedIds.includes(label),
        onPress: () => selectLabel(label),
      }))}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      searchPlaceholder={canAdd ? 'Search or add' : 'Search'}
      emptyMessage={canAdd ? 'Type a name above to add the first one.' : undefined}
      createAction={
        canAdd &&
        isNewLabel && { label: `Add “${typedLabel}”`, onPress: () => selectLabel(typedLabel) }
      }
      onClose={onClose}
      {...sheetProps}
    />
  );
}
