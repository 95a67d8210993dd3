import { PasswordField } from './PasswordField';

/** The last field of a form that sets a password. Its return key calls `onSubmit`. */
export function NewPasswordField({ form, onSubmit }) {
  return (
    <PasswordField
      form={form}
      name="newPassword"
      label="New password"
      hint="At least 10 characters"
      isNew
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
