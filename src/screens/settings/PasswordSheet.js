import { changePassword } from '../../api/auth';
import { FormSheet } from '../../components/form/FormSheet';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { PasswordField } from '../../components/form/PasswordField';
import { useApiForm } from '../../hooks/useApiForm';

export function PasswordSheet({ onClose }) {
  const form = useApiForm({
    getValues: () => ({ currentPassword: '', newPassword: '' }),
    buildRequest: changePassword,
    successMessage: 'Password changed',
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Change password"
      subtitle="This signs you out on other phones."
      submitLabel="Save password"
      onClose={onClose}
    >
      <PasswordField form={form} name="currentPassword" label="Current password" />
      <NewPasswordField form={form} onSubmit={form.submitValues} />
    </FormSheet>
  );
}
