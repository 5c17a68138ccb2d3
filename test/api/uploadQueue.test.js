import { uploadPhoto } from '../../src/api/media';
import { createUploadQueue, MAX_PARALLEL_UPLOADS } from '../../src/api/uploadQueue';
import { AppError } from '../../src/utils/AppError';
import { flushPromises } from '../support';

jest.mock('../../src/api/media');

let transfers;

const listStatuses = (queue) => queue.getUploads().map(({ status }) => status);

function createFilledQueue(count, options) {
  const queue = createUploadQueue(options);
  queue.addUploads(Array.from({ length: count }, (_, index) => ({ uri: `file://${index}` })));
  return queue;
}

beforeEach(() => {
  transfers = [];
  uploadPhoto.mockImplementation(
    (request) => new Promise((resolve, reject) => transfers.push({ ...request, resolve, reject })),
  );
});

test('only a few uploads run at a time', () => {
  createFilledQueue(10);

  expect(transfers).toHaveLength(MAX_PARALLEL_UPLOADS);
});

test('a failure starts the next upload', async () => {
  const queue = createFilledQueue(4);

  transfers[0].reject(new AppError('photo_unreadable'));
  await flushPromises();

  expect(listStatuses(queue)).toEqual(['failed', 'uploading', 'uploading', 'uploading']);
});

test('progress belongs to one upload', () => {
  const queue = createFilledQueue(2);

  transfers[1].onProgress(0.5);

  expect(queue.getUploads().map(({ progress }) => progress)).toEqual([0, 0.5]);
});

test('removing an upload aborts it and starts the next', () => {
  const queue = createFilledQueue(4);

  queue.removeUploads(({ uri }) => uri === 'file://0');

  expect(transfers.map(({ signal }) => signal.aborted)).toEqual([true, false, false, false]);
});

test('an upload that completes after its removal is not handed on', async () => {
  const onUploaded = jest.fn();
  createFilledQueue(1, { onUploaded }).removeUploads(() => true);

  transfers[0].resolve({ id: 'media' });
  await flushPromises();

  expect(onUploaded).not.toHaveBeenCalled();
});

test('a retry after onUploaded failed does not send the file again', async () => {
  const onUploaded = jest.fn().mockRejectedValueOnce(new AppError('timeout'));
  const queue = createFilledQueue(1, { onUploaded });
  transfers[0].resolve({ id: 'media' });
  await flushPromises();

  queue.retryUploads(() => true);
  await flushPromises();

  expect([listStatuses(queue), transfers.length]).toEqual([['done'], 1]);
});

test('a file that the server refused is not retried', async () => {
  const queue = createFilledQueue(1);
  transfers[0].reject(new AppError('unsupported_photo', { status: 400 }));
  await flushPromises();

  queue.retryUploads(() => true);

  expect(listStatuses(queue)).toEqual(['failed']);
});
