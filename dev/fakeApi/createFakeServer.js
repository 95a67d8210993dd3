import { RESOURCES } from './resources';
import { authenticateAdmin } from './resources/auth';
import { Problem, Reply } from './responses';

export const FAKE_ROUTES = Object.assign({}, ...RESOURCES.map(({ routes }) => routes));

const ID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/;

const cloneJson = (value) => JSON.parse(JSON.stringify(value));

/** Routes requests to the resources' handlers, with the admin check and idempotency keys. */
export function createFakeServer({ isEmpty }) {
  const tables = cloneJson(Object.assign({}, ...RESOURCES.map(({ fixtures }) => fixtures)));
  const repliesByKey = new Map();
  if (isEmpty) {
    const tableNames = Object.keys(tables).filter((name) => name !== 'admins');
    tableNames.forEach((name) => (tables[name] = []));
  }

  function runHandler({ method, url, params, body, headers }) {
    const route = `${method} ${url.replace(ID_PATTERN, '{id}')}`;
    const handler = FAKE_ROUTES[route] ?? FAKE_ROUTES[route.replace(/[^/]+$/, '{id}')];
    if (!handler) throw new Problem(404, 'not_found', `The fake API has no route ${route}.`);
    const id = ID_PATTERN.exec(url)?.[0] ?? url.split('/').at(-1);
    const admin = url.startsWith('/auth/')
      ? null
      : authenticateAdmin(tables, headers.Authorization);
    const result = handler({ tables, admin, id, params, body });
    const reply = result instanceof Reply ? result : new Reply(200, result);
    // A response is a copy, as it would be over HTTP.
    const isJson = reply.data && reply.headers['content-type'] === 'application/json';
    return isJson ? new Reply(reply.status, cloneJson(reply.data)) : reply;
  }

  function handleRequest(request) {
    const key = request.headers['Idempotency-Key'];
    const fingerprint = JSON.stringify([request.url, request.body]);
    const stored = repliesByKey.get(key);
    if (stored?.fingerprint === fingerprint) return stored.reply;
    if (stored) {
      throw new Problem(422, 'idempotency_key_reused', 'An earlier attempt was already saved.', {
        recordId: stored.reply.data?.id ?? null,
      });
    }
    const reply = runHandler(request);
    if (key) repliesByKey.set(key, { fingerprint, reply });
    return reply;
  }

  return { tables, handleRequest };
}
