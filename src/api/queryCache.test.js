import { MAX_CACHE_LENGTH, serializeCache } from './queryCache';

const buildQuery = (name, dataUpdatedAt, data) => ({
  queryKey: [name],
  state: { data, dataUpdatedAt },
});

const storeQueries = (queries) => serializeCache({ clientState: { queries } });

test('the oldest reads are left out when the cache is full', () => {
  const data = { text: 'x'.repeat(MAX_CACHE_LENGTH * 0.4) };

  const json = storeQueries([1, 3, 2].map((time) => buildQuery(`read ${time}`, time, data)));

  const { queries } = JSON.parse(json).clientState;
  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(['read 3', 'read 2']);
  expect(json.length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
});

test('only the first page of a list is stored', () => {
  const json = storeQueries([
    buildQuery('list', 1, { pages: ['a', 'b'], pageParams: [null, 'c'] }),
  ]);

  expect(JSON.parse(json).clientState.queries[0].state.data).toEqual({
    pages: ['a'],
    pageParams: [null],
  });
});
