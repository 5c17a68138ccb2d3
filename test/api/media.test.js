import { configureApi } from '../../src/api/client';
import { uploadMedia } from '../../src/api/media';
import { saveTokens } from '../../src/stores/session';
import { buildTokens, createFakeAdapters, stubApi } from '../support';

const RECORDING = { uri: 'file:///recording.m4a', kind: 'audio' };
const CREATED = { status: 201, body: '{"id":"media-1"}' };
let uploadFile;

function rejectOnAbort({ signal }) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

beforeEach(async () => {
  uploadFile = jest.fn();
  configureApi(createFakeAdapters({ uploadFile }));
  await saveTokens(buildTokens());
});

afterEach(() => jest.useRealTimers());

test('an upload reports progress and resolves to the parsed media', async () => {
  const onProgress = jest.fn();
  uploadFile.mockImplementation(async (options) => {
    options.onProgress(0.5);
    return CREATED;
  });

  await expect(uploadMedia({ ...RECORDING, onProgress })).resolves.toEqual({ id: 'media-1' });
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('an upload is repeated with a renewed token after a 401', async () => {
  const newTokens = buildTokens({ serial: 2 });
  stubApi({ 'POST /auth/refresh': newTokens });
  uploadFile.mockResolvedValueOnce({ status: 401, body: '{}' }).mockResolvedValueOnce(CREATED);

  await uploadMedia(RECORDING);

  expect(uploadFile.mock.lastCall[0]).toMatchObject({
    url: 'https://api.doran.test/media',
    fields: { kind: 'audio' },
    headers: { Authorization: `Bearer ${newTokens.accessToken}` },
  });
});

test.each([
  [{ status: 413, body: 'Content Too Large' }, 'file_too_large'],
  [{ status: 400, body: '{"code":"unsupported_audio"}' }, 'unsupported_audio'],
])('the answer %j rejects with %s', async (answer, code) => {
  uploadFile.mockResolvedValue(answer);
  await expect(uploadMedia(RECORDING)).rejects.toMatchObject({ code });
});

test('aborting the signal cancels the upload', async () => {
  const controller = new AbortController();
  uploadFile.mockImplementation((options) => {
    const result = rejectOnAbort(options);
    controller.abort();
    return result;
  });

  await expect(uploadMedia({ ...RECORDING, signal: controller.signal })).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('an upload without progress times out', async () => {
  jest.useFakeTimers();
  uploadFile.mockImplementation(rejectOnAbort);

  const errorCode = uploadMedia(RECORDING).catch((error) => error.code);
  await jest.runAllTimersAsync();

  await expect(errorCode).resolves.toBe('timeout');
});
