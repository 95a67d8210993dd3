const { findText, openModule } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test('a list whose request fails during its first frame shows the error', async ({
  page,
  signIn,
}) => {
  await page.route(/\/dealers\?/, (route) => route.abort());
  await signIn();

  await openModule(page, 'Dealers');

  await expect(findText(page, 'This could not be loaded')).toBeVisible();
});
