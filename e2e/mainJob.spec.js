const {
  addOption,
  fillFields,
  findButton,
  openModule,
  pickRecord,
  pressButton,
} = require('./support/actions');
const { fillNewDealer } = require('./support/dealerForm');
const { expect, test } = require('./support/fixtures');

const DEALER_NAME = 'Northgate Cycles';
const PRODUCT_NAME = 'Aero Helmet';
const CUSTOMER_NAME = 'Priya Nair';

async function addDealer(page) {
  await openModule(page, 'Dealers');
  await fillNewDealer(page, { Name: DEALER_NAME });
  await addOption(page, 'Region', 'North');
  await pressButton(page, 'Create dealer');
  await pressButton(page, 'Done');
}

async function addBrandAndProduct(page) {
  await openModule(page, 'Products');
  await pressButton(page, 'Add product');
  await fillFields(page, {
    Name: PRODUCT_NAME,
    SKU: 'HLM-01',
    'Unit price': '100',
    'Tax rate': '18',
  });
  await addOption(page, 'Brand', 'Ridgeway');
  await addOption(page, 'Category', 'Helmets');
  await pressButton(page, 'Create product');
}

async function addStock(page) {
  await openModule(page, 'Inventory');
  await pressButton(page, 'Add stock');
  await pickRecord(page, 'Dealer', DEALER_NAME);
  await pickRecord(page, 'Product', PRODUCT_NAME);
  await fillFields(page, { 'Quantity on hand': '5' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function addCustomer(page) {
  await openModule(page, 'Customers');
  await pressButton(page, 'Add customer');
  await pickRecord(page, 'Dealer', DEALER_NAME);
  await fillFields(page, { Name: CUSTOMER_NAME, Phone: '07700 900123' });
  await pressButton(page, 'Create customer');
  await pressButton(page, 'Back');
}

async function sellProduct(page) {
  await openModule(page, 'Orders & Bookings');
  await pressButton(page, 'New order');
  await pickRecord(page, 'Dealer', DEALER_NAME);
  await pickRecord(page, 'Customer', CUSTOMER_NAME);
  await pressButton(page, 'Add product');
  await page.getByRole('dialog').getByText(PRODUCT_NAME).click();
  await pressButton(page, `Increase Quantity of ${PRODUCT_NAME}`);
  await pressButton(page, 'Create order · $236.00');
  await pressButton(page, 'Confirm order');
  await pressButton(page, 'Fulfil order');
  await pressButton(page, 'Fulfil and invoice');
  await expect(findButton(page, /^INV-/)).toBeVisible();
  await pressButton(page, 'Back');
}

test('a first sale, entered through the screens of an empty network, is on the Dashboard', async ({
  page,
  signIn,
}) => {
  test.slow();
  await signIn();
  await addDealer(page);
  await addBrandAndProduct(page);
  await addStock(page);
  await addCustomer(page);
  await sellProduct(page);

  await openModule(page, 'Dashboard');

  await expect(findButton(page, /^Sales this month/)).toContainText('$236');

  await pressButton(page, /^Sales this month/);

  await expect(page.getByRole('radio', { name: 'Both' })).toBeChecked();
  await expect(findButton(page, /ORD-/)).toContainText('$236.00');
});
