import { create as createAxios, isAxiosError } from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

function readProblem(response) {
  if (!String(response?.headers['content-type']).includes('problem+json')) return undefined;
  const isBinary = response.config.responseType === 'arraybuffer';
  return isBinary ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
}

/**
 * Returns a function that sends one request and resolves with the axios response or rejects with
 * an ApiError. A transfer's timeout restarts whenever it makes progress.
 */
export function createTransport({ baseUrl, adapter }) {
  const http = createAxios({ baseURL: baseUrl, adapter, paramsSerializer: { indexes: null } });

  return async function transmitRequest(request, { headers, signal, onUploadProgress } = {}) {
    const { method, url, params, data, responseType, isTransfer } = request;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer;
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    }
    const progressListeners = isTransfer && {
      onDownloadProgress: restartTimer,
      onUploadProgress(event) {
        restartTimer();
        onUploadProgress?.(event.progress ?? 0);
      },
    };

    restartTimer();
    signal?.addEventListener('abort', abortRequest);
    try {
      const config = { method, url, params, data, responseType, headers, ...progressListeners };
      return await http.request({ ...config, signal: controller.signal });
    } catch (error) {
      if (signal?.aborted) throw new ApiError({ code: 'cancelled' });
      if (controller.signal.aborted) throw new ApiError({ code: 'timeout' });
      if (!isAxiosError(error)) throw error;
      // A response without a problem document comes from a proxy, not from the API.
      throw new ApiError(readProblem(error.response) ?? { code: 'unreachable' });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
