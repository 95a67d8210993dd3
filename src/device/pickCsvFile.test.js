import { getDocumentAsync } from 'expo-document-picker';

import { pickCsvFile } from './pickCsvFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('resolves null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickCsvFile()).toBeNull();
});

test('gives the upload a content type when the provider reports none', async () => {
  const uri = 'file:///cache/dealers.csv';
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'dealers.csv', size: 120 }],
  });

  expect(await pickCsvFile()).toEqual({
    name: 'dealers.csv',
    size: 120,
    formDataPart: { uri, name: 'dealers.csv', type: 'text/csv' },
  });
});
