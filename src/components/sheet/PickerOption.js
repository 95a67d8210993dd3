import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { Icon } from '../Icon';
import { RecordRow } from '../RecordRow';

/** Memoized, so that typing in the picker's search field renders no option. */
export const PickerOption = memo(function PickerOption({
  item,
  describeItem,
  isSelected,
  onPress,
}) {
  const { trailing, ...rowProps } = describeItem(item);
  return (
    <RecordRow
      {...rowProps}
      aria-selected={isSelected}
      trailing={isSelected ? <Icon source={Check} color="link" /> : trailing}
      style={styles.option}
      onPress={() => onPress(item)}
    />
  );
});

const styles = StyleSheet.create({ option: { minHeight: sizes.header } });
