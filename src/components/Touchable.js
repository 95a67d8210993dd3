import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles, useTheme } from '../context/ThemeContext';

/** A pressable area, clipped to its corners. Android shows a ripple and iOS a highlight. */
export function Touchable({ children, role = 'button', style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const renderWithHighlight = ({ pressed }) => (
    <>
      {children}
      {pressed && <View style={styles.highlight} />}
    </>
  );

  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={[styles.area, style]}
      {...props}
    >
      {Platform.OS === 'android' ? children : renderWithHighlight}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { overflow: 'hidden' },
  highlight: { ...StyleSheet.absoluteFill, backgroundColor: colors.pressed, pointerEvents: 'none' },
}));
