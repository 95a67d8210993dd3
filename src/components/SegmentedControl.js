import { View } from 'react-native';

import { radii, shadows, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="label" align="center" color={isSelected ? 'text' : 'textSecondary'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.small },
  selected: { backgroundColor: colors.raisedFill, boxShadow: shadows.raised },
}));
