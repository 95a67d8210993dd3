import { screen } from '@testing-library/react-native';

import { INVOICES } from '../../../dev/fakeApi/resources/billingFixtures';
import { CURRENT_DATE } from '../../../dev/fakeApi/tables';
import { pressButton, pressControl, pressText, selectOption, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const [, PARTIALLY_PAID_INVOICE, , DRAFT_INVOICE] = INVOICES;

async function openInvoice(rowText, options) {
  const app = await renderApp({ module: 'Billing', ...options });
  await pressControl('radio', 'All');
  await pressText(rowText);
  return app;
}

test('the full balance is paid with one tap, dated on the business date', async () => {
  const { listRequests } = await openInvoice(/^INV-000934 ·/);
  await pressButton('Record payment');
  await pressButton('Full balance $1,540.00');
  await selectOption('Method', 'Cheque');

  await pressButton('Save payment');

  expect(await screen.findByText('Nothing left to pay')).toBeOnTheScreen();
  const [request] = listRequests('POST', `/invoices/${PARTIALLY_PAID_INVOICE.id}/payments`);
  expect(request.body).toMatchObject({ amount: '1540.00', method: 'cheque', paidOn: CURRENT_DATE });
});

test('a paid invoice shows the amount paid in place of a balance', async () => {
  const prepareApi = ({ tables }) =>
    Object.assign(tables.invoices[1], { status: 'paid', paidAmount: '3540.00', balance: '0.00' });

  await openInvoice(/^INV-000934 ·/, { prepareApi });

  expect(await screen.findByText('Amount paid')).toBeOnTheScreen();
  expect(screen.queryByText('$0.00')).toBeNull();
});

test('an overdue invoice states its lateness beside its due date', async () => {
  await openInvoice(/^OLD-871 ·/);

  expect(await screen.findByText('Feb 5, 2027 · 47 days late')).toBeOnTheScreen();
});

test('the shared text holds the lines and the balance', async () => {
  const { deviceServices } = await openInvoice(/^INV-000934 ·/);
  await screen.findByText('Balance due');
  await pressButton('More actions');

  await pressButton('Share as text');

  expect(deviceServices.shareText.mock.calls[0][0].split('\n')).toEqual(
    expect.arrayContaining([
      'INV-000934 for Harbour Wheels',
      'Aero Helmet M: 2 × $100.00 · 18% tax = $236.00',
      'Balance due: $1,540.00',
    ]),
  );
});

test('issuing a draft sends the version that is on screen', async () => {
  const { listRequests } = await openInvoice(/^Draft invoice ·/);
  await pressButton('Issue invoice');
  await screen.findByText('Issue this invoice to Harbour Wheels?');

  await pressButton('Issue invoice');

  expect(await screen.findByRole('heading', { name: 'INV-000952' })).toBeOnTheScreen();
  const [request] = listRequests('POST', `/invoices/${DRAFT_INVOICE.id}/issue`);
  expect(request.body).toEqual({ updatedAt: DRAFT_INVOICE.updatedAt });
});

test('a voided invoice shows its reason and takes no payment', async () => {
  await openInvoice(/^INV-000951 ·/);
  await screen.findByText('Balance due');
  await pressButton('More actions');
  await pressButton('Void invoice');
  await typeText('Reason', 'Billed twice');

  await pressButton('Void invoice');

  expect(await screen.findByText('Voided: Billed twice')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
});

test('reversing one part of a receipt warns that all of it is reversed', async () => {
  const prepareApi = ({ tables }) =>
    Object.assign(tables.payments[0], { receiptPartCount: 3, receiptAmount: '7500.00' });
  await openInvoice(/^INV-000934 ·/, { prepareApi });
  await pressText('Mar 24 · TRX-88213');

  await pressButton('Reverse payment');

  expect(screen.getByText(/\$7,500\.00 over 3 invoices\. All of it will be/)).toBeOnTheScreen();
});

test('a reversed payment stays listed beside its reversal', async () => {
  await openInvoice(/^INV-000934 ·/);
  await pressText('Mar 24 · TRX-88213');
  await pressButton('Reverse payment');
  await typeText('Reason', 'Wrong dealer');

  await pressButton('Reverse payment');

  expect(await screen.findByText('Mar 24 · Wrong dealer')).toBeOnTheScreen();
  expect(screen.getByText('Reversed')).toBeOnTheScreen();
});
