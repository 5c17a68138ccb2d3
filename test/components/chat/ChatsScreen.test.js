import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { removeMemberFromChats } from '../../../src/api/chats';
import { getTimelineKey } from '../../../src/api/messages';
import { ChatsScreen } from '../../../src/components/chat/ChatsScreen';
import { CHANNEL_ID, PARTNER, stubChatServer } from '../../support/chat';
import { CLUB_CHAT, renderConnected } from './support';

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
