import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Button } from '../Button';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { QueryFallback } from '../QueryFallback';
import { SkeletonRows } from '../SkeletonRows';
import { StateMessage } from '../StateMessage';
import { PickerOption } from './PickerOption';
import { PickerSearchField } from './PickerSearchField';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

const VISIBLE_OPTION_COUNT = 14;

/** An item is a record or a label. */
const getItemId = (item) => item.id ?? item;

/**
 * A tall sheet of searchable options.
 *
 * @param {object} props
 * @param {Array<object | string>} [props.items] Undefined until `query` has data.
 * @param {(item: object | string) => object} props.describeItem Returns the props of its RecordRow.
 * @param {string[]} [props.selectedIds]
 * @param {boolean} [props.isMultiple] Stays open after a choice, until Done.
 */
export function PickerSheet({
  title,
  query,
  items,
  describeItem,
  selectedIds = [],
  isMultiple,
  searchText,
  onSearchTextChange,
  searchPlaceholder = 'Search',
  emptyMessage,
  headerAction,
  createAction,
  onEndReached,
  onSelect,
  onClose,
}) {
  const insets = useSafeAreaInsets();
  const doneLabel = selectedIds.length > 0 ? `Done (${selectedIds.length})` : 'Done';

  const selectItem = useCallback(
    (item) => {
      if (!isMultiple) onClose();
      onSelect(item);
    },
    [isMultiple, onClose, onSelect],
  );

  const renderOption = ({ item }) => (
    <PickerOption
      item={item}
      describeItem={describeItem}
      isSelected={selectedIds.includes(getItemId(item))}
      isMultiple={isMultiple}
      onPress={selectItem}
    />
  );

  const emptyState = items ? (
    <StateMessage
      icon={SearchX}
      title={searchText ? 'No matches' : 'Nothing to choose yet'}
      message={searchText ? 'Check the spelling, or try part of a name.' : emptyMessage}
      isCompact
    />
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRows rowCount={5} />} isCompact />
  );

  return (
    <Sheet label={title} onClose={onClose} isTall>
      <Column gap="md" style={styles.header}>
        <SheetHeader
          title={title}
          action={isMultiple ? { label: doneLabel, onPress: onClose } : headerAction}
        />
        <PickerSearchField
          placeholder={searchPlaceholder}
          initialText={searchText}
          onChangeText={onSearchTextChange}
        />
        {createAction && <Button variant="tinted" icon={Plus} isCompact {...createAction} />}
      </Column>
      <BottomSheetFlatList
        data={items}
        initialNumToRender={VISIBLE_OPTION_COUNT}
        keyExtractor={getItemId}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyState}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
