import { Button } from '../Button';

export function SubmitButton({ form, ...props }) {
  return (
    <Button
      needsConnection
      isLoading={form.isSaving}
      onPress={() => form.submitValues()}
      {...props}
    />
  );
}
