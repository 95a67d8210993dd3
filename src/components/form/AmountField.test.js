import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../test/actions';
import { fillNewDealerForm } from '../../test/dealerForm';
import { renderApp } from '../../test/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',' }],
}));

test('a decimal comma stays in the field while it is typed', async () => {
  await renderApp({ module: 'Dealers' });
  await pressButton('Add dealer');

  for (const text of ['0', '0,']) await typeText('Credit limit', text);

  expect(screen.getByLabelText('Credit limit')).toHaveDisplayValue('0,');
});

test('a decimal comma reaches the API as a point', async () => {
  const { listRequests } = await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  for (const text of ['0', '0,', '0,9', '0,93']) await typeText('Credit limit', text);

  await pressButton('Create dealer');

  expect(listRequests('POST', '/dealers')[0].body.creditLimit).toBe('0.93');
});
