import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { CheckboxIcon } from '../CheckboxIcon';
import { Icon } from '../Icon';
import { RecordRow } from '../RecordRow';

/** Memoized, so that typing in the picker's search field renders no option. */
export const PickerOption = memo(function PickerOption({
  item,
  describeItem,
  isSelected,
  isMultiple,
  onPress,
}) {
  const selectionProps = isMultiple
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        leading: <CheckboxIcon isChecked={isSelected} />,
      }
    : {
        'aria-selected': isSelected,
        ...(isSelected && { trailing: <Icon source={Check} color="link" /> }),
      };

  return (
    <RecordRow
      {...describeItem(item)}
      {...selectionProps}
      style={styles.option}
      onPress={() => onPress(item)}
    />
  );
});

const styles = StyleSheet.create({ option: { minHeight: sizes.header } });
