const { fillFields, findText, openModule, pickRecord, pressButton } = require('./support/actions');
const { expect, test } = require('./support/fixtures');
const { createDealer } = require('./support/records');

const readStorage = (page) =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));

test('storage holds no token or password after a full flow', async ({
  admin,
  api,
  page,
  signIn,
}) => {
  await createDealer(api);
  const loginResponse = page.waitForResponse((response) => response.url().endsWith('/auth/login'));
  await signIn();
  const { accessToken, refreshToken } = await (await loginResponse).json();
  await openModule(page, 'Dealers');
  await pressButton(page, 'Add dealer');
  await fillFields(page, {
    Name: 'Harbour Wheels',
    Code: 'HBR02',
    City: 'Bristol',
    Email: 'bristol@example.com',
    Phone: '0117 496 0000',
    'Credit limit': '0',
  });
  await pickRecord(page, 'Region', 'North');
  await pressButton(page, 'Create dealer');
  const temporaryPassword = await findText(page, /^\w{4}-\w{4}-\w{4}$/).textContent();
  await pressButton(page, 'Done');
  await expect.poll(() => readStorage(page)).toContain('HBR02');

  const storage = await readStorage(page);

  for (const secret of [accessToken, refreshToken, temporaryPassword, admin.password]) {
    expect(storage).not.toContain(secret);
  }
});

test('storage holds no business data after sign-out', async ({ api, page, signIn }) => {
  await createDealer(api, { code: 'NRT01' });
  await signIn();
  await expect.poll(() => readStorage(page)).toContain('NRT01');

  await openModule(page, 'Sign out');

  await expect.poll(() => readStorage(page)).toBe('[{},{},""]');
});
