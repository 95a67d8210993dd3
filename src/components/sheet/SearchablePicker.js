import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { loadNextPage, usePagedQuery } from '../../hooks/usePagedQuery';
import { PickerSheet } from './PickerSheet';

/**
 * Chooses a record from a list that pages from the server. Other props go to PickerSheet.
 *
 * @param {object} props
 * @param {(filters: object) => import('../../api/requests').ApiRequest} props.buildRequest
 * @param {object} [props.filters]
 * @param {(searchText: string, records?: object[]) => object} [props.getCreateAction] Returns a
 *   Button's props.
 */
export function SearchablePicker({ buildRequest, filters, getCreateAction, ...sheetProps }) {
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim());
  const { query, items } = usePagedQuery(buildRequest({ ...filters, q }));

  return (
    <PickerSheet
      query={query}
      items={items}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      createAction={getCreateAction?.(searchText.trim(), items)}
      onEndReached={() => loadNextPage(query)}
      {...sheetProps}
    />
  );
}
