import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';

function RowContent({ row: Row, item, rowProps }) {
  return <Row item={item} {...rowProps} />;
}

// A refetch that inserts a record gives every later one a new identity, so compare by value.
const MemoizedRow = memo(
  RowContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

/** One row as a slice of its card, under its section's title if it starts one. */
export function ListCell({ sectionTitle, tableHeader, isFirst, isLast, ...contentProps }) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      {sectionTitle && (
        <AppText variant="label" color="textSecondary" role="heading" style={styles.sectionTitle}>
          {sectionTitle}
        </AppText>
      )}
      <View style={[styles.slice, isFirst && styles.first, isLast ? styles.last : styles.divided]}>
        {tableHeader}
        <MemoizedRow {...contentProps} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { paddingHorizontal: spacing.lg },
  sectionTitle: { paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  slice: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divided: { borderBottomWidth: sizes.border, borderBottomColor: colors.divider },
}));
