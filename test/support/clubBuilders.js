import { buildMember } from './builders';

const DAY_MS = 86_400_000;

export const getIsoTimeInDays = (dayCount) =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();

export function buildClubSummary(overrides) {
  return {
    id: 'club-1',
    name: '북한산 느린 걸음',
    category: 'hiking',
    cover: null,
    neighborhoodName: '불광1동',
    distanceKm: 0.8,
    memberCount: 2,
    memberLimit: 30,
    role: null,
    matchingKeyword: null,
    ...overrides,
  };
}

export function buildClub(overrides) {
  return {
    ...buildClubSummary(),
    description: '',
    neighborhoodCode: '1138052000',
    lat: 37.61731,
    lng: 126.93927,
    memberPreviews: [{ member: buildMember(), role: 'host', joinedAt: '2026-01-05T09:00:00Z' }],
    chatChannelId: null,
    isHidden: false,
    isRemoved: false,
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

export function buildMeetup(overrides) {
  return {
    id: 'meetup-1',
    clubId: 'club-1',
    clubName: '북한산 느린 걸음',
    kind: 'regular',
    title: '둘레길 걷기',
    startsAt: getIsoTimeInDays(3),
    placeName: '불광역 2번 출구',
    lat: 37.6105,
    lng: 126.9298,
    costKrw: 5000,
    capacity: 12,
    attendeeCount: 1,
    attendeePreviews: [{ member: buildMember() }],
    state: 'open',
    isAttending: false,
    hasSeatRequest: false,
    canEdit: false,
    ...overrides,
  };
}
