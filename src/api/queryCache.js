/** One administrator's cached reads, in memory and in AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { showRequestErrorToast } from '../utils/toasts';

const CACHE_KEY = 'spokeline.cache';
const OWNER_KEY = 'spokeline.cacheOwner';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 10_000;
const SAVE_DELAY_MS = 1000;

// At most 1.8 MB in UTF-8; Android cannot read an entry of more than 2 MB.
export const MAX_CACHE_LENGTH = 600_000;

const isStorable = (query) => !query.meta?.isTransient;

const keepFirstPage = ({ pages, pageParams }) => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

function convertToStoredQuery({ state, ...query }) {
  const data = state.data.pages ? keepFirstPage(state.data) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, isInvalidated: true },
  };
}

/** Keeps the most recently fetched reads that fit in MAX_CACHE_LENGTH, one page of each list. */
export function serializeCache(client) {
  const queries = client.clientState.queries.map(convertToStoredQuery);
  queries.sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt);
  const serializeQueries = (keptQueries) =>
    JSON.stringify({ ...client, clientState: { mutations: [], queries: keptQueries } });
  const json = serializeQueries(queries);
  if (json.length <= MAX_CACHE_LENGTH) return json;

  let length = serializeQueries([]).length;
  return serializeQueries(
    queries.filter((query) => (length += JSON.stringify(query).length + 1) <= MAX_CACHE_LENGTH),
  );
}

/** A list opens at its top, so once it closes, later pages would only lengthen its next refetch. */
function trimClosedList({ type, query }) {
  const isClosed = type === 'observerRemoved' && query.getObserversCount() === 0;
  if (isClosed && query.state.data?.pages?.length > 1) {
    query.setState({ data: keepFirstPage(query.state.data) });
  }
}

function createQueryClient() {
  const retryFailedQueries = () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    });
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // A failed first load shows its own error state. A timeout always offers Retry in a toast.
        const needsToast = error.code === 'timeout' || query.state.data !== undefined;
        if (needsToast && error.isRetryable && query.isActive()) {
          showRequestErrorToast(error, retryFailedQueries);
        }
      },
    }),
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: 'always',
      },
    },
  });
  queryClient.getQueryCache().subscribe(trimClosedList);
  return queryClient;
}

export const refetchIfStale = (queryClient, queryKey) =>
  queryClient.refetchQueries(
    { queryKey, exact: true, predicate: (query) => query.isStaleByTime(STALE_TIME_MS) },
    { cancelRefetch: false },
  );

/**
 * Saves the cache SAVE_DELAY_MS after a response, until the returned function is called. The
 * library's own subscription serializes the cache when a fetch starts, which is as a screen opens.
 */
function saveAfterResponses(persistOptions) {
  let timer = null;
  const unsubscribe = persistOptions.queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || !isStorable(query)) return;
    timer ??= setTimeout(() => {
      timer = null;
      persistQueryClientSave(persistOptions);
    }, SAVE_DELAY_MS);
  });
  return function stopSaving() {
    unsubscribe();
    clearTimeout(timer);
  };
}

export const readCacheOwner = () => AsyncStorage.getItem(OWNER_KEY);

export const deleteStoredCache = () => AsyncStorage.multiRemove([CACHE_KEY, OWNER_KEY]);

/** Restores the stored reads of `owner`, a string that names the server and the administrator. */
export async function openQueryCache(owner) {
  let isOpen = true;
  const storage = {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    // Saves are throttled, so one can still be due after sign-out has deleted the cache.
    setItem: (key, value) => isOpen && AsyncStorage.setItem(key, value),
  };
  const queryClient = createQueryClient();
  await AsyncStorage.setItem(OWNER_KEY, owner);
  const persistOptions = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize: serializeCache }),
    buster: owner,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && isStorable(query),
    },
  };
  // The library discards a cache that it cannot read, and then rejects.
  await persistQueryClientRestore(persistOptions).catch(() => {});
  const stopSaving = saveAfterResponses(persistOptions);

  return {
    queryClient,
    close() {
      isOpen = false;
      stopSaving();
      queryClient.clear();
    },
  };
}
