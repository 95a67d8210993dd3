const { findButton, findText, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

const waitForSheetButton = (page, name) =>
  expect(findButton(page, name)).toBeInViewport({ ratio: 1 });

async function openFirstDealer(page) {
  await page
    .getByRole('button', { name: /Active$/ })
    .first()
    .click();
  await expect(findText(page, 'Average order')).toBeVisible();
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Dealers');
  await expect(findText(page, /^\d+ dealers$/)).toBeVisible();
  await expect(page.getByText('Sign out')).not.toBeInViewport();
});

test('dealer list and form', async ({ page, saveScreenshot }) => {
  await saveScreenshot('dealers');

  await pressButton(page, 'Filter');
  await waitForSheetButton(page, 'Show results');
  await saveScreenshot('dealers-filter');
  await pressButton(page, 'Show results');

  await pressButton(page, 'Add dealer');
  await expect(findText(page, 'New dealer')).toBeVisible();
  await saveScreenshot('dealer-form');

  await pressButton(page, 'Create dealer');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await saveScreenshot('dealer-form-errors');
});

test('dealer detail', async ({ page, saveScreenshot }) => {
  await openFirstDealer(page);
  await saveScreenshot('dealer-overview');

  for (const tab of ['Activity', 'Inventory', 'Invoices']) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toBeHidden();
    await saveScreenshot(`dealer-${tab.toLowerCase()}`);
  }

  await pressButton(page, 'Suspend');
  await expect(findButton(page, 'Suspend dealer')).toBeVisible();
  await saveScreenshot('dealer-suspend');
});

test('dealer actions and statement', async ({ page, saveScreenshot }) => {
  await openFirstDealer(page);
  await pressButton(page, 'More actions');
  await waitForSheetButton(page, 'Reset password');
  await saveScreenshot('dealer-actions');

  await pressButton(page, 'Reset password');
  await expect(findButton(page, 'Not now')).toBeVisible();
  await pressButton(page, 'Reset password');
  await waitForSheetButton(page, 'Done');
  await saveScreenshot('dealer-password');
  await pressButton(page, 'Done');

  await pressButton(page, 'Statement');
  await expect(findText(page, 'Opening balance')).toBeVisible();
  await saveScreenshot('dealer-statement');
});
