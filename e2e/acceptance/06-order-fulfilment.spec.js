const { findButton, findText, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer, createOrder, createProduct, createStock } = require('../support/records');

test('check 6: fulfilling 2 × 100.00 at 18% totals 236.00, moves stock and is on the timeline', async ({
  page,
  api,
  signIn,
}) => {
  const dealer = await createDealer(api);
  const product = await createProduct(api, { unitPrice: '100.00', taxRatePct: '18.00' });
  await createStock(api, dealer, product, { qtyOnHand: 5 });
  const order = await createOrder(api, dealer, product, 2);
  await signIn();
  await openModule(page, 'Orders & Bookings');
  await pressButton(page, new RegExp(order.number));
  await expect(findText(page, '5 in stock')).toBeVisible();

  await pressButton(page, 'Confirm order');
  await pressButton(page, 'Fulfil order');
  await pressButton(page, 'Fulfil and invoice');

  await expect(findButton(page, /^INV-/)).toBeVisible();
  await expect(findText(page, '$236.00')).toBeVisible();

  await pressButton(page, /Dealer ·/);
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await expect(findButton(page, /, 3 on hand, /)).toBeVisible();

  await page.getByRole('tab', { name: 'Activity' }).click();

  await expect(findButton(page, new RegExp(`${order.number} fulfilled`))).toContainText('$236.00');
});
