import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ChatRoomScreen } from '../../../src/components/chat/ChatRoomScreen';
import * as bubbleModule from '../../../src/components/chat/messages/MessageBubble';
import { useReportTarget } from '../../../src/components/safety/reportTarget';
import { getDraft } from '../../../src/stores/drafts';
import { pressButton } from '../../support';
import { CHANNEL_ID, PARTNER, stubChatServer } from '../../support/chat';
import { CLUB_CHAT, renderConnected } from './support';

jest.mock('../../../src/components/voice/hooks/useVoiceRecorder', () => {
  const recorder = { phase: 'idle', start: jest.fn(), stop: jest.fn(), cancel: jest.fn() };
  return { useVoiceRecorder: () => recorder };
});

const ROOM = <ChatRoomScreen route={{ params: { channelId: CHANNEL_ID } }} />;

const typeText = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Message'), text);

afterEach(() => jest.restoreAllMocks());

test('Send stores the trimmed text and shows it as sent', async () => {
  const server = stubChatServer();
  await renderConnected(ROOM, server);

  await typeText(' 안녕하세요 ');
  await pressButton('Send');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(server.messages).toMatchObject([{ body: '안녕하세요' }]);
});

test('Send empties the box', async () => {
  await renderConnected(ROOM, stubChatServer());
  await typeText('안녕하세요');

  await pressButton('Send');
  await screen.findByText('Sent');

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

test('a text over the limit cannot be sent', async () => {
  await renderConnected(ROOM, stubChatServer());

  await typeText('가'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a text over the limit is kept as a draft', async () => {
  await renderConnected(ROOM, stubChatServer());

  await typeText('가'.repeat(2001));

  expect(getDraft(`chat.${CHANNEL_ID}`)).toHaveLength(2001);
});

test('offline, a text waits for the connection', async () => {
  await renderConnected(ROOM, stubChatServer());
  await typeText('안녕');
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Send');

  expect(await screen.findByText('Sends when online')).toBeOnTheScreen();
});

test.each(['Photo', 'Speak'])('offline, %s is disabled', async (name) => {
  await renderConnected(ROOM, stubChatServer());
  await screen.findByLabelText('Message');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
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
