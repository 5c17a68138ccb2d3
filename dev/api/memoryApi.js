import limits from '../../server/data/limits.json';

class Refusal extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
  }
}

const getTime = () => new Date().toISOString();

function findItem(items, predicate) {
  const item = items.find(predicate);
  if (!item) throw new Refusal(404, 'not_found');
  return item;
}

const findById = (items, id) => findItem(items, (item) => item.id === id);

function findCard(state, userId) {
  const isBlocked = state.blocks.some(({ member }) => member.id === userId);
  return findItem(state.cards, ({ profile }) => profile.member.id === userId && !isBlocked);
}

const getRemainingLikeCount = (state) => limits.matching.dailyLikeCount - state.sentLikeCount;

function listRecommendations(state) {
  const blockedIds = state.blocks.map(({ member }) => member.id);
  return {
    date: new Date().toLocaleDateString('sv', { timeZone: 'Asia/Seoul' }),
    results: state.cards.filter(({ profile }) => !blockedIds.includes(profile.member.id)),
    remainingLikeCount: getRemainingLikeCount(state),
  };
}

function createLike(state, { body: { toId } }) {
  const card = findCard(state, toId);
  if (card.action !== 'like') {
    if (getRemainingLikeCount(state) <= 0) throw new Refusal(429, 'like_limit_reached');
    state.sentLikeCount += 1;
    card.action = 'like';
  }
  const match = state.matchesByLikerId[toId] ?? null;
  return { match, remainingLikeCount: getRemainingLikeCount(state) };
}

function joinClub(state, { id }) {
  const club = findById(state.clubs, id);
  if (club.role) return club;
  if (club.memberCount >= club.memberLimit) throw new Refusal(409, 'club_full');
  return Object.assign(club, {
    role: 'member',
    memberCount: club.memberCount + 1,
    chatChannelId: `channel-${id}`,
  });
}

function attendMeetup(state, { id }) {
  const meetup = findById(state.meetups, id);
  if (meetup.isAttending) return meetup;
  if (meetup.state !== 'open') throw new Refusal(409, `meetup_${meetup.state}`);
  const attendeeCount = meetup.attendeeCount + 1;
  return Object.assign(meetup, {
    isAttending: true,
    attendeeCount,
    state: attendeeCount < meetup.capacity ? 'open' : 'full',
  });
}

function createReport(state, { body }) {
  const report = { id: `report-${state.reports.length + 1}`, state: 'open', createdAt: getTime() };
  state.reports.push({ ...report, ...body });
  return report;
}

function blockMember(state, { body: { userId } }) {
  const existingBlock = state.blocks.find(({ member }) => member.id === userId);
  if (existingBlock) return existingBlock;
  const members = [...state.members, ...state.cards.map(({ profile }) => profile.member)];
  state.blocks.push({ member: findById(members, userId), createdAt: getTime() });
  return state.blocks.at(-1);
}

function deleteMe(state) {
  state.isDeleted = true;
}

function uploadMedia(state, { body: { kind, byteCount } }) {
  if (byteCount > limits.media.maxBytes) throw new Refusal(413, 'file_too_large');
  const id = `media-${state.media.length + 1}`;
  const fields =
    kind === 'audio'
      ? { durationSec: limits.voice.minSeconds, peaks: [] }
      : { thumbnailUrl: `/media/${id}/thumbnail`, width: 1200, height: 1600, blurhash: '' };
  state.media.push({ id, url: `/media/${id}/${kind}`, ...fields });
  return state.media.at(-1);
}

const ROUTES = [
  [/^GET \/recommendations$/, 200, listRecommendations],
  [/^POST \/likes$/, 201, createLike],
  [/^GET \/clubs\/([^/]+)$/, 200, (state, { id }) => findById(state.clubs, id)],
  [/^POST \/clubs\/([^/]+)\/join$/, 200, joinClub],
  [/^GET \/meetups\/([^/]+)$/, 200, (state, { id }) => findById(state.meetups, id)],
  [/^POST \/meetups\/([^/]+)\/attend$/, 200, attendMeetup],
  [/^POST \/reports$/, 201, createReport],
  [/^POST \/blocks$/, 201, blockMember],
  [/^DELETE \/me$/, 204, deleteMe],
  [/^POST \/media$/, 201, uploadMedia],
];

const copyJson = (value) => value && JSON.parse(JSON.stringify(value));

/**
 * An in-memory stand-in for the API, as one member sees it. `initialState` holds response objects;
 * `matchesByLikerId` has the match that a Like of that member completes.
 */
export function createMemoryApi(initialState) {
  const state = {
    cards: [],
    sentLikeCount: 0,
    matchesByLikerId: {},
    members: [],
    clubs: [],
    meetups: [],
    blocks: [],
    reports: [],
    media: [],
    isDeleted: false,
    ...copyJson(initialState),
  };

  /** Returns the `{status, data}` that answers a `route` such as `POST /likes`. */
  function handleRequest({ route, body }) {
    try {
      if (state.isDeleted) throw new Refusal(401, 'unauthorized');
      const [pattern, status, handler] = findItem(ROUTES, ([other]) => other.test(route));
      return { status, data: copyJson(handler(state, { id: route.match(pattern)[1], body })) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, data: { code: error.message, message: error.message } };
    }
  }

  return { state, handleRequest };
}
