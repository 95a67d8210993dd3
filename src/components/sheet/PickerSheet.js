import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { Button } from '../Button';
import { Column } from '../Column';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { QueryFallback } from '../QueryFallback';
import { RecordRow } from '../RecordRow';
import { SkeletonRows } from '../SkeletonRows';
import { StateMessage } from '../StateMessage';
import { PickerSearchField } from './PickerSearchField';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

const VISIBLE_OPTION_COUNT = 14;

/**
 * A tall sheet of searchable options, each with `id`, `isSelected` and the props of a RecordRow.
 * `options` is undefined until `query` has data.
 */
export function PickerSheet({
  title,
  query,
  options,
  searchText,
  onSearchTextChange,
  searchPlaceholder = 'Search',
  emptyMessage,
  headerAction,
  createAction,
  onEndReached,
  onClose,
}) {
  const insets = useSafeAreaInsets();

  function renderOption({ item: { id, isSelected, trailing, ...rowProps } }) {
    return (
      <RecordRow
        {...rowProps}
        aria-selected={isSelected}
        trailing={isSelected ? <Icon source={Check} color="link" /> : trailing}
        style={styles.option}
      />
    );
  }

  const emptyState = options ? (
    <StateMessage
      icon={SearchX}
      title={searchText ? 'No matches' : 'Nothing to choose yet'}
      message={searchText ? undefined : emptyMessage}
      isCompact
    />
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonRows rowCount={5} />} isCompact />
  );

  return (
    <Sheet label={title} onClose={onClose} isTall>
      <Column gap="md" style={styles.header}>
        <SheetHeader title={title} action={headerAction} />
        <PickerSearchField
          placeholder={searchPlaceholder}
          initialText={searchText}
          onChangeText={onSearchTextChange}
        />
        {createAction && <Button variant="tinted" icon={Plus} isCompact {...createAction} />}
      </Column>
      <BottomSheetFlatList
        data={options}
        initialNumToRender={VISIBLE_OPTION_COUNT}
        keyExtractor={(option) => option.id}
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
  header: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  option: { minHeight: sizes.header },
});
