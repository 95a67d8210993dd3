import { AxiosError, CanceledError } from 'axios';

import { createFakeServer } from './createFakeServer';
import { createFakeSockets } from './createFakeSockets';
import { createConflictProblem, createNotAdminProblem, Problem, Reply } from './responses';

const DEFAULT_SWITCHES = {
  /** 403 refuses every protected request; 409 and 422 refuse writes. */
  forcedStatus: null,
  delayMs: 0,
  /** The next write is applied, but its response never arrives. */
  dropsNextResponse: false,
  isUnreachable: false,
  isOffline: false,
};

const FORCED_PROBLEMS = {
  403: createNotAdminProblem,
  409: createConflictProblem,
  422: () => new Problem(422, 'validation_failed', 'The server refused this change.'),
};

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

function readRequest({ method, url, params = {}, data, headers }) {
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  return { method: method.toUpperCase(), url, params, body, headers };
}

/**
 * An in-memory API behind an axios adapter.
 *
 * @param {object} [options]
 * @param {boolean} [options.isEmpty] Starts without business records.
 * @param {(request: object, reply: Reply) => void} [options.onReply]
 */
export function createFakeApi({ isEmpty, onReply } = {}) {
  const { tables, handleRequest } = createFakeServer({ isEmpty });
  const requests = [];
  const switches = { ...DEFAULT_SWITCHES };
  const connectivityListeners = new Set();

  /** Sets `changes`, and every other switch to its default. */
  function setSwitches(changes) {
    Object.assign(switches, DEFAULT_SWITCHES, changes);
    connectivityListeners.forEach((listener) => listener(!switches.isOffline));
  }

  function subscribeToConnectivity(listener) {
    connectivityListeners.add(listener);
    return () => connectivityListeners.delete(listener);
  }

  function answerRequest(request, isWrite) {
    const { forcedStatus } = switches;
    try {
      const isForced = forcedStatus === 403 ? request.headers.Authorization : isWrite;
      if (forcedStatus && isForced) throw FORCED_PROBLEMS[forcedStatus]();
      return handleRequest(request);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      const headers = { 'content-type': 'application/problem+json' };
      return new Reply(error.document.status, error.document, headers);
    }
  }

  async function adapter(config) {
    const request = readRequest(config);
    const isWrite = Boolean(request.headers['Idempotency-Key']);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    requests.push(request);
    if (switches.isUnreachable) throw networkError;
    if (switches.delayMs > 0) await waitForDelay(switches.delayMs, config.signal);

    const reply = answerRequest(request, isWrite);
    onReply?.(request, reply);
    if (isWrite && switches.dropsNextResponse) {
      switches.dropsNextResponse = false;
      throw networkError;
    }
    const response = { ...reply, config };
    if (reply.status < 400) return response;
    if (config.responseType === 'arraybuffer') {
      response.data = new TextEncoder().encode(JSON.stringify(reply.data)).buffer;
    }
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    adapter,
    tables,
    switches,
    setSwitches,
    subscribeToConnectivity,
    requests,
    ...createFakeSockets(),
  };
}
