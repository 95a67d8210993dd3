import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useField } from '../../hooks/useField';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { FieldFrame } from './FieldFrame';

/** `offValue` is what the field holds when off; a filter uses null to mean "any". */
export function SwitchField({ form, name, label, description, offValue = false }) {
  const { colors } = useTheme();
  const { value, error, viewRef, setValue } = useField(form, name);

  return (
    <FieldFrame ref={viewRef} error={error}>
      <Row gap="md" style={styles.row}>
        <Column isFlexible>
          <AppText variant="title">{label}</AppText>
          {description && <AppText variant="secondary">{description}</AppText>}
        </Column>
        <Switch
          // Unlike View, Switch does not map `aria-label` to the native prop.
          accessibilityLabel={label}
          value={Boolean(value)}
          onValueChange={(isOn) => setValue(isOn || offValue)}
          color={colors.primary}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget } });
