const {
  findButton,
  findText,
  openModule,
  pressButton,
  pressChoice,
  selectOption,
  waitForSheet,
} = require('../support/actions');
const { expect, test } = require('./fixtures');

const REPORTS = [
  { label: 'Sales by product', heading: 'Sort by Product', name: 'report-products' },
  { label: 'Outstanding receivables', heading: 'Sort by Not due', name: 'report-receivables' },
  { label: 'Inventory valuation', heading: 'Value, sorted descending', name: 'report-valuation' },
];

test('reports', async ({ page, signIn, saveScreenshot }) => {
  await signIn();
  await openModule(page, 'Reports');
  await expect(findButton(page, 'Sort by Orders')).toBeVisible();
  await saveScreenshot('report-dealers');

  await pressButton(page, 'Custom');
  await waitForSheet(page, 'Show this range');
  await saveScreenshot('report-period');
  await pressChoice(page, 'Last month');

  for (const { label, heading, name } of REPORTS) {
    await selectOption(page, 'Report', label);
    await expect(findButton(page, heading)).toBeVisible();
    await saveScreenshot(name);
  }

  await pressButton(page, 'All dealers');
  await page.getByRole('dialog').getByText('Fell & Fork').click();
  await expect(findText(page, 'Unit price')).toBeVisible();
  await saveScreenshot('report-valuation-dealer');
});
