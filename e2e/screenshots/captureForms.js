const {
  dismissSheet,
  findButton,
  findFirstRow,
  findText,
  openModule,
  pressButton,
  scrollDown,
  waitForSheet,
} = require('../support/actions');

const FORMS = [
  { name: 'dealer', module: 'Dealers', opener: 'Add dealer', submit: 'Create dealer' },
  { name: 'stock', module: 'Inventory', opener: 'Add stock', submit: 'Save' },
  { name: 'invoice', module: 'Billing', opener: 'New invoice', submit: 'Save draft' },
  { name: 'notification', module: 'Notifications', opener: 'New notification', submit: 'Schedule' },
];

/** Saves the main forms as `<prefix>-<name>-form`, and the main sheets. */
async function captureForms(page, saveScreenshot, prefix) {
  for (const { name, module, opener, submit } of FORMS) {
    await openModule(page, module);
    await pressButton(page, opener);
    await findButton(page, submit).waitFor();
    await saveScreenshot(`${prefix}-${name}-form`);
    await pressButton(page, 'Close');
  }

  await openModule(page, 'Orders & Bookings');
  await findFirstRow(page, /ORD-.*Pending$/).click();
  await pressButton(page, 'Edit order');
  await findButton(page, /^Save changes ·/).waitFor();
  await scrollDown(page);
  await saveScreenshot(`${prefix}-order-form`);
  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel order');
  await waitForSheet(page, 'Keep order');
  await saveScreenshot(`${prefix}-order-cancel`);
  await pressButton(page, 'Keep order');
  await pressButton(page, 'Back');

  await openModule(page, 'Inventory');
  await findFirstRow(page, /on hand, /).click();
  await waitForSheet(page, 'History');
  await saveScreenshot(`${prefix}-stock-adjustment`);
  await dismissSheet(page);

  await openModule(page, 'Billing');
  await findFirstRow(page, /INV-.*(late|due)/).click();
  await findText(page, 'Balance due').waitFor();
  await pressButton(page, 'Record payment');
  await waitForSheet(page, /^Full balance/);
  await saveScreenshot(`${prefix}-record-payment`);
}

module.exports = { captureForms };
