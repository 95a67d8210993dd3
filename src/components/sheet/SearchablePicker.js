import { useState } from 'react';

import { loadNextPage, usePagedQuery } from '../../hooks/useApiQuery';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { PickerSheet } from './PickerSheet';

/**
 * Chooses a record from a list that pages from the server. Other props go to PickerSheet.
 *
 * @param {object} props
 * @param {(filters: object) => import('../../api/requests').ApiRequest} props.buildRequest
 * @param {object} [props.filters]
 * @param {(record: object) => object} props.describeRecord Returns the props of its RecordRow.
 * @param {string[]} [props.selectedIds]
 * @param {boolean} [props.isMultiple] Stays open after a choice, until Done.
 * @param {(searchText: string, records?: object[]) => object} [props.getCreateAction] Returns a
 *   Button's props.
 */
export function SearchablePicker({
  buildRequest,
  filters,
  describeRecord,
  selectedIds = [],
  isMultiple,
  getCreateAction,
  onSelect,
  onClose,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const { query, items } = usePagedQuery(buildRequest({ ...filters, q }));

  const options = items?.map((record) => ({
    id: record.id,
    ...describeRecord(record),
    isSelected: selectedIds.includes(record.id),
    onPress() {
      if (!isMultiple) onClose();
      onSelect(record);
    },
  }));

  return (
    <PickerSheet
      query={query}
      options={options}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      createAction={getCreateAction?.(searchText.trim(), items)}
      onEndReached={() => loadNextPage(query)}
      onClose={onClose}
      {...sheetProps}
      {...(isMultiple && { headerAction: { label: 'Done', onPress: onClose } })}
    />
  );
}
