import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/**
 * Returns a function that shows a dialog and resolves with whether the user confirmed.
 *
 * @returns {(question: {
 *   title: string, message: string, confirmLabel: string, cancelLabel?: string
 * }) => Promise<boolean>}
 */
export const useConfirm = () => use(ConfirmationContext);
