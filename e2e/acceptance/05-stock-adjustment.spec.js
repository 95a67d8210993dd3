const { themes } = require('../../src/constants/theme');
const {
  fillFields,
  findButton,
  findText,
  openModule,
  pressButton,
  pressChoice,
  selectOption,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer, createProduct, createStock } = require('../support/records');

function convertHexToRgb(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  return `rgb(${channels.join(', ')})`;
}

test('check 5: removing 8 of 5 is rejected, and removing 3 leaves a highlighted low row', async ({
  page,
  api,
  signIn,
}) => {
  const [dealer, product] = [await createDealer(api), await createProduct(api)];
  await createStock(api, dealer, product, { qtyOnHand: 5, reorderLevel: 2 });
  await signIn();
  await openModule(page, 'Inventory');
  await pressButton(page, /5 on hand/);
  await pressChoice(page, 'Remove');
  await selectOption(page, 'Reason', 'Damage');

  await fillFields(page, { Quantity: '8' });
  await pressButton(page, 'Remove 8');

  await expect(findText(page, 'Insufficient stock: 5 available')).toBeVisible();

  await fillFields(page, { Quantity: '3' });
  await pressButton(page, 'Remove 3');

  const row = findButton(page, /2 on hand, Low/);
  await expect(row).toContainText('2 · Low');
  await expect(row).toHaveCSS('background-color', convertHexToRgb(themes.light.colors.highlight));
});
