const { readFile } = require('node:fs/promises');

const { parse } = require('csv-parse/sync');

const { findButton, openModule, pressButton, pressChoice } = require('../support/actions');
const { expect, test } = require('../support/fixtures');
const {
  createDealer,
  createOrder,
  createProduct,
  createStock,
  fulfilOrder,
} = require('../support/records');

const CSV_FIELDS_BY_COLUMN = { Orders: 'orderCount', Subtotal: 'subtotal', Tax: 'taxTotal' };

async function createSales(api, quantitiesByDealerName) {
  const product = await createProduct(api, { unitPrice: '1091.50', taxRatePct: '15.00' });
  for (const [name, qty] of Object.entries(quantitiesByDealerName)) {
    const dealer = await createDealer(api, { name });
    await createStock(api, dealer, product);
    if (qty > 0) await fulfilOrder(api, await createOrder(api, dealer, product, qty));
  }
}

/** Returns `[name, middle figure, sales]` for each row and then the totals, as the file has them. */
async function readTable(page) {
  const rowTexts = await page.getByTestId('report-row').allInnerTexts();
  const totalsText = await page.getByTestId('report-totals').innerText();
  return [...rowTexts, totalsText].map((text) => {
    const cells = text.split('\n');
    const figures = cells.slice(-2).map((figure) => figure.replace(/[$,]/g, ''));
    return [cells[0].replace(/^Total, .*/, 'Total'), ...figures];
  });
}

test('check 10: the exported file has the rows and totals of the screen', async ({
  api,
  page,
  signIn,
}) => {
  await createSales(api, { 'Northgate Cycles': 3, 'Köln Räder': 1, 'Harbour Wheels, Bristol': 0 });
  await signIn();
  await openModule(page, 'Reports');
  await pressButton(page, 'Sort by Dealer');
  await expect(findButton(page, 'Dealer, sorted ascending')).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');
  const download = await downloadPromise;

  const records = parse(await readFile(await download.path()), { bom: true, columns: true });
  expect(records.map(({ dealerName, salesTotal }) => [dealerName, salesTotal])).toEqual([
    ['Harbour Wheels, Bristol', '0.00'],
    ['Köln Räder', '1255.23'],
    ['Northgate Cycles', '3765.68'],
    ['Total', '5020.91'],
  ]);
  for (const [column, field] of Object.entries(CSV_FIELDS_BY_COLUMN)) {
    await pressChoice(page, column);
    const expectedRows = records.map((row) => [row.dealerName, row[field], row.salesTotal]);
    await expect.poll(() => readTable(page)).toEqual(expectedRows);
  }
});
