import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';

/** Confirms a void or a reversal: states its `effect` and asks for the reason. */
export function CorrectionSheet({ effect, buildRequest, successMessage, onClose, ...sheetProps }) {
  const form = useApiForm({
    getValues: () => ({ reason: '' }),
    buildRequest: ({ reason }) => buildRequest(reason),
    successMessage,
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });

  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
      <Notice tone="amber" icon={TriangleAlert} message={`${effect} This cannot be undone.`} />
      <TextField form={form} name="reason" label="Reason" enterKeyHint="done" />
    </FormSheet>
  );
}
