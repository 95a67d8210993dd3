const MIN_REFETCH_INTERVAL_MS = 2000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODES = [4401, 4403];

/** Marks the reads of changed topics as stale: at once, then at most once in each interval. */
export function createTopicInvalidator(queryClient) {
  let pendingTopics = new Set();
  let timer = null;

  function flushTopics() {
    const topics = pendingTopics;
    pendingTopics = new Set();
    timer = topics.size > 0 ? setTimeout(flushTopics, MIN_REFETCH_INTERVAL_MS) : null;
    queryClient.invalidateQueries({
      // A record cached from a write's result has no topics until a screen reads it.
      predicate: ({ meta }) =>
        meta ? meta.topics.some((topic) => topics.has(topic)) : topics.size > 0,
    });
  }

  return {
    addTopics(topics) {
      topics.forEach((topic) => pendingTopics.add(topic));
      if (timer === null) flushTopics();
    },
    stop: () => clearTimeout(timer),
  };
}

/**
 * Keeps a socket to /events open until the returned function is called.
 *
 * @param {object} options
 * @param {() => WebSocket} options.openSocket
 * @param {(topics: string[]) => void} options.onTopics
 * @param {() => void} options.onReconnect Changes may have been missed.
 * @param {() => void} options.onUnauthorized The server refused the access token.
 */
export function connectLiveUpdates({ api, openSocket, onTopics, onReconnect, onUnauthorized }) {
  let socket;
  let isSocketOpen = false;
  let failureCount = 0;
  let reconnectTimer;

  function sendToken() {
    if (isSocketOpen) socket.send(JSON.stringify({ accessToken: api.getAccessToken() }));
  }

  function connectSocket() {
    socket = openSocket();
    socket.onopen = () => {
      isSocketOpen = true;
      sendToken();
    };
    socket.onmessage = ({ data }) => {
      if (failureCount > 0) onReconnect();
      failureCount = 0;
      onTopics(JSON.parse(data).topics);
    };
    socket.onclose = ({ code }) => {
      isSocketOpen = false;
      if (UNAUTHORIZED_CLOSE_CODES.includes(code)) onUnauthorized();
      const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
      failureCount += 1;
      // Jitter keeps the phones from reconnecting together after a server restart.
      reconnectTimer = setTimeout(connectSocket, delay * (0.5 + Math.random() / 2));
    };
  }

  connectSocket();
  const unsubscribeFromTokens = api.subscribeToTokens(sendToken);
  return function disconnect() {
    unsubscribeFromTokens();
    clearTimeout(reconnectTimer);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}
