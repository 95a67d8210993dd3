import { useMemo, useState } from 'react';

import { useBusiness } from '../../context/SessionContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { getCurrentMonth } from '../../utils/periods';
import { getReportDefinition } from './reportDefinitions';

const DEFAULT_TYPE = 'sales-by-dealer';

const addRank = (row, index) => ({ ...row, rank: index + 1 });

/** The filters, sort order and rows of a report. The route's params are the initial filters. */
export function useReport(params = {}) {
  const { currentDate } = useBusiness();
  const [type, setType] = useState(params.type ?? DEFAULT_TYPE);
  const [dealer, setDealer] = useState(params.dealer ?? null);
  const [chosenPeriod, setPeriod] = useState(params.from && { from: params.from, to: params.to });
  const [view, setView] = useState({});

  const definition = getReportDefinition(type, dealer);
  const period = chosenPeriod ?? getCurrentMonth(currentDate);
  const defaultSort = `-${definition.mainColumn.field}`;
  // A sort order and a column apply only to the report for which they were chosen.
  const { sort = defaultSort, detailColumn = definition.detailColumns[0] } =
    view.definition === definition ? view : {};
  const updateView = (changes) => setView({ definition, sort, detailColumn, ...changes });

  const isDefaultSort = sort === defaultSort;
  const filters = { ...period, dealer };
  const request = definition.buildRequest({ ...filters, sort: isDefaultSort ? null : sort });
  const list = usePagedQuery(request);
  // The totals and the chart stay on screen while another order loads.
  const defaultList = usePagedQuery(definition.buildRequest(filters));

  const isRanked = definition.isRanking && isDefaultSort && !dealer;
  const items = useMemo(
    () => (isRanked ? list.items?.map(addRank) : list.items),
    [isRanked, list.items],
  );

  return {
    type,
    setType,
    dealer,
    setDealer,
    period,
    setPeriod,
    definition,
    request,
    list: { ...list, items },
    summary: list.firstPage ?? defaultList.firstPage,
    sort,
    detailColumn,

    /** An order by the replaced column moves to `column`, so the sorted column is always shown. */
    setDetailColumn: (column) =>
      updateView({ detailColumn: column, sort: sort.replace(detailColumn.field, column.field) }),

    /** Names start from A and figures from the largest; a second call reverses the order. */
    toggleSort(field) {
      const [firstSort, secondSort] = field === 'name' ? ['name', '-name'] : [`-${field}`, field];
      updateView({ sort: sort === firstSort ? secondSort : firstSort });
    },
  };
}
