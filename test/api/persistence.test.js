import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { getPersistOptions, MAX_CACHE_BYTES, serializeCache } from '../../src/api/persistence';
import { CACHE_MAX_AGE_MS, queryClient } from '../../src/api/queryClient';
import { AppError } from '../../src/utils/AppError';

function serializeForUser(userId) {
  const { buster, dehydrateOptions } = getPersistOptions(userId);
  return serializeCache({
    buster,
    timestamp: Date.now(),
    clientState: dehydrate(queryClient, dehydrateOptions),
  });
}

async function restoreForUser(userId, storedCache = serializeForUser('me')) {
  const restoredClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await persistQueryClientRestore({
    queryClient: restoredClient,
    buster: getPersistOptions(userId).buster,
    persister: { restoreClient: () => JSON.parse(storedCache), removeClient() {} },
  });
  return restoredClient;
}

function failRefetch(queryKey, error) {
  return queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });
}

test('another account does not restore the cache', async () => {
  queryClient.setQueryData(['clubs'], ['hiking']);
  expect((await restoreForUser('other')).getQueryData(['clubs'])).toBeUndefined();
});

test('data survives a failed refetch', async () => {
  queryClient.setQueryData(['clubs'], ['hiking']);
  await failRefetch(['clubs'], new AppError('no_connection'));

  const state = (await restoreForUser('me')).getQueryState(['clubs']);

  expect(state).toMatchObject({ status: 'success', data: ['hiking'] });
});

test('data that the server withdrew is not stored', async () => {
  queryClient.setQueryData(['post'], { body: 'Deleted' });
  await failRefetch(['post'], new AppError('not_found', { status: 404 }));

  expect((await restoreForUser('me')).getQueryData(['post'])).toBeUndefined();
});

test('a paged list keeps its first three pages', async () => {
  queryClient.setQueryData(['posts'], { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] });

  expect((await restoreForUser('me')).getQueryData(['posts'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

test('a full cache keeps the essential and the newest queries', async () => {
  const data = 'x'.repeat(MAX_CACHE_BYTES * 0.4);
  queryClient.setQueryDefaults(['essential'], { meta: { isEssential: true } });
  ['essential', 'older', 'newest'].forEach((name, index) =>
    queryClient.setQueryData([name], data, { updatedAt: Date.now() + index }),
  );

  const queries = (await restoreForUser('me')).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(['essential', 'newest']);
});

test('a full cache keeps the first page of every list before any second page', async () => {
  const page = { results: ['x'.repeat(MAX_CACHE_BYTES * 0.3)] };
  ['older', 'newer'].forEach((name, index) =>
    queryClient.setQueryData(
      [name],
      { pages: [page, page, page], pageParams: [null, 'b', 'c'] },
      { updatedAt: Date.now() + index },
    ),
  );

  const restoredClient = await restoreForUser('me');

  expect(restoredClient.getQueryData(['older']).pages).toHaveLength(1);
  expect(restoredClient.getQueryData(['newer']).pages).toHaveLength(2);
});

test('the limit counts the three bytes of a Hangul syllable', () => {
  const data = '가'.repeat(MAX_CACHE_BYTES / 10);
  [1, 2, 3, 4, 5].forEach((number) => queryClient.setQueryData(['post', number], data));

  const byteCount = Buffer.byteLength(serializeForUser('me'));

  expect(byteCount).toBeGreaterThan(MAX_CACHE_BYTES * 0.9);
  expect(byteCount).toBeLessThan(MAX_CACHE_BYTES);
});

test('a query that was last fetched over 14 days ago is not stored', async () => {
  queryClient.setQueryData(['post'], 'Old', { updatedAt: Date.now() - CACHE_MAX_AGE_MS - 1 });

  expect((await restoreForUser('me')).getQueryData(['post'])).toBeUndefined();
});

test('a cache of another version is not restored', async () => {
  queryClient.setQueryData(['clubs'], ['hiking']);
  const storedCache = JSON.stringify({ ...JSON.parse(serializeForUser('me')), buster: '0:me' });

  expect((await restoreForUser('me', storedCache)).getQueryData(['clubs'])).toBeUndefined();
});
