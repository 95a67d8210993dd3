import { useWindowDimensions } from 'react-native';

import { sizes } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** Returns the figure columns on screen, each with a `width` that fits its largest value. */
export function useTableColumns({ definition, detailColumn, summary, list }) {
  const formatters = useNumberFormat();
  const { fontScale } = useWindowDimensions();

  function addWidth(column) {
    // No figure is negative, so a column's total is its largest value.
    const largestValue =
      summary?.totals[column.field] ??
      (list.items ?? []).reduce((largest, row) => Math.max(largest, row[column.field]), 0);
    const characterCount = formatters[column.formatter](largestValue).length;
    const width = Math.max(characterCount * sizes.tableDigit, sizes.tableFigureColumn);
    return { ...column, width: Math.ceil(width * fontScale) };
  }

  return [detailColumn, definition.mainColumn].map(addWidth);
}
