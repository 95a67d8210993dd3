/**
 * The resource modules export functions that describe a request. The hooks send it.
 *
 * @template [Result=unknown]
 * @typedef {object} ApiRequest
 * @property {'GET' | 'POST' | 'PUT'} method
 * @property {string} url
 * @property {object} [params]
 * @property {object} [data]
 * @property {string[]} [topics] The live-update topics that make a read stale.
 * @property {boolean} [isPaged] Whether a read answers `{ items, nextCursor }`.
 * @property {string} [recordPath] Where a write's result is cached: `${recordPath}/${id}`.
 * @property {boolean} [isTransfer] Whether progress restarts the timeout.
 */

/** @typedef {import('./schema').components['schemas']} Schemas */

const isEmpty = (value) => value === null || value === undefined || value.length === 0;

/** Drops empty filters, and turns a record such as `dealer: { id, name }` into `dealerId`. */
function convertFilters(filters) {
  const entries = Object.entries(filters).filter(([, value]) => !isEmpty(value));
  return Object.fromEntries(
    entries.map(([name, value]) => (value.id ? [`${name}Id`, value.id] : [name, value])),
  );
}

export function buildRead(url, topics, filters = {}) {
  return { method: 'GET', url, params: convertFilters(filters), topics };
}

export function buildList(url, topics, filters) {
  return { ...buildRead(url, topics, filters), isPaged: true };
}

/** A preview is a POST that writes nothing, so it is read with `useApiQuery`. */
export function buildPreview(url, topics, data) {
  return { method: 'POST', url, data, topics };
}

export function buildAction(url, data, recordPath) {
  return { method: 'POST', url, data, recordPath };
}

/** Creates a record, or updates it if `id` is given. */
export function buildSave(path, id, data) {
  return { method: id ? 'PUT' : 'POST', url: id ? `${path}/${id}` : path, data, recordPath: path };
}
