import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { viewedChatStore } from '../../../src/components/chat/viewedChat';
import { NoticeBanners } from '../../../src/components/notices/NoticeBanners';
import { emitEvent } from '../../../src/realtime/events';
import { buildEmptyRoutes, renderScreen } from '../../support';
import { buildMatch } from '../../support/matching';
import { ACTOR } from '../../support/notices';

const ROUTES = buildEmptyRoutes('ChatRoom', 'MeetupDetail');

const renderBanners = () => renderScreen(<NoticeBanners />, { routes: ROUTES });

test('a match notice opens its chat', async () => {
  const { adapters, navigation } = await renderBanners();
  await act(async () => adapters.pushGateway.fireMatchNotice({ actor: ACTOR, channelId: 'c1' }));

  await fireEventAsync.press(await screen.findByText(/You and 솔바람 matched/));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ChatRoom',
    params: { channelId: 'c1' },
  });
});

test('a match that has opened its dialog shows no banner', async () => {
  const { adapters } = await renderBanners();
  const match = buildMatch('솔바람');

  await act(async () => {
    emitEvent('match.created', match);
    adapters.pushGateway.fireMatchNotice({ actor: ACTOR, channelId: match.channelId });
  });

  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a meetup notice opens its meetup', async () => {
  const { adapters, navigation } = await renderBanners();
  await act(async () => adapters.pushGateway.fireMeetupNotice({ meetupId: 'm1', title: '산행' }));

  await fireEventAsync.press(await screen.findByText('“산행” was cancelled'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MeetupDetail',
    params: { meetupId: 'm1' },
  });
});

test('a message in the chat on screen shows no banner', async () => {
  const { adapters } = await renderBanners();
  viewedChatStore.setState({ channelId: 'c1' });

  await act(async () =>
    adapters.pushGateway.fireNotice({ kind: 'message', actor: ACTOR, subjectId: 'c1' }),
  );

  expect(screen.queryByText('솔바람 sent you a message')).toBeNull();
});
