import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Button } from './Button';

/** A text action beside a heading. Its touch target extends beyond the line that it occupies. */
export function TextLink(props) {
  return <Button variant="text" isCompact style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
  link: { minWidth: sizes.touchTarget, margin: -spacing.md },
});
