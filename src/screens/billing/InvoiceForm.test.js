import { screen } from '@testing-library/react-native';

import { pickDate, pickRecord, pressButton, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

async function fillNewInvoice() {
  const app = await renderApp({ module: 'Billing' });
  await pressButton('New invoice');
  await pickRecord('Dealer', 'Harbour Wheels');
  await typeText('Description', 'Workshop fit-out');
  await typeText('Unit price', '500');
  return app;
}

test('an empty due date is sent as one payment term after the issue date', async () => {
  const { listRequests } = await fillNewInvoice();
  await pickDate('Issue date', '2027-03-01');

  await pressButton('Save draft');

  expect(await screen.findByRole('heading', { name: 'Draft invoice' })).toBeOnTheScreen();
  expect(listRequests('POST', '/invoices')[0].body).toMatchObject({
    status: 'draft',
    issueDate: '2027-03-01',
    dueDate: '2027-03-31',
  });
});

test('removing a line keeps the values of the others', async () => {
  const { listRequests } = await fillNewInvoice();
  await typeText('Tax rate', '18');
  await pressButton('Add line');
  await typeText('Description', 'Signage');
  await typeText('Unit price', '80');

  await pressButton('Remove line 1');
  await pressButton('Save draft');

  expect(listRequests('POST', '/invoices')[0].body.lines).toEqual([
    { description: 'Signage', qty: 1, unitPrice: '80', taxRatePct: '18' },
  ]);
});
