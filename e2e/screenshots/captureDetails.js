const {
  findFirstRow,
  findText,
  openModule,
  pressButton,
  scrollDown,
} = require('../support/actions');

const DETAILS = [
  { name: 'dealer', module: 'Dealers', row: /Active$/, heading: 'Average order' },
  { name: 'customer', module: 'Customers', row: /07700/, heading: 'Order history' },
  { name: 'order', module: 'Orders & Bookings', row: /ORD-.*Pending$/, heading: 'Subtotal' },
  { name: 'invoice', module: 'Billing', row: /INV-.*(late|due)/, heading: 'Balance due' },
];

/** Saves two screens of each main detail as `<prefix>-<name>-detail[-scrolled]`. */
async function captureDetails(page, saveScreenshot, prefix) {
  for (const { name, module, row, heading } of DETAILS) {
    await openModule(page, module);
    await findFirstRow(page, row).click();
    await findText(page, heading).waitFor();
    await saveScreenshot(`${prefix}-${name}-detail`);
    await scrollDown(page, page.viewportSize().height * 0.7);
    await saveScreenshot(`${prefix}-${name}-detail-scrolled`);
    await pressButton(page, 'Back');
  }
}

module.exports = { captureDetails };
