const {
  dismissSheet,
  fillFields,
  findButton,
  findFirstRow,
  findText,
  openModule,
  pickRecord,
  pressButton,
  pressChoice,
  scrollDown,
  waitForSheet,
} = require('../support/actions');
const { test } = require('./fixtures');

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Billing');
  await findFirstRow(page, /INV-.* late/).waitFor();
});

test('invoice list and detail', async ({ page, saveScreenshot }) => {
  await saveScreenshot('invoice-list');
  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
  await saveScreenshot('invoice-filter');
  await pressChoice(page, 'Last month');
  await saveScreenshot('invoice-filter-preset');
  await dismissSheet(page);

  await findFirstRow(page, /INV-.* late/).click();
  await findText(page, 'Balance due').waitFor();
  await saveScreenshot('invoice-detail');
  await pressButton(page, 'Record payment');
  await waitForSheet(page, 'Save payment');
  await saveScreenshot('invoice-record-payment');
});

test('draft invoice and its questions', async ({ page, saveScreenshot }) => {
  await pressChoice(page, 'Draft');
  await findFirstRow(page, /Draft invoice ·/).click();
  await findButton(page, 'Edit').waitFor();
  await saveScreenshot('invoice-draft');

  await pressButton(page, 'Issue invoice');
  await waitForSheet(page, 'Not now');
  await saveScreenshot('invoice-issue');
  await pressButton(page, 'Not now');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Void invoice');
  await waitForSheet(page, 'Void invoice');
  await saveScreenshot('invoice-void');
  await dismissSheet(page);

  await pressButton(page, 'Edit');
  await findText(page, 'Line 1').waitFor();
  await saveScreenshot('invoice-form');
});

test('payment list, detail and reversal', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'Payments');
  const paymentRow = findFirstRow(page, /INV-\d+ · Bank transfer(?!.*Reversed)/);
  await paymentRow.waitFor();
  await saveScreenshot('payment-list');

  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
  await saveScreenshot('payment-filter');
  await dismissSheet(page);

  await paymentRow.click();
  await waitForSheet(page, 'Reverse payment');
  await saveScreenshot('payment-detail');
  await pressButton(page, 'Reverse payment');
  await waitForSheet(page, 'Reverse payment');
  await saveScreenshot('payment-reverse');
});

test('reversed payment and its reversal', async ({ page, api, saveScreenshot }) => {
  const { items } = await api.get('/payments', { limit: 200 });
  const { invoiceNumber } = items.find(({ reversed }) => reversed);
  await pressButton(page, 'Payments');
  await page.getByRole('searchbox', { name: 'Search payments' }).fill(invoiceNumber);
  await findFirstRow(page, new RegExp(`${invoiceNumber}.*Reversed`)).click();
  await findText(page, 'This payment was reversed.').hover();
  await saveScreenshot('payment-reversed');
  await dismissSheet(page);

  await findFirstRow(page, new RegExp(`${invoiceNumber}.*Reversal`)).click();
  await findText(page, 'Reason').hover();
  await saveScreenshot('payment-reversal');
});

test('payment over several invoices', async ({ page, api, saveScreenshot }) => {
  const [dealer] = (await api.get('/dealers', { sort: '-unpaidBalance' })).items;
  await pressButton(page, 'Record payment');
  await findButton(page, /^Dealer:/).waitFor();
  await saveScreenshot('dealer-payment-new');
  await pickRecord(page, 'Dealer', dealer.name);
  await fillFields(page, { Amount: '9000.00' });
  await findText(page, /^Goes to/).waitFor();
  await saveScreenshot('dealer-payment');
});

test('paid and void invoices', async ({ page, saveScreenshot }) => {
  await pressChoice(page, 'Paid');
  await findFirstRow(page, /INV-.*Paid$/).click();
  await findText(page, 'Amount paid').waitFor();
  await saveScreenshot('invoice-paid');
  await scrollDown(page);
  await saveScreenshot('invoice-paid-end');

  await pressButton(page, 'More actions');
  await waitForSheet(page, 'Share as text');
  await saveScreenshot('invoice-actions');
  await dismissSheet(page);
  await pressButton(page, 'Back');

  await pressChoice(page, 'Void');
  await findFirstRow(page, /INV-.*Void$/).click();
  await findText(page, /^Voided:/).waitFor();
  await saveScreenshot('invoice-voided');
});

test('new invoice', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'New invoice');
  await findButton(page, 'Save draft').waitFor();
  await saveScreenshot('invoice-form-new');

  await pressButton(page, 'Save draft');
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('invoice-form-errors');

  await scrollDown(page);
  await saveScreenshot('invoice-form-end');
});
