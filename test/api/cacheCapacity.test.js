import { randomUUID } from 'node:crypto';
import { dehydrate } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { useBlocks } from '../../src/api/blocks';
import { useChatsQuery } from '../../src/api/chats';
import { useClubSearch, useJoinedClubs } from '../../src/api/clubs';
import { useLikes } from '../../src/api/likes';
import { useMatches } from '../../src/api/matches';
import { useNoticesQuery } from '../../src/api/notices';
import { getPersistOptions, MAX_CACHE_BYTES, serializeCache } from '../../src/api/persistence';
import { queryClient } from '../../src/api/queryClient';
import { useRecommendations } from '../../src/api/recommendations';
import { buildMember, buildPage, buildPhoto, renderScreen, stubApi } from '../support';
import { buildAlbumPhoto, buildPost } from '../support/boardBuilders';
import { buildChat } from '../support/chat';
import { buildClubSummary } from '../support/clubBuilders';
import {
  buildKeyword,
  buildMatch,
  buildProfile,
  buildRecommendationList,
} from '../support/matching';

const TIME = '2027-01-11T09:00:00.123456+09:00';
const CLUB_COUNT = 20;

// Ids, signed URLs and texts have the lengths of real ones.
const id = randomUUID();
const signUrl = (variant) =>
  `/media/${id}/${variant}?expires=1799650800&signature=${'f'.repeat(32)}`;
const repeat = (count, item) => Array(count).fill(item);
const photo = buildPhoto({ id, url: signUrl('photo'), thumbnailUrl: signUrl('thumbnail') });
const member = buildMember({ id, photo });
const keywords = repeat(5, buildKeyword('Photography', '사진 찍기'));
const audio = { id, url: signUrl('audio'), durationSec: 60, peaks: repeat(48, 50) };
const profile = buildProfile('봄날', {
  member,
  audio,
  selfKeywords: keywords,
  idealKeywords: keywords,
});
const post = buildPost({ id, author: member, body: '가'.repeat(200), photos: repeat(2, photo) });
const albumPhoto = buildAlbumPhoto({ id, photo, uploader: member });

function stubMainLists() {
  const { audio: omittedAudio, ...summary } = profile;
  const club = buildClubSummary({ id, cover: photo, matchingKeyword: keywords[0] });
  const lastMessage = {
    id,
    sequence: 1,
    senderId: id,
    senderNickname: '솔바람',
    kind: 'text',
    body: '가'.repeat(50),
    isRemoved: false,
    sentAt: TIME,
  };
  const likes = buildPage(repeat(20, { profile: summary, isNew: false, createdAt: TIME }));
  const notice = {
    id,
    kind: 'like',
    actor: null,
    subjectId: id,
    subjectTitle: club.name,
    isRead: true,
    createdAt: TIME,
  };
  const recommendations = buildRecommendationList({ 봄날: 'none' });
  stubApi({
    'GET /recommendations': {
      ...recommendations,
      results: repeat(20, { ...recommendations.results[0], profile }),
    },
    'GET /likes/received': likes,
    'GET /likes/sent': likes,
    'GET /matches': buildPage(repeat(20, buildMatch('봄날', { profile: summary, lastMessage }))),
    'GET /clubs': buildPage(repeat(20, club)),
    'GET /me/clubs': repeat(CLUB_COUNT, club),
    'GET /chats': {
      ...buildPage(repeat(50, buildChat({ id, partner: member, lastMessage }))),
      laterUnreadCount: 0,
    },
    'GET /notices': { ...buildPage(repeat(20, notice)), unreadCount: 0 },
    'GET /blocks': buildPage(repeat(20, { member, createdAt: TIME })),
  });
}

function MainLists() {
  useRecommendations();
  useLikes('received');
  useLikes('sent');
  useMatches();
  useClubSearch({ origin: {}, params: { radiusKm: 10 } });
  useJoinedClubs();
  useChatsQuery();
  useNoticesQuery();
  useBlocks();
  return null;
}

/** Loads the main lists, then three pages of the board and album of each club. */
async function storeHeavyCache(clubCount) {
  stubMainLists();
  await renderScreen(MainLists);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const mainHashes = queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryHash }) => queryHash);
  const pagesByName = {
    posts: buildPage(repeat(10, post)),
    albums: buildPage(repeat(30, albumPhoto)),
  };
  for (let clubIndex = 0; clubIndex < clubCount; clubIndex += 1) {
    for (const [name, page] of Object.entries(pagesByName)) {
      queryClient.setQueryData([name, clubIndex], {
        pages: repeat(3, page),
        pageParams: repeat(3, id),
      });
    }
  }
  const clientState = dehydrate(queryClient, getPersistOptions('me').dehydrateOptions);
  const storedCache = serializeCache({ clientState });
  const storedHashes = JSON.parse(storedCache).clientState.queries.map(
    ({ queryHash }) => queryHash,
  );
  return { mainHashes, storedHashes, byteCount: Buffer.byteLength(storedCache) };
}

test('the main lists, and the board and album of 20 clubs, are all stored', async () => {
  const { mainHashes, storedHashes } = await storeHeavyCache(CLUB_COUNT);

  expect(storedHashes).toHaveLength(mainHashes.length + CLUB_COUNT * 2);
});

test('newer lists that overflow the cache evict no main list', async () => {
  const { mainHashes, storedHashes, byteCount } = await storeHeavyCache(100);

  expect(storedHashes).toEqual(expect.arrayContaining(mainHashes));
  expect(byteCount).toBeLessThan(MAX_CACHE_BYTES * 1.01);
});
