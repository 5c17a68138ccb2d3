import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { removeMemberFromPosts } from '../../../src/api/posts';
import { BoardTab } from '../../../src/components/board/BoardTab';
import {
  buildMember,
  buildPage,
  buildPhoto,
  refuseWith,
  renderScreen,
  stubApi,
} from '../../support';
import { buildPost } from '../../support/boardBuilders';

const SEEN_UNTIL = '2027-01-09T09:00:00+09:00';
const neverAnswer = () => new Promise(() => {});

async function renderBoard(post, { pinnedPosts = [] } = {}) {
  const requests = stubApi({
    'GET /clubs/club-1/posts': buildPage([post]),
    'GET /clubs/club-1/board': { pinnedPosts, seenUntil: SEEN_UNTIL },
    'PUT /clubs/club-1/board/visit': null,
  });
  const result = await renderScreen(<BoardTab club={{ id: 'club-1' }} />);
  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({ body: { seenUntil: post.createdAt } }),
  );
  return result;
}

test.each([1, 2, 3, 4, 5])('a post shows each of its %i photos', async (count) => {
  const photos = Array.from({ length: count }, (_, index) => buildPhoto({ id: `photo-${index}` }));

  await renderBoard(buildPost({ photos }));

  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(count);
});

test('a post without an author shows "Deleted member"', async () => {
  await renderBoard(buildPost({ author: null }));

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
});

test('the marker stays after the visit is recorded', async () => {
  await renderBoard(buildPost());

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test("one's own post is not new", async () => {
  await renderBoard(buildPost({ author: buildMember({ id: 'me' }) }));

  expect(screen.queryByText('New')).toBeNull();
});

test('a heart shows before the server answers', async () => {
  stubApi({ 'PUT /posts/post-1/heart': neverAnswer });
  await renderBoard(buildPost({ heartCount: 2 }));

  await userEvent.press(screen.getByRole('checkbox'));

  expect(await screen.findByRole('checkbox', { name: 'Like 3' })).toBeChecked();
});

test('a refused heart is taken back', async () => {
  stubApi({ 'PUT /posts/post-1/heart': refuseWith(500, 'server_error') });
  await renderBoard(buildPost({ heartCount: 2 }));

  await userEvent.press(screen.getByRole('checkbox'));

  await screen.findByText(/Doran is having trouble/);
  expect(await screen.findByRole('checkbox', { name: 'Like 2' })).not.toBeChecked();
});

test('a block removes posts and pins before the server answers', async () => {
  const pinnedPosts = [{ id: 'post-1', authorId: 'member-1', body: '공지' }];
  const { queryClient } = await renderBoard(buildPost(), { pinnedPosts });
  stubApi({ 'GET /clubs/club-1/posts': neverAnswer, 'GET /clubs/club-1/board': neverAnswer });

  act(() => removeMemberFromPosts(queryClient, 'member-1'));

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['posts', 'board', 'club-1']).pinnedPosts).toEqual([]);
});
