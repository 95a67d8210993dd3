import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('Billing shows the outstanding total', async () => {
  await renderApp({ module: 'Billing' });

  expect(await screen.findByText('$14,400.00')).toBeOnTheScreen();
});

test('a date preset of the Filter sheet narrows the list to its days', async () => {
  const { listRequests } = await renderApp({ module: 'Billing' });
  await pressButton('Filter');

  await pressControl('radio', 'Last month');
  await pressButton('Show results');

  expect(listRequests('GET', '/invoices').at(-1).params).toMatchObject({
    from: '2027-02-01',
    to: '2027-02-28',
  });
});

test('Billing opens on unpaid invoices, oldest debt first', async () => {
  const { listRequests } = await renderApp({ module: 'Billing' });

  expect(await screen.findByText('OLD-871 · 47 days late')).toBeOnTheScreen();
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
