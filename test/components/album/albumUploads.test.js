import { onlineManager } from '@tanstack/react-query';

import { uploadPhoto } from '../../../src/api/media';
import { albumQueue } from '../../../src/components/album/albumUploads';
import { clearSession } from '../../../src/stores/session';
import { AppError } from '../../../src/utils/AppError';
import { stubApi } from '../../support';
import { buildAlbumPhoto } from '../../support/boardBuilders';

jest.mock('../../../src/api/media');

const flushPromises = () => new Promise(setImmediate);
const addUpload = () => albumQueue.addUploads([{ uri: 'file://a', clubId: 'club-1' }]);

test('an upload that lost its connection resumes on reconnecting', async () => {
  const requests = stubApi({ 'POST /clubs/club-1/photos': buildAlbumPhoto() });
  uploadPhoto.mockRejectedValueOnce(new AppError('no_connection'));
  uploadPhoto.mockResolvedValueOnce({ id: 'media' });
  onlineManager.setOnline(false);
  addUpload();
  await flushPromises();

  onlineManager.setOnline(true);
  await flushPromises();

  expect(requests.map(({ body }) => body)).toEqual([{ mediaId: 'media' }]);
});

test('signing out aborts the uploads', async () => {
  uploadPhoto.mockReturnValueOnce(new Promise(() => {}));
  addUpload();

  await clearSession();

  expect(uploadPhoto.mock.lastCall[0].signal.aborted).toBe(true);
});
