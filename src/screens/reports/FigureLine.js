import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { sizes, spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { TableLine } from './TableLine';

const MISSING_FIGURE = '—';

/** A name beside the `columns` of `figures`, which is a row or the totals. */
export function FigureLine({ title, subtitle, columns, figures, variant = 'body', testID }) {
  const formatters = useNumberFormat();
  const { fontScale } = useWindowDimensions();
  const name = (
    <>
      <AppText variant={variant} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle && <AppText variant="caption">{subtitle}</AppText>}
    </>
  );

  function renderFigure({ field, label, formatter, width }) {
    const value = figures[field] ?? null;
    const text = value === null ? MISSING_FIGURE : formatters[formatter](value);
    return (
      <AppText
        key={field}
        accessibilityLabel={`${label}: ${text}`}
        variant={variant}
        align="right"
        isNumeric
        style={{ minWidth: width }}
      >
        {text}
      </AppText>
    );
  }

  return (
    <TableLine
      testID={testID}
      name={name}
      nameWidth={sizes.tableNameColumn * fontScale}
      style={styles.line}
    >
      {columns.map(renderFigure)}
    </TableLine>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.md } });
