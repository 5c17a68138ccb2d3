import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useIsOnline } from '../api/connection';
import { renewMediaUrls } from '../api/mediaUrls';
import { onSignOut } from '../stores/session';
import { illustrations } from '../theme/illustrations';

// The viewer shows its spinner for a source without a `uri`.
const PENDING_SOURCE = {};

onSignOut(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));

async function findCachedFile({ cacheKey }) {
  const path = await Image.getCachePathAsync(cacheKey);
  return path && { uri: `file://${path}` };
}

async function downloadFile(source) {
  try {
    (await Image.loadAsync(source)).release();
    return (await findCachedFile(source)) ?? source;
  } catch {
    renewMediaUrls();
    return null;
  }
}

/** Calls `onSource` with the cached photo, or else with its thumbnail and then its download. */
async function loadImage({ thumbnail, ...source }, onSource) {
  const cachedFile = await findCachedFile(source);
  if (cachedFile) return onSource(cachedFile);
  const thumbnailFile = await findCachedFile(thumbnail);
  if (thumbnailFile) onSource(thumbnailFile);
  // The viewer has no error state, and would keep its spinner for a source that fails.
  return onSource((await downloadFile(source)) ?? thumbnailFile ?? illustrations.lighthouse);
}

/**
 * Returns `images` as files of expo-image's disk cache, which React Native's `Image` does not
 * read. Loads the image at `index` and its neighbours. A local image passes through.
 */
export function useCachedImages(images, index) {
  const isOnline = useIsOnline();
  const [sourcesByKey, setSourcesByKey] = useState({});

  useEffect(() => {
    let isCurrent = true;
    const nearbyImages = images.slice(Math.max(index - 1, 0), index + 2);
    for (const image of nearbyImages.filter(({ cacheKey }) => cacheKey)) {
      loadImage(image, (source) => {
        if (isCurrent) setSourcesByKey((sources) => ({ ...sources, [image.cacheKey]: source }));
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [images, index, isOnline]);

  return useMemo(
    () =>
      images.map((image) =>
        image.cacheKey ? (sourcesByKey[image.cacheKey] ?? PENDING_SOURCE) : image,
      ),
    [images, sourcesByKey],
  );
}
