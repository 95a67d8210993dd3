import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Button } from './Button';

const TOP_OVERHANG = spacing.lg + spacing.xxs;
const BOTTOM_OVERHANG = spacing.xs + spacing.xxs;

/**
 * A text action beside a heading. Its touch target extends beyond the line that it occupies, and
 * with `isAboveControl` mostly upwards, so that the control under it does not cover the target.
 */
export function TextLink({ isAboveControl, ...props }) {
  const style = [styles.link, isAboveControl && styles.raised];
  return <Button variant="text" isCompact style={style} {...props} />;
}

const styles = StyleSheet.create({
  link: { margin: -spacing.md },
  raised: {
    marginTop: -TOP_OVERHANG,
    paddingTop: TOP_OVERHANG,
    marginBottom: -BOTTOM_OVERHANG,
    paddingBottom: BOTTOM_OVERHANG,
  },
});
