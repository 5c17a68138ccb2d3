import { onlineManager } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { addAlbumPhoto, invalidateAlbum } from '../../api/albumPhotos';
import { queryClient } from '../../api/queryClient';
import { createUploadQueue } from '../../api/uploadQueue';
import { i18n } from '../../i18n';
import { navigate } from '../../navigation/navigationRef';
import { onSignOut } from '../../stores/session';
import { showToast } from '../ui';

/** The uploads of every album, each with its `clubId`. They outlive the screen that added them. */
export const albumQueue = createUploadQueue({
  onUploaded: ({ clubId, media }) => addAlbumPhoto(queryClient, { clubId, mediaId: media.id }),
});

export const isActiveUpload = ({ status }) => status === 'waiting' || status === 'uploading';

export function useAlbumUploads(clubId) {
  return useStore(
    albumQueue.store,
    useShallow(({ uploads }) => uploads.filter((upload) => upload.clubId === clubId)),
  );
}

export function useHasAlbumUploads(clubId) {
  return useStore(albumQueue.store, ({ uploads }) =>
    uploads.some((upload) => upload.clubId === clubId),
  );
}

/** Reports the result for `clubId`, and keeps only its failed uploads in the queue. */
function finishBatch(clubId) {
  const uploads = albumQueue.getUploads().filter((upload) => upload.clubId === clubId);
  if (uploads.length === 0) return;
  const failedCount = uploads.filter(({ status }) => status === 'failed').length;
  if (failedCount > 0) {
    showToast(i18n.t('album:upload.failed', { count: failedCount }), {
      tone: 'error',
      onPress: () => navigate('ClubDetail', { clubId, tab: 'album' }),
    });
  } else {
    showToast(i18n.t('album:upload.finished', { count: uploads.length }));
  }
  // A refetch that raced an upload may have dropped its photo from the cache.
  if (failedCount < uploads.length) invalidateAlbum(queryClient, clubId);
  albumQueue.removeUploads((upload) => upload.clubId === clubId && upload.status === 'done');
}

const getActiveClubIds = ({ uploads }) =>
  new Set(uploads.filter(isActiveUpload).map(({ clubId }) => clubId));

albumQueue.store.subscribe((state, previousState) => {
  const activeClubIds = getActiveClubIds(state);
  for (const clubId of getActiveClubIds(previousState)) {
    if (!activeClubIds.has(clubId)) finishBatch(clubId);
  }
});

onlineManager.subscribe((isOnline) => {
  if (isOnline) albumQueue.retryUploads(({ error }) => error.status === undefined);
});

onSignOut(() => albumQueue.removeUploads(() => true));
