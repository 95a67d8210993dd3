import { useConfirm } from '../context/ConfirmationContext';

/** Returns a function that resolves with whether `form` may close, asking if input would be lost. */
export function useConfirmDiscard(form) {
  const askConfirmation = useConfirm();
  return async () =>
    !form.isDirty ||
    form.isSaved() ||
    askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
}
