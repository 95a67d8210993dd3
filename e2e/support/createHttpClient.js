/**
 * A JSON client for `baseUrl`. Each method resolves with the response body, and rejects on a
 * status other than 2xx with an error that quotes it.
 */
function createHttpClient(baseUrl, accessToken) {
  async function sendRequest(method, path, body) {
    const isMultipart = body instanceof FormData;
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      headers: {
        ...(!isMultipart && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    const isJson = text && response.headers.get('Content-Type')?.includes('json');
    return isJson ? JSON.parse(text) : text;
  }

  return {
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
  };
}

module.exports = { createHttpClient };
