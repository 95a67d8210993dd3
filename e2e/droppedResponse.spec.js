const { fillFields, findButton, findText, openModule, pressButton } = require('./support/actions');
const { expect, test } = require('./support/fixtures');
const { createDealer, createInvoice } = require('./support/records');

let invoice;

/** Lets the server apply the next payment, and then fails the request in the browser. */
function dropNextPaymentResponse(page) {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort('connectionreset');
  }
  return page.route('**/invoices/*/payments', dropResponse, { times: 1 });
}

async function expectSinglePayment(page, api) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findText(page, '$200.00 of $500.00 paid')).toBeVisible();
  await expect(findText(page, '$300.00')).toBeVisible();
  expect(await api.get(`/invoices/${invoice.id}`)).toMatchObject({
    balance: '300.00',
    payments: [{ amount: '200.00' }],
  });
}

test.beforeEach(async ({ page, api, signIn }) => {
  invoice = await createInvoice(api, await createDealer(api), '500.00');
  await signIn();
  await openModule(page, 'Billing');
  await pressButton(page, new RegExp(`${invoice.number} · due`));
  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '200.00' });
  await dropNextPaymentResponse(page);
  await pressButton(page, 'Save payment');
  await expect(findButton(page, 'Retry')).toBeVisible();
  expect((await api.get(`/invoices/${invoice.id}`)).paidAmount).toBe('200.00');
});

test('a payment whose response is dropped is recorded once after Retry', async ({ page, api }) => {
  await expect(page.getByRole('dialog', { name: 'Record payment' })).toBeVisible();

  await pressButton(page, 'Retry');

  await expectSinglePayment(page, api);
});

test('saving an edited amount after a dropped response reports the earlier payment', async ({
  page,
  api,
}) => {
  await fillFields(page, { Amount: '250.00' });

  await pressButton(page, 'Save payment');

  await expect(findText(page, 'Your earlier attempt was already saved.')).toBeVisible();
  await expectSinglePayment(page, api);
});
