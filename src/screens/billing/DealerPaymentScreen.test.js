import { screen } from '@testing-library/react-native';

import { INVOICES } from '../../../dev/fakeApi/resources/billingFixtures';
import { pickRecord, pressButton, pressControl, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const [, OTHER_DEALER_INVOICE, TICKED_INVOICE] = INVOICES;

async function enterTickedPayment() {
  const app = await renderApp({ module: 'Billing' });
  await pressButton('Record payment');
  await pickRecord('Dealer', 'Northgate Cycles');
  await pressControl('checkbox', /INV-000951/);
  await typeText('Amount', '1000');
  return app;
}

test('the allocation of the server is shown on the ticked invoice before saving', async () => {
  await enterTickedPayment();

  expect(await screen.findByText(/leaves \$2,540\.00 to pay/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Pays \$1,000\.00/);
});

test('an overpayment is rejected beside the balance', async () => {
  await enterTickedPayment();
  await typeText('Amount', '4000');

  await pressButton('Save payment');

  expect(await screen.findByRole('button', { name: 'Full balance $3,540.00' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveProp('aria-invalid', true);
});

test('the ticked invoices are sent with the payment', async () => {
  const { listRequests } = await enterTickedPayment();

  await pressButton('Save payment');

  const [request] = listRequests('POST', `/dealers/${TICKED_INVOICE.dealerId}/payments`);
  expect(request.body).toMatchObject({ amount: '1000', invoiceIds: [TICKED_INVOICE.id] });
});

test('choosing another dealer clears the ticked invoices', async () => {
  const { listRequests } = await enterTickedPayment();
  await pickRecord('Dealer', 'Harbour Wheels');

  await pressButton('Save payment');

  const [request] = listRequests('POST', `/dealers/${OTHER_DEALER_INVOICE.dealerId}/payments`);
  expect(request.body.invoiceIds).toEqual([]);
});
