import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useControlStyle } from './useControlStyle';

/** The box that shows a chosen value and opens its picker. */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  icon = ChevronDown,
  hasError,
  isDisabled,
  ...props
}) {
  const controlStyle = useControlStyle({ hasError, isDisabled });
  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      disabled={isDisabled}
      style={controlStyle}
      {...props}
    >
      <AppText
        variant="input"
        color={text ? 'text' : 'textSecondary'}
        numberOfLines={1}
        style={styles.text}
      >
        {text || placeholder}
      </AppText>
      {!isDisabled && <Icon source={icon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
