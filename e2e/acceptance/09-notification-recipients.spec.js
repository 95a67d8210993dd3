const { fillFields, findText, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer } = require('../support/records');

test('check 9: a notification to all reaches the two active dealers', async ({
  api,
  page,
  signIn,
}) => {
  await createDealer(api, { name: 'Northgate Cycles' });
  await createDealer(api, { name: 'Harbour Wheels' });
  await createDealer(api, { name: 'Westbrook Sports', status: 'suspended' });
  await signIn();
  await openModule(page, 'Notifications');
  await pressButton(page, 'New notification');
  await fillFields(page, { Title: 'Spring price list', Body: 'New prices apply from April 1.' });
  await expect(findText(page, '2 active dealers will receive this.')).toBeVisible();

  await pressButton(page, 'Send to 2');
  await pressButton(page, 'Send now');

  await expect(page.getByTestId('delivery-counts')).toHaveText('Recipients2Read0Unread2');
  await expect(page.getByRole('button', { name: /Unread$/ })).toContainText([
    'Harbour Wheels',
    'Northgate Cycles',
  ]);
  expect((await api.get('/notifications')).items).toMatchObject([{ recipientCount: 2 }]);
});
