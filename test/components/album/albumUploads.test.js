import { focusManager, onlineManager } from '@tanstack/react-query';

import { uploadPhoto } from '../../../src/api/media';
import { albumQueue, resumeStoredUploads } from '../../../src/components/album/albumUploads';
import { getDraft, saveDraft } from '../../../src/stores/drafts';
import { clearSession } from '../../../src/stores/session';
import { AppError } from '../../../src/utils/AppError';
import { flushPromises, stubApi } from '../../support';
import { buildAlbumPhoto } from '../../support/boardBuilders';

jest.mock('../../../src/api/media');

const addUpload = () => albumQueue.addUploads([{ uri: 'file://a', clubId: 'club-1' }]);

afterEach(() => albumQueue.removeUploads(() => true));

test.each([
  [
    'lost its connection resumes on reconnecting',
    'no_connection',
    (isOnline) => onlineManager.setOnline(isOnline),
  ],
  [
    'timed out in the background resumes in the foreground',
    'timeout',
    (isFocused) => focusManager.setFocused(isFocused),
  ],
])('an upload that %s', async (_, errorCode, setAvailable) => {
  const requests = stubApi({ 'POST /clubs/club-1/photos': buildAlbumPhoto() });
  uploadPhoto.mockRejectedValueOnce(new AppError(errorCode));
  uploadPhoto.mockResolvedValueOnce({ id: 'media' });
  setAvailable(false);
  addUpload();
  await flushPromises();

  setAvailable(true);
  await flushPromises();

  expect(requests.map(({ body }) => body)).toEqual([{ mediaId: 'media' }]);
});

describe('across a restart', () => {
  const storedUpload = { id: 'upload-1', clubId: 'club-1', uri: 'file://a' };

  test('an unfinished upload is stored', () => {
    uploadPhoto.mockReturnValueOnce(new Promise(() => {}));

    addUpload();

    expect(getDraft('albumUploads')).toMatchObject([{ uri: 'file://a', clubId: 'club-1' }]);
  });

  test.each([
    ['was refused', new AppError('photo_unreadable')],
    ['belongs to a club that the member left', new AppError('not_found', { status: 404 })],
  ])('an upload that %s is not stored', async (_, error) => {
    uploadPhoto.mockRejectedValueOnce(error);

    addUpload();
    await flushPromises();

    expect(getDraft('albumUploads')).toEqual([]);
  });

  test('a connection change before resuming keeps the stored uploads', () => {
    saveDraft('albumUploads', [storedUpload]);

    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    expect(getDraft('albumUploads')).toEqual([storedUpload]);
  });

  test.each([
    ['recent media is not sent again', 0, 'stored-media'],
    ['day-old media is sent again', 24 * 60 * 60 * 1000, 'new-media'],
  ])('%s', async (_, ageMs, expectedMediaId) => {
    const requests = stubApi({ 'POST /clubs/club-1/photos': buildAlbumPhoto() });
    uploadPhoto.mockResolvedValue({ id: 'new-media' });
    const uploadedAt = Date.now() - ageMs;
    saveDraft('albumUploads', [{ ...storedUpload, media: { id: 'stored-media' }, uploadedAt }]);

    resumeStoredUploads();
    await flushPromises();

    expect(requests.map(({ body }) => body)).toEqual([{ mediaId: expectedMediaId }]);
  });
});

test('signing out aborts the uploads', async () => {
  uploadPhoto.mockReturnValueOnce(new Promise(() => {}));
  addUpload();

  await clearSession();

  expect(uploadPhoto.mock.lastCall[0].signal.aborted).toBe(true);
});
