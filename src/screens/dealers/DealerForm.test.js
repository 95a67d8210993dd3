import { screen } from '@testing-library/react-native';

import { TEMPORARY_PASSWORD } from '../../../dev/fakeApi/resources/dealers';
import { pressButton, selectOption, typeText } from '../../test/actions';
import { fillNewDealerForm } from '../../test/dealerForm';
import { renderApp } from '../../test/renderApp';

test('the typed values are sent in the form that the API expects', async () => {
  const { listRequests } = await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  await selectOption('Status', 'Suspended');

  await pressButton('Create dealer');

  expect(listRequests('POST', '/dealers')[0].body).toMatchObject({
    code: 'OUT02',
    region: 'North',
    creditLimit: '1500',
    status: 'suspended',
  });
});

test('the temporary password is shown until Done', async () => {
  await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  await pressButton('Create dealer');
  expect(await screen.findByText(TEMPORARY_PASSWORD)).toBeOnTheScreen();

  await pressButton('Done');

  expect(await screen.findByText('OUT02 · Leeds')).toBeOnTheScreen();
  expect(screen.queryByText(TEMPORARY_PASSWORD)).toBeNull();
});

test('a duplicate code shows its error and keeps the input', async () => {
  await renderApp({ module: 'Dealers' });
  await fillNewDealerForm({ code: 'NRT01' });

  await pressButton('Create dealer');

  expect(await screen.findByText('Another dealer already uses this code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Northgate Outlet');
});

test('closing a form with input asks first', async () => {
  await renderApp({ module: 'Dealers' });
  await pressButton('Add dealer');
  await typeText('Name', 'Northgate Outlet');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Northgate Outlet');
});
