import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { removeMemberFromRecommendations } from '../../../src/api/recommendations';
import { MeetScreen } from '../../../src/components/recommendations/MeetScreen';
import { flushPromises, pressButton, renderScreen, seedApi, stubApi } from '../../support';
import { buildRecommendationList } from '../../support/matching';

const EXIT_WAIT = { timeout: 5000 };

async function renderMeet(actionsByNickname, { sentLikeCount = 0 } = {}) {
  const state = seedApi({
    cards: buildRecommendationList(actionsByNickname).results,
    sentLikeCount,
  });
  const requests = stubApi({
    'POST /recommendations/봄날/pass': null,
    'DELETE /recommendations/봄날/pass': null,
  });
  const { queryClient } = await renderScreen(MeetScreen);
  await screen.findByRole('button', { name: 'Pass' });
  return { state, queryClient, requests, listRoutes: () => requests.map(({ route }) => route) };
}

test('the stack resumes at the first undecided card', async () => {
  await renderMeet({ 봄날: 'like', 한결: 'none', 목련: 'none' });

  expect(screen.getByText('한결')).toBeOnTheScreen();
  expect(screen.getByLabelText('Person 2 of 3')).toBeOnTheScreen();
});

test('only the top card is reported as shown', async () => {
  const { listRoutes } = await renderMeet({ 봄날: 'none', 한결: 'none' });

  await waitFor(() =>
    expect(listRoutes().filter((route) => route.endsWith('/shown'))).toEqual([
      'POST /recommendations/봄날/shown',
    ]),
  );
});

test('two quick presses send one Like', async () => {
  const { requests } = await renderMeet({ 봄날: 'none', 한결: 'none' });

  await pressButton('Like');
  await pressButton('Like');

  await screen.findByText('한결', {}, EXIT_WAIT);
  const likes = requests.filter(({ route }) => route === 'POST /likes');
  expect(likes.map(({ body }) => body)).toEqual([{ toId: '봄날' }]);
});

test('a long drag to the left passes', async () => {
  const { listRoutes } = await renderMeet({ 봄날: 'none', 한결: 'none' });

  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-pan'), [{ translationX: -200 }]),
  );

  await screen.findByText('한결', {}, EXIT_WAIT);
  expect(listRoutes()).toContain('POST /recommendations/봄날/pass');
});

test.each([
  ['a short drag', [{ translationX: -100 }]],
  [
    'a drag that the scroll view cancels',
    [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: -200 },
      { state: State.CANCELLED, translationX: -200 },
    ],
  ],
])('%s leaves the card undecided', async (_, events) => {
  const { queryClient } = await renderMeet({ 봄날: 'none' });

  await act(async () => fireGestureHandler(getByGestureTestId('card-pan'), events));
  await act(flushPromises);

  expect(queryClient.getQueryData(['recommendations']).results[0].action).toBe('none');
});

test('Undo brings back the last passed card', async () => {
  await renderMeet({ 목련: 'pass', 봄날: 'pass', 한결: 'none' });

  await pressButton('Undo');

  expect(await screen.findByText('봄날')).toBeOnTheScreen();
});

test('without Likes left, only Pass is enabled', async () => {
  await renderMeet({ 봄날: 'none' }, { sentLikeCount: 30 });

  expect(screen.getByRole('button', { name: 'Like' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pass' })).toBeEnabled();
});

test('a refusal at the daily limit is explained and keeps the card', async () => {
  const { state, queryClient } = await renderMeet({ 봄날: 'none', 한결: 'none' });
  // Another device has used the Likes.
  state.sentLikeCount = 30;

  await pressButton('Like');

  expect(await screen.findByText("That's all your Likes for today")).toBeOnTheScreen();
  expect(queryClient.getQueryData(['recommendations']).results[0].action).toBe('none');
});

test('a blocked member leaves the stack at once', async () => {
  const { queryClient } = await renderMeet({ 봄날: 'none', 한결: 'none' });

  await act(async () => removeMemberFromRecommendations(queryClient, '봄날'));

  expect(await screen.findByText('한결')).toBeOnTheScreen();
});
