import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { ApiError } from '../api/ApiError';
import { cacheWriteResult } from '../api/queryOptions';
import { OFFLINE_WRITE_MESSAGE } from '../constants/messages';
import { useSession } from '../context/SessionContext';
import {
  hideToast,
  showErrorToast,
  showRequestErrorToast,
  showSuccessToast,
} from '../utils/toasts';
import { useIsMounted } from './useIsMounted';

/**
 * @typedef {object} WriteOptions
 * @property {string | ((result: object) => string)} [successMessage]
 * @property {(result: object) => void} [onSuccess]
 * @property {(recordId: string | null) => void} [onAlreadySaved] An earlier attempt succeeded.
 * @property {(error: ApiError) => void} [onRejected] Replaces the toast for a refused write.
 * @property {() => void} [onRetry] Replaces sending the same request again.
 * @property {(fraction: number) => void} [onUploadProgress]
 */

/**
 * Sends writes. One idempotency key is kept until a write succeeds, so a retry or a double tap
 * applies once. Nothing is queued while offline.
 */
export function useWrite() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const isMounted = useIsMounted();
  const attemptRef = useRef({ idempotencyKey: null, isInFlight: false });
  const [isSaving, setIsSaving] = useState(false);
  const refreshScreens = () => queryClient.invalidateQueries();

  function completeWrite(message, notifyCaller) {
    attemptRef.current.idempotencyKey = null;
    refreshScreens();
    if (message) showSuccessToast(message);
    if (isMounted()) notifyCaller();
  }

  function reportError(error, request, options) {
    const { onAlreadySaved, onRejected, onRetry = () => sendWrite(request, options) } = options;
    if (error.code === 'idempotency_key_reused') {
      completeWrite('Your earlier attempt was already saved.', () =>
        onAlreadySaved?.(error.recordId),
      );
    } else if (onRejected && isMounted() && !error.isRetryable && !error.isSilent) {
      // An earlier toast would cover the error above the form's button.
      hideToast();
      onRejected(error);
    } else if (error.code === 'edit_conflict') {
      showErrorToast(error.message, { label: 'Reload', onPress: refreshScreens });
    } else {
      showRequestErrorToast(error, onRetry);
    }
  }

  /** @param {WriteOptions} [options] */
  async function sendWrite(request, options = {}) {
    const { successMessage, onSuccess, onUploadProgress } = options;
    const attempt = attemptRef.current;
    if (attempt.isInFlight) return;
    if (!onlineManager.isOnline()) return showErrorToast(OFFLINE_WRITE_MESSAGE);

    attempt.isInFlight = true;
    attempt.idempotencyKey ??= randomUUID();
    setIsSaving(true);
    try {
      const { idempotencyKey } = attempt;
      const result = await api.send(request, { idempotencyKey, onUploadProgress });
      cacheWriteResult(queryClient, request, result);
      const message =
        typeof successMessage === 'function' ? successMessage(result) : successMessage;
      completeWrite(message, () => onSuccess?.(result));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      reportError(error, request, options);
    } finally {
      attempt.isInFlight = false;
      setIsSaving(false);
    }
  }

  return { sendWrite, isSaving };
}
