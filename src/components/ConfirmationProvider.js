import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { ConfirmationContext } from '../context/ConfirmationContext';
import { ConfirmationDialog } from './ConfirmationDialog';

/** Hosts the sheets and dialogs of `children`, and provides `useConfirm` to both. */
export function ConfirmationProvider({ children }) {
  const [pending, setPending] = useState(null);

  const confirm = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ question, resolve }));
  }, []);

  function answerQuestion(isConfirmed) {
    setPending(null);
    pending.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={confirm}>
      <Portal.Host>
        {children}
        {pending && <ConfirmationDialog {...pending.question} onAnswer={answerQuestion} />}
      </Portal.Host>
    </ConfirmationContext>
  );
}
