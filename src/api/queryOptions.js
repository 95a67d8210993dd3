const TRANSIENT_LIFETIME_MS = 60_000;

// The API's maximum. A refetch reads the loaded pages one after another, so they should be few.
const NEXT_PAGE_SIZE = 200;

const buildQueryKey = ({ url, params = {}, data = null }) => [url, params, data];

/** Returns the TanStack Query options that read `request` through `api`. */
export function buildQueryOptions(api, request) {
  // Searches and previews change with each keystroke, so they are not kept.
  const isTransient = request.method !== 'GET' || Boolean(request.params?.q);
  const options = {
    queryKey: buildQueryKey(request),
    meta: { topics: request.topics, isTransient },
    gcTime: isTransient ? TRANSIENT_LIFETIME_MS : Infinity,
  };
  if (!request.isPaged)
    return { ...options, queryFn: ({ signal }) => api.send(request, { signal }) };
  return {
    ...options,
    queryFn: ({ pageParam: cursor, signal }) => {
      const pageParams = cursor && { cursor, limit: NEXT_PAGE_SIZE };
      return api.send({ ...request, params: { ...request.params, ...pageParams } }, { signal });
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function prefetchRequest(queryClient, api, request) {
  const options = buildQueryOptions(api, request);
  return request.isPaged
    ? queryClient.prefetchInfiniteQuery({ ...options, pages: 1 })
    : queryClient.prefetchQuery(options);
}

/** Caches a write's result as that record's detail, so that its screen changes at once. */
export function cacheWriteResult(queryClient, { recordPath }, result) {
  if (!recordPath) return;
  const { temporaryPassword, ...record } = result;
  queryClient.setQueryData(buildQueryKey({ url: `${recordPath}/${record.id}` }), record);
}
