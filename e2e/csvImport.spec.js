const {
  fillFields,
  findText,
  openModule,
  pressButton,
  selectOption,
} = require('./support/actions');
const { chooseCsvFile } = require('./support/csvFiles');
const { expect, test } = require('./support/fixtures');

const PRICE_LIST_LINES = [
  'Article;Name;Category;Price',
  '0017;Bolt, long;Parts;12,50',
  '17;Bolt, short;Parts;9,90',
  '18;Washer;Parts;on request',
];

test('a price list imports its valid rows with a corrected column and default values', async ({
  page,
  api,
  signIn,
}) => {
  await signIn();
  await openModule(page, 'Products');
  await pressButton(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a CSV file', 'prices.csv', PRICE_LIST_LINES);
  await selectOption(page, 'SKU', 'Column “Article”');
  await fillFields(page, { 'Brand for new rows': 'Ridgeway', 'Tax rate for new rows': '8.25' });

  await pressButton(page, 'Preview import');

  await expect(findText(page, 'Row 4 · Price')).toBeVisible();
  await expect(findText(page, '1 new brand will be added: Ridgeway')).toBeVisible();
  expect((await api.get('/products')).items).toEqual([]);

  await pressButton(page, 'Import 2 valid rows');
  await pressButton(page, 'Done');

  await expect(findText(page, '0017 · Ridgeway · Parts')).toBeVisible();
  expect((await api.get('/products')).items).toMatchObject([
    { sku: '0017', name: 'Bolt, long', unitPrice: '12.50', taxRatePct: '8.25' },
    { sku: '17', name: 'Bolt, short', unitPrice: '9.90', taxRatePct: '8.25' },
  ]);
});
