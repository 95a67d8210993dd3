const { sizes } = require('../src/constants/theme');
const {
  findFirstRow,
  findText,
  openModule,
  pressButton,
  waitForSheet,
} = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test.use({ network: 'demo' });

/** Runs in the page: the number of pixel rows in which a touch at its centre reaches `control`. */
function measureTouchHeight(control) {
  control.scrollIntoView({ block: 'center' });
  const { left, top, width, height } = control.getBoundingClientRect();
  const offsets = Array.from({ length: Math.round(height) }, (_, offset) => offset);
  return offsets.filter((offset) =>
    control.contains(document.elementFromPoint(left + width / 2, top + offset)),
  ).length;
}

async function expectFullTouchHeight(control) {
  expect(await control.evaluate(measureTouchHeight)).toBeGreaterThanOrEqual(sizes.touchTarget);
}

const findLink = (page, label) => page.getByRole('link', { name: new RegExp(`^${label}`) });

test.beforeEach(({ signIn }) => signIn());

test('a dealer’s stacked links have full touch targets', async ({ page }) => {
  await openModule(page, 'Dealers');
  await findFirstRow(page, /NRT01/).click();
  await findText(page, 'Average order').waitFor();

  await expectFullTouchHeight(page.getByRole('button', { name: 'Statement' }));
  await expectFullTouchHeight(findLink(page, 'Email'));
});

test('an invoice’s dealer link has a full touch target above its order link', async ({ page }) => {
  await openModule(page, 'Billing');
  await findFirstRow(page, /INV-.* late/).click();
  await findLink(page, 'Order').waitFor();

  await expectFullTouchHeight(findLink(page, 'Dealer'));
});

test('a payment’s dealer link has a full touch target above its invoice link', async ({ page }) => {
  await openModule(page, 'Billing');
  await pressButton(page, 'Payments');
  await findFirstRow(page, /INV-\d+ · Bank transfer(?!.*Reversed)/).click();
  await waitForSheet(page, 'Reverse payment');

  await expectFullTouchHeight(findLink(page, 'Dealer'));
});

test('a link above a field has a full touch target', async ({ page }) => {
  await openModule(page, 'Billing');
  await findFirstRow(page, /INV-.* late/).click();
  await findText(page, 'Balance due').waitFor();
  await pressButton(page, 'Record payment');
  await waitForSheet(page, /^Full balance/);

  await expectFullTouchHeight(page.getByRole('button', { name: /^Full balance/ }));
});

test('a stock item’s dealer link has a full touch target above its SKU link', async ({ page }) => {
  await openModule(page, 'Inventory');
  await findFirstRow(page, /on hand, /).click();
  await pressButton(page, 'History');

  await expectFullTouchHeight(findLink(page, 'Dealer'));
});
