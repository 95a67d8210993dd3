import { screen } from '@testing-library/react-native';

import { DEALERS } from '../../../dev/fakeApi/resources/dealers';
import {
  pickRecord,
  pressButton,
  pressControl,
  pressText,
  selectOption,
  typeText,
} from '../../test/actions';
import { renderApp } from '../../test/renderApp';

/** Opens the sheet of an item with 5 on hand and a reorder level of 2. */
async function openAdjustmentSheet() {
  const { tables, listRequests } = await renderApp({ module: 'Inventory' });
  await pressText('Aero Helmet M');
  const url = `/inventory/${tables.inventory[0].id}/adjust`;
  return { getSentAdjustment: () => listRequests('POST', url)[0].body };
}

test('Remove sends a negative delta with a reason that removes stock', async () => {
  const { getSentAdjustment } = await openAdjustmentSheet();

  await pressControl('radio', 'Remove');
  await typeText('Quantity', '3');
  await pressButton('Remove 3');

  expect(getSentAdjustment()).toMatchObject({ delta: -3, reason: 'damage' });
});

test('removing more than is on hand shows the error and keeps the input', async () => {
  await openAdjustmentSheet();

  await pressControl('radio', 'Remove');
  await typeText('Quantity', '8');
  await pressButton('Remove 8');

  expect(await screen.findByText('Insufficient stock: 5 available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('8');
});

test('a transfer names the other dealer', async () => {
  const { getSentAdjustment } = await openAdjustmentSheet();

  await selectOption('Reason', 'Transfer');
  await pickRecord('From', DEALERS[1].name);
  await pressButton('Add 1');

  expect(getSentAdjustment()).toMatchObject({ delta: 1, counterpartDealerId: DEALERS[1].id });
});

test('the other dealer is not sent once the reason is no longer a transfer', async () => {
  const { getSentAdjustment } = await openAdjustmentSheet();
  await selectOption('Reason', 'Transfer');
  await pickRecord('From', DEALERS[1].name);

  await selectOption('Reason', 'Restock');
  await pressButton('Add 1');

  expect(getSentAdjustment()).not.toHaveProperty('counterpartDealerId');
});

test('a saved reorder level shows in the adjustment sheet', async () => {
  await openAdjustmentSheet();

  await pressButton('Change reorder level, now 2');
  await typeText('Reorder level', '4');
  await pressButton('Save reorder level');

  expect(await screen.findByLabelText('Change reorder level, now 4')).toBeOnTheScreen();
});

test('History lists a sale as a link with its order number', async () => {
  await openAdjustmentSheet();

  await pressButton('History');

  expect(await screen.findByRole('button', { name: /Sale · ORD-001283/ })).toHaveTextContent(
    /−2.*5 on hand/,
  );
});
