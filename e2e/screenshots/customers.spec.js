const { findButton, openModule, pressButton } = require('../support/actions');
const { test } = require('../support/fixtures');

test('customer list, detail and form', async ({ page, api, signIn, saveScreenshot }) => {
  const customer = (await api.get('/customers')).items.find(({ hasOrders }) => hasOrders);
  await signIn();
  await openModule(page, 'Customers');
  const row = page.getByRole('button', { name: customer.phone }).first();
  await row.waitFor();
  await saveScreenshot('customer-list');

  await row.click();
  await findButton(page, /^ORD-/).waitFor();
  await saveScreenshot('customer-detail');

  await pressButton(page, 'Edit customer');
  await findButton(page, 'Save changes').waitFor();
  await saveScreenshot('customer-form');
});
