import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { resolveUrl } from '../../api/client';
import { useIsOnline } from '../../api/connection';
import { renewMediaUrls } from '../../api/mediaUrls';
import { colors } from '../../theme';

const TRANSITION_MS = 150;

/** Returns the expo-image source of a server `photo`, or of a local one with a `uri`. */
export function getPhotoSource(photo, size = 'full') {
  if (!photo.url) return { uri: photo.uri };
  const url = size === 'thumbnail' ? photo.thumbnailUrl : photo.url;
  // Signed URLs change; the media id does not. iOS names the cached file after the extension.
  return { uri: resolveUrl(url), cacheKey: `${photo.id}-${size}.jpg` };
}

/**
 * Shows `photo`, or the bundled image `fallback` when it is null. `size` is full or thumbnail.
 * Without `label` the photo is decorative.
 */
export function Photo({ photo, size = 'full', fallback, label, style, ...props }) {
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    setHasFailed(true);
    if (isOnline) renewMediaUrls();
  }

  return (
    <Image
      // Remounts to retry after the first failure, and when the connection returns.
      key={hasFailed && isOnline ? 'retry' : 'initial'}
      source={photo ? getPhotoSource(photo, size) : fallback}
      placeholder={photo?.blurhash ? { blurhash: photo.blurhash } : undefined}
      placeholderContentFit="cover"
      recyclingKey={photo?.id ?? photo?.uri}
      cachePolicy="memory-disk"
      transition={TRANSITION_MS}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      onError={handleError}
      style={[styles.photo, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.track },
});
