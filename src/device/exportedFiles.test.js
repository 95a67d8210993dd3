import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteExportedFiles, shareCsvFile } from './exportedFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(deleteExportedFiles);

test('shares a file that holds the given bytes', async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);

  await shareCsvFile({ fileName: 'dealers.csv', bytes });

  expect([...(await getSharedFile().bytes())]).toEqual([...bytes]);
});

test('replaces an earlier export of the same name', async () => {
  await shareCsvFile({ fileName: 'dealers.csv', bytes: new Uint8Array([1, 2, 3]) });

  await shareCsvFile({ fileName: 'dealers.csv', bytes: new Uint8Array([4]) });

  expect([...(await getSharedFile().bytes())]).toEqual([4]);
});

test('writes a file whose name has path separators inside the exports directory', async () => {
  await shareCsvFile({ fileName: 'statement NG/01.csv', bytes: new Uint8Array([1]) });

  expect(getSharedFile().uri).toBe(new File(Paths.document, 'exports/statement-NG-01.csv').uri);
});

test('deleteExportedFiles removes the exports directory', async () => {
  await shareCsvFile({ fileName: 'dealers.csv', bytes: new Uint8Array([1]) });

  await deleteExportedFiles();

  expect(new Directory(Paths.document, 'exports').exists).toBe(false);
});
