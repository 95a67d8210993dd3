import { replyCreated, replyPage } from '../responses';
import {
  buildId,
  filterRecords,
  findRecord,
  FIXTURE_TIMESTAMP,
  insertRecord,
  listDistinctValues,
  requireFields,
  requireUniqueField,
  updateRecord,
} from '../tables';

const REQUIRED_FIELDS = ['name', 'sku', 'brandId', 'category', 'unitPrice', 'taxRatePct'];
const DEFAULTS = { active: true, createdAt: FIXTURE_TIMESTAMP, updatedAt: FIXTURE_TIMESTAMP };

const BRANDS = [
  { name: 'Ridgeway', productCount: 2 },
  { name: 'Voltra', productCount: 2 },
  { name: 'Old Forge', productCount: 0, active: false },
].map((brand, index) => ({ ...DEFAULTS, id: buildId(4, index), ...brand }));

const getBrandFields = ({ id, name, active }) => ({
  brandId: id,
  brandName: name,
  brandActive: active,
});

export const PRODUCTS = [
  { sku: 'HLM-AERO-M', name: 'Aero Helmet M', category: 'Helmets', unitPrice: '100.00' },
  { sku: 'EBK-400', name: 'City E-Bike 400', category: 'Bikes', unitPrice: '1400.00' },
  { sku: 'RCK-26', name: 'Alloy Rack 26″', category: 'Accessories', unitPrice: '45.00' },
  { sku: 'KID-20', name: 'Kids Trail 20', category: 'Bikes', unitPrice: '280.00', active: false },
].map((product, index) => ({
  ...DEFAULTS,
  ...getBrandFields(BRANDS[index % 2]),
  id: buildId(5, index),
  taxRatePct: '18.00',
  qtyOnHand: null,
  ...product,
}));

/** The fields by which another record refers to a product. */
export const getProductFields = ({ id, name, sku }) => ({ productId: id, productName: name, sku });

function buildBrandValues({ brands }, body, id) {
  requireFields(body, ['name']);
  requireUniqueField(brands, id, body, 'name', 'Another brand already has this name.');
  return body;
}

function buildProductValues({ brands }, body) {
  requireFields(body, REQUIRED_FIELDS);
  return { ...body, ...getBrandFields(findRecord(brands, body.brandId)) };
}

function listProducts({ tables, params }) {
  const findQuantity = (product) =>
    tables.inventory.find(
      ({ dealerId, productId }) => dealerId === params.dealerId && productId === product.id,
    )?.qtyOnHand ?? 0;
  const matches = filterRecords(tables.products, params, {
    searchFields: ['name', 'sku'],
    filterFields: ['brandId', 'category'],
  })
    .filter((product) => !params.orderable || (product.active && product.brandActive))
    .map((product) => ({ ...product, qtyOnHand: params.dealerId ? findQuantity(product) : null }));
  const activeCount = matches.filter((product) => product.active).length;
  const counts = {
    all: matches.length,
    active: activeCount,
    inactive: matches.length - activeCount,
  };
  const products = filterRecords(matches, params, { filterFields: ['active'] });
  return replyPage(products, params, { counts });
}

export const catalogResource = {
  fixtures: { brands: BRANDS, products: PRODUCTS },
  routes: {
    'GET /brands': ({ tables, params }) =>
      replyPage(
        filterRecords(tables.brands, params, { searchFields: ['name'], filterFields: ['active'] }),
        params,
      ),
    'POST /brands': ({ tables, body }) =>
      replyCreated(
        insertRecord(tables.brands, {
          ...DEFAULTS,
          productCount: 0,
          ...buildBrandValues(tables, body),
        }),
      ),
    'GET /brands/{id}': ({ tables, id }) => findRecord(tables.brands, id),
    'PUT /brands/{id}': ({ tables, id, body }) =>
      updateRecord(tables.brands, id, buildBrandValues(tables, body, id)),
    'GET /products': listProducts,
    'POST /products': ({ tables, body }) =>
      replyCreated(
        insertRecord(tables.products, { ...DEFAULTS, ...buildProductValues(tables, body) }),
      ),
    'GET /products/{id}': ({ tables, id }) => findRecord(tables.products, id),
    'PUT /products/{id}': ({ tables, id, body }) =>
      updateRecord(tables.products, id, buildProductValues(tables, body)),
    'GET /categories': ({ tables }) => ({ items: listDistinctValues(tables.products, 'category') }),
  },
};
