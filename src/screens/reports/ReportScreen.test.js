import { screen } from '@testing-library/react-native';

import { pickDate, pressButton, pressControl, selectOption } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const DEALER_SALES_URL = '/reports/sales-by-dealer';

const renderReports = (options) => renderApp({ module: 'Reports', ...options });

test('sales by dealer ranks the dealers with their attainment', async () => {
  await renderReports();

  const [firstRow] = await screen.findAllByTestId('report-row');

  expect(firstRow).toHaveTextContent('Northgate Cycles#1 · 107% of target30$48,210.00');
});

test('the chart has a text summary', async () => {
  await renderReports();

  expect(
    await screen.findByRole('img', { name: /Northgate Cycles, \$48,210.00/ }),
  ).toBeOnTheScreen();
});

test('the attainment of a dealer without a target is a dash', async () => {
  await renderReports();

  await pressControl('radio', 'Attainment');

  expect(screen.getAllByTestId('report-row')[1]).toHaveTextContent(/Harbour Wheels.*—/);
});

test('Export CSV shares the rows in the order on screen', async () => {
  const { deviceServices } = await renderReports();
  await pressButton('Sales, sorted descending');
  await screen.findByRole('button', { name: 'Sales, sorted ascending' });

  await pressButton('Export CSV');

  const [{ bytes }] = deviceServices.shareCsvFile.mock.lastCall;
  expect(new TextDecoder().decode(bytes).match(/[A-Z]{3}\d\d/g)).toEqual(['HBR02', 'NRT01']);
});

test('another report starts in its own default order', async () => {
  const { listRequests } = await renderReports();
  await pressButton('Sort by Orders');

  await selectOption('Report', 'Outstanding receivables');

  expect(await screen.findByText('As of Mar 24, 2027')).toBeOnTheScreen();
  expect(
    listRequests('GET', '/reports/outstanding-receivables').at(-1).params.sort,
  ).toBeUndefined();
});

test('an early start date limits a custom range to 366 days', async () => {
  const { listRequests } = await renderReports();
  await pressButton('Custom');

  await pickDate('From', '2025-01-01');
  await pressButton('Show this range');

  expect(listRequests('GET', DEALER_SALES_URL).at(-1).params).toMatchObject({
    from: '2025-01-01',
    to: '2026-01-01',
  });
});

test('the valuation of one dealer lists products at current prices', async () => {
  await renderReports();
  await selectOption('Report', 'Inventory valuation');
  await screen.findByTestId('report-totals');

  await pressButton('All dealers');
  await pressButton(/Harbour Wheels/);

  expect(await screen.findByTestId('report-row')).toHaveTextContent(/City E-Bike 400/);
  expect(screen.getByText(/before tax, at current prices/)).toBeOnTheScreen();
});

test('a row of sales by dealer opens the dealer', async () => {
  const { listRequests, tables } = await renderReports();

  await pressButton(/#2 · HBR02/);

  expect(listRequests('GET', `/dealers/${tables.dealers[1].id}`)).not.toEqual([]);
});

test('an empty report cannot be exported', async () => {
  await renderReports({ isEmpty: true });

  await screen.findByText('No dealers to compare');

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a report that failed to load cannot be exported', async () => {
  const { switches } = await renderReports();
  switches.isUnreachable = true;

  await selectOption('Report', 'Sales by product');

  await screen.findByText('This could not be loaded');
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('sales by dealer offers to add the first dealer', async () => {
  await renderReports({ isEmpty: true });

  await pressButton('Add dealer');

  expect(await screen.findByRole('heading', { name: 'New dealer' })).toBeOnTheScreen();
});
