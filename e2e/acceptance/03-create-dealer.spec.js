const {
  fillFields,
  findButton,
  findText,
  openModule,
  pickRecord,
  pressButton,
} = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const { createDealer } = require('../support/records');

const PASSWORD_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

async function submitDealer(page, name, email) {
  await pressButton(page, 'Add dealer');
  await fillFields(page, {
    Name: name,
    Code: 'NRT01',
    City: 'Leeds',
    Email: email,
    Phone: '0113 496 0000',
    'Credit limit': '30000',
  });
  await pickRecord(page, 'Region', 'North');
  await pressButton(page, 'Create dealer');
}

test('check 3: a new dealer is active, its password is shown once and its code is unique', async ({
  page,
  api,
  signIn,
}) => {
  await createDealer(api, { name: 'Moorland Trail', region: 'North' });
  await signIn();
  await openModule(page, 'Dealers');

  await submitDealer(page, 'Northgate Cycles', 'leeds@example.com');
  const temporaryPassword = await findText(page, PASSWORD_PATTERN).textContent();
  await pressButton(page, 'Done');

  await expect(findButton(page, /NRT01 · Leeds/)).toContainText('Active');
  await pressButton(page, /NRT01 · Leeds/);
  await expect(findText(page, 'Performance')).toBeVisible();
  await expect(page.getByText(temporaryPassword)).toHaveCount(0);
  await pressButton(page, 'Back');

  await submitDealer(page, 'Northgate Outlet', 'outlet@example.com');
  await expect(findText(page, 'Another dealer already uses this code.')).toBeVisible();
});
