const {
  dismissSheet,
  findButton,
  findText,
  openModule,
  pressButton,
  waitForSheet,
} = require('../support/actions');
const { test } = require('./fixtures');

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Products');
  await findText(page, /^\d+ products$/).waitFor();
});

test('product list and filters', async ({ page, saveScreenshot }) => {
  await saveScreenshot('products-list');

  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
  await saveScreenshot('products-filter');
});

test('product form', async ({ page, api, saveScreenshot }) => {
  const [product] = (await api.get('/products')).items;
  await findText(page, product.name).click();
  await findButton(page, 'Save changes').waitFor();
  await saveScreenshot('products-form');

  await pressButton(page, /^Brand:/);
  await page.getByRole('dialog').getByText(product.brandName).hover();
  await saveScreenshot('products-brand-picker');
});

test('brands', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Brands');
  const brandRow = page.getByRole('button', { name: /\d+ products.*Active/ }).first();
  await brandRow.waitFor();
  await saveScreenshot('brands-list');

  await brandRow.click();
  await waitForSheet(page, 'Save changes');
  await saveScreenshot('brands-sheet');
  await dismissSheet(page);

  await pressButton(page, 'Add brand');
  await waitForSheet(page, 'Create brand');
  await saveScreenshot('brands-new');
});

test('new product', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Add product');
  await pressButton(page, 'Create product');
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('products-form-errors');

  await pressButton(page, /^Category:/);
  await page.getByRole('searchbox', { name: 'Search or add' }).fill('Bike');
  await waitForSheet(page, 'Add “Bike”');
  await saveScreenshot('products-category-picker');
});
