import { useState } from 'react';

import { pickPhotos } from '../../../utils/photos';
import { showErrorToast } from '../toast';

/**
 * Returns the `Button` props that pick up to `limit` photos and pass a non-empty choice to
 * `onPicked`. The button stays busy after the picker closes, while the phone converts the files.
 */
export function usePhotoPicker({ limit, onPicked }) {
  const [isLoading, setIsLoading] = useState(false);

  async function openPicker() {
    setIsLoading(true);
    try {
      const photos = await pickPhotos({ limit });
      if (photos.length > 0) onPicked(photos);
    } catch (error) {
      showErrorToast(error);
    }
    setIsLoading(false);
  }

  return { isLoading, onPress: openPicker };
}
