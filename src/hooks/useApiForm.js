import { hashKey } from '@tanstack/react-query';
import { useRef } from 'react';

import { useSession } from '../context/SessionContext';
import { showRequestErrorToast } from '../utils/toasts';
import { useFormFields } from './useFormFields';
import { useWrite } from './useWrite';

/**
 * A form that saves through the API. The values are read once, when the form opens, so an edit
 * sends the `updatedAt` that it opened with, whatever was fetched since.
 *
 * @param {object} options
 * @param {object} [options.record] The record being edited.
 * @param {(record?: object) => object} options.getValues
 * @param {(values: object, intent?: string) => import('../api/requests').ApiRequest} options.buildRequest
 * @param {import('../api/requests').ApiRequest} [options.reloadRequest] Reads `record` again.
 * @param {Record<string, string>} [options.fieldNames] See useFormFields.
 * @param {string | ((result: object) => string)} [options.successMessage]
 * @param {(result: object, intent?: string) => void} options.onSuccess
 * @param {(recordId: string | null) => void} options.onAlreadySaved
 */
export function useApiForm(options) {
  const { record, getValues, buildRequest, reloadRequest, fieldNames, successMessage } = options;
  const { api } = useSession();
  const form = useFormFields(getValues(record), fieldNames);
  const { sendWrite, isSaving } = useWrite();
  const isSavedRef = useRef(false);

  function finishSave(notifyCaller) {
    return (outcome) => {
      isSavedRef.current = true;
      notifyCaller(outcome);
    };
  }

  /** `intent` reaches `buildRequest`, for a form with more than one button. */
  function submitValues(intent) {
    if (isSavedRef.current) return;
    form.clearRejection();
    sendWrite(buildRequest(form.getValues(), intent), {
      successMessage,
      onSuccess: finishSave((result) => options.onSuccess(result, intent)),
      onAlreadySaved: finishSave(options.onAlreadySaved),
      onRejected: form.showRejection,
      onRetry: () => submitValues(intent),
    });
  }

  // A list of lines counts as one field: merging by index could move a quantity to another line.
  function collectEdits() {
    const { defaultValues } = form.formState;
    const isEdited = ([name, value]) => hashKey([value]) !== hashKey([defaultValues[name]]);
    return Object.fromEntries(Object.entries(form.getValues()).filter(isEdited));
  }

  /** Shows the other administrator's changes in every field that this one has not edited. */
  async function reloadRecord() {
    try {
      const latestValues = getValues(await api.send(reloadRequest));
      const mergedValues = { ...latestValues, ...collectEdits() };
      form.reset(latestValues);
      form.reset(mergedValues, { keepDefaultValues: true });
      form.clearRejection();
    } catch (error) {
      showRequestErrorToast(error, reloadRecord);
    }
  }

  return { ...form, submitValues, reloadRecord, isSaving, isSaved: () => isSavedRef.current };
}
