import { createUpload } from '../../api/uploadQueue';
import { createId } from '../../utils/ids';

// A signed URL lives for at least this long. An older upload is sent again from its local file.
const UPLOAD_REUSE_MS = 60 * 60 * 1000;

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
export function toDraftPhoto({ id, uri, media, uploadedAt }) {
  return uri ? { id, uri, media, uploadedAt } : { id };
}

export function restoreUploads(draft, post) {
  return draft.photos.flatMap(({ id, uri, media, uploadedAt }) => {
    if (!uri) {
      const postPhoto = post.photos.find((photo) => photo.id === id);
      return postPhoto ? [createUpload({ id, media: postPhoto })] : [];
    }
    const isReusable = Date.now() - uploadedAt < UPLOAD_REUSE_MS;
    return [createUpload(isReusable ? { id, uri, media, uploadedAt } : { id, uri })];
  });
}
