import { hashKey } from '@tanstack/react-query';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { useNumberFormat } from '../hooks/useNumberFormat';
import { Chip } from './Chip';

/**
 * Scrolling chips. Each of `options` is `{ label, count?, maxCount?, values }`: it is selected
 * while `values` (the filters) holds its values, and passes them to `onChange`. `children` follow
 * them.
 */
export function ChipRow({ options = [], values, onChange, children }) {
  const { formatNumber } = useNumberFormat();
  const isSelected = (option) =>
    Object.entries(option.values).every(
      ([name, value]) => hashKey([values[name]]) === hashKey([value]),
    );

  function formatLabel({ label, count, maxCount = Infinity }) {
    if (!count) return label;
    return `${label} ${count > maxCount ? `${formatNumber(maxCount)}+` : formatNumber(count)}`;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={formatLabel(option)}
          isSelected={isSelected(option)}
          onPress={() => onChange(option.values)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
