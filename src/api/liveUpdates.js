const MIN_REFETCH_INTERVAL_MS = 2000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODES = [4401, 4403];

/** Marks each read of a changed topic as stale: at once, then at most once in each interval. */
export function createTopicInvalidator(queryClient) {
  /** By query hash, for the reads that were invalidated within the last interval. */
  const cooldowns = new Map();

  function invalidateQuery(query) {
    const { queryHash, queryKey } = query;
    const isFetching = query.state.fetchStatus === 'fetching';
    // The response of a running fetch may predate the change, and would clear the invalidation.
    if (!query.isActive() && !isFetching) {
      query.invalidate();
    } else if (cooldowns.has(queryHash)) {
      cooldowns.get(queryHash).hasChanged = true;
    } else {
      // On a slow connection, restarting a running fetch on each change would never let it finish.
      const timer = setTimeout(() => endCooldown(query), MIN_REFETCH_INTERVAL_MS);
      cooldowns.set(queryHash, { timer, hasChanged: isFetching });
      if (!isFetching) queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }

  function endCooldown(query) {
    const { hasChanged } = cooldowns.get(query.queryHash);
    cooldowns.delete(query.queryHash);
    if (hasChanged) invalidateQuery(query);
  }

  return {
    addTopics(topics) {
      // A record cached from a write's result has no topics until a screen reads it.
      const predicate = ({ meta }) => topics.some((topic) => meta?.topics.includes(topic) ?? true);
      queryClient.getQueryCache().findAll({ predicate }).forEach(invalidateQuery);
    },
    stop: () => cooldowns.forEach(({ timer }) => clearTimeout(timer)),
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
