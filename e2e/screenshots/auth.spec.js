const { fillFields, findButton, pressButton } = require('../support/actions');
const { expect, test } = require('./fixtures');

test('sign-in', async ({ page, openApp, submitSignIn, saveScreenshot }) => {
  await openApp();
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await saveScreenshot('sign-in');

  await submitSignIn({ email: 'sam@example.com', password: 'a wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('sign-in-error');
});

test('password reset', async ({ page, openApp, saveScreenshot }) => {
  await openApp();
  await fillFields(page, { Email: 'sam@example.com' });
  await pressButton(page, 'Forgot password?');
  await expect(findButton(page, 'Send code')).toBeVisible();
  await saveScreenshot('forgot-password');

  await pressButton(page, 'Send code');
  await expect(findButton(page, 'Reset password')).toBeVisible();
  await saveScreenshot('reset-password');

  await pressButton(page, 'Reset password');
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('reset-password-errors');
});
