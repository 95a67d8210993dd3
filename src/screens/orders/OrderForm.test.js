import { screen } from '@testing-library/react-native';

import { assignLineIds, HELMET_LINE, ORDERS } from '../../../dev/fakeApi/resources/orderFixtures';
import { buildId, CURRENT_DATE } from '../../../dev/fakeApi/tables';
import * as bareInputModule from '../../components/BareInput';
import { pickRecord, pressButton, pressControl, pressText, typeText } from '../../test/actions';
import { advanceTime } from '../../test/device';
import { renderApp } from '../../test/renderApp';

const [PENDING_ORDER] = ORDERS;

const buildLines = (lineCount) =>
  assignLineIds(
    Array.from({ length: lineCount }, (_, index) => ({
      ...HELMET_LINE,
      productId: buildId(23, index),
      productName: `Part ${index}`,
    })),
    PENDING_ORDER.id,
  );

async function openNewOrder() {
  const app = await renderApp({ module: 'Orders & Bookings' });
  await pressButton('New order');
  await pickRecord('Dealer', 'Northgate Cycles');
  return app;
}

async function editOrder(lineCount) {
  const prepareApi = ({ tables }) => (tables.orders[0].lines = buildLines(lineCount));
  const app = await renderApp({ module: 'Orders & Bookings', prepareApi });
  await pressButton(new RegExp(PENDING_ORDER.number));
  await pressButton('Edit order');
  await screen.findByLabelText('Quantity of Part 0');
  const getSavedLines = () =>
    app.listRequests('PUT', `/orders/${PENDING_ORDER.id}`).at(-1).body.lines;
  return { ...app, getSavedLines };
}

async function addProduct(name) {
  await pressButton('Add product');
  await screen.findByText('Choose a product');
  await pressButton(new RegExp(`^${name}`));
}

afterEach(() => jest.restoreAllMocks());

test('a booking for a new customer is created without leaving the form', async () => {
  const { listRequests, tables } = await openNewOrder();
  await pressControl('radio', 'Booking');
  await pressButton(/^Customer:/);
  await pressButton('New customer');
  await typeText('Name', 'Mia Larsen');
  await typeText('Phone', '0113 496 0001');
  await pressButton('Create customer');
  await addProduct('Aero Helmet M');

  await pressButton(/^Create booking/);

  expect(await screen.findByRole('button', { name: 'Confirm booking' })).toBeOnTheScreen();
  expect(listRequests('POST', '/orders')[0].body).toMatchObject({
    customerId: tables.customers[0].id,
    bookingDate: CURRENT_DATE,
  });
});

test('adding a product twice increments its quantity', async () => {
  await openNewOrder();

  await addProduct('Aero Helmet M');
  await addProduct('Aero Helmet M');

  expect(screen.getByLabelText('Quantity of Aero Helmet M')).toHaveDisplayValue('2');
});

test('the dealer picker omits suspended dealers', async () => {
  await openNewOrder();

  await pressButton(/^Dealer:/);

  expect(await screen.findByText('Harbour Wheels')).toBeOnTheScreen();
  expect(screen.queryByText('Westbrook Sports')).toBeNull();
});

test('the customer has no error while it cannot be chosen', async () => {
  await renderApp({ module: 'Orders & Bookings' });
  await pressButton('New order');

  await pressButton('Create order');

  expect(await screen.findAllByText('This field is required.')).toHaveLength(1);
});

test('the product picker marks a product that the dealer has none of', async () => {
  await openNewOrder();

  await pressButton('Add product');

  expect(await screen.findByRole('button', { name: /^Alloy Rack/ })).toHaveTextContent(
    /Out of stock/,
  );
});

test('changing the dealer clears the customer', async () => {
  await openNewOrder();
  await pressButton(/^Customer:/);
  await pressText('Zoë Müller');

  await pickRecord('Dealer', 'Harbour Wheels');

  expect(screen.getByRole('button', { name: 'Customer: Choose' })).toBeOnTheScreen();
});

test('a dealer over the credit limit shows the warning', async () => {
  await openNewOrder();

  expect(await screen.findByText(/\$2,350.00 over their \$30,000.00 credit/)).toBeOnTheScreen();
});

test('removing a line keeps the quantity and price of the next line', async () => {
  const { getSavedLines } = await editOrder(2);
  await typeText('Quantity of Part 1', '7');
  await pressButton('Edit price of Part 1');
  await typeText('Unit price of Part 1', '90.5');

  await pressButton('Remove Part 0');
  await pressButton(/^Save changes/);

  expect(getSavedLines()).toEqual([{ productId: buildId(23, 1), qty: 7, unitPrice: '90.5' }]);
});

test('reloading after a conflict keeps an edited quantity with its product', async () => {
  const { tables, getSavedLines } = await editOrder(2);
  await typeText('Quantity of Part 0', '7');
  tables.orders[0].lines.reverse();
  tables.orders[0].updatedAt = '2027-03-24T10:00:00Z';
  await pressButton(/^Save changes/);

  await pressButton('Reload');
  await pressButton(/^Save changes/);

  expect(getSavedLines()).toMatchObject([{ productId: buildId(23, 0), qty: 7 }, { qty: 2 }]);
});

test('typing in one of 60 lines renders no other line', async () => {
  const renderInput = jest.spyOn(bareInputModule, 'BareInput');
  await editOrder(60);
  await advanceTime(1000);
  renderInput.mockClear();

  await typeText('Quantity of Part 30', '9');
  await advanceTime(1000);

  const labels = renderInput.mock.calls.map(([props]) => props['aria-label']);
  expect(new Set(labels.filter((label) => label.startsWith('Quantity')))).toEqual(
    new Set(['Quantity of Part 30']),
  );
});
