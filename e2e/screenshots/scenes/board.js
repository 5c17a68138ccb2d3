import { goOffline, holdRequests, navigateTo, pressButton, scrollToTop } from '../../support';
import { createClubWithMember } from '../../support/clubs';
import { choosePhotos, CORRUPT_PHOTO, listPhotoFiles } from '../../support/photos';
import { captureTabStates } from '../captureTabStates';
import { LONGEST_NICKNAME } from '../longestNickname';

const NOTICE =
  '토요일 산행, 아이젠 꼭!\n\n그늘진 곳은 미끄러워요. 9시 30분까지 불광역 2번 출구로 오세요. 따뜻한 물과 장갑도 챙기시고요. 아이젠이 없는 분은 댓글 남겨 주시면 여분을 가져갈게요. 점심은 연서시장에서 칼국수로 하겠습니다. 늦으시면 꼭 미리 알려 주세요.';
const THREADS = [
  [{ 은하수: '덕분에 잘 걸었습니다. 사진이 참 곱네요.' }, { 수선화: '다음에도 꼭 오세요.' }],
  [{ [LONGEST_NICKNAME]: '김밥 싸 오신 분 누구세요? 정말 맛있었어요.' }],
];

export default {
  list: async ({ capture, ...fixtures }) => {
    const club = await createClubWithMember(fixtures);
    await club.createPost({ body: NOTICE, isPinned: true, hoursAgo: 30 });
    await club.createPost({ photoCount: 3, hoursAgo: 2, hearts: 1, threads: [THREADS[0]] });
    const page = await club.openTab('board');
    await page.getByText('New', { exact: true }).waitFor();
    await capture(page);
    await pressButton(page, 'Search posts');
    await capture(page, 'search');
    await page.getByRole('textbox').fill('칼국수');
    await page.getByRole('article').getByText('칼국수', { exact: true }).waitFor();
    await capture(page, 'search-results');
    await page.getByRole('textbox').fill('낚시');
    await page.getByText('No matching posts').waitFor();
    await capture(page, 'search-empty');
    await pressButton(page, 'Back');
    await goOffline(page);
    await capture(page, 'offline');
  },
  'longest-name': async ({ capture, ...fixtures }) => {
    const club = await createClubWithMember(fixtures);
    const author = await fixtures.createMember({ nickname: LONGEST_NICKNAME, gender: 'male' });
    await fixtures.createApiClient(author).post(`/clubs/${club.clubId}/join`);
    await club.createPost({ author: LONGEST_NICKNAME, body: '좋아요' });
    const page = await club.openTab('board');
    await page.getByText('New', { exact: true }).waitFor();
    await capture(page);
  },
  states: (fixtures) =>
    captureTabStates(fixtures, { tab: 'board', apiPath: /\/posts$/, emptyTitle: 'No posts yet' }),
  photos: async ({ capture, ...fixtures }) => {
    const club = await createClubWithMember(fixtures);
    const page = await club.openTab('info');
    for (const photoCount of [1, 2, 4, 5]) {
      const post = await club.createPost({ photoCount });
      await navigateTo(page, 'PostDetail', { postId: post.id });
      await page.getByRole('button', { name: `Photo 1 of ${photoCount}` }).waitFor();
      await capture(page, String(photoCount));
    }
    await pressButton(page, 'Photo 2 of 5');
    await capture(page, 'viewer');
  },
  post: async ({ capture, ...fixtures }) => {
    const club = await createClubWithMember(fixtures);
    const other = await fixtures.createMember({ nickname: LONGEST_NICKNAME, gender: 'male' });
    await fixtures.createApiClient(other).post(`/clubs/${club.clubId}/join`);
    const row = { author: LONGEST_NICKNAME, hearts: 2, hoursAgo: 3, isPinned: true };
    const post = await club.createPost({ ...row, threads: THREADS });
    const page = await club.openPost(post, { member: club.host });
    await page.getByText('다음에도 꼭 오세요.').waitFor();
    await capture(page);
    await pressButton(page, 'More');
    await capture(page, 'menu');
    await pressButton(page, 'Delete');
    await page.getByText('Delete this post?').waitFor();
    await capture(page, 'delete');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Liked by');
    await page.getByRole('button', { name: '은하수', exact: true }).waitFor();
    await capture(page, 'hearts');
    await pressButton(page, 'Back');
    await pressButton(page, `Reply to ${LONGEST_NICKNAME}`);
    await page.getByRole('textbox').fill('제가 쌌어요.');
    await scrollToTop(page.getByRole('button', { name: 'Liked by' }));
    await capture(page, 'reply');
    await pressButton(page, 'More for the comment by 수선화');
    await pressButton(page, 'Edit');
    await page.getByText('Edit comment').waitFor();
    await capture(page, 'comment-edit');
  },
  'unavailable-post': async ({ capture, ...fixtures }) => {
    const club = await createClubWithMember(fixtures);
    let releaseRequests;
    const beforeLoad = async (page) => (releaseRequests = await holdRequests(page, /^\/posts\//));
    const page = await club.openPost({ id: club.clubId }, { beforeLoad });
    await capture(page, 'loading');
    releaseRequests();
    await page.getByText('This is no longer available.').waitFor();
    await capture(page);
  },
  editor: async ({ capture, ...fixtures }) => {
    const club = await createClubWithMember(fixtures);
    const page = await club.openTab('board');
    await pressButton(page, 'Write a post');
    await capture(page, 'empty');
    await page.getByRole('textbox').fill('오늘 둘레길에서 찍은 사진이에요.');
    await choosePhotos(page, 'Choose photos', [...listPhotoFiles(1), CORRUPT_PHOTO]);
    await page.getByText('Ready').waitFor();
    await pressButton(page, 'Post');
    await page.getByRole('alert').waitFor();
    await capture(page, 'error');
    await pressButton(page, 'Remove');
    await pressButton(page, 'Back');
    await pressButton(page, 'Write a post');
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page, 'draft');
    await holdRequests(page, '/media');
    await choosePhotos(page, 'Choose photos', listPhotoFiles(3).slice(1));
    await scrollToTop(page.getByText('Photos 3 / 5'));
    await capture(page, 'photos');
    await goOffline(page);
    await page.getByRole('checkbox', { name: 'Add to the album too' }).click();
    await capture(page, 'offline');
  },
};
