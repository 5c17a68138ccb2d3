import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pushGateway } from '../../../src/adapters/pushGateway';
import { viewedChatStore } from '../../../src/components/chat/viewedChat';
import { DeviceRegistration } from '../../../src/components/notices/DeviceRegistration';
import { NoticeBanners } from '../../../src/components/notices/NoticeBanners';
import { NoticesScreen } from '../../../src/components/notices/NoticesScreen';
import { emitEvent } from '../../../src/realtime/events';
import { renderScreen, stubApi } from '../../support';
import { buildMatch } from '../../support/matching';

const ACTOR = { id: 'member-1', nickname: '솔바람' };
const EmptyScreen = () => null;
const ROUTES = ['ChatRoom', 'MeetupDetail', 'PostDetail'].map((name) => ({
  name,
  component: EmptyScreen,
}));

function buildNotice(overrides) {
  return {
    id: 'notice-1',
    kind: 'comment',
    actor: ACTOR,
    subjectId: 'post-1',
    subjectTitle: '',
    isRead: false,
    createdAt: new Date(Date.now() + 1000).toISOString(),
    ...overrides,
  };
}

const stubNotices = (results) =>
  stubApi({ 'GET /notices': () => ({ results, nextCursor: null, unreadCount: results.length }) });

test('the device registers its token', async () => {
  const { adapters } = await renderScreen(<DeviceRegistration />);

  await waitFor(() => expect(adapters.pushGateway.registeredTokens).toHaveLength(1));
});

describe('banners', () => {
  const renderBanners = () => renderScreen(<NoticeBanners />, { routes: ROUTES });

  test('a match notice opens its chat', async () => {
    const { adapters, navigation } = await renderBanners();
    await act(async () => adapters.pushGateway.fireMatchNotice({ actor: ACTOR, channelId: 'c1' }));

    await fireEvent.press(await screen.findByText(/You and 솔바람 matched/));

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

    await fireEvent.press(await screen.findByText('“산행” was cancelled'));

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
});

describe('Notices', () => {
  test('a notice opens its subject', async () => {
    stubNotices([buildNotice()]);
    const { navigation } = await renderScreen(NoticesScreen, { routes: ROUTES });

    await fireEvent.press(await screen.findByText('솔바람 commented on your post'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PostDetail',
      params: { postId: 'post-1' },
    });
  });

  test('a visit reads the notices, which keep their New mark until it ends', async () => {
    const notice = buildNotice();
    stubNotices([notice]);
    const requests = stubApi({
      'POST /notices/read': () => {
        stubNotices([{ ...notice, isRead: true, actor: { id: 'member-2', nickname: '청산' } }]);
      },
    });

    await renderScreen(NoticesScreen);

    await screen.findByText('청산 commented on your post');
    expect(requests[1].body).toEqual({ until: notice.createdAt });
    expect(screen.getByText('New')).toBeOnTheScreen();
  });
});

describe('the release PushGateway', () => {
  let handler;
  let unsubscribe;
  const getDeliveredIds = () => handler.mock.calls.map(([{ id }]) => id);

  beforeEach(() => {
    handler = jest.fn();
    unsubscribe = pushGateway.onNotice(handler);
  });

  afterEach(() => {
    unsubscribe();
    focusManager.setFocused(undefined);
  });

  test('register posts the token', async () => {
    const requests = stubApi({ 'POST /devices': null });
    await pushGateway.register('token-1');
    expect(requests).toMatchObject([{ body: { token: 'token-1' } }]);
  });

  test('a message becomes a notice only when the server asks for one', () => {
    emitEvent('message.new', { id: 'silent', shouldNotify: false });
    emitEvent('message.new', { id: 'announced', shouldNotify: true });
    expect(getDeliveredIds()).toEqual(['announced']);
  });

  test('foreground delivers only the unread notices that the socket missed', async () => {
    const liveNotice = buildNotice({ id: 'live' });
    emitEvent('notice.new', liveNotice);
    stubNotices([
      buildNotice({ id: 'missed' }),
      buildNotice({ id: 'read', isRead: true }),
      liveNotice,
      buildNotice({ id: 'before-install', createdAt: '2020-01-01T00:00:00Z' }),
    ]);

    focusManager.setFocused(true);

    await waitFor(() => expect(getDeliveredIds()).toEqual(['live', 'missed']));
  });

  test('a restart does not repeat a notice that was delivered before an older one', async () => {
    const getTimeIn = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();
    const liveNotice = buildNotice({ id: 'live', createdAt: getTimeIn(20) });
    emitEvent('notice.new', liveNotice);
    emitEvent('notice.new', buildNotice({ id: 'older', createdAt: getTimeIn(10) }));
    stubNotices([buildNotice({ id: 'missed', createdAt: getTimeIn(30) }), liveNotice]);

    unsubscribe();
    unsubscribe = pushGateway.onNotice(handler);
    emitEvent('ready');

    await waitFor(() => expect(getDeliveredIds()).toEqual(['live', 'older', 'missed']));
  });
});
