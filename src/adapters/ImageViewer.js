import { useState } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { colors } from '../theme';
import { useCachedImages } from './useCachedImages';

/**
 * A controlled react-native-image-viewing. The library reads `imageIndex` only on mount, so an
 * `index` that a swipe did not cause remounts it.
 */
export function ImageViewer({ images, index, onIndexChange, onClose, Header, Footer }) {
  const cachedImages = useCachedImages(images, index);
  const [page, setPage] = useState({ mountCount: 0, initialIndex: index, visibleIndex: index });
  if (index !== page.visibleIndex) {
    setPage({ mountCount: page.mountCount + 1, initialIndex: index, visibleIndex: index });
  }

  function handleSwipe(visibleIndex) {
    setPage((current) => ({ ...current, visibleIndex }));
    onIndexChange(visibleIndex);
  }

  return (
    <ImageViewing
      key={page.mountCount}
      visible
      images={cachedImages}
      keyExtractor={(source, imageIndex) => images[imageIndex].cacheKey ?? source.uri}
      imageIndex={page.initialIndex}
      animationType="none"
      backgroundColor={colors.viewerBackground}
      onImageIndexChange={handleSwipe}
      onRequestClose={onClose}
      HeaderComponent={Header}
      FooterComponent={Footer}
    />
  );
}
