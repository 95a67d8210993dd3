import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

async function openNotification(title) {
  await renderApp({ module: 'Notifications' });
  await pressButton(new RegExp(title));
}

test('a sent notification shows who has not read it', async () => {
  await openNotification('Spring price list');

  expect(await screen.findByRole('button', { name: /Harbour Wheels/ })).toHaveTextContent(/Unread/);
});

test('a failed notification shows the reason', async () => {
  await openNotification('Coastal demo day');

  expect(await screen.findByText('Not sent. This region has no active dealers.')).toBeOnTheScreen();
});

test('the text of a cancelled notification can be reused', async () => {
  await openNotification('Easter opening hours');
  await pressButton('Cancel notification');
  await screen.findByText('It will not be sent to any dealer.');
  await pressButton('Cancel notification');

  await pressButton('Reuse this message');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Easter opening hours');
});
