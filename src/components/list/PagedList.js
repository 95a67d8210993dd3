import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { useBusiness } from '../../context/SessionContext';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatRelativeDay } from '../../utils/dates';
import { QueryFallback } from '../QueryFallback';
import { ScrollBody } from '../screen/ScrollBody';
import { SkeletonRows } from '../SkeletonRows';
import { ListCell } from './ListCell';
import { NextPageStatus } from './NextPageStatus';

// New rows keep the scroll position, except at the very top, where they come into view.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.lg };

// The points of rows that are mounted beyond the visible ones.
const DRAW_DISTANCE = 250;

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

  if (!items?.length) {
    return (
      <ScrollBody>
        {header}
        {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollBody>
    );
  }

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
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderCell}
      ListHeaderComponent={<View style={header ? styles.header : styles.spacer}>{header}</View>}
      ListFooterComponent={<NextPageStatus query={query} />}
      drawDistance={DRAW_DISTANCE}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + sizes.floatingClearance }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  spacer: { height: spacing.lg },
});
