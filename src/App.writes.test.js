import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from './test/actions';
import { fillNewDealerForm } from './test/dealerForm';
import { advanceTime } from './test/device';
import { renderApp } from './test/renderApp';

async function renderFilledForm() {
  const app = await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  const countCreatedDealers = () =>
    app.tables.dealers.filter(({ code }) => code === 'OUT02').length;
  return { ...app, countCreatedDealers };
}

test('a write that times out offers Retry, which saves it', async () => {
  const { switches, countCreatedDealers } = await renderFilledForm();
  switches.delayMs = 60_000;
  await pressButton('Create dealer');
  await advanceTime(10_000);
  expect(screen.getByText('The server took too long.')).toBeOnTheScreen();
  switches.delayMs = 0;

  await pressButton('Retry');

  expect(countCreatedDealers()).toBe(1);
});

test('a double tap sends one request', async () => {
  const { listRequests } = await renderFilledForm();
  const button = screen.getByRole('button', { name: 'Create dealer' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(listRequests('POST', '/dealers')).toHaveLength(1);
});

test('an edit after a dropped response reports the earlier save and shows its record', async () => {
  const { switches, countCreatedDealers } = await renderFilledForm();
  switches.dropsNextResponse = true;
  await pressButton('Create dealer');
  await typeText('City', 'York');

  await pressButton('Create dealer');

  expect(await screen.findByText('Your earlier attempt was already saved.')).toBeOnTheScreen();
  expect(await screen.findByText('OUT02 · Leeds · North')).toBeOnTheScreen();
  expect(countCreatedDealers()).toBe(1);
});
