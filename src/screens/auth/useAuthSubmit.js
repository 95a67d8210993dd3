import { useRef, useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useIsOnline } from '../../context/ConnectivityContext';
import { useIsMounted } from '../../hooks/useIsMounted';
import { showRequestErrorToast } from '../../utils/toasts';

/**
 * Submits a `useFormFields` form before sign-in, where there is no session for `useApiForm`.
 * Returns the props of the Button that does so.
 *
 * @param {(values: object) => Promise<unknown>} sendValues
 * @param {(values: object) => void} [onSuccess] Not called once the screen has closed.
 */
export function useAuthSubmit(form, sendValues, onSuccess) {
  const isOnline = useIsOnline();
  const isMounted = useIsMounted();
  const isInFlightRef = useRef(false);
  const [isLoading, setIsLoading] = useState(false);

  async function submitValues() {
    if (isInFlightRef.current || !isOnline) return;
    const values = form.getValues();
    isInFlightRef.current = true;
    setIsLoading(true);
    form.clearRejection();
    try {
      await sendValues(values);
      if (isMounted()) onSuccess?.(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRetryable) showRequestErrorToast(error, submitValues);
      else form.showRejection(error);
    } finally {
      isInFlightRef.current = false;
      setIsLoading(false);
    }
  }

  return { onPress: submitValues, isLoading, isDisabled: !isOnline };
}
