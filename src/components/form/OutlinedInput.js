import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { BareInput } from '../BareInput';
import { useControlStyle } from './useControlStyle';

/** A text input in its box. `accessory` follows the text, inside the box. */
export function OutlinedInput({ hasError, accessory, multiline, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ hasError, isFocused });

  return (
    <View style={controlStyle}>
      <BareInput
        aria-invalid={hasError}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[multiline && styles.multiline, style]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: sizes.textArea, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
