import { saveProfile } from '../../api/auth';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSession } from '../../context/SessionContext';
import { useApiForm } from '../../hooks/useApiForm';

export function ProfileSheet({ onClose }) {
  const { admin, updateAdmin, refreshAdmin } = useSession();
  const form = useApiForm({
    getValues: () => ({ name: admin.name }),
    buildRequest: saveProfile,
    successMessage: 'Profile saved',
    onSuccess(profile) {
      updateAdmin(profile);
      onClose();
    },
    onAlreadySaved() {
      refreshAdmin();
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Edit profile"
      subtitle="Your name appears beside your changes in Activity."
      submitLabel="Save changes"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        kind="name"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => form.submitValues()}
      />
    </FormSheet>
  );
}
