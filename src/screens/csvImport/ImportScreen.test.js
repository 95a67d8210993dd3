import { screen } from '@testing-library/react-native';

import { pressButton, selectOption, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

/** Picks a file, which the fake API answers as a product list without a brand column. */
async function chooseProductFile({ size = 120 } = {}) {
  const { deviceServices, listRequests, switches } = await renderApp({ module: 'Products' });
  const name = 'products.csv';
  const formDataPart = { uri: `file:///cache/${name}`, name, type: 'text/csv' };
  deviceServices.pickCsvFile.mockResolvedValue({ name, size, formDataPart });
  await pressButton('More actions');
  await pressButton('Import from CSV');
  await pressButton('Choose a CSV file');
  return { switches, listUploads: () => listRequests('POST', '/imports/products') };
}

async function previewWithBrand() {
  await typeText('Brand for new rows', 'Chime');
  await pressButton('Preview import');
}

const readOption = (request, name) => JSON.parse(request.body.get(name));
const readIdempotencyKey = ({ headers }) => headers['Idempotency-Key'];

test('a file over 10 MB is refused without an upload', async () => {
  const { listUploads } = await chooseProductFile({ size: 10 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/products.csv is over 10 MB/)).toBeOnTheScreen();
  expect(listUploads()).toEqual([]);
});

test('a missing field without a value blocks the preview', async () => {
  await chooseProductFile();

  await pressButton('Preview import');

  expect(await screen.findByText('Give a value, or choose a column above.')).toBeOnTheScreen();
});

test('a chosen column replaces the default value of its field', async () => {
  const { listUploads } = await chooseProductFile();
  await typeText('Brand for new rows', 'Ridgeway');

  await selectOption('Brand', 'Column “Maker”');
  await pressButton('Preview import');

  expect(readOption(listUploads()[1], 'columnMapping')).toMatchObject({ brand: 'Maker' });
  expect(readOption(listUploads()[1], 'defaultValues')).toEqual({});
});

test('the preview shows new brands, changed values and errors by row number', async () => {
  await chooseProductFile();

  await previewWithBrand();

  expect(await screen.findByText('1 new brand will be added: Chime')).toBeOnTheScreen();
  expect(screen.getByText('Row 3 · Unit price: $100.00 → $110.00')).toBeOnTheScreen();
  expect(screen.getByText('Row 4 · Price')).toBeOnTheScreen();
});

test('a new sample row lists the values of its columns and defaults', async () => {
  await chooseProductFile();

  await previewWithBrand();

  expect(await screen.findByText('Row 2 · BEL-01 · Chime · Unit price $12.50')).toBeOnTheScreen();
});

test('returning to the columns keeps the default values', async () => {
  await chooseProductFile();
  await previewWithBrand();

  await pressButton('Edit columns');

  expect(screen.getByLabelText('Brand for new rows')).toHaveDisplayValue('Chime');
});

test('importing the valid rows skips the others', async () => {
  const { listUploads } = await chooseProductFile();
  await previewWithBrand();

  await pressButton('Import 2 valid rows');

  expect(await screen.findByText('2 rows imported')).toBeOnTheScreen();
  expect(readOption(listUploads().at(-1), 'skipInvalidRows')).toBe(true);
});

test('dry runs have no idempotency key', async () => {
  const { listUploads } = await chooseProductFile();

  await previewWithBrand();

  expect(listUploads().map(readIdempotencyKey)).toEqual([undefined, undefined]);
});

test('a retried import reuses its idempotency key', async () => {
  const { listUploads, switches } = await chooseProductFile();
  await previewWithBrand();
  switches.dropsNextResponse = true;

  await pressButton('Import 2 valid rows');
  await pressButton('Retry');

  const keys = listUploads().slice(2).map(readIdempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
