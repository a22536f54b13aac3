import { MAX_STORED_CHARACTERS, trimCache } from '../redux/storedCache';

const entry = (data, fulfilledTimeStamp = 1, rest = {}) => ({
  endpointName: 'list',
  status: 'fulfilled',
  data,
  fulfilledTimeStamp,
  ...rest,
});

test('keeps the newest answers that fit', () => {
  const large = 'x'.repeat(MAX_STORED_CHARACTERS * 0.4);
  const queries = { a: entry(large, 1), b: entry(large, 3), c: entry(large, 2), d: entry('small', 0) };
  expect(Object.keys(trimCache({ queries }).queries)).toEqual(['b', 'c', 'd']);
});

test('keeps the last answer of a query that is refreshing or has failed', () => {
  const queries = {
    refreshing: entry([1], 1, { status: 'pending' }),
    failed: entry([2], 1, { status: 'rejected', error: { status: 0 } }),
    neverAnswered: entry(undefined, undefined, { status: 'pending' }),
  };
  expect(trimCache({ queries }).queries).toEqual({ refreshing: entry([1]), failed: entry([2]) });
});

test('keeps only the first page of a list, and no submission', () => {
  const stored = trimCache({
    queries: { list: entry({ pages: ['one', 'two'], pageParams: ['', 'cursor'] }) },
    mutations: { signIn: { data: { token: 'secret' } } },
  });
  expect(stored.queries.list.data).toEqual({ pages: ['one'], pageParams: [''] });
  expect(JSON.stringify(stored)).not.toContain('secret');
});
