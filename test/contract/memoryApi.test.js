// The set-up file checks every response of these tests against openapi.yaml.
import { api } from '../../src/api/client';
import { uploadMedia } from '../../src/api/media';
import { seedApi } from '../support';
import { buildClub, buildMeetup } from '../support/clubBuilders';
import { buildMatch, buildRecommendationList } from '../support/matching';

const { results: cards } = buildRecommendationList({ 봄날: 'none', 한결: 'none' });

test('the 31st Like of the day is refused with 429', async () => {
  seedApi({ cards, sentLikeCount: 29 });
  await expect(api.post('/likes', { toId: '봄날' })).resolves.toMatchObject({
    remainingLikeCount: 0,
  });
  await expect(api.post('/likes', { toId: '한결' })).rejects.toMatchObject({
    status: 429,
    code: 'like_limit_reached',
  });
});

test('a returned Like makes a match', async () => {
  const match = buildMatch('봄날');
  seedApi({ cards, matchesByLikerId: { 봄날: match } });
  await expect(api.post('/likes', { toId: '봄날' })).resolves.toMatchObject({ match });
});

test('a blocked member leaves the recommendations', async () => {
  seedApi({ cards });
  await api.post('/blocks', { userId: '봄날' });
  expect((await api.get('/recommendations')).results).toEqual([cards[1]]);
});

test('joining twice takes one seat', async () => {
  seedApi({ clubs: [buildClub({ memberCount: 1, memberLimit: 2 })] });
  await api.post('/clubs/club-1/join');
  await expect(api.post('/clubs/club-1/join')).resolves.toMatchObject({ memberCount: 2 });
});

test('a full club refuses with 409', async () => {
  seedApi({ clubs: [buildClub({ memberCount: 2, memberLimit: 2 })] });
  await expect(api.post('/clubs/club-1/join')).rejects.toMatchObject({
    status: 409,
    code: 'club_full',
  });
});

test('the last seat fills a meetup', async () => {
  seedApi({ meetups: [buildMeetup({ attendeeCount: 0, capacity: 1 })] });
  await expect(api.post('/meetups/meetup-1/attend')).resolves.toMatchObject({ state: 'full' });
});

test.each(['photo', 'audio'])('an upload of kind %s returns its URL', async (kind) => {
  const { url } = await uploadMedia({ uri: 'file:///upload', kind });
  expect(url).toBe(`/media/media-1/${kind}`);
});

test('a file over 10 MB is refused with 413', async () => {
  const upload = api.post('/media', { kind: 'photo', byteCount: 10 * 1024 * 1024 + 1 });
  await expect(upload).rejects.toMatchObject({ status: 413 });
});

test('a deleted account is unauthorized', async () => {
  await api.delete('/me');
  await expect(api.get('/recommendations')).rejects.toMatchObject({ status: 401 });
});
