import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getItems, updatePagedItems, usePagedQuery } from '../../src/api/paging';
import { queryClient } from '../../src/api/queryClient';
import { buildEmptyRoutes, renderScreen, stubApi } from '../support';

const QUERY_KEY = ['items'];

function List() {
  const { data } = usePagedQuery({ queryKey: QUERY_KEY, url: '/items', refetchOnMount: false });
  return <Text>{getItems(data)[0]}</Text>;
}

/** Covers the list, ages its data by `ageMs`, edits it locally and returns to it. */
async function returnToList({ ageMs, pageCount = 1 }) {
  const requests = stubApi({ 'GET /items': { results: ['new'], nextCursor: null } });
  const pages = Array(pageCount).fill({ results: ['old'], nextCursor: null });
  const data = { pages, pageParams: pages.map(() => null) };
  queryClient.setQueryData(QUERY_KEY, data);
  const { navigation } = await renderScreen(List, { routes: buildEmptyRoutes('Other') });
  await act(async () => navigation.navigate('Other'));
  queryClient.setQueryData(QUERY_KEY, data, { updatedAt: Date.now() - ageMs });
  updatePagedItems(queryClient, QUERY_KEY, (item) => item);
  await act(async () => navigation.goBack());
  return requests;
}

test('a stale list is refetched on return', async () => {
  await returnToList({ ageMs: 60_000 });
  expect(await screen.findByText('new')).toBeOnTheScreen();
});

test('a fresh list is not refetched', async () => {
  expect(await returnToList({ ageMs: 0 })).toEqual([]);
});

test('a list that is scrolled past its third page is not refetched', async () => {
  expect(await returnToList({ ageMs: 60_000, pageCount: 4 })).toEqual([]);
});
