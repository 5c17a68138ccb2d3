import { focusManager, onlineManager } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { addAlbumPhoto, invalidateAlbum } from '../../api/albumPhotos';
import { queryClient } from '../../api/queryClient';
import { canRetryUpload, createUploadQueue } from '../../api/uploadQueue';
import { i18n } from '../../i18n';
import { navigate } from '../../navigation/navigationRef';
import { getDraft, saveDraft } from '../../stores/drafts';
import { onSignOut } from '../../stores/session';
import { showToast } from '../ui';
import { restoreUpload, toStoredUpload } from './storedUploads';

const DRAFT_KEY = 'albumUploads';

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

// A 404 means that the member is no longer in the club.
const isResumable = (upload) =>
  isActiveUpload(upload) || (canRetryUpload(upload) && upload.error.status !== 404);

const listStoredUploads = ({ uploads }) => uploads.filter(isResumable).map(toStoredUpload);

albumQueue.store.subscribe((state, previousState) => {
  const storedUploads = listStoredUploads(state);
  // Upload progress changes the queue, but not what is stored.
  const isUnchanged =
    JSON.stringify(storedUploads) === JSON.stringify(listStoredUploads(previousState));
  if (!isUnchanged) saveDraft(DRAFT_KEY, storedUploads);
});

/** Queues the uploads that the last run of the app left unfinished, and tells the member. */
export function resumeStoredUploads() {
  const storedUploads = getDraft(DRAFT_KEY) ?? [];
  if (storedUploads.length === 0 || albumQueue.getUploads().length > 0) return;
  showToast(i18n.t('album:upload.resumed', { count: storedUploads.length }), { tone: 'info' });
  // An upload with `media` still has to be added to its album.
  albumQueue.setUploads(() =>
    storedUploads.map((upload) => ({ ...restoreUpload(upload), status: 'waiting' })),
  );
}

function retryInterruptedUploads() {
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
  albumQueue.retryUploads(({ error }) => error.status === undefined);
}

onlineManager.subscribe(retryInterruptedUploads);
// The system may cut the requests of an app in the background.
focusManager.subscribe(retryInterruptedUploads);

onSignOut(() => albumQueue.removeUploads(() => true));
