import { expect, failRequests, goOffline, pressButton, restartAt } from './support';
import { test } from './support/clubs';
import { choosePhotos, CORRUPT_PHOTO, listPhotoFiles } from './support/photos';
import { submitReport } from './support/safety';

const getPostField = (page) => page.getByRole('textbox', { name: 'Your post' });
const getCommentField = (page) => page.getByRole('textbox', { name: 'Your comment' });

test('a post with reordered photos appears on the board and in the album', async ({
  club,
  createApiClient,
}) => {
  const page = await club.openTab('board');
  await pressButton(page, 'Write a post');
  await getPostField(page).fill('정상에서 찍었어요');
  await choosePhotos(page, 'Choose photos', listPhotoFiles(3));
  await expect(page.getByText('Ready')).toHaveCount(3);
  const getMediaId = async (name) => {
    const image = page.getByRole('group', { name }).locator('img[src*="/media/"]');
    return (await image.getAttribute('src')).match(/media\/([^/]+)/)[1];
  };
  const expectedIds = [await getMediaId('Photo 2'), await getMediaId('Photo 1')];
  await pressButton(page, 'Remove');
  await pressButton(page, 'Up');
  await page.getByRole('checkbox', { name: 'Add to the album too' }).click();
  await pressButton(page, 'Post');

  await expect(page.getByRole('article')).toContainText('정상에서 찍었어요');
  const { results } = await createApiClient(club.host).get(`/clubs/${club.clubId}/posts`);
  expect(results[0].photos.map(({ id }) => id)).toEqual(expectedIds);
  await page.getByRole('tab', { name: 'Album' }).click();
  await expect(page.getByRole('button', { name: /^Photo by 은하수/ })).toHaveCount(2);
});

test('Post scrolls to a photo whose upload failed', async ({ club }) => {
  const page = await club.openTab('board');
  await pressButton(page, 'Write a post');
  await choosePhotos(page, 'Choose photos', [...listPhotoFiles(3), CORRUPT_PHOTO]);
  await expect(page.getByText('Ready')).toHaveCount(3);
  await getPostField(page).fill('정상에서 찍었어요');

  await pressButton(page, 'Post');

  await expect(page.getByRole('group', { name: 'Photo 4' })).toBeInViewport({ ratio: 1 });
});

test('a retry after a lost response posts once', async ({ club, createApiClient }) => {
  const page = await club.openTab('board');
  await pressButton(page, 'Write a post');
  await getPostField(page).fill('한 번만 올라가요');
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(/\/posts$/, dropResponse, { times: 1 });
  await pressButton(page, 'Post');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await pressButton(page, 'Post');

  await expect(page.getByText('Your post is up.')).toBeVisible();
  const { results } = await createApiClient(club.host).get(`/clubs/${club.clubId}/posts`);
  expect(results).toHaveLength(1);
});

test('a draft with a photo survives a restart, and is gone once posted', async ({ club }) => {
  const page = await club.openTab('board');
  await pressButton(page, 'Write a post');
  await getPostField(page).fill('쓰다 만 글');
  await choosePhotos(page, 'Choose photos', listPhotoFiles(1));
  await page.getByText('Ready').waitFor();

  await restartAt(page, 'ClubDetail', { clubId: club.clubId, tab: 'board' });
  await pressButton(page, 'Write a post');
  await expect(getPostField(page)).toHaveValue('쓰다 만 글');
  await pressButton(page, 'Post');

  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await pressButton(page, 'Write a post');
  await expect(getPostField(page)).toHaveValue('');
});

test('the author edits a post', async ({ club }) => {
  await club.createPost({ author: '은하수', body: '처음 쓴 글' });
  const page = await club.openTab('board');
  await page.getByText('처음 쓴 글').click();
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');
  await getPostField(page).fill('고친 글');
  await pressButton(page, 'Save');
  await expect(page.getByRole('article')).toContainText(/Edited.*고친 글/);
});

