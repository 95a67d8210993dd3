import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportsDirectory() {
  return new Directory(Paths.document, 'exports');
}

/**
 * Writes `bytes` to the app's documents and opens the share sheet. The file is kept, because on
 * Android the receiving app may read it after the share sheet has closed.
 *
 * @param {{ fileName: string, bytes: Uint8Array }} csvFile
 */
export async function shareCsvFile({ fileName, bytes }) {
  const directory = getExportsDirectory();
  directory.create({ idempotent: true });

  const file = new File(directory, fileName.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true });
  file.write(bytes);

  await shareAsync(file.uri, {
    dialogTitle: fileName,
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
}

/** Deletes every file that `shareCsvFile` has written. */
export async function deleteExportedFiles() {
  const directory = getExportsDirectory();
  if (directory.exists) directory.delete();
}
