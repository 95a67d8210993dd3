const {
  findText,
  openModule,
  pressButton,
  scrollDown,
  waitForSheet,
} = require('../support/actions');
const { expect, test } = require('./fixtures');

test('dashboard and drawer', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await expect(findText(page, 'Sales this month')).toBeVisible();
  await saveScreenshot('dashboard');

  await findText(page, 'Needs attention').evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot('dashboard-attention');

  await scrollDown(page);
  await saveScreenshot('dashboard-end');

  await pressButton(page, 'Open menu');
  await expect(page.getByRole('menuitem', { name: 'Sign out' })).toBeInViewport({ ratio: 1 });
  await saveScreenshot('drawer');
});

test('activity', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Activity');
  await expect(findText(page, /^Payment recorded for/)).toBeVisible();
  await saveScreenshot('activity');

  await pressButton(page, 'Any date');
  await waitForSheet(page, 'Show this range');
  await saveScreenshot('activity-period');
});

test('search', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await pressButton(page, 'Search');
  await expect(findText(page, 'Find anything')).toBeVisible();
  await saveScreenshot('search-start');

  await page.getByRole('searchbox').fill('trail');
  await expect(findText(page, 'Products')).toBeVisible();
  await saveScreenshot('search-results');

  await page.getByRole('searchbox').fill('no such record');
  await expect(findText(page, 'No matches')).toBeVisible();
  await saveScreenshot('search-no-matches');
});
