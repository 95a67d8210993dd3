import { ApiError } from './ApiError';
import { logOut, refreshTokens } from './auth';
import { createTransport } from './transport';

const RENEWAL_MARGIN_MS = 60_000;

/**
 * Sends the requests that the resource modules build. Tokens exist only in this closure.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {import('axios').AxiosAdapter} [options.adapter]
 * @param {(reason: 'expired' | 'forbidden') => void} options.onSessionEnded
 */
export function createApiClient({ baseUrl, adapter, onSessionEnded }) {
  const transmitRequest = createTransport({ baseUrl, adapter });
  const tokenListeners = new Set();
  let currentSession = null;

  function storeTokens(session, { accessToken, refreshToken, expiresIn }) {
    const renewAt = Date.now() + expiresIn * 1000 - RENEWAL_MARGIN_MS;
    Object.assign(session, { accessToken, refreshToken, renewAt });
    tokenListeners.forEach((listener) => listener());
  }

  /** Runs `operation` in the current session, and discards its outcome if that has ended. */
  async function runInSession(operation) {
    const session = currentSession;
    try {
      const result = session && (await operation(session));
      if (session && session === currentSession) return result;
    } catch (error) {
      if (session === currentSession) {
        if (error.code === 'not_admin') onSessionEnded('forbidden');
        if (error.code === 'token_expired') onSessionEnded('expired');
        throw error;
      }
    }
    throw new ApiError({ code: 'session_ended' });
  }

  /** Concurrent callers share one refresh. */
  function renewTokens(session) {
    session.renewal ??= runInSession(() => transmitRequest(refreshTokens(session.refreshToken)))
      .then((response) => storeTokens(session, response.data))
      .finally(() => (session.renewal = null));
    return session.renewal;
  }

  function sendForResponse(request, { idempotencyKey, ...options } = {}) {
    return runInSession(async (session) => {
      const transmitWithToken = () =>
        transmitRequest(request, {
          ...options,
          headers: {
            Authorization: `Bearer ${session.accessToken}`,
            'Idempotency-Key': idempotencyKey,
          },
        });
      const sentToken = session.accessToken;
      try {
        return await transmitWithToken();
      } catch (error) {
        if (error.code !== 'token_expired' || session !== currentSession) throw error;
        if (session.accessToken === sentToken) await renewTokens(session);
        return transmitWithToken();
      }
    });
  }

  return {
    sendPublic: async (request) => (await transmitRequest(request)).data,

    /** `options` takes `signal`, `idempotencyKey` and `onUploadProgress(fraction)`. */
    send: async (request, options) => (await sendForResponse(request, options)).data,

    /** Fetches every row of a list or report request as a CSV file. */
    async downloadCsv(request) {
      const { data, headers } = await sendForResponse({
        ...request,
        params: { ...request.params, format: 'csv' },
        responseType: 'arraybuffer',
        isTransfer: true,
      });
      const [, fileName] = /filename="(.+)"/.exec(headers['content-disposition']);
      return { fileName, bytes: new Uint8Array(data) };
    },

    startSession(tokens) {
      currentSession = {};
      storeTokens(currentSession, tokens);
    },

    endSession() {
      const session = currentSession;
      currentSession = null;
      // Without a connection, the server ends the session by its own timeout.
      if (session) transmitRequest(logOut(session.refreshToken)).catch(() => {});
    },

    isRenewalDue: () => currentSession !== null && Date.now() >= currentSession.renewAt,
    renewSession: () => renewTokens(currentSession),
    getAccessToken: () => currentSession?.accessToken,

    subscribeToTokens(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
  };
}
