import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { usePagedQuery } from '../../../src/api/paging';
import { QueryList, Text } from '../../../src/components/ui';
import { buildPage, refuseWith, renderScreen, stubApi } from '../../support';

const buildItemPage = (id, nextCursor = null) => buildPage([{ id }], nextCursor);

function ClubList() {
  const query = usePagedQuery({ queryKey: ['clubs'], url: '/items' });
  return (
    <QueryList
      testID="list"
      query={query}
      empty={<Text>No clubs</Text>}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />
  );
}

async function renderLoadedList() {
  stubApi({ 'GET /items': buildItemPage('Hiking') });
  const { queryClient } = await renderScreen(ClubList);
  await screen.findByText('Hiking');
  return queryClient;
}

test('a pending query shows the skeleton', async () => {
  stubApi({ 'GET /items': () => new Promise(() => {}) });
  await renderScreen(ClubList);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('an empty page shows the empty element', async () => {
  stubApi({ 'GET /items': { results: [], nextCursor: null } });
  await renderScreen(ClubList);
  expect(await screen.findByText('No clubs')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  stubApi({ 'GET /items': refuseWith(500) });
  await renderScreen(ClubList);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  stubApi({ 'GET /items': buildItemPage('Hiking') });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Hiking')).toBeOnTheScreen();
});

test('offline and without a cache, the list says so instead of loading', async () => {
  onlineManager.setOnline(false);
  await renderScreen(ClubList);
  expect(await screen.findByText('Check your connection')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  stubApi({
    'GET /items': ({ params }) =>
      params.cursor ? buildItemPage('Guitar') : buildItemPage('Hiking', 'next'),
  });
  await renderScreen(ClubList);
  await screen.findByText('Hiking');

  fireEvent(screen.getByTestId('list'), 'endReached');

  expect(await screen.findByText('Guitar')).toBeOnTheScreen();
});

test('a failed refresh keeps the items under a notice', async () => {
  const queryClient = await renderLoadedList();
  stubApi({ 'GET /items': refuseWith(500) });

  await act(() => queryClient.refetchQueries({ queryKey: ['clubs'] }));

  expect(await screen.findByText("Couldn't load the latest.")).toBeOnTheScreen();
  expect(screen.getByText('Hiking')).toBeOnTheScreen();
});

test('a 404 withdraws cached items', async () => {
  const queryClient = await renderLoadedList();
  stubApi({ 'GET /items': refuseWith(404, 'not_found') });

  await act(() => queryClient.refetchQueries({ queryKey: ['clubs'] }));

  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Hiking')).toBeNull();
});
