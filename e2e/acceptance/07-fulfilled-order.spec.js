const { findButton, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer, createSale } = require('../support/records');

test('check 7: a fulfilled order has no Cancel action', async ({ page, api, signIn }) => {
  const order = await createSale(api, await createDealer(api));
  await signIn();
  await openModule(page, 'Orders & Bookings');

  await pressButton(page, new RegExp(order.number));

  await expect(findButton(page, new RegExp(order.invoiceNumber))).toBeVisible();
  await expect(findButton(page, 'Cancel order')).toBeHidden();
});
