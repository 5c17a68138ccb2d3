import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { removeMemberFromChats } from '../../../src/api/chats';
import { getTimelineKey } from '../../../src/api/messages';
import { ChatRoomScreen } from '../../../src/components/chat/ChatRoomScreen';
import { ChatsScreen } from '../../../src/components/chat/ChatsScreen';
import * as bubbleModule from '../../../src/components/chat/messages/MessageBubble';
import { RealtimeConnection } from '../../../src/components/chat/RealtimeConnection';
import { useReportTarget } from '../../../src/components/safety/reportTarget';
import { getDraft } from '../../../src/stores/drafts';
import { pressButton, renderScreen } from '../../support';
import { buildChat, CHANNEL_ID, PARTNER, stubChatServer } from '../../support/chat';

jest.mock('../../../src/components/voice/hooks/useVoiceRecorder', () => {
  const recorder = { phase: 'idle', start: jest.fn(), stop: jest.fn(), cancel: jest.fn() };
  return { useVoiceRecorder: () => recorder };
});

const CLUB_CHAT = buildChat({ kind: 'club', title: '산우회', partner: null });
const ROOM = <ChatRoomScreen route={{ params: { channelId: CHANNEL_ID } }} />;

function renderConnected(element, server) {
  return renderScreen(
    <>
      <RealtimeConnection />
      {element}
    </>,
    {
      adapters: { createSocket: server.createSocket },
      routes: [{ name: 'ProfileDetail', component: View }],
    },
  );
}

const typeText = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Message'), text);

afterEach(() => jest.restoreAllMocks());

test('Send empties the box and shows the message as sent', async () => {
  const server = stubChatServer();
  await renderConnected(ROOM, server);

  await typeText(' 안녕하세요 ');
  await pressButton('Send');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(server.messages).toMatchObject([{ body: '안녕하세요' }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('an opener names a shared keyword and only fills the box', async () => {
  const server = stubChatServer();
  await renderConnected(ROOM, server);

  await pressButton(/we both mentioned/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/Hiking/);
  expect(server.messages).toEqual([]);
});

test('an opener replaces the previous opener and keeps typed text', async () => {
  await renderConnected(ROOM, stubChatServer());
  await typeText('반가워요');
  await pressButton(/we both mentioned/);

  await pressButton('How was your day?');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('How was your day? 반가워요');
});

test("a tap on the header opens the partner's profile", async () => {
  const { navigation } = await renderConnected(ROOM, stubChatServer());

  await pressButton('Profile of 솔바람');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ProfileDetail',
    params: { userId: PARTNER.id },
  });
});

test('a received message is announced to the screen reader', async () => {
  const server = stubChatServer();
  await renderConnected(ROOM, server);

  await act(async () => server.receive('잘 지내세요?'));

  await screen.findByText('잘 지내세요?');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('솔바람: 잘 지내세요?');
});

test('a text over the limit is kept as a draft and cannot be sent', async () => {
  await renderConnected(ROOM, stubChatServer());

  await typeText('가'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(getDraft(`chat.${CHANNEL_ID}`)).toHaveLength(2001);
});

test('offline, a text waits while photos and voice are disabled', async () => {
  await renderConnected(ROOM, stubChatServer());
  await typeText('안녕');
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Send');

  expect(await screen.findByText('Sends when online')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Speak' })).toBeDisabled();
});

test('a received message is marked as read', async () => {
  const server = stubChatServer();
  await renderConnected(ROOM, server);

  await act(async () => server.receive('안녕'));

  const expected = { route: `PUT /chats/${CHANNEL_ID}/read`, body: { sequence: 1 } };
  await waitFor(() => expect(server.requests).toContainEqual(expect.objectContaining(expected)));
});

test('the composer gives way to a notice when the chat ends', async () => {
  const server = stubChatServer();
  await renderConnected(ROOM, server);
  await screen.findByLabelText('Message');

  await act(async () => server.updateChat({ isClosed: true }));

  expect(await screen.findByText('This chat has ended')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('Report on a scam warning cites that message', async () => {
  const server = stubChatServer();
  const { id } = server.receive('302-1234-5678-91', { scamWarning: 'bank_account' });
  await renderConnected(ROOM, server);

  await pressButton('Report');

  expect(useReportTarget.getState().target).toMatchObject({
    context: 'chat',
    targetRef: id,
    member: PARTNER,
  });
});

test('a tap on a club message offers to block its sender', async () => {
  const server = stubChatServer(CLUB_CHAT);
  server.receive('안녕');
  await renderConnected(ROOM, server);

  await pressButton('솔바람: 안녕');
  await pressButton(/Block/);

  expect(await screen.findByText(`Block ${PARTNER.nickname}?`)).toBeOnTheScreen();
});

test('a new message renders no earlier bubble again', async () => {
  const server = stubChatServer();
  ['1', '2', '3'].forEach((body) => server.receive(body));
  const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
  await renderConnected(ROOM, server);
  await screen.findByText('3');
  renderBubble.mockClear();

  await act(async () => server.receive('4'));
  await screen.findByText('4');

  // The previous message gives its time to the new one.
  const renderedBodies = renderBubble.mock.calls.map(([{ message }]) => message.body);
  expect(renderedBodies.filter((body) => body !== '3')).toEqual(['4']);
});

test('Chats counts a live message once, although it is delivered twice', async () => {
  const server = stubChatServer(CLUB_CHAT);
  await renderConnected(<ChatsScreen />, server);
  await screen.findByText('Say hello to the club');

  await act(async () => server.publishEvent('message.new', server.receive('안녕')));

  expect(await screen.findByLabelText(/^산우회, 1 unread, 솔바람: 안녕/)).toBeOnTheScreen();
});

test('offline, a block removes the match chat from the cached list', async () => {
  const { queryClient } = await renderConnected(<ChatsScreen />, stubChatServer());
  await screen.findByText('솔바람');
  await act(async () => onlineManager.setOnline(false));

  await act(async () => removeMemberFromChats(queryClient, PARTNER.id));

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test("offline, a block removes the member's club messages and preview from the cache", async () => {
  const server = stubChatServer(CLUB_CHAT);
  const { queryClient } = await renderConnected(<ChatsScreen />, server);
  await screen.findByText('산우회');
  queryClient.setQueryData(getTimelineKey(CHANNEL_ID), { messages: [], floor: 0, cursor: 0 });
  await act(async () => server.receive('안녕'));
  await screen.findByText('솔바람: 안녕');
  await act(async () => onlineManager.setOnline(false));

  await act(async () => removeMemberFromChats(queryClient, PARTNER.id));

  expect(await screen.findByText('Say hello to the club')).toBeOnTheScreen();
  expect(queryClient.getQueryData(getTimelineKey(CHANNEL_ID)).messages).toEqual([]);
});
