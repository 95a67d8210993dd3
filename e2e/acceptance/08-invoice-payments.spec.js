const { fillFields, findButton, findText, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer, createInvoice } = require('../support/records');

async function savePayment(page, amount) {
  await fillFields(page, { Amount: amount });
  await pressButton(page, 'Save payment');
}

test('check 8: on an invoice of 500.00, 200 is a part payment, 400 is rejected and 300 settles it', async ({
  page,
  api,
  signIn,
}) => {
  const invoice = await createInvoice(api, await createDealer(api), '500.00');
  await signIn();
  await openModule(page, 'Billing');
  await pressButton(page, new RegExp(`${invoice.number} · due`));

  await pressButton(page, 'Record payment');
  await savePayment(page, '200');
  await expect(findText(page, '$200.00 of $500.00 paid')).toBeVisible();
  await expect(findText(page, 'Partially paid')).toBeVisible();

  await pressButton(page, 'Record payment');
  await savePayment(page, '400');
  await expect(findText(page, 'This is more than the balance.')).toBeVisible();

  await savePayment(page, '300');
  await expect(findText(page, 'Nothing left to pay')).toBeVisible();
  await expect(findText(page, 'Paid')).toBeVisible();
  await expect(findButton(page, 'Record payment')).toBeHidden();
  expect(await api.get(`/invoices/${invoice.id}`)).toMatchObject({
    status: 'paid',
    payments: [{ amount: '300.00' }, { amount: '200.00' }],
  });
});
