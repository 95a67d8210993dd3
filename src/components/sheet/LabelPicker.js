import { useState } from 'react';

import { useApiQuery } from '../../hooks/useApiQuery';
import { PickerSheet } from './PickerSheet';

const describeLabel = (label) => ({ title: label });

/** Chooses one of the labels in use, such as a region, or with `canAdd` a new one. */
export function LabelPicker({ request, canAdd, ...sheetProps }) {
  const [searchText, setSearchText] = useState('');
  const query = useApiQuery(request);
  const typedLabel = searchText.trim();
  const typedKey = typedLabel.toLowerCase();
  const matches = query.data?.items.filter((label) => label.toLowerCase().includes(typedKey));
  const isNewLabel = typedKey !== '' && !matches?.some((label) => label.toLowerCase() === typedKey);

  function addLabel() {
    sheetProps.onClose();
    sheetProps.onSelect(typedLabel);
  }

  return (
    <PickerSheet
      query={query}
      items={matches}
      describeItem={describeLabel}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      searchPlaceholder={canAdd ? 'Search or add' : 'Search'}
      emptyMessage={canAdd ? 'Type a name above to add the first one.' : undefined}
      createAction={canAdd && isNewLabel && { label: `Add “${typedLabel}”`, onPress: addLabel }}
      {...sheetProps}
    />
  );
}
