import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { radii, sizes, spacing, themes } from '../../src/constants/theme';

const MODES = {
  Normal: {},
  'Delay of 2 s': { delayMs: 2000 },
  Timeout: { delayMs: 60_000 },
  'Drop the next response': { dropsNextResponse: true },
  '403 on everything': { forcedStatus: 403 },
  '409 on writes': { forcedStatus: 409 },
  '422 on writes': { forcedStatus: 422 },
  'Server unreachable': { isUnreachable: true },
  Offline: { isUnreachable: true, isOffline: true },
};

/** A tab at the screen's edge that switches the fake API between its failure modes. */
export function SwitchPanel({ setSwitches }) {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedMode, setSelectedMode] = useState('Normal');

  function selectMode(mode) {
    setSwitches(MODES[mode]);
    setSelectedMode(mode);
    setIsOpen(false);
  }

  const renderButton = (label, onPress) => (
    <Pressable key={label} role="button" onPress={onPress} style={styles.button}>
      <Text style={[styles.label, label === selectedMode && styles.selected]}>{label}</Text>
    </Pressable>
  );

  return (
    <View style={styles.panel}>
      {isOpen
        ? Object.keys(MODES).map((mode) => renderButton(mode, () => selectMode(mode)))
        : renderButton('API', () => setIsOpen(true))}
    </View>
  );
}

const { colors } = themes.light;

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '35%',
    right: 0,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.charcoal,
  },
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  label: { color: colors.onCharcoal },
  selected: { color: colors.onCharcoalLink },
});
