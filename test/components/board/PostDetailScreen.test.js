import { act, fireEvent, screen } from '@testing-library/react-native';

import { removeMemberFromComments } from '../../../src/api/comments';
import { PostDetailScreen } from '../../../src/components/board/PostDetailScreen';
import { buildMe, buildMember, buildPage, pressButton, renderScreen, stubApi } from '../../support';
import { buildComment, buildPost } from '../../support/boardBuilders';

const MENU_LABELS = /^(Edit|Pin to the top|Delete|Report|Block)$/;

async function renderPost({ post = buildPost(), comments = [], me } = {}) {
  const requests = stubApi({
    'GET /posts/post-1': post,
    'GET /posts/post-1/comments': buildPage(comments),
  });
  const result = await renderScreen(PostDetailScreen, { params: { postId: 'post-1' }, me });
  await screen.findByText(post.body);
  return { ...result, requests };
}

test.each([
  ['the author', { post: buildPost({ author: buildMember({ id: 'me' }) }) }, ['Edit', 'Delete']],
  ['a member', {}, ['Report', 'Block']],
  ['the host', { me: buildMe({ id: 'host' }) }, ['Pin to the top', 'Delete', 'Report', 'Block']],
  ["a deleted member's reader", { post: buildPost({ author: null }) }, ['Report']],
])('the menu of %s', async (_, options, expectedLabels) => {
  await renderPost(options);

  await pressButton('More');

  const labels = screen.getAllByText(MENU_LABELS).map(({ children }) => children.join(''));
  expect(labels).toEqual(expectedLabels);
});

test('a failed reply is sent again with the same id', async () => {
  const { requests } = await renderPost({ comments: [buildComment()] });
  stubApi({ 'POST /posts/post-1/comments': () => Promise.reject(new Error('Network Error')) });
  await pressButton('Reply to 솔바람');
  fireEvent.changeText(screen.getByLabelText('Your comment'), ' 고마워요 ');
  await pressButton('Send');
  await screen.findByText('No connection');

  await pressButton('Send');

  const [first, second] = requests.filter(({ body }) => body).map(({ body }) => body);
  expect(first).toEqual({ id: expect.any(String), body: '고마워요', parentId: 'comment-1' });
  expect(second).toEqual(first);
});

test('a comment over the limit cannot be sent', async () => {
  await renderPost();

  fireEvent.changeText(screen.getByLabelText('Your comment'), '가'.repeat(501));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a block removes a comment together with its replies', async () => {
  const author = buildMember({ id: 'other' });
  const reply = buildComment({ id: 'reply', parentId: 'comment-1', author, body: '답글' });
  const { queryClient } = await renderPost({ comments: [buildComment(), reply] });
  await screen.findByText('답글');

  act(() => removeMemberFromComments(queryClient, 'member-1'));

  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
});
