import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { fonts, radii, sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useField } from '../../hooks/useField';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { FieldFrame } from './FieldFrame';
import { OutlinedInput } from './OutlinedInput';

const MAX_DIGIT_COUNT = 7;

/** A stepper whose value is a whole number, or null while it is empty. */
export function QuantityField({ form, name, label, accessibleName = label, hint, minimum = 0 }) {
  const styles = useStyles();
  const { value, error, viewRef, inputRef, setValue } = useField(form, name);

  function handleChangeText(text) {
    if (/^\d*$/.test(text)) setValue(text === '' ? null : Number(text));
  }

  return (
    <FieldFrame ref={viewRef} label={label} hint={hint} error={error}>
      <Row>
        <IconButton
          icon={Minus}
          label={`Decrease ${accessibleName}`}
          isDisabled={!(value > minimum)}
          onPress={() => setValue(value - 1)}
          style={styles.step}
        />
        <Column isFlexible>
          <OutlinedInput
            ref={inputRef}
            aria-label={accessibleName}
            value={String(value ?? '')}
            onChangeText={handleChangeText}
            hasError={Boolean(error)}
            inputMode="numeric"
            maxLength={MAX_DIGIT_COUNT}
            selectTextOnFocus
            style={styles.input}
          />
        </Column>
        <IconButton
          icon={Plus}
          label={`Increase ${accessibleName}`}
          onPress={() => setValue((value ?? 0) + 1)}
          style={styles.step}
        />
      </Row>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: { fontFamily: fonts.semiBold, textAlign: 'center' },
}));
