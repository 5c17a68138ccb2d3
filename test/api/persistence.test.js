import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { getPersistOptions, MAX_CACHE_LENGTH, serializeCache } from '../../src/api/persistence';
import { queryClient } from '../../src/api/queryClient';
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
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  queryClient.setQueryDefaults(['essential'], { meta: { isEssential: true } });
  ['essential', 'older', 'newest'].forEach((name, index) =>
    queryClient.setQueryData([name], data, { updatedAt: index + 1 }),
  );

  const queries = (await restoreForUser('me')).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(['essential', 'newest']);
});
