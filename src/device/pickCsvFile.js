import { getDocumentAsync } from 'expo-document-picker';

/**
 * Android's document providers report a CSV file under any of the first types. An .xlsx workbook
 * is selectable so that the server can explain how to save it as CSV.
 */
export const IMPORT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/x-csv',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/**
 * Opens the system's file picker. `formDataPart` is the value to pass to `FormData.append` for an
 * XMLHttpRequest upload.
 *
 * @returns {Promise<{ name: string, size?: number, formDataPart: object } | null>} null if cancelled.
 */
export async function pickCsvFile() {
  const result = await getDocumentAsync({ type: IMPORT_MIME_TYPES, copyToCacheDirectory: true });
  if (result.canceled) return null;

  const { name, size, uri, mimeType } = result.assets[0];
  // Android's networking module rejects a file part that has no content type.
  return { name, size, formDataPart: { uri, name, type: mimeType ?? 'text/csv' } };
}
