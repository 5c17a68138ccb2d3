import { createUpload } from '../../api/uploadQueue';
import { createId } from '../../utils/ids';
import { restoreUpload, toStoredUpload } from '../album/storedUploads';

export const getDraftKey = (clubId, post) => `post:${clubId}:${post?.id ?? 'new'}`;

/** Returns the editor's starting values for `post`, or for a new post without one. */
export function createPostDraft(post) {
  return {
    id: post?.id ?? createId(),
    body: post?.body ?? '',
    addToAlbum: false,
    photos: post?.photos.map(({ id }) => ({ id })) ?? [],
  };
}

export function hasChanges(draft, post) {
  const listIds = (photos) => photos.map(({ id }) => id).join();
  return draft.body !== (post?.body ?? '') || listIds(draft.photos) !== listIds(post?.photos ?? []);
}

/** Returns what a draft stores of `upload`. A photo that the post already has is only its id. */
export function toDraftPhoto(upload) {
  return upload.uri ? toStoredUpload(upload) : { id: upload.id };
}

export function restoreUploads(draft, post) {
  return draft.photos.flatMap((draftPhoto) => {
    if (draftPhoto.uri) return [restoreUpload(draftPhoto)];
    const media = post.photos.find(({ id }) => id === draftPhoto.id);
    return media ? [createUpload({ id: media.id, media })] : [];
  });
}
