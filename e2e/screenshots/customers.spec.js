const { findButton, findText, openModule, pressButton } = require('../support/actions');
const { test } = require('./fixtures');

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

test('new customer', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Customers');
  await pressButton(page, 'Add customer');
  await pressButton(page, 'Create customer');
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('customer-form-errors');

  await pressButton(page, /^Dealer:/);
  await page.getByRole('dialog').getByText('Café Vélo').hover();
  await saveScreenshot('dealer-picker');

  await page.getByRole('dialog').getByRole('searchbox').fill('no such dealer');
  await findText(page, 'No matches').waitFor();
  await saveScreenshot('dealer-picker-no-matches');
});
