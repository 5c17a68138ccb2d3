import { stubApi } from './api';

export const ACTOR = { id: 'member-1', nickname: '솔바람' };

export function buildNotice(overrides) {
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

export const stubNotices = (results) =>
  stubApi({ 'GET /notices': () => ({ results, nextCursor: null, unreadCount: results.length }) });
