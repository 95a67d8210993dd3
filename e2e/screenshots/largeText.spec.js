const { findButton, findText, openModule, pressButton, scrollDown } = require('../support/actions');
const { captureDetails } = require('./captureDetails');
const { captureForms } = require('./captureForms');
const { captureModules } = require('./captureModules');
const { emulateFontScale } = require('./emulateFontScale');
const { test } = require('./fixtures');

test.beforeEach(({ page }) => emulateFontScale(page, 2));

test('sign-in, drawer and settings at 200% text size', async ({
  page,
  openApp,
  signIn,
  saveScreenshot,
}) => {
  await openApp();
  await findButton(page, 'Sign in').waitFor();
  await saveScreenshot('large-text-sign-in');

  await signIn();
  await findText(page, 'Sales this month').waitFor();
  await scrollDown(page, 800);
  await saveScreenshot('large-text-dashboard-scrolled');

  await openModule(page, 'Settings');
  await saveScreenshot('large-text-settings');

  await pressButton(page, 'Open menu');
  await saveScreenshot('large-text-drawer');
});

for (const [subject, captureScreens] of Object.entries({
  modules: captureModules,
  details: captureDetails,
  forms: captureForms,
})) {
  test(`${subject} at 200% text size`, async ({ page, signIn, saveScreenshot }) => {
    test.slow();
    await signIn();
    await captureScreens(page, saveScreenshot, 'large-text');
  });
}
