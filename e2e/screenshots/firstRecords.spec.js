const {
  fillFields,
  findButton,
  findText,
  openModule,
  pickRecord,
  pressButton,
  pressMenuAction,
  waitForSheet,
} = require('../support/actions');
const { chooseCsvFile } = require('../support/csvFiles');
const { submitNewDealer } = require('../support/dealerForm');
const {
  createDealer,
  createOrder,
  createProduct,
  createStock,
  importRecords,
} = require('../support/records');
const { captureModules } = require('./captureModules');
const { test } = require('./fixtures');

const SCHEDULE_DELAY_MS = 2000;
const SLOW_UPLOAD_BYTES_PER_SECOND = 20_000;
// The import ignores the empty rows, which make the upload last long enough to capture.
const DEALER_LINES = [
  'Code,Name,Phone,Email,City,Region,Credit limit',
  'NRT01,Northgate Cycles,0113 496 0000,leeds@example.com,Leeds,North,30000',
  'HBR02,Harbour Wheels,0117 496 0000,bristol@example.com,Bristol,West,20000',
  'SMT03,Summit Mobility,0114 496 0000,sheffield,Sheffield,North,15000',
  ...Array(20_000).fill(',,,,,,'),
];

// These tests write, and would change the demo network that other screenshots share.
test.use({ network: 'empty' });

/** A `bytesPerSecond` of -1 removes the limit. */
const limitUploadRate = (devTools, bytesPerSecond) =>
  devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });

test('an empty network', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await captureModules(page, saveScreenshot, 'state-empty');

  await openModule(page, 'Products');
  await pressMenuAction(page, 'Brands');
  await findText(page, /^No brands yet/).waitFor();
  await saveScreenshot('state-empty-brands');
  await pressButton(page, 'Back');

  await openModule(page, 'Billing');
  await pressMenuAction(page, 'Payments received');
  await findText(page, 'No payments yet').waitFor();
  await saveScreenshot('state-empty-payments');
});

test('a scheduled notification that finds no dealer', async ({
  api,
  page,
  signIn,
  saveScreenshot,
}) => {
  await api.post('/notifications', {
    title: 'Spring price list',
    body: 'New prices apply from April 1.',
    audience: 'all',
    scheduledAt: new Date(Date.now() + SCHEDULE_DELAY_MS).toISOString(),
  });
  await signIn();
  await openModule(page, 'Notifications');
  await pressButton(page, /Failed$/);
  await findText(page, /^Not sent/).waitFor();
  await saveScreenshot('notification-failed');
});

test('import progress and result', async ({ context, page, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Dealers');
  await pressButton(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a CSV file', 'dealers.csv', ['Code,Name']);
  await findText(page, /no rows/).waitFor();
  await saveScreenshot('import-file-error');

  await chooseCsvFile(page, 'Choose a CSV file', 'dealers.csv', DEALER_LINES);
  await pressButton(page, 'Preview import');
  await findButton(page, 'Import 2 valid rows').waitFor();

  const devTools = await context.newCDPSession(page);
  await limitUploadRate(devTools, SLOW_UPLOAD_BYTES_PER_SECOND);
  await pressButton(page, 'Import 2 valid rows');
  await findText(page, /^Uploading… [1-9]/).waitFor();
  await saveScreenshot('import-progress');

  await limitUploadRate(devTools, -1);
  await findText(page, '2 rows imported').waitFor();
  await saveScreenshot('import-result');
});

test('a new dealer and its empty tabs', async ({ api, page, signIn, saveScreenshot }) => {
  await createDealer(api, { name: 'Moorland Trail' });
  await signIn();
  await openModule(page, 'Dealers');
  await submitNewDealer(page);
  await waitForSheet(page, 'Done');
  await saveScreenshot('dealer-created');
  await pressButton(page, 'Done');

  await pressButton(page, /NRT01/);
  await findText(page, 'Average order').waitFor();
  await saveScreenshot('dealer-overview-empty');

  await page.getByRole('tab', { name: 'Inventory' }).click();
  await findText(page, 'No stock yet').waitFor();
  await saveScreenshot('dealer-inventory-empty');

  await pressMenuAction(page, 'Statement');
  await findText(page, 'Nothing in this period').waitFor();
  await saveScreenshot('dealer-statement-empty');
});

test('stock that was just added', async ({ api, page, signIn, saveScreenshot }) => {
  const [dealer, product] = [await createDealer(api), await createProduct(api)];
  await signIn();
  await openModule(page, 'Inventory');
  await pressButton(page, 'Add stock');
  await pickRecord(page, 'Dealer', dealer.name);
  await pickRecord(page, 'Product', product.name);
  await fillFields(page, { 'Quantity on hand': '12' });
  await pressButton(page, 'Save and add another');
  await findText(page, 'Just added').waitFor();
  await saveScreenshot('inventory-just-added');
});

test('an order that is short of stock', async ({ api, page, signIn, saveScreenshot }) => {
  const [dealer, product] = [await createDealer(api), await createProduct(api)];
  await createStock(api, dealer, product, { qtyOnHand: 1 });
  await createOrder(api, dealer, product, 3);
  await signIn();
  await openModule(page, 'Orders & Bookings');
  await pressButton(page, /ORD-/);
  await findButton(page, 'Confirm order').waitFor();
  await saveScreenshot('order-detail-short');

  await pressButton(page, 'Confirm order');
  await pressButton(page, 'Fulfil order');
  await pressButton(page, 'Fulfil and invoice');
  await findText(page, /Insufficient stock/).waitFor();
  await saveScreenshot('order-fulfil-rejected');
});

test('an opening invoice and its payment', async ({ api, page, signIn, saveScreenshot }) => {
  const dealer = await createDealer(api);
  await importRecords(api, 'invoices', [
    'dealerCode,externalNumber,issueDate,dueDate,amount',
    `${dealer.code},OLD-17,2020-01-15,2020-02-14,1200.50`,
  ]);
  await signIn();
  await openModule(page, 'Billing');
  await pressButton(page, /OLD-17/);
  await findText(page, 'Balance due').waitFor();
  await saveScreenshot('invoice-opening');

  await pressButton(page, 'Record payment');
  await fillFields(page, { Amount: '2000' });
  await pressButton(page, 'Save payment');
  await findText(page, /more than the balance/).waitFor();
  await saveScreenshot('invoice-payment-rejected');

  await fillFields(page, { Amount: '500' });
  await pressButton(page, 'Save payment');
  await findText(page, 'Payment recorded').waitFor();
  await saveScreenshot('invoice-payment-recorded');
});
