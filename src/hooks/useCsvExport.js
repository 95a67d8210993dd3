import { useState } from 'react';

import { ApiError } from '../api/ApiError';
import { useDeviceServices } from '../context/DeviceServicesContext';
import { useSession } from '../context/SessionContext';
import { showErrorToast, showRequestErrorToast } from '../utils/toasts';

/** `exportCsv(request)` downloads a list or report as CSV and opens the share sheet. */
export function useCsvExport() {
  const { api } = useSession();
  const { shareCsvFile } = useDeviceServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportCsv(request) {
    setIsExporting(true);
    try {
      await shareCsvFile(await api.downloadCsv(request));
    } catch (error) {
      if (error instanceof ApiError) showRequestErrorToast(error, () => exportCsv(request));
      else showErrorToast('The file could not be saved or shared.');
    } finally {
      setIsExporting(false);
    }
  }

  return { exportCsv, isExporting };
}
