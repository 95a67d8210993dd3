import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DEALERS, TEMPORARY_PASSWORD } from '../../../dev/fakeApi/resources/dealers';
import { updateRecord } from '../../../dev/fakeApi/tables';
import { pressButton, pressControl, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const [northgate] = DEALERS;
const DEALER_URL = `/dealers/${northgate.id}`;

async function renderDealer(overrides) {
  const prepareApi = ({ tables }) => Object.assign(tables.dealers[0], overrides);
  const app = await renderApp({ module: 'Dealers', prepareApi });
  await pressButton(/NRT01/);
  await screen.findByText('Average order');
  return app;
}

test('the overview shows attainment', async () => {
  await renderDealer();

  expect(screen.getByText('107% of the $45,000 monthly target')).toBeOnTheScreen();
});

test('a dealer over the credit limit has a warning', async () => {
  await renderDealer();

  expect(screen.getByText('Over credit limit by $2,350.00')).toBeOnTheScreen();
});

test('the performance is requested before the dealer has arrived', async () => {
  const { switches, listRequests } = await renderApp({ module: 'Dealers' });
  await screen.findByText('NRT01 · Leeds');
  switches.delayMs = 5000;

  await pressButton(/NRT01/);

  expect(listRequests('GET', `${DEALER_URL}/performance`)).toHaveLength(1);
});

test('attainment is a dash without a target', async () => {
  await renderDealer({ salesTargetMonthly: '0.00' });

  expect(screen.getByText(/^Target attainment: —/)).toBeOnTheScreen();
});

test('choosing a period requests its performance', async () => {
  const { listRequests } = await renderDealer();

  await pressButton('This month');
  await pressControl('radio', 'Last month');

  const { params } = listRequests('GET', `${DEALER_URL}/performance`).at(-1);
  expect(params).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test('Call dials the digits of the phone number', async () => {
  Linking.openURL.mockResolvedValue(true);
  await renderDealer();

  await pressButton('Call');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:01134960000');
});

test.each([
  ['Activity', '/activity'],
  ['Inventory', '/inventory'],
  ['Invoices', '/invoices'],
])('the %s tab reads %s for this dealer', async (tab, url) => {
  const { listRequests } = await renderDealer();

  await pressControl('tab', tab);

  expect(listRequests('GET', url).at(-1).params.dealerId).toBe(northgate.id);
});

test('a confirmed suspension removes New order', async () => {
  await renderDealer();

  await pressButton('Suspend');
  await pressButton('Suspend dealer');

  expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});

test('Reactivate saves without a confirmation', async () => {
  const { tables } = await renderDealer({ status: 'suspended' });

  await pressButton('Reactivate');

  expect(tables.dealers[0].status).toBe('active');
});

test('an imported dealer has a note until Reset password issues one', async () => {
  await renderDealer({ hasPassword: false });
  expect(screen.getByText(/has no password yet/)).toBeOnTheScreen();

  await pressButton('Reset password');
  expect(await screen.findByText(TEMPORARY_PASSWORD)).toBeOnTheScreen();
  await pressButton('Done');

  await waitFor(() => expect(screen.queryByText(/has no password yet/)).not.toBeOnTheScreen());
});

test('after an edit conflict, Reload merges both changes and the save succeeds', async () => {
  const { tables } = await renderDealer();
  await pressButton('Edit dealer');
  await typeText('Name', 'Northgate Bikes');
  updateRecord(tables.dealers, northgate.id, { city: 'York' });
  await pressButton('Save changes');
  expect(await screen.findByText(/Someone else changed this record/)).toBeOnTheScreen();

  await pressButton('Reload');
  await pressButton('Save changes');

  expect(await screen.findByText('NRT01 · York · North')).toBeOnTheScreen();
  expect(tables.dealers[0].name).toBe('Northgate Bikes');
});

test('the statement shows the opening and running balances', async () => {
  await renderDealer();

  await pressButton('Statement');

  expect(await screen.findByText('Balance $34,350.00')).toBeOnTheScreen();
  expect(screen.getByText('$30,000.00')).toBeOnTheScreen();
});

test('a statement entry opens its invoice', async () => {
  await renderDealer();
  await pressButton('Statement');

  await pressButton(/^INV-000871/);

  expect(await screen.findByRole('heading', { name: 'INV-000871' })).toBeOnTheScreen();
});

test('the statement exports the chosen period', async () => {
  const { deviceServices, listRequests } = await renderDealer();
  await pressButton('Statement');
  await pressButton('This month');
  await pressControl('radio', 'Last month');

  await pressButton('Export CSV');

  const { params } = listRequests('GET', `${DEALER_URL}/statement`).at(-1);
  expect(params).toEqual({ from: '2027-02-01', to: '2027-02-28', format: 'csv' });
  expect(deviceServices.shareCsvFile).toHaveBeenCalledTimes(1);
});
