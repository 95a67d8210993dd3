import { useRoute } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery } from './usePagedQuery';

/**
 * The search text, filters and pages of a list screen. The route's params are the initial filters,
 * and `q` among them the initial search text.
 *
 * @param {(filters: object) => import('../api/requests').ApiRequest} buildRequest
 * @param {object} defaultFilters Every filter, with the value that does not narrow the list.
 * @param {object} [options]
 * @param {object} [options.defaultView] Parameters that clearing the filters keeps, such as `sort`.
 * @param {string} [options.chipFilterName] The filter that chips set and the Filter sheet does not.
 */
export function useFilteredList(
  buildRequest,
  defaultFilters,
  { defaultView, chipFilterName } = {},
) {
  const { params } = useRoute();
  const [filters, setFilters] = useState({ ...defaultFilters, ...defaultView, ...params });
  const [searchText, setSearchText] = useState(params?.q ?? '');
  const q = useDebouncedValue(searchText.trim());
  const request = buildRequest({ ...filters, q });
  const activeFilterNames = Object.keys(defaultFilters).filter(
    (name) => hashKey([filters[name]]) !== hashKey([defaultFilters[name]]),
  );
  const hasFilters = activeFilterNames.length > 0;
  const updateFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  return {
    ...usePagedQuery(request),
    request,
    filters,
    defaultFilters,
    updateFilters,
    searchText,
    setSearchText,
    sheetFilterCount: activeFilterNames.filter((name) => name !== chipFilterName).length,
    hasFilters,
    isFiltered: hasFilters || q !== '' || searchText !== '',
    clearFilters() {
      updateFilters(defaultFilters);
      setSearchText('');
    },
  };
}
