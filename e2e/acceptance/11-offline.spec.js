const { fillFields, findButton, findText, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer } = require('../support/records');

test('check 11: offline, cached lists show with the banner and saving is disabled', async ({
  api,
  context,
  page,
  signIn,
}) => {
  await createDealer(api, { code: 'NRT01' });
  await signIn();
  await openModule(page, 'Dealers');
  await expect(findText(page, 'NRT01 · Leeds')).toBeVisible();
  await pressButton(page, 'Add dealer');
  await fillFields(page, { Name: 'Harbour Wheels' });

  await context.setOffline(true);

  await expect(findButton(page, 'Create dealer')).toBeDisabled();
  await expect(findText(page, 'Reconnect to make changes.')).toBeVisible();

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect(findText(page, /You’re offline · last updated/)).toBeVisible();
  await expect(findText(page, 'NRT01 · Leeds')).toBeVisible();
  await expect(findButton(page, 'Add dealer')).toBeDisabled();
});
