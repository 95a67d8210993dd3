import { StyleSheet, View } from 'react-native';

import { gapStyles } from './gapStyles';

/** Stacks its children. `gap` is a key of `spacing`; `isFlexible` takes the remaining space. */
export function Column({ gap = 'xxs', align, isFlexible, style, ...props }) {
  const variants = [align && { alignItems: align }, isFlexible && styles.flexible];
  return <View style={[gapStyles[gap], variants, style]} {...props} />;
}

const styles = StyleSheet.create({ flexible: { flex: 1, minWidth: 0 } });
