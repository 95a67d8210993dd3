import { useState } from 'react';

import { importFile } from '../../api/imports';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFormFields } from '../../hooks/useFormFields';
import { useIsMounted } from '../../hooks/useIsMounted';
import { useWrite } from '../../hooks/useWrite';
import { showErrorToast } from '../../utils/toasts';
import { buildFormValues, buildImportOptions, buildMissingFieldsRejection } from './importOptions';
import { useDryRun } from './useDryRun';

// The server's limit, checked here so that a larger file is not uploaded first.
const MAX_FILE_BYTES = 10 * 1024 * 1024;

/**
 * The steps of an import: file, columns, preview, result. `layout` is the dry run of the file as
 * it was picked; `report` is the preview's dry run, and then the import's response.
 */
export function useImportFlow(resource) {
  const { pickCsvFile } = useDeviceServices();
  const form = useFormFields({});
  const { sendDryRun, isChecking } = useDryRun();
  const { sendWrite, isSaving } = useWrite();
  const isMounted = useIsMounted();
  const [state, setState] = useState({ step: 'file' });
  const [uploadFraction, setUploadFraction] = useState(0);
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));

  function checkFile(file, options, onSuccess) {
    form.clearRejection();
    setUploadFraction(0);
    sendDryRun(importFile(resource, file.formDataPart, { ...options, dryRun: true }), {
      onSuccess,
      onRejected: form.showRejection,
      onRetry: () => checkFile(file, options, onSuccess),
      onUploadProgress: setUploadFraction,
    });
  }

  async function chooseFile() {
    const file = await pickCsvFile().catch(() => showErrorToast('The file could not be opened.'));
    if (!file) return;
    if (file.size > MAX_FILE_BYTES) {
      const message = `${file.name} is over 10 MB. Split it into smaller files.`;
      form.showRejection({ message, fieldErrors: [] });
      return;
    }
    checkFile(file, {}, (layout) => {
      // A corrected copy of the file has the same headers, so the choices for it still apply.
      const hasSameHeaders =
        JSON.stringify(layout.headers) === JSON.stringify(state.layout?.headers);
      if (!hasSameHeaders) form.reset(buildFormValues(layout));
      setState({ step: 'columns', file, layout });
    });
  }

  function previewImport() {
    const options = buildImportOptions(form.getValues());
    checkFile(state.file, options, (report) => {
      const rejection = buildMissingFieldsRejection(report);
      if (rejection) form.showRejection(rejection);
      else updateState({ step: 'preview', options, report });
    });
  }

  function startImport() {
    const options = { ...state.options, skipInvalidRows: state.report.errorCount > 0 };
    setUploadFraction(0);
    sendWrite(importFile(resource, state.file.formDataPart, options), {
      // The result step reports success, unless the screen was closed during the upload.
      successMessage: () => !isMounted() && `${state.file.name} imported`,
      onSuccess: (report) => updateState({ step: 'result', report }),
      // In both cases the stored records have changed since the preview.
      onAlreadySaved: previewImport,
      onRejected(error) {
        showErrorToast(error.message);
        previewImport();
      },
      onUploadProgress: setUploadFraction,
    });
  }

  const isUpToDate =
    state.step === 'preview' && state.report.unchangedCount === state.report.rowCount;
  const isFinished = state.step === 'result' || isUpToDate;

  return {
    ...state,
    form: { ...form, isSaved: () => isFinished },
    isFinished,
    isSaving,
    isBusy: isChecking || isSaving,
    uploadFraction,
    chooseFile,
    previewImport,
    editColumns: () => updateState({ step: 'columns' }),
    startImport,
  };
}
