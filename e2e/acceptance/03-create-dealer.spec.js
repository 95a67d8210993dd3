const { findButton, findText, openModule, pressButton } = require('../support/actions');
const { readTemporaryPassword, submitNewDealer } = require('../support/dealerForm');
const { expect, test } = require('../support/fixtures');
const { createDealer } = require('../support/records');

test('check 3: a new dealer is active, its password is shown once and its code is unique', async ({
  page,
  api,
  signIn,
}) => {
  await createDealer(api, { name: 'Moorland Trail', region: 'North' });
  await signIn();
  await openModule(page, 'Dealers');

  await submitNewDealer(page, { Code: 'NRT01', City: 'Leeds' });
  const temporaryPassword = await readTemporaryPassword(page);
  await pressButton(page, 'Done');

  await expect(findButton(page, /NRT01 · Leeds/)).toContainText('Active');
  await pressButton(page, /NRT01 · Leeds/);
  await expect(findText(page, 'Performance')).toBeVisible();
  await expect(page.getByText(temporaryPassword)).toHaveCount(0);
  await pressButton(page, 'Back');

  await submitNewDealer(page, { Code: 'NRT01', Name: 'Outlet', Email: 'outlet@example.com' });
  await expect(findText(page, 'Another dealer already uses this code.')).toBeVisible();
});
