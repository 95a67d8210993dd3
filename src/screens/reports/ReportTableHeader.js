import { View } from 'react-native';

import { ChipRow } from '../../components/ChipRow';
import { Divider } from '../../components/Divider';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { FigureLine } from './FigureLine';
import { SortButton } from './SortButton';
import { TableLine } from './TableLine';

/** The choice of the middle column, the sortable headings and the totals. */
export function ReportTableHeader({ report, columns }) {
  const styles = useStyles();
  const { formatCount } = useNumberFormat();
  const { definition, summary, detailColumn } = report;
  const sortProps = { sort: report.sort, onPress: report.toggleSort };
  const columnOptions = definition.detailColumns.map((column) => ({
    label: column.label,
    values: { column },
  }));

  return (
    <>
      {columnOptions.length > 1 && (
        <View role="radiogroup" aria-label="Column" style={styles.columnChoice}>
          <ChipRow
            options={columnOptions}
            values={{ column: detailColumn }}
            onChange={({ column }) => report.setDetailColumn(column)}
          />
        </View>
      )}
      <TableLine
        name={<SortButton field="name" label={definition.nameLabel} {...sortProps} />}
        style={styles.headings}
      >
        <SortButton {...detailColumn} width={sizes.touchTarget} {...sortProps} />
        <SortButton {...columns.at(-1)} {...sortProps} />
      </TableLine>
      <Divider />
      <FigureLine
        testID="report-totals"
        title={`Total, ${formatCount(summary.rowCount, definition.noun)}`}
        columns={columns}
        figures={summary.totals}
        variant="title"
      />
      <Divider />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columnChoice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  headings: { backgroundColor: colors.tableHeader },
}));
