const {
  fillFields,
  findButton,
  findInput,
  findText,
  openModule,
  pressButton,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');

const IDLE_TIMEOUT_MS = 15 * 60_000;

test('check 12: after 15 idle minutes the next action asks to sign in again', async ({
  admin,
  page,
  signIn,
}) => {
  await page.clock.install();
  await signIn();
  await openModule(page, 'Dealers');
  await pressButton(page, 'Add dealer');
  await fillFields(page, { Name: 'Harbour Wheels' });
  const { x, y } = await findButton(page, 'Create dealer').boundingBox();

  await page.clock.setSystemTime(Date.now() + IDLE_TIMEOUT_MS + 60_000);
  await page.touchscreen.tap(x + 20, y + 20);

  await expect(findText(page, /signed out after 15 minutes/)).toBeVisible();
  await expect(findInput(page, 'Email')).toHaveValue(admin.email);
  await expect(findInput(page, 'Name')).toBeHidden();

  await fillFields(page, { Password: admin.password });
  await pressButton(page, 'Sign in');

  await expect(findInput(page, 'Name')).toHaveValue('Harbour Wheels');
  await expect(findText(page, 'This field is required.')).toBeHidden();
});
