import { act, screen, waitFor } from '@testing-library/react-native';

import { HeartsScreen } from '../../../src/components/likes/HeartsScreen';
import { MatchAnnouncer } from '../../../src/components/likes/MatchAnnouncer';
import { emitEvent } from '../../../src/realtime/events';
import { buildEmptyRoutes, pressButton, renderScreen, stubApi } from '../../support';
import { buildMatch, buildProfileSummary } from '../../support/matching';

const announceMatch = (nickname) =>
  act(async () => emitEvent('match.created', buildMatch(nickname)));

test('a match that is reported twice is shown once', async () => {
  await renderScreen(MatchAnnouncer);
  await announceMatch('봄날');
  await announceMatch('봄날');
  await announceMatch('한결');

  await pressButton('Later');

  expect(await screen.findByText('You and 한결 like each other.')).toBeOnTheScreen();
});

test('Say hello opens the chat of the match', async () => {
  const routes = buildEmptyRoutes('ChatRoom');
  const { navigation } = await renderScreen(MatchAnnouncer, { routes });
  await announceMatch('봄날');

  await pressButton('Say hello');

  await waitFor(() =>
    expect(navigation.getCurrentRoute().params).toEqual({ channelId: 'channel-봄날' }),
  );
});

test('a new match leaves the received Likes', async () => {
  const like = {
    profile: buildProfileSummary('봄날'),
    isNew: false,
    createdAt: '2027-01-11T09:00:00+09:00',
  };
  stubApi({ 'GET /likes/received': { results: [like], nextCursor: null } });
  await renderScreen(
    <>
      <HeartsScreen />
      <MatchAnnouncer />
    </>,
  );
  await screen.findByText('봄날');

  await announceMatch('봄날');
  await pressButton('Later');

  expect(await screen.findByText('No Likes yet')).toBeOnTheScreen();
});
