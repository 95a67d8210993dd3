/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

/**
 * No Content-Type is set: axios leaves a FormData body's header, with its boundary, to the platform.
 *
 * @param {'dealers' | 'products' | 'inventory' | 'customers' | 'invoices'} resource
 * @param {object} filePart The `formDataPart` of `pickCsvFile`.
 * @param {object} [options] `dryRun`, `skipInvalidRows`, `columnMapping` and `defaultValues`.
 * @returns {ApiRequest<Schemas['ImportResponse']>}
 */
export function importFile(resource, filePart, options = {}) {
  const data = new FormData();
  Object.entries(options).forEach(([name, value]) => data.append(name, JSON.stringify(value)));
  data.append('file', filePart);
  return { method: 'POST', url: `/imports/${resource}`, data, isTransfer: true };
}
