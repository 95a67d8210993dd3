/** Creates records through the API. `overrides` replaces fields by their API names. */

let lastNumber = 0;

function createDealer(api, overrides) {
  lastNumber += 1;
  return api.post('/dealers', {
    code: `DLR${lastNumber}`,
    name: 'Northgate Cycles',
    phone: '0113 496 0000',
    email: `dealer${lastNumber}@example.com`,
    city: 'Leeds',
    region: 'North',
    creditLimit: '10000.00',
    ...overrides,
  });
}

async function createProduct(api, overrides) {
  lastNumber += 1;
  const sku = `SKU-${lastNumber}`;
  const brand = await api.post('/brands', { name: `Brand ${lastNumber}` });
  return api.post('/products', {
    sku,
    name: 'Aero Helmet',
    brandId: brand.id,
    category: 'Helmets',
    unitPrice: '100.00',
    taxRatePct: '18.00',
    ...overrides,
  });
}

function createStock(api, dealer, product, overrides) {
  const item = { dealerId: dealer.id, productId: product.id, qtyOnHand: 5, reorderLevel: 2 };
  return api.post('/inventory', { ...item, ...overrides });
}

/** Creates a pending order of `qty` units for a new customer. */
async function createOrder(api, dealer, product, qty) {
  const customer = await api.post('/customers', {
    dealerId: dealer.id,
    name: 'Priya Nair',
    phone: '07700 900123',
  });
  return api.post('/orders', {
    dealerId: dealer.id,
    customerId: customer.id,
    type: 'order',
    lines: [{ productId: product.id, qty }],
  });
}

async function fulfilOrder(api, order) {
  await api.post(`/orders/${order.id}/transition`, { status: 'confirmed' });
  return api.post(`/orders/${order.id}/transition`, { status: 'fulfilled' });
}

/** Creates an issued, untaxed invoice of `unitPrice`, dated today. */
async function createInvoice(api, dealer, unitPrice) {
  const { currentDate } = (await api.get('/me')).business;
  return api.post('/invoices', {
    dealerId: dealer.id,
    issueDate: currentDate,
    dueDate: currentDate,
    status: 'issued',
    lines: [{ description: 'Workshop fit-out', qty: 1, unitPrice, taxRatePct: '0' }],
  });
}

/** Creates a product with 5 in stock at `dealer`, and fulfils an order of one. */
async function createSale(api, dealer) {
  const product = await createProduct(api);
  await createStock(api, dealer, product);
  return fulfilOrder(api, await createOrder(api, dealer, product, 1));
}

function importRecords(api, resource, csvLines) {
  const body = new FormData();
  body.append('file', new Blob([csvLines.join('\n')]), `${resource}.csv`);
  return api.post(`/imports/${resource}`, body);
}

module.exports = {
  createDealer,
  createInvoice,
  createOrder,
  createProduct,
  createSale,
  createStock,
  fulfilOrder,
  importRecords,
};
