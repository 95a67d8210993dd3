import { use } from 'react';
import { TextInput } from 'react-native';

import { fonts, typography } from '../constants/theme';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useSession } from '../context/SessionContext';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { SheetContext } from './sheet/SheetContext';

/** A themed text input without a frame. A keystroke counts as activity for the idle timeout. */
export function BareInput({ onChangeText, style, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { recordActivity } = useSession();
  const { SheetTextInput } = useDeviceServices();
  const Input = use(SheetContext) ? SheetTextInput : TextInput;

  function handleChangeText(text) {
    recordActivity();
    onChangeText(text);
  }

  return (
    <Input
      onChangeText={handleChangeText}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
