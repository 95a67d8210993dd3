const {
  fillFields,
  findButton,
  findFirstRow,
  findText,
  openModule,
  pressButton,
  pressChoice,
  scrollDown,
} = require('../support/actions');
const { fillNewDealer } = require('../support/dealerForm');
const { captureModules } = require('./captureModules');
const { expect, test } = require('./fixtures');

/** Applies `handleRoute` to every API request except those of signing in. */
const interceptData = (page, server, handleRoute) =>
  page.route((url) => url.origin === server.url && !/^\/(auth|me)/.test(url.pathname), handleRoute);

test('loading', async ({ page, server, signIn, saveScreenshot }) => {
  await interceptData(page, server, () => {});
  await signIn();
  await captureModules(page, saveScreenshot, 'state-loading');
});

test('error', async ({ page, server, signIn, saveScreenshot }) => {
  await interceptData(page, server, (route) => route.abort());
  await signIn();
  await captureModules(page, saveScreenshot, 'state-error');
});

test('offline', async ({ context, page, signIn, saveScreenshot }) => {
  const lastPrefetch = page.waitForResponse(/\/activity/, { timeout: 0 });
  await signIn();
  await lastPrefetch;
  await context.setOffline(true);
  await captureModules(page, saveScreenshot, 'state-offline');

  await pressChoice(page, 'New orders');
  await saveScreenshot('state-offline-never-loaded');

  await openModule(page, 'Dashboard');
  await pressButton(page, 'Search');
  await expect(findText(page, 'Search needs a connection')).toBeVisible();
  await saveScreenshot('state-offline-search');
});

test('a failed refresh', async ({ context, page, server, signIn, saveScreenshot }) => {
  await signIn();
  await expect(findText(page, 'Sales this month')).toBeVisible();
  await context.setOffline(true);
  await expect(findText(page, /^You’re offline/)).toBeVisible();
  await interceptData(page, server, (route) => route.abort());
  await context.setOffline(false);
  await expect(findText(page, /^Could not refresh/)).toBeVisible();
  await saveScreenshot('state-refresh-failed');
});

test('a crash', async ({ page, signIn, saveScreenshot }) => {
  // The Dashboard cannot render a response without its fields.
  await page.route('**/dashboard', async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await signIn();
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  await saveScreenshot('state-crash');
});

test('a form and a picker that load', async ({ page, server, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Products');
  const productRow = findFirstRow(page, /Aero Helmet M/);
  await productRow.waitFor();
  await interceptData(page, server, () => {});
  await productRow.click();
  await saveScreenshot('state-form-loading');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add product');
  await pressButton(page, /^Brand:/);
  await page.getByRole('dialog').getByRole('searchbox').hover();
  await saveScreenshot('state-picker-loading');
});

test('timeout and no matches', async ({ page, server, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Dealers');
  await page.getByRole('searchbox').fill('no such dealer');
  await expect(findText(page, 'No matches')).toBeVisible();
  await saveScreenshot('state-no-matches');

  await pressButton(page, 'Clear search');
  await interceptData(page, server, () => {});
  await pressChoice(page, /Suspended/);
  await expect(findButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('state-timeout');
});

test('conflict, offline form and idle sign-out', async ({
  api,
  context,
  page,
  signIn,
  saveScreenshot,
}) => {
  const [dealer] = (await api.get('/dealers', { sort: '-monthSales' })).items;
  await page.clock.install();
  await signIn();
  await openModule(page, 'Dealers');
  await pressButton(page, new RegExp(dealer.code));
  await pressButton(page, 'Edit dealer');
  await fillFields(page, { City: 'York' });
  await api.put(`/dealers/${dealer.id}`, dealer);
  await pressButton(page, 'Save changes');
  await expect(findButton(page, 'Reload')).toBeVisible();
  await saveScreenshot('state-conflict');

  await pressButton(page, 'Reload');
  await expect(findButton(page, 'Reload')).toBeHidden();
  await context.setOffline(true);
  await saveScreenshot('state-offline-form');

  await context.setOffline(false);
  await page.clock.fastForward('16:00');
  await expect(findText(page, /signed out after/)).toBeVisible();
  await saveScreenshot('state-idle');
});

test('loading more', async ({ page, signIn, saveScreenshot }) => {
  await page.route(/cursor=/, () => {});
  await signIn();
  await openModule(page, 'Customers');
  await expect(async () => {
    await scrollDown(page);
    await expect(page.getByLabel('Loading more')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await saveScreenshot('state-loading-more');
});

test('a detail that loads, fails and is offline', async ({
  context,
  page,
  signIn,
  saveScreenshot,
}) => {
  await signIn();
  await openModule(page, 'Orders & Bookings');
  const heldRoutes = [];
  await page.route('**/orders/*', (route) => heldRoutes.push(route));
  await findFirstRow(page, /ORD-\d+ ·.*Pending$/).click();
  await saveScreenshot('state-detail-loading');

  await page.route('**/orders/*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await expect(findButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('state-detail-error');

  await context.setOffline(true);
  await expect(findText(page, 'Not available offline')).toBeVisible();
  await saveScreenshot('state-detail-offline');
});

test('a form that is saving', async ({ page, server, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Dealers');
  await fillNewDealer(page);
  await interceptData(page, server, () => {});
  await pressButton(page, 'Create dealer');
  await saveScreenshot('state-saving');
});
