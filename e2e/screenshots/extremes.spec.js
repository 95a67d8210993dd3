const { openModule, pressButton } = require('../support/actions');
const { test } = require('../support/fixtures');
const records = require('../support/records');
const { captureModules } = require('./captureModules');

test.use({ network: 'empty' });

async function createExtremeRecords(api) {
  const dealer = await records.createDealer(api, {
    name: 'Llanfairpwllgwyngyll Mountain and Touring Bicycle Cooperative',
    code: 'LLANFAIR0001',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwll',
    email: 'accounts.payable.department@llanfairpwllgwyngyll.example.com',
    salesTargetMonthly: '500000000.00',
  });
  const product = await records.createProduct(api, {
    name: 'Limited Edition Titanium Expedition Tandem with Panniers, Extra Large',
    unitPrice: '418498.44',
  });
  await records.createStock(api, dealer, product, { qtyOnHand: 999_999, reorderLevel: 998_000 });
  await records.fulfilOrder(api, await records.createOrder(api, dealer, product, 2000));
  await records.createOrder(api, dealer, product, 1000);
}

test('an empty network', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await captureModules(page, saveScreenshot, 'state-empty');
});

test.describe('320 points wide', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('long names and nine-digit amounts', async ({ api, page, signIn, saveScreenshot }) => {
    await createExtremeRecords(api);
    await signIn();
    await captureModules(page, saveScreenshot, 'narrow');

    const details = [
      ['Dealers', /LLANFAIR/, 'dealer'],
      ['Orders & Bookings', /Pending$/, 'order'],
      ['Billing', /INV-/, 'invoice'],
    ];
    for (const [moduleTitle, rowName, name] of details) {
      await openModule(page, moduleTitle);
      await pressButton(page, rowName);
      await saveScreenshot(`narrow-${name}-detail`);
      await pressButton(page, 'Back');
    }
  });
});
