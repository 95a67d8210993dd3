const {
  fillFields,
  findButton,
  findFirstRow,
  findText,
  openModule,
  pressButton,
  pressChoice,
  selectOption,
  waitForSheet,
} = require('../support/actions');
const { test } = require('./fixtures');

const STOCK_ROW_NAME = /on hand, /;

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Inventory');
  await findFirstRow(page, STOCK_ROW_NAME).waitFor();
});

test('inventory table and filters', async ({ page, saveScreenshot }) => {
  await saveScreenshot('inventory-list');

  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
  await saveScreenshot('inventory-filter');
});

test('stock adjustment', async ({ page, saveScreenshot }) => {
  await findFirstRow(page, STOCK_ROW_NAME).click();
  await waitForSheet(page, 'Add 1');
  await saveScreenshot('inventory-adjustment');

  await pressChoice(page, 'Remove');
  await fillFields(page, { Quantity: '800' });
  await pressButton(page, 'Remove 800');
  await findText(page, /^Insufficient stock/).hover();
  await saveScreenshot('inventory-adjustment-rejected');

  await pressChoice(page, 'Add');
  await selectOption(page, 'Reason', 'Transfer');
  await waitForSheet(page, /^From:/);
  await saveScreenshot('inventory-transfer');

  await pressButton(page, /^Change reorder level/);
  await waitForSheet(page, 'Save reorder level');
  await saveScreenshot('inventory-reorder-level');
});

test('movement history', async ({ page, saveScreenshot }) => {
  await findFirstRow(page, STOCK_ROW_NAME).click();
  await pressButton(page, 'History');
  await findText(page, /^\d+ on hand$/).waitFor();
  await saveScreenshot('inventory-item');
});

test('inventory form', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Add stock');
  await findButton(page, 'Save').waitFor();
  await saveScreenshot('inventory-form');

  await pressButton(page, /^Product:/);
  await page.getByRole('dialog').getByRole('button', { name: /\$/ }).first().hover();
  await saveScreenshot('inventory-product-picker');
});
