const { openModule, pressButton } = require('./support/actions');
const { readTemporaryPassword, submitNewDealer } = require('./support/dealerForm');
const { expect, test } = require('./support/fixtures');
const { createDealer } = require('./support/records');

const readStorage = (page) =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));

test('storage holds no token or password after signing in and creating a dealer', async ({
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
  await submitNewDealer(page, { Code: 'HBR02' });
  const temporaryPassword = await readTemporaryPassword(page);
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
