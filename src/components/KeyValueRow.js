import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

/**
 * A label with its value on the right. With `onPress`, the value is a link. A red amount reads as a
 * warning, so a numeric link keeps the text colour and has a chevron after its label instead.
 * Rows with more than one link belong in a KeyValueList.
 */
export function KeyValueRow({ label, value, isStrong, isNumeric, onPress }) {
  const content = (
    <Row isWrapping gap="xs">
      <AppText variant={isStrong ? 'section' : 'body'} color={isStrong ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
      {onPress && isNumeric && <Icon source={ChevronRight} size="sm" color="textSecondary" />}
      <AppText
        variant={(isStrong && 'section') || (onPress && 'title') || 'body'}
        color={onPress && !isNumeric ? 'link' : 'text'}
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
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  // The margin cancels the padding, so the touch target grows and the row does not.
  link: { paddingVertical: spacing.md, marginVertical: -spacing.md, borderRadius: radii.small },
});
