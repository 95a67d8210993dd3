const { fillFields, findButton, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

const SHEETS = [
  { opener: /^Edit profile/, submitLabel: 'Save changes', name: 'settings-profile' },
  { opener: 'Change password', submitLabel: 'Save password', name: 'settings-password' },
];

test('settings', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Settings');
  await expect(page.getByRole('menuitem', { name: 'Sign out' })).not.toBeInViewport();
  await saveScreenshot('settings');

  for (const { opener, submitLabel, name } of SHEETS) {
    await pressButton(page, opener);
    await expect(findButton(page, submitLabel)).toBeInViewport({ ratio: 1 });
    await saveScreenshot(name);
    await findButton(page, 'Dismiss').dispatchEvent('click');
  }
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
});
