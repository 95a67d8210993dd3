import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { opacities } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { Sheet } from '../sheet/Sheet';
import { SheetBody } from '../sheet/SheetBody';
import { SheetHeader } from '../sheet/SheetHeader';
import { PickerButton } from './PickerButton';

/**
 * The platform's picker for a short list of `{ value, label }`: a wheel in a sheet on iOS, and
 * elsewhere a dropdown that lies invisibly over the button. `value` is always one of `options`.
 */
export function Select({ label, options, value, onChange, hasError }) {
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const buttonProps = { label, text: options[selectedIndex]?.label, hasError };
  const closeWheel = () => setIsWheelOpen(false);

  // The native pickers accept only strings and numbers as values.
  const renderPicker = (pickerProps) => (
    <Picker
      accessibilityLabel={label}
      selectedValue={String(selectedIndex)}
      onValueChange={(index) => onChange(options[index].value)}
      {...pickerProps}
    >
      {options.map((option, index) => (
        <Picker.Item key={option.label} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    // On Android, the label replaces the selected option's text for TalkBack.
    const accessibilityLabel = Platform.select({
      android: `${label}: ${buttonProps.text}`,
      default: label,
    });
    return (
      <View>
        <View aria-hidden>
          <PickerButton {...buttonProps} />
        </View>
        {renderPicker({ accessibilityLabel, prompt: label, style: styles.overlay })}
      </View>
    );
  }
  return (
    <>
      <PickerButton {...buttonProps} onPress={() => setIsWheelOpen(true)} />
      {isWheelOpen && (
        <Sheet label={label} onClose={closeWheel} hasNativeScrolling>
          <SheetBody>
            <SheetHeader title={label} action={{ label: 'Done', onPress: closeWheel }} />
            {renderPicker({ itemStyle: { color: colors.text } })}
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: opacities.imperceptible,
  },
});
