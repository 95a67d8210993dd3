import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

/** Stacks its children. `gap` is a key of `spacing`; `isFlexible` takes the remaining space. */
export function Column({ gap = 'xxs', align, isFlexible, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

const styles = StyleSheet.create({ flexible: { flex: 1, minWidth: 0 } });
