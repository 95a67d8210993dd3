const {
  dismissSheet,
  fillFields,
  findButton,
  findFirstRow,
  findText,
  openModule,
  pressButton,
  pressChoice,
  scrollDown,
  waitForSheet,
} = require('../support/actions');
const { expect, test } = require('./fixtures');

async function openFirstDealer(page) {
  await findFirstRow(page, /Active$/).click();
  await expect(findText(page, 'Average order')).toBeVisible();
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Dealers');
  await expect(findText(page, /^\d+ dealers$/)).toBeVisible();
});

test('dealer list and form', async ({ page, saveScreenshot }) => {
  await saveScreenshot('dealers');

  await pressButton(page, 'Filter');
  await waitForSheet(page, 'Show results');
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
  await waitForSheet(page, 'Reset password');
  await saveScreenshot('dealer-actions');

  await pressButton(page, 'Reset password');
  await waitForSheet(page, 'Not now');
  await saveScreenshot('dealer-reset-password');
  await pressButton(page, 'Reset password');
  await waitForSheet(page, 'Done');
  await saveScreenshot('dealer-password');
  await pressButton(page, 'Done');

  await pressButton(page, 'Statement');
  await expect(findText(page, 'Opening balance')).toBeVisible();
  await saveScreenshot('dealer-statement');
});

test('dealer over its credit limit, and its form', async ({ page, saveScreenshot }) => {
  await page.getByRole('searchbox').fill('NRT01');
  await pressButton(page, /NRT01/);
  await expect(findText(page, 'Average order')).toBeVisible();
  await saveScreenshot('dealer-over-limit');
  await scrollDown(page);
  await saveScreenshot('dealer-overview-end');

  await pressButton(page, 'Edit dealer');
  await fillFields(page, { 'Credit limit': '50000' });
  await scrollDown(page);
  await saveScreenshot('dealer-form-end');

  await pressButton(page, /^Region:/);
  await page.getByRole('dialog').getByText('South').hover();
  await saveScreenshot('dealer-region-picker');
  await dismissSheet(page);

  await pressButton(page, 'Close');
  await waitForSheet(page, 'Keep editing');
  await saveScreenshot('state-discard');
});

test('suspended dealer', async ({ page, saveScreenshot }) => {
  await pressChoice(page, /Suspended/);
  await findFirstRow(page, /Suspended$/).click();
  await expect(findText(page, 'Average order')).toBeVisible();
  await saveScreenshot('dealer-suspended');
});
