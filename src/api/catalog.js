import { buildList, buildRead, buildSave } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

const TOPICS = ['brands', 'products'];

/** @returns {ApiRequest<Schemas['Page_BrandResponse_']>} */
export const listBrands = (filters) => buildList('/brands', TOPICS, filters);

/** @returns {ApiRequest<Schemas['BrandResponse']>} */
export const getBrand = (brandId) => buildRead(`/brands/${brandId}`, TOPICS);

/**
 * @param {Schemas['BrandCreate'] | Schemas['BrandUpdate']} brand
 * @returns {ApiRequest<Schemas['BrandResponse']>}
 */
export const saveBrand = (brandId, brand) => buildSave('/brands', brandId, brand);

/**
 * With `filters.dealer`, each item has that dealer's `qtyOnHand`.
 *
 * @returns {ApiRequest<Schemas['ProductPage']>}
 */
export const listProducts = (filters) =>
  buildList('/products', filters?.dealer ? [...TOPICS, 'inventory'] : TOPICS, filters);

/** @returns {ApiRequest<Schemas['ProductResponse']>} */
export const getProduct = (productId) => buildRead(`/products/${productId}`, TOPICS);

/**
 * @param {Schemas['ProductCreate'] | Schemas['ProductUpdate']} product
 * @returns {ApiRequest<Schemas['ProductResponse']>}
 */
export const saveProduct = (productId, product) => buildSave('/products', productId, product);

/** @returns {ApiRequest<Schemas['LabelList']>} */
export const listCategories = () => buildRead('/categories', ['products']);
