import { renderHookAsync } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useCachedImages } from '../../src/adapters/useCachedImages';
import { clearSession } from '../../src/stores/session';
import { illustrations } from '../../src/theme/illustrations';

jest.mock('expo-image', () => ({ Image: {} }));

const buildImage = (id) => ({
  uri: `https://api.doran.test/${id}`,
  cacheKey: id,
  thumbnail: { cacheKey: `${id}-thumbnail` },
});

async function loadImages({ cachedKeys = [], isReachable = false, ids = ['a'] }) {
  const keys = new Set(cachedKeys);
  Object.assign(Image, {
    getCachePathAsync: async (key) => (keys.has(key) ? `/cache/${key}` : null),
    async loadAsync({ cacheKey }) {
      if (!isReachable) throw new Error('Network Error');
      keys.add(cacheKey);
      return { release() {} };
    },
    clearDiskCache: async () => keys.clear(),
    clearMemoryCache: async () => {},
  });
  const images = ids.map(buildImage);
  const { result } = await renderHookAsync(() => useCachedImages(images, 0));
  return { sources: result.current, keys };
}

test.each([
  [['a', 'a-thumbnail'], { uri: 'file:///cache/a' }],
  [['a-thumbnail'], { uri: 'file:///cache/a-thumbnail' }],
  [[], illustrations.lighthouse],
])('offline, the cached keys %j show the best available file', async (cachedKeys, expected) => {
  expect((await loadImages({ cachedKeys })).sources).toEqual([expected]);
});

test('only the photo and its neighbour are downloaded into the cache', async () => {
  const { sources } = await loadImages({ isReachable: true, ids: ['a', 'b', 'c'] });
  expect(sources).toEqual([{ uri: 'file:///cache/a' }, { uri: 'file:///cache/b' }, {}]);
});

test('sign-out empties the disk cache', async () => {
  const { keys } = await loadImages({ cachedKeys: ['a'] });
  await clearSession();
  expect(keys.size).toBe(0);
});
