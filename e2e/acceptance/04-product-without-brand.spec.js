const { addOption, fillFields, findText, openModule, pressButton } = require('../support/actions');
const { expect, test } = require('../support/fixtures');

test('check 4: saving a product fails until an active brand is chosen', async ({
  page,
  api,
  signIn,
}) => {
  await api.post('/brands', { name: 'Ridgeway' });
  await api.post('/brands', { name: 'Old Forge', active: false });
  await signIn();
  await openModule(page, 'Products');
  await pressButton(page, 'Add product');
  await fillFields(page, {
    Name: 'Aero Helmet',
    SKU: 'HLM-01',
    'Unit price': '100',
    'Tax rate': '18',
  });
  await addOption(page, 'Category', 'Helmets');

  await pressButton(page, 'Create product');

  await expect(page.getByRole('alert')).toHaveText(/brand|required/i);
  expect((await api.get('/products')).items).toEqual([]);

  await pressButton(page, /^Brand:/);
  await expect(findText(page, 'Ridgeway')).toBeVisible();
  await expect(findText(page, 'Old Forge')).toBeHidden();
  await findText(page, 'Ridgeway').click();
  await pressButton(page, 'Create product');

  await expect(findText(page, 'HLM-01 · Ridgeway · Helmets')).toBeVisible();
});
