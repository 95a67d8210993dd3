const { findButton, findText, openModule } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('check 1: an empty database shows zeros and the prompt for a first dealer', async ({
  page,
  signIn,
}) => {
  await signIn();

  await expect(findButton(page, /^Sales this month/)).toHaveText(/\$0$/);
  await expect(findButton(page, /^Today/)).toHaveText(/\$0$/);
  for (const label of ['Open orders', 'Pending bookings', 'Low stock']) {
    await expect(findButton(page, `${label}: 0`)).toBeVisible();
  }
  await expect(findButton(page, 'Unpaid invoices: $0')).toBeVisible();
  await expect(findText(page, 'Set up your network')).toBeVisible();

  await openModule(page, 'Dealers');

  await expect(findText(page, 'No dealers yet — add your first dealer')).toBeVisible();
});
