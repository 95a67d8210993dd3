const { findButton } = require('../support/actions');
const records = require('../support/records');
const { captureDetails } = require('./captureDetails');
const { captureForms } = require('./captureForms');
const { captureModules } = require('./captureModules');
const { test } = require('./fixtures');

test.use({ network: 'empty', viewport: { width: 320, height: 640 } });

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

test('sign-in at 320 points', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await findButton(page, 'Sign in').waitFor();
  await saveScreenshot('narrow-sign-in');
});

for (const [subject, captureScreens] of Object.entries({
  modules: captureModules,
  details: captureDetails,
  forms: captureForms,
})) {
  test(`${subject} with long names and nine-digit amounts at 320 points`, async ({
    api,
    page,
    signIn,
    saveScreenshot,
  }) => {
    test.slow();
    await createExtremeRecords(api);
    await signIn();
    await captureScreens(page, saveScreenshot, 'narrow');
  });
}
