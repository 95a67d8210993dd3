const {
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

async function openFirstOrder(page, status) {
  await pressChoice(page, status);
  await findFirstRow(page, new RegExp(`ORD-.*${status}`)).click();
  await findText(page, 'Subtotal').waitFor();
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Orders & Bookings');
  await findFirstRow(page, /^\D+ORD-\d+ ·/).waitFor();
});

test('order and booking lists', async ({ page, saveScreenshot }) => {
  await saveScreenshot('order-list');

  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
  await saveScreenshot('order-filter');
  await pressButton(page, 'Show results');

  await pressChoice(page, 'Bookings');
  await findButton(page, 'Show due bookings').waitFor();
  await findFirstRow(page, /^\D+ORD-\d+ ·/).waitFor();
  await saveScreenshot('booking-list');

  await pressButton(page, 'Show due bookings');
  await findText(page, /^(Late|Due today)/).waitFor();
  await saveScreenshot('booking-list-due');

  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
  await saveScreenshot('booking-filter-due');
});

test('order detail and its questions', async ({ page, saveScreenshot }) => {
  await openFirstOrder(page, 'Fulfilled');
  await saveScreenshot('order-detail-fulfilled');
  await pressButton(page, 'Back');

  await openFirstOrder(page, 'Cancelled');
  await saveScreenshot('order-detail-cancelled');
  await pressButton(page, 'Back');

  await pressChoice(page, 'Bookings');
  await openFirstOrder(page, 'Confirmed');
  await saveScreenshot('order-detail');

  await pressButton(page, 'Cancel booking');
  await waitForSheet(page, 'Keep booking');
  await saveScreenshot('order-cancel');
  await pressButton(page, 'Keep booking');

  await pressButton(page, 'Fulfil booking');
  await waitForSheet(page, 'Fulfil and invoice');
  await saveScreenshot('order-fulfil');
});

test('order form', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'New order');
  await findButton(page, 'Create order').waitFor();
  await saveScreenshot('order-form-new');
  await pressButton(page, 'Close');

  await openFirstOrder(page, 'Pending');
  await pressButton(page, 'Edit order');
  await findButton(page, /^Save changes ·/).waitFor();
  await saveScreenshot('order-form-edit');

  await pressButton(page, /^Customer:/);
  await waitForSheet(page, 'New customer');
  await saveScreenshot('order-customer-picker');

  await pressButton(page, 'New customer');
  await waitForSheet(page, 'Create customer');
  await saveScreenshot('order-new-customer');
});

test('new order for a dealer over its credit limit', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'New order');
  await pressButton(page, 'Create order');
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('order-form-errors');

  await pressChoice(page, 'Booking');
  await pickRecord(page, 'Dealer', 'Coastline E-Bikes');
  await pressButton(page, 'Add product');
  await page.getByRole('dialog').getByText('Aero Helmet M').hover();
  await saveScreenshot('order-product-picker');

  await page.getByRole('dialog').getByText('Aero Helmet M').click();
  await findButton(page, /^Create booking ·/).waitFor();
  await saveScreenshot('booking-form');

  await pressButton(page, 'Edit price of Aero Helmet M');
  await scrollDown(page);
  await saveScreenshot('order-form-price');
});
