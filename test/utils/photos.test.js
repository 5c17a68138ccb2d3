import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { pickPhotos, resizePhoto, takePhoto } from '../../src/utils/photos';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubImage(size) {
  const image = { ...size, saveAsync: async (options) => options, release() {} };
  const context = { resize: jest.fn(), renderAsync: async () => image, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
])('a photo of %j is resized with %j', async (size, expectedCalls) => {
  const { resize } = stubImage(size);
  await resizePhoto('file:///a.jpg');
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a small HEIC photo is still saved as JPEG', async () => {
  stubImage({ width: 800, height: 600 });
  await expect(resizePhoto('file:///a.heic')).resolves.toMatchObject({ format: 'jpeg' });
});

test('a cancelled picker yields no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await expect(pickPhotos()).resolves.toEqual([]);
});

test('a picker that ignores the limit is cut to it', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: ['a', 'b', 'c'] });
  await expect(pickPhotos({ limit: 2 })).resolves.toEqual(['a', 'b']);
});

test('a denied camera has its own error code', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});
