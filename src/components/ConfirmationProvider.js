import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationContext } from '../context/ConfirmationContext';
import { useSession } from '../context/SessionContext';
import { ConfirmationDialog } from './ConfirmationDialog';
import { OverlayHost } from './overlay/OverlayHost';

/** Hosts the sheets and dialogs of `children`, and provides `useConfirm` to both. */
export function ConfirmationProvider({ children }) {
  const [pending, setPending] = useState(null);
  // Sheets remount after a session timeout, so the dialog must too, or it would be beneath them.
  const isDialogShown = useSession().isSignedIn && pending !== null;

  const askConfirmation = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ question, resolve }));
  }, []);

  function answerQuestion(isConfirmed) {
    setPending(null);
    pending.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      <OverlayHost>
        {children}
        {isDialogShown && <ConfirmationDialog {...pending.question} onAnswer={answerQuestion} />}
      </OverlayHost>
    </ConfirmationContext>
  );
}
