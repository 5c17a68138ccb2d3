import { buildMember, buildPhoto } from './builders';

export function buildPost(overrides) {
  return {
    id: 'post-1',
    club: { id: 'club-1', name: '북한산 느린 걸음', hostId: 'host' },
    author: buildMember(),
    body: '단풍이 참 고왔지요.',
    photos: [],
    createdAt: '2027-01-10T09:00:00.123456+09:00',
    editedAt: null,
    isPinned: false,
    commentCount: 0,
    heartCount: 0,
    hasHeart: false,
    ...overrides,
  };
}

export function buildComment(overrides) {
  return {
    id: 'comment-1',
    parentId: null,
    author: buildMember(),
    body: '즐거웠어요.',
    createdAt: '2027-01-10T10:00:00+09:00',
    editedAt: null,
    isDeleted: false,
    ...overrides,
  };
}

export function buildAlbumPhoto({ id = 'album-photo-1', ...overrides } = {}) {
  return {
    id,
    photo: buildPhoto({ id: `${id}-media` }),
    uploader: buildMember(),
    caption: '',
    createdAt: '2027-01-10T10:00:00+09:00',
    ...overrides,
  };
}
