import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { TextInput } from 'react-native';

import { IMPORT_MIME_TYPES } from '../../src/device/pickCsvFile';
import { BrowserDatePicker } from './BrowserDatePicker';

async function downloadCsvFile({ fileName, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: 'text/csv' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickCsvFile() {
  const result = await getDocumentAsync({ type: IMPORT_MIME_TYPES, base64: false });
  if (result.canceled) return null;

  const { name, size, file } = result.assets[0];
  return { name, size, formDataPart: file };
}

function subscribeToConnectivity(listener) {
  const controller = new AbortController();
  const reportConnectivity = () => listener(navigator.onLine);
  window.addEventListener('online', reportConnectivity, { signal: controller.signal });
  window.addEventListener('offline', reportConnectivity, { signal: controller.signal });
  reportConnectivity();
  return () => controller.abort();
}

/** Browser equivalents of `deviceServices` in src/device. */
export const browserStandIns = {
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
  // A page cannot delete its downloads.
  deleteExportedFiles: async () => {},
  pickCsvFile,
  // A page has no native dialogs to theme.
  setAppearance: () => {},
  shareCsvFile: downloadCsvFile,
  shareText: setStringAsync,
  subscribeToConnectivity,
};
