const {
  dismissSheet,
  findText,
  openModule,
  pressButton,
  scrollDown,
  waitForSheet,
} = require('../support/actions');
const { test } = require('./fixtures');

const SHEETS = [
  { opener: /^Edit profile/, submitLabel: 'Save changes', name: 'settings-profile' },
  { opener: 'Change password', submitLabel: 'Save password', name: 'settings-password' },
];

test('settings', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Settings');
  await findText(page, 'Session timeout').waitFor();
  await saveScreenshot('settings');

  for (const { opener, submitLabel, name } of SHEETS) {
    await pressButton(page, opener);
    await waitForSheet(page, submitLabel);
    await saveScreenshot(name);
    await dismissSheet(page);
  }

  await scrollDown(page);
  await saveScreenshot('settings-end');
});