test('the author deletes an open post', async ({ club }) => {
  await club.createPost({ author: '은하수', body: '처음 쓴 글' });
  const page = await club.openTab('board');
  await page.getByText('처음 쓴 글').click();

  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await page.getByText('Delete this post?').waitFor();
  await pressButton(page, 'Delete');

  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('a comment and its reply are counted on the board', async ({ club }) => {
  const post = await club.createPost();
  const memberPage = await club.openTab('board');
  await pressButton(memberPage, 'Comments');
  await getCommentField(memberPage).fill('즐거웠어요');
  await pressButton(memberPage, 'Send');
  await expect(getCommentField(memberPage)).toHaveValue('');

  const hostPage = await club.openPost(post, { member: club.host });
  await pressButton(hostPage, 'Reply to 은하수');
  await getCommentField(hostPage).fill('다음에도 오세요');
  await pressButton(hostPage, 'Send');
  await expect(hostPage.getByRole('button', { name: 'Comments 2' })).toBeVisible();

  await pressButton(memberPage, 'Back');
  await pressButton(memberPage, 'Comments 1');
  await expect(memberPage.getByText('다음에도 오세요')).toBeVisible();
});

test('a comment sent below 40 others scrolls into view', async ({ club }) => {
  const threads = Array.from({ length: 40 }, (_, index) => [{ 수선화: `댓글 ${index}` }]);
  const page = await club.openPost(await club.createPost({ threads, hoursAgo: 24 }));
  await getCommentField(page).fill('마지막 댓글');

  await pressButton(page, 'Send');

  await expect(getCommentField(page)).toHaveValue('');
  await expect(page.getByText('마지막 댓글')).toBeInViewport();
});

test('the author edits a comment', async ({ club }) => {
  const page = await club.openPost(await club.createPost({ threads: [[{ 은하수: '오타 있슴' }]] }));
  await pressButton(page, 'More for the comment by 은하수');
  await pressButton(page, 'Edit');
  const sheet = page.getByRole('dialog', { name: 'Edit comment' });
  await sheet.getByRole('textbox').fill('오타 없음');

  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('오타 없음')).toBeVisible();
});

test('a heart shows who sent it', async ({ club }) => {
  const page = await club.openPost(await club.createPost());

  await page.getByRole('checkbox', { name: 'Like' }).click();
  await pressButton(page, 'Liked by');

  await expect(page.getByText('은하수')).toBeVisible();
});

test('the host pins a post to the top of the board', async ({ club }) => {
  await club.createPost({ body: '아이젠 꼭!' });
  const page = await club.openTab('board', { member: club.host });
  await page.getByText('아이젠 꼭!').click();

  await pressButton(page, 'More');
  await pressButton(page, 'Pin to the top');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Pinned\s*아이젠 꼭!/ })).toBeVisible();
});

test('the host deletes a post from the feed', async ({ club }) => {
  await club.createPost({ body: '남는 글', hoursAgo: 1 });
  await club.createPost({ author: '은하수', body: '지울 글', hoursAgo: 2 });
  const page = await club.openTab('board', { member: club.host });

  await pressButton(page, 'More for the post by 은하수');
  await pressButton(page, 'Delete');
  await page.getByText('Delete this post?').waitFor();
  await pressButton(page, 'Delete');

  await expect(page.getByRole('article')).toHaveText([/남는 글/]);
});

test('reporting a post from the feed and blocking its author empties the board', async ({
  club,
}) => {
  await club.createPost();
  const page = await club.openTab('board');
  await pressButton(page, 'More for the post by 수선화');
  await pressButton(page, 'Report');
  await submitReport(page, 'Advertising or selling');

  await pressButton(page, 'Block');

  await expect(page.getByText('No posts yet')).toBeVisible();
});

test('Comments opens a long post at its first comment', async ({ club }) => {
  await club.createPost({ body: '긴 글\n'.repeat(60), threads: [[{ 수선화: '첫 댓글' }]] });
  const page = await club.openTab('board');

  await pressButton(page, 'Comments 1');

  await expect(page.getByText('첫 댓글')).toBeInViewport();
});

test('Comments opens a post without comments in the comment box', async ({ club }) => {
  await club.createPost();
  const page = await club.openTab('board');

  await pressButton(page, 'Comments');

  await expect(getCommentField(page)).toBeFocused();
});

test('search ignores spacing', async ({ club }) => {
  await club.createPost({ body: '은평 산악회와 함께 갑니다' });
  await club.createPost({ body: '점심은 칼국수' });
  const page = await club.openTab('board');

  await pressButton(page, 'Search posts');
  await page.getByRole('textbox', { name: 'Word to find' }).fill('은평산악회');

  await expect(page.getByRole('article')).toHaveText([/은평 산악회와/]);
});

test('a post is new until the next visit', async ({ club, createApiClient }) => {
  await club.createPost();
  const page = await club.openTab('board');
  const listUnreadBoards = () => createApiClient(club.member).get('/boards/unread');

  await expect.poll(listUnreadBoards).toEqual({ clubIds: [] });
  await expect(page.getByText('New', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Album' }).click();
  await page.getByRole('tab', { name: 'Board' }).click();
  await expect(page.getByRole('article')).not.toContainText('New');
});

test('a failed comment keeps its text across a restart', async ({ club }) => {
  const post = await club.createPost();
  const page = await club.openPost(post);
  await getCommentField(page).fill('잃어버리면 안 돼요');
  await failRequests(page, /\/comments$/);
  await pressButton(page, 'Send');
  await page.getByRole('alert').waitFor();

  await restartAt(page, 'PostDetail', { postId: post.id });

  await expect(getCommentField(page)).toHaveValue('잃어버리면 안 돼요');
});

test('offline, a listed post opens and writing is disabled', async ({ club }) => {
  await club.createPost({ body: '저장된 글' });
  const page = await club.openTab('board');
  await page.getByText('저장된 글').waitFor();

  await goOffline(page);

  await expect(page.getByRole('button', { name: 'Write a post' })).toBeDisabled();
  await page.getByText('저장된 글').click();
  await getCommentField(page).fill('댓글');
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('blocking from a comment removes it and corrects the count', async ({ club }) => {
  const post = await club.createPost({ author: '은하수', threads: [[{ 수선화: '불쾌한 말' }]] });
  const page = await club.openPost(post);
  await pressButton(page, 'More for the comment by 수선화');
  await pressButton(page, 'Block');
  await page.getByText('Block 수선화?').waitFor();

  await pressButton(page, 'Block');

  await expect(page.getByText('No comments yet.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Comments', exact: true })).toBeVisible();
});
