const {
  fillFields,
  findButton,
  findText,
  openModule,
  pressButton,
  waitForSheet,
} = require('../support/actions');
const { chooseCsvFile } = require('../support/csvFiles');
const { test } = require('./fixtures');

test('import up to the preview', async ({ page, api, signIn, saveScreenshot }) => {
  const [product] = (await api.get('/products')).items;
  await signIn();
  await openModule(page, 'Products');
  await pressButton(page, 'More actions');
  await waitForSheet(page, 'Import from CSV');
  await saveScreenshot('list-actions');

  await pressButton(page, 'Import from CSV');
  await findButton(page, 'Choose a CSV file').waitFor();
  await saveScreenshot('import-file');

  await chooseCsvFile(page, 'Choose a CSV file', 'spring-prices.csv', [
    'SKU,Name,Category,Price',
    `${product.sku},,,129.00`,
    'BEL-01,Brass Bell,Accessories,12.50',
    'BEL-02,Steel Bell,Accessories,on request',
  ]);
  await fillFields(page, { 'Brand for new rows': 'Chime', 'Tax rate for new rows': '18' });
  await saveScreenshot('import-columns');

  await pressButton(page, 'Preview import');
  await findText(page, 'Sample rows').waitFor();
  await saveScreenshot('import-preview');
});
