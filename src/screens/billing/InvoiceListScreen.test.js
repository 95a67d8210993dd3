import { screen } from '@testing-library/react-native';

import { pressControl } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('Billing opens on the outstanding total and unpaid invoices, oldest debt first', async () => {
  const { listRequests } = await renderApp({ module: 'Billing' });

  expect(await screen.findByText('OLD-871 · 47 days late')).toBeOnTheScreen();
  expect(screen.getByText('$14,400.00')).toBeOnTheScreen();
  expect(listRequests('GET', '/invoices').at(-1).params).toMatchObject({
    status: ['issued', 'partially_paid'],
    sort: 'dueDate',
  });
});

test('a draft shows its amount rather than its zero balance', async () => {
  await renderApp({ module: 'Billing' });

  await pressControl('radio', 'Draft');

  const row = await screen.findByRole('button', { name: /Draft invoice/ });
  expect(row).toHaveTextContent(/\$3,540\.00/);
});

test('a status without invoices says so and leaves the other statuses reachable', async () => {
  await renderApp({ module: 'Billing' });
  await pressControl('radio', 'Void');
  expect(await screen.findByText('No void invoices')).toBeOnTheScreen();

  await pressControl('radio', 'All');

  expect(await screen.findByText('INV-000934 · due Apr 2')).toBeOnTheScreen();
});
