import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

/** A label with its value on the right. With `onPress`, the value is a link. */
export function KeyValueRow({ label, value, isStrong, isNumeric, onPress }) {
  const content = (
    <Row isSpread isWrapping gap="xs">
      <AppText variant={isStrong ? 'section' : 'body'} color={isStrong ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText
        variant={(isStrong && 'section') || (onPress && 'title') || 'body'}
        color={onPress ? 'link' : 'text'}
        align="right"
        isNumeric={isNumeric}
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    borderRadius: radii.small,
  },
});
