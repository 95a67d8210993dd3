import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';
import { TextLink } from './TextLink';

/** A heading above cards. `action` holds the props of a TextLink. */
export function Section({ title, action, children }) {
  return (
    <Column gap="sm">
      <Row isSpread style={styles.heading}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <TextLink isAboveControl {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingHorizontal: spacing.xxs },
  title: { flexShrink: 1 },
});
