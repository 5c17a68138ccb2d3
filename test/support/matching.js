import { buildMember } from './builders';

export function buildKeyword(labelEn, labelKo = labelEn) {
  return { id: labelEn.toLowerCase(), labelEn, labelKo };
}

export function buildProfile(nickname, overrides) {
  return {
    member: buildMember({ id: nickname, nickname }),
    audio: { id: `audio-${nickname}`, url: '/media/audio', durationSec: 20, peaks: [20, 100] },
    selfKeywords: [buildKeyword('Hiking')],
    idealKeywords: [],
    sharedKeywordIds: [],
    ...overrides,
  };
}

export function buildProfileSummary(nickname, overrides) {
  const { audio, ...summary } = buildProfile(nickname, overrides);
  return summary;
}

export function buildRecommendationList(actionsByNickname, overrides) {
  const results = Object.entries(actionsByNickname).map(([nickname, action]) => ({
    profile: buildProfile(nickname),
    score: 0.5,
    action,
    isShown: action !== 'none',
  }));
  return { date: '2027-01-11', results, remainingLikeCount: 30, ...overrides };
}

export function buildMatch(nickname, overrides) {
  return {
    id: `match-${nickname}`,
    channelId: `channel-${nickname}`,
    createdAt: '2027-01-11T09:00:00+09:00',
    profile: buildProfileSummary(nickname),
    lastMessage: null,
    unreadCount: 0,
    ...overrides,
  };
}
