const {
  fillFields,
  findButton,
  findText,
  openModule,
  pickRecord,
  pressButton,
  pressChoice,
  waitForSheet,
} = require('../support/actions');
const { expect, test } = require('./fixtures');

test.beforeEach(async ({ page, signIn }) => {
  await signIn();
  await openModule(page, 'Notifications');
});

test('notification list and details', async ({ page, saveScreenshot }) => {
  await expect(findButton(page, / read$/)).toBeVisible();
  await saveScreenshot('notifications');

  await pressButton(page, / read$/);
  await expect(findButton(page, /(Read|Unread)$/)).toBeVisible();
  await saveScreenshot('notification-sent');

  await pressButton(page, 'Back');
  await pressButton(page, /Scheduled$/);
  await expect(findButton(page, 'Cancel notification')).toBeVisible();
  await saveScreenshot('notification-scheduled');

  await pressButton(page, 'Cancel notification');
  await waitForSheet(page, 'Keep it scheduled');
  await saveScreenshot('notification-cancel');
  await pressButton(page, 'Keep it scheduled');

  await pressButton(page, 'Back');
  await pressButton(page, /Cancelled$/);
  await expect(findButton(page, 'Reuse this message')).toBeVisible();
  await saveScreenshot('notification-cancelled');
});

test('new notification with errors', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'New notification');
  await pressButton(page, /^Send to \d/);
  await page.getByRole('alert').first().waitFor();
  await saveScreenshot('notification-form-errors');
});

test('new notification', async ({ page, saveScreenshot }) => {
  await pressButton(page, 'New notification');
  await fillFields(page, {
    Title: 'Spring price list',
    Body: 'New prices apply from April 1. Orders placed before then keep today’s prices.',
  });
  await pressChoice(page, 'Region');
  await pickRecord(page, 'Region', 'North');
  await expect(findText(page, /will receive this/)).toBeVisible();
  await saveScreenshot('notification-form');

  await pressChoice(page, 'Choose');
  await pickRecord(page, 'Dealers', 'Fell & Fork');
  await saveScreenshot('notification-dealers');
  await pressButton(page, 'Done (1)');

  await pressButton(page, 'Send to 1');
  await waitForSheet(page, 'Send now');
  await saveScreenshot('notification-confirmation');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Schedule');
  await waitForSheet(page, 'Schedule notification');
  await saveScreenshot('notification-schedule');
});
