import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { OLDER_MESSAGES_KEY, TIMELINES_KEY } from './messages';
import { getItems, removePagedItems, updatePagedItems, updatePages, usePagedQuery } from './paging';

export const CHATS_KEY = ['chats'];
export const CHAT_LIST_KEY = [...CHATS_KEY, 'list'];
const CHAT_DETAILS_KEY = [...CHATS_KEY, 'detail'];

export function useChatsQuery(options) {
  return usePagedQuery({
    queryKey: CHAT_LIST_KEY,
    url: '/chats',
    meta: { isEssential: true },
    ...options,
  });
}

/** @returns {import('./schema').Chat | undefined} */
export function findListedChat(queryClient, channelId) {
  return getItems(queryClient.getQueryData(CHAT_LIST_KEY)).find(({ id }) => id === channelId);
}

export function useChatQuery(channelId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...CHAT_DETAILS_KEY, channelId],
    queryFn: ({ signal }) => api.get(`/chats/${channelId}`, { signal }),
    initialData: () => findListedChat(queryClient, channelId),
    staleTime: 0,
  });
}

/** Replaces each cached chat, listed or opened, with `update(chat)`. */
function updateChats(queryClient, update) {
  updatePagedItems(queryClient, CHAT_LIST_KEY, update);
  queryClient.setQueriesData({ queryKey: CHAT_DETAILS_KEY }, (chat) => {
    const updatedChat = chat && update(chat);
    return updatedChat === chat ? undefined : updatedChat;
  });
}

/** Shows `message` as its chat's preview. Applying it twice changes nothing. */
export function applyMessageToChat(queryClient, message, { isOwn }) {
  const { channelId, sender, photo, audio, scamWarning, shouldNotify, ...preview } = message;
  updateChats(queryClient, (chat) => {
    if (chat.id !== channelId || message.sequence <= (chat.lastMessage?.sequence ?? 0)) return chat;
    const isUnread = !isOwn && message.sequence > chat.readSequence;
    return {
      ...chat,
      lastMessage: { ...preview, senderNickname: sender?.nickname ?? null },
      lastActivityAt: message.sentAt,
      unreadCount: chat.unreadCount + Number(isUnread),
    };
  });
}

/** Moves the member's own read mark, or else the partner's, forward to `sequence`. */
export function applyReadMark(queryClient, { channelId, sequence }, { isOwn }) {
  updateChats(queryClient, (chat) => {
    if (chat.id !== channelId) return chat;
    if (!isOwn)
      return { ...chat, partnerReadSequence: Math.max(chat.partnerReadSequence, sequence) };
    const laterCount = Math.max((chat.lastMessage?.sequence ?? 0) - sequence, 0);
    return {
      ...chat,
      readSequence: Math.max(chat.readSequence, sequence),
      unreadCount: Math.min(chat.unreadCount, laterCount),
    };
  });
}

/** `mutate(sequence)`. A failure is silent: the next fetch restores the mark, and it is resent. */
export function useMarkChatRead(channelId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sequence) => api.put(`/chats/${channelId}/read`, { sequence }),
    onMutate: (sequence) => applyReadMark(queryClient, { channelId, sequence }, { isOwn: true }),
    meta: { hasOwnErrorUi: true },
  });
}

export function removeChatFromCache(queryClient, channelId) {
  removePagedItems(queryClient, CHAT_LIST_KEY, ({ id }) => id === channelId);
  for (const key of [CHAT_DETAILS_KEY, TIMELINES_KEY]) {
    queryClient.removeQueries({ queryKey: [...key, channelId] });
  }
}

/** Removes an ended chat from the member's list. */
export function useDismissChat(channelId) {
  return useMutation({ mutationFn: () => api.delete(`/chats/${channelId}`) });
}

/** Applies a block of `userId` to every cached chat, preview and message. */
export function removeMemberFromChats(queryClient, userId) {
  const listedChats = getItems(queryClient.getQueryData(CHAT_LIST_KEY));
  const openedChats = queryClient.getQueriesData({ queryKey: CHAT_DETAILS_KEY });
  for (const chat of [...listedChats, ...openedChats.map(([, openedChat]) => openedChat)]) {
    if (chat?.partner?.id === userId) removeChatFromCache(queryClient, chat.id);
  }
  updateChats(queryClient, (chat) =>
    chat.lastMessage?.senderId === userId ? { ...chat, lastMessage: null, unreadCount: 0 } : chat,
  );

  const omitSender = (messages) => messages.filter(({ senderId }) => senderId !== userId);
  updatePages(queryClient, OLDER_MESSAGES_KEY, omitSender);
  queryClient.setQueriesData(
    { queryKey: TIMELINES_KEY },
    (timeline) => timeline && { ...timeline, messages: omitSender(timeline.messages) },
  );
  queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY });
}
