import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../context/ThemeContext';

/** A pressable area with the platform's feedback, clipped to its corners. */
export function Touchable({ children, role = 'button', ...props }) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
