export function buildTokens({ userId = 'me', serial = 1 } = {}) {
  const payload = Buffer.from(JSON.stringify({ user_id: userId })).toString('base64url');
  return {
    accessToken: `access.${payload}.${serial}`,
    refreshToken: `refresh.${payload}.${serial}`,
  };
}

export function buildPhoto({ id = 'photo-1', ...overrides } = {}) {
  return {
    id,
    url: `/media/${id}/photo`,
    thumbnailUrl: `/media/${id}/thumbnail`,
    width: 1200,
    height: 1600,
    blurhash: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj',
    ...overrides,
  };
}

export function buildMember(overrides) {
  return {
    id: 'member-1',
    nickname: '솔바람',
    gender: 'male',
    ageBand: { decade: 60, part: 'early' },
    neighborhoodName: '불광1동',
    photo: buildPhoto(),
    ...overrides,
  };
}

export function buildMe(overrides) {
  return {
    ...buildMember({ id: 'me', nickname: '은하수', gender: 'female' }),
    status: 'active',
    birthYear: 1964,
    neighborhoodCode: '1138052000',
    lat: 37.61,
    lng: 126.93,
    hasBasicInfo: true,
    consents: ['terms', 'privacy', 'voice'],
    suspensionReason: '',
    meetPreference: 'everyone',
    fontScale: 'large',
    language: 'en',
    notifyLikes: true,
    notifyMatches: true,
    notifyMessages: true,
    notifyComments: true,
    notifyMeetups: true,
    ...overrides,
  };
}

export const buildPage = (results, nextCursor = null) => ({ results, nextCursor });
