import { Children, cloneElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { Row } from './Row';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <Row isWrapping>
      {Children.toArray(children).map((button) => cloneElement(button, { style: styles.button }))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
