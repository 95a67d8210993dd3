const { findButton, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const {
  createDealer,
  createOrder,
  createProduct,
  createStock,
  fulfilOrder,
} = require('../support/records');

test('check 7: a fulfilled order has no Cancel action', async ({ page, api, signIn }) => {
  const [dealer, product] = [await createDealer(api), await createProduct(api)];
  await createStock(api, dealer, product);
  const order = await fulfilOrder(api, await createOrder(api, dealer, product, 1));
  await signIn();
  await openModule(page, 'Orders & Bookings');

  await pressButton(page, new RegExp(order.number));

  await expect(findButton(page, new RegExp(order.invoiceNumber))).toBeVisible();
  await expect(findButton(page, 'Cancel order')).toBeHidden();
});
