import { createEchoServer } from '../../dev/realtime/echoServer';
import { stubApi } from './api';
import { buildMember } from './builders';

export const CHANNEL_ID = 'channel-1';
const ME = buildMember({ id: 'me', nickname: '은하수', gender: 'female' });
export const PARTNER = buildMember();

export function buildChat(overrides) {
  return {
    id: CHANNEL_ID,
    kind: 'match',
    subjectId: 'match-1',
    title: '',
    clubCategory: '',
    cover: null,
    partner: PARTNER,
    sharedKeywords: [{ id: 'hiking', labelKo: '등산', labelEn: 'Hiking' }],
    isClosed: false,
    lastActivityAt: '2027-01-11T09:00:00+09:00',
    lastMessage: null,
    unreadCount: 0,
    readSequence: 0,
    partnerReadSequence: 0,
    ...overrides,
  };
}

/** Returns an echo server whose messages the chat routes of the API also serve. */
export function stubChatServer(chat = buildChat()) {
  const server = createEchoServer({ user: ME });
  server.requests = stubApi({
    'POST /socket-tickets': { token: 'ticket' },
    'GET /chats': () => ({ results: [chat], nextCursor: null, laterUnreadCount: 0 }),
    'GET /notices': { results: [], nextCursor: null, unreadCount: 0 },
    [`GET /chats/${chat.id}`]: () => chat,
    [`GET /chats/${chat.id}/messages`]: ({ params }) => server.listMessages(chat.id, params),
    [`PUT /chats/${chat.id}/read`]: ({ body }) => {
      chat = { ...chat, readSequence: body.sequence };
    },
  });
  server.receive = (body, fields) =>
    server.addMessage({ channelId: chat.id, sender: PARTNER, body, ...fields });
  server.updateChat = (changes) => {
    chat = { ...chat, ...changes };
    server.publishEvent('chat.changed', { channelId: chat.id });
  };
  return server;
}
