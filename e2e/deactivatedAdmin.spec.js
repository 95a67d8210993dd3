const { findButton, findText } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test('an administrator who is deactivated while signed in returns to Sign In', async ({
  admin,
  page,
  server,
  signIn,
}) => {
  await signIn();
  await expect(findText(page, 'Set up your network')).toBeVisible();

  await server.control.post(`/admins/${admin.email}/deactivate`);

  await expect(findText(page, 'Not an authorised administrator.')).toBeVisible();
  await expect(findButton(page, 'Open menu')).toBeHidden();
});
