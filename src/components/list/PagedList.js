import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useBusiness } from '../../context/SessionContext';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatRelativeDay } from '../../utils/dates';
import { QueryFallback } from '../QueryFallback';
import { SkeletonRows } from '../SkeletonRows';
import { ListCell } from './ListCell';
import { NextPageStatus } from './NextPageStatus';

// New rows keep the scroll position, except at the very top, where they come into view.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.lg };

// The points of rows that are mounted beyond the visible ones.
const DRAW_DISTANCE = 250;

const NO_ITEMS = [];

/**
 * A virtualized list in a card, with its loading, error, offline and empty states.
 *
 * @param {object} props
 * @param {object} props.list The result of `usePagedQuery` or `useFilteredList`.
 * @param {React.ComponentType} props.row Gets `item` and `rowProps`.
 * @param {object} [props.rowProps] Compared by value; its functions must keep their identity.
 * @param {React.ReactNode} [props.header] Scrolls with the rows.
 * @param {React.ReactNode} [props.tableHeader] The first slice of the card.
 * @param {(item: object) => string} [props.getSectionDay] Each day has its own titled card.
 * @param {React.ReactNode} props.emptyState
 */
export function PagedList({
  list: { query, items, filterKey },
  row,
  rowProps,
  header,
  tableHeader,
  getSectionDay,
  getItemKey = (item) => item.id,
  emptyState,
  skeleton = <SkeletonRows />,
}) {
  const insets = useSafeAreaInsets();
  const { currentDate } = useBusiness();
  const refreshControl = useRefreshControl();
  const bottomSpace = items?.length ? sizes.floatingClearance : spacing.lg;
  const emptyContent = items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />;

  function renderCell({ item, index }) {
    const day = getSectionDay?.(item);
    const isBoundary = (neighbour) => !neighbour || getSectionDay?.(neighbour) !== day;
    const isFirst = isBoundary(items[index - 1]);
    return (
      <ListCell
        item={item}
        row={row}
        rowProps={rowProps}
        sectionTitle={isFirst && day ? formatRelativeDay(day, currentDate) : undefined}
        tableHeader={index === 0 ? tableHeader : undefined}
        isFirst={isFirst}
        isLast={isBoundary(items[index + 1])}
      />
    );
  }

  return (
    <FlashList
      key={filterKey}
      data={items ?? NO_ITEMS}
      keyExtractor={getItemKey}
      renderItem={renderCell}
      ListHeaderComponent={<View style={header ? styles.header : styles.spacer}>{header}</View>}
      ListEmptyComponent={<View style={styles.empty}>{emptyContent}</View>}
      ListFooterComponent={<NextPageStatus query={query} />}
      drawDistance={DRAW_DISTANCE}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + bottomSpace }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  empty: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  spacer: { height: spacing.lg },
});
