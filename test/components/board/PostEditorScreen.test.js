import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { uploadPhoto } from '../../../src/api/media';
import { PostEditorScreen } from '../../../src/components/board/PostEditorScreen';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { getDraft, saveDraft } from '../../../src/stores/drafts';
import { clearSession } from '../../../src/stores/session';
import { AppError } from '../../../src/utils/AppError';
import { buildPhoto, pressButton, refuseWith, renderScreen, stubApi } from '../../support';
import { buildPost } from '../../support/boardBuilders';

jest.mock('../../../src/api/media');

const DRAFT_KEY = 'post:club-1:new';
const CREATE_ROUTE = 'POST /clubs/club-1/posts';

const typeBody = (text) => fireEvent.changeText(screen.getByLabelText('Your post'), text);

async function renderEditor(draft) {
  if (draft)
    saveDraft(DRAFT_KEY, { id: 'draft', body: '', addToAlbum: false, photos: [], ...draft });
  const requests = stubApi({ [CREATE_ROUTE]: () => new Promise(() => {}) });
  await renderScreen(PostEditorScreen, { params: { clubId: 'club-1' } });
  return requests;
}

test.each([
  [' ', 'Please fill this in.'],
  ['가'.repeat(2001), 'Use at most 2,000 characters.'],
])('an invalid text is refused beside the field (%#)', async (text, message) => {
  const requests = await renderEditor();
  typeBody(text);

  await pressButton('Post');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('signing out clears the draft', async () => {
  await renderEditor();
  typeBody('쓰던 글');
  expect(getDraft(DRAFT_KEY).body).toBe('쓰던 글');

  await clearSession();

  expect(getDraft(DRAFT_KEY)).toBeUndefined();
});

test('Start over empties a restored draft', async () => {
  await renderEditor({ body: '쓰던 글' });

  await pressButton('Start over');
  await userEvent.press(screen.getAllByRole('button', { name: 'Start over' }).at(-1));

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('');
});

test('an old draft uploads its photo again', async () => {
  uploadPhoto.mockResolvedValue(buildPhoto({ id: 'fresh' }));
  const photo = { id: 'a', uri: 'file://a', media: buildPhoto({ id: 'expired' }), uploadedAt: 0 };
  const requests = await renderEditor({ photos: [photo] });

  await pressButton('Post');

  expect(requests[0].body.photoIds).toEqual(['fresh']);
});

test('a failed photo stops the post', async () => {
  uploadPhoto.mockRejectedValue(new AppError('timeout'));
  const requests = await renderEditor({ body: '글', photos: [{ id: 'a', uri: 'file://a' }] });

  await pressButton('Post');

  expect(await screen.findByText(/A photo wasn't uploaded/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a draft whose id is taken gets a new one', async () => {
  await renderEditor({ body: '글' });
  stubApi({ [CREATE_ROUTE]: refuseWith(409, 'id_conflict') });

  await pressButton('Post');

  expect(getDraft(DRAFT_KEY).id).not.toBe('draft');
});

test('editing sends the existing photos in their new order', async () => {
  const photos = [buildPhoto({ id: 'a' }), buildPhoto({ id: 'b' })];
  const requests = stubApi({ 'GET /posts/post-1': buildPost({ photos }) });
  await renderScreen(PostEditorScreen, { params: { clubId: 'club-1', postId: 'post-1' } });

  await userEvent.press((await screen.findAllByRole('button', { name: 'Down' }))[0]);
  await pressButton('Save');

  expect(requests.at(-1)).toMatchObject({
    route: 'PUT /posts/post-1',
    body: { photoIds: ['b', 'a'] },
  });
});

test("leaving without the header's Back also says that the draft is kept", async () => {
  const routes = [{ name: 'PostEditor', component: PostEditorScreen }];
  await renderScreen(() => null, { routes });
  act(() => navigationRef.navigate('PostEditor', { clubId: 'club-1' }));
  typeBody('쓰다 만 글');

  act(() => navigationRef.goBack());

  expect(await screen.findByText('Your draft is kept for later.')).toBeOnTheScreen();
});
