import { File, UploadType } from 'expo-file-system';

import { uploadFile } from '../../src/adapters/uploadFile';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

function startUpload(onProgress) {
  const upload = jest.fn();
  File.mockImplementation(() => ({ upload }));
  uploadFile({
    url: 'https://api.doran.test/media',
    uri: 'file:///a.jpg',
    fields: { kind: 'photo' },
    onProgress,
  });
  return upload.mock.lastCall[1];
}

test('the file and its kind go up as multipart fields', () => {
  expect(startUpload()).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: { kind: 'photo' },
  });
});

test.each([
  [{ bytesSent: 50, totalBytes: 200 }, 0.25],
  [{ bytesSent: 50, totalBytes: -1 }, 0],
])('the progress %j is the fraction %d', (progress, expected) => {
  const onProgress = jest.fn();
  startUpload(onProgress).onProgress(progress);
  expect(onProgress).toHaveBeenCalledWith(expected);
});
