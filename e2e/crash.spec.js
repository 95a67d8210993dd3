const { findText, pressButton } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test('Try again recovers from a crash that cached data caused', async ({ page, signIn }) => {
  await page.route('**/dashboard', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await signIn();
  await findText(page, 'Something went wrong').waitFor();
  await page.unrouteAll({ behavior: 'wait' });

  await pressButton(page, 'Try again');

  await expect(findText(page, 'Sales this month')).toBeVisible();
});
