const {
  fillFields,
  findButton,
  findText,
  openModule,
  pickRecord,
  pressButton,
  selectOption,
} = require('./support/actions');
const { chooseCsvFile } = require('./support/csvFiles');
const { expect, test } = require('./support/fixtures');
const { createDealer, createProduct } = require('./support/records');

const PRICE_LIST_LINES = [
  'Article;Name;Category;Price',
  '0017;Bolt, long;Parts;12,50',
  '17;Bolt, short;Parts;9,90',
  '18;Washer;Parts;on request',
];

test('a price list imports its valid rows with a corrected column and default values', async ({
  page,
  api,
  signIn,
}) => {
  await signIn();
  await openModule(page, 'Products');
  await pressButton(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a CSV file', 'prices.csv', PRICE_LIST_LINES);
  await selectOption(page, 'SKU', 'Column “Article”');
  await fillFields(page, { 'Brand for new rows': 'Ridgeway', 'Tax rate for new rows': '8.25' });

  await pressButton(page, 'Preview import');

  await expect(findText(page, 'Row 4 · Price')).toBeVisible();
  await expect(findText(page, '1 new brand will be added: Ridgeway')).toBeVisible();
  expect((await api.get('/products')).items).toEqual([]);

  await pressButton(page, 'Import 2 valid rows');
  await pressButton(page, 'Done');

  await expect(findText(page, '0017 · Ridgeway · Parts')).toBeVisible();
  expect((await api.get('/products')).items).toMatchObject([
    { sku: '0017', name: 'Bolt, long', unitPrice: '12.50', taxRatePct: '8.25' },
    { sku: '17', name: 'Bolt, short', unitPrice: '9.90', taxRatePct: '8.25' },
  ]);
});

/** Imports `lines`, whose rows are all valid, from the empty list of the module `moduleTitle`. */
async function importValidRows(page, moduleTitle, lines, fillDefaultValues) {
  await openModule(page, moduleTitle);
  await pressButton(page, 'Import from CSV');
  await chooseCsvFile(page, 'Choose a CSV file', 'import.csv', lines);
  await fillDefaultValues?.();
  await pressButton(page, 'Preview import');
  await pressButton(page, `Import ${lines.length - 1} rows`);
  await pressButton(page, 'Done');
}

test('imported dealers are listed, and have no password yet', async ({ page, signIn }) => {
  await signIn();

  await importValidRows(page, 'Dealers', [
    'Code,Name,Phone,Email,City,Region,Credit limit',
    'NRT01,Northgate Cycles,0113 496 0000,leeds@example.com,Leeds,North,30000',
    'HBR02,Harbour Wheels,0117 496 0000,bristol@example.com,Bristol,West,0',
  ]);

  await expect(findText(page, 'HBR02 · Bristol')).toBeVisible();
  await pressButton(page, /NRT01 · Leeds/);
  await expect(findText(page, /has no password yet/)).toBeVisible();
});

test('a stock count without a dealer column imports at the chosen dealer', async ({
  page,
  api,
  signIn,
}) => {
  const dealer = await createDealer(api);
  await createProduct(api, { sku: 'HLM-01', name: 'Aero Helmet' });
  await createProduct(api, { sku: 'BEL-01', name: 'Brass Bell' });
  await signIn();

  const lines = ['SKU,On hand,Reorder at', 'HLM-01,12,3', 'BEL-01,2,5'];
  await importValidRows(page, 'Inventory', lines, () =>
    pickRecord(page, 'Dealer for all rows', dealer.name),
  );

  await expect(findButton(page, /Aero Helmet.*12 on hand/)).toBeVisible();
  await expect(findButton(page, /Brass Bell.*2 on hand, Low/)).toBeVisible();
  expect((await api.get('/inventory')).items).toMatchObject([
    { dealerId: dealer.id, qtyOnHand: 12, reorderLevel: 3 },
    { dealerId: dealer.id, qtyOnHand: 2, reorderLevel: 5 },
  ]);
});

test('imported customers belong to the dealers whose codes the file gives', async ({
  page,
  api,
  signIn,
}) => {
  await createDealer(api, { code: 'NRT01', name: 'Northgate Cycles' });
  await createDealer(api, { code: 'HBR02', name: 'Harbour Wheels' });
  await signIn();

  await importValidRows(page, 'Customers', [
    'Dealer code,Customer,Mobile',
    'NRT01,Priya Nair,07700 900123',
    'hbr02,Zoë Müller,07700 900456',
  ]);

  await expect(findButton(page, /Priya Nair/)).toContainText('07700 900123 · Northgate Cycles');
  await expect(findButton(page, /Zoë Müller/)).toContainText('07700 900456 · Harbour Wheels');
});

test('imported opening invoices keep their numbers and are outstanding', async ({
  page,
  api,
  signIn,
}) => {
  await createDealer(api, { code: 'NRT01' });
  await signIn();

  await importValidRows(page, 'Billing', [
    'Dealer code,Invoice no,Invoice date,Due,Amount due',
    'NRT01,OLD-17,2020-01-15,2020-02-14,"1,200.50"',
    'NRT01,OLD-18,2020-02-15,2020-03-16,300.00',
  ]);

  await expect(findButton(page, /OLD-17/)).toContainText('$1,200.50');
  await expect(findButton(page, /OLD-18/)).toContainText('$300.00');
  await expect(page.getByRole('link', { name: /^Outstanding/ })).toContainText('$1,500.50');
});
