import { useField } from '../../hooks/useField';
import { FieldFrame } from './FieldFrame';
import { OutlinedInput } from './OutlinedInput';

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
};

/**
 * `kind` chooses the keyboard. `transformText` changes the text as it is typed. `hint` is text, or
 * a function of the value. Other props go to the input.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  kind = 'text',
  transformText,
  ...inputProps
}) {
  const { value, error, viewRef, inputRef, setValue, focusNextInput } = useField(form, name);
  const returnKeyProps = !inputProps.multiline && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextInput,
  };

  return (
    <FieldFrame
      ref={viewRef}
      label={label}
      hint={typeof hint === 'function' ? hint(value) : hint}
      error={error}
    >
      <OutlinedInput
        ref={inputRef}
        aria-label={label}
        value={value ?? ''}
        onChangeText={(text) => setValue(transformText ? transformText(text) : text)}
        hasError={Boolean(error)}
        autoComplete="off"
        {...INPUT_PROPS_BY_KIND[kind]}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}
