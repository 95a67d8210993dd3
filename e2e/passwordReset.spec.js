const { fillFields, findInput, findText, pressButton } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

const NEW_PASSWORD = 'a much longer phrase';

test('the mailed code sets a new password that signs in', async ({
  admin,
  getMails,
  openApp,
  page,
}) => {
  await openApp();
  await fillFields(page, { Email: admin.email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(getMails).toMatchObject([{ to: admin.email }]);
  const [{ text }] = await getMails();
  const [code] = /^\w{4}-\w{4}-\w{4}$/m.exec(text);

  await fillFields(page, { Code: code, 'New password': NEW_PASSWORD });
  await pressButton(page, 'Reset password');

  await expect(findText(page, /Your password has been reset/)).toBeVisible();
  await expect(findInput(page, 'Email')).toHaveValue(admin.email);
  await fillFields(page, { Password: NEW_PASSWORD });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Open menu' })).toBeVisible();
});
