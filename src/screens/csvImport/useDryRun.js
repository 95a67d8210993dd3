import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useSession } from '../../context/SessionContext';
import { showRequestErrorToast } from '../../utils/toasts';

/**
 * Sends dry runs. They bypass the query cache, which would upload the file again on each refetch,
 * and `useWrite`, whose idempotency key belongs to the import itself.
 */
export function useDryRun() {
  const { api } = useSession();
  const controllerRef = useRef(null);
  const [isChecking, setIsChecking] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendDryRun(request, { onSuccess, onRejected, onRetry, onUploadProgress }) {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsChecking(true);
    try {
      onSuccess(await api.send(request, { signal: controller.signal, onUploadProgress }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.isRetryable || error.isSilent) showRequestErrorToast(error, onRetry);
      else onRejected(error);
    } finally {
      if (controllerRef.current === controller) setIsChecking(false);
    }
  }

  return { sendDryRun, isChecking };
}
