const { findButton, findText } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer } = require('../support/records');

test('check 2: an account outside the admin list is denied and stays on Sign In', async ({
  page,
  api,
  submitSignIn,
}) => {
  const { email, temporaryPassword } = await createDealer(api);

  await submitSignIn({ email, password: temporaryPassword });

  await expect(findText(page, 'Not an authorised administrator.')).toBeVisible();
  await expect(findButton(page, 'Sign in')).toBeEnabled();
  await expect(findButton(page, 'Open menu')).toBeHidden();
});
