import { createStore } from 'zustand';

import { createId } from '../utils/ids';
import { uploadPhoto } from './media';

export const MAX_PARALLEL_UPLOADS = 3;

/**
 * @typedef {object} Upload
 * @property {string} id
 * @property {'waiting' | 'uploading' | 'failed' | 'done'} status
 * @property {number} progress From 0 to 1.
 * @property {string} [uri] The local file.
 * @property {import('./schema').Photo} [media] Set once the server has the file.
 * @property {number} [uploadedAt] When `media` was set, in milliseconds.
 * @property {import('../utils/AppError').AppError} [error]
 */

/** @returns {Upload} */
export function createUpload(fields) {
  const isDone = Boolean(fields.media);
  return {
    id: createId(),
    status: isDone ? 'done' : 'waiting',
    progress: Number(isDone),
    ...fields,
  };
}

/** Returns whether sending the same file again can succeed; a refused file stays refused. */
export function canRetryUpload({ status, error }) {
  return (
    status === 'failed' && error.code !== 'photo_unreadable' && ![400, 413].includes(error.status)
  );
}

/**
 * Returns a queue that uploads photos in list order, a few at a time. `store` holds `{uploads}`.
 * An upload is done once `onUploaded(upload)` has resolved; its retry does not resend the file.
 */
export function createUploadQueue({ initialUploads = [], onUploaded } = {}) {
  const store = createStore(() => ({ uploads: initialUploads }));
  const controllersById = new Map();
  const getUploads = () => store.getState().uploads;

  function updateUpload(id, changes) {
    const uploads = getUploads().map((upload) =>
      upload.id === id ? { ...upload, ...changes } : upload,
    );
    store.setState({ uploads });
  }

  async function runUpload(upload) {
    const controller = new AbortController();
    const { signal } = controller;
    const applyChanges = (changes) => signal.aborted || updateUpload(upload.id, changes);
    controllersById.set(upload.id, controller);
    applyChanges({ status: 'uploading', error: undefined });
    try {
      let { media } = upload;
      if (!media) {
        const onProgress = (progress) => applyChanges({ progress });
        media = await uploadPhoto({ uri: upload.uri, signal, onProgress });
        applyChanges({ media, uploadedAt: Date.now() });
      }
      if (!signal.aborted) await onUploaded?.({ ...upload, media });
      applyChanges({ status: 'done', progress: 1 });
    } catch (error) {
      applyChanges({ status: 'failed', progress: 0, error });
    }
    if (signal.aborted) return;
    controllersById.delete(upload.id);
    startUploads();
  }

  function startUploads() {
    getUploads()
      .filter(({ status }) => status === 'waiting')
      .slice(0, MAX_PARALLEL_UPLOADS - controllersById.size)
      .forEach(runUpload);
  }

  /** Replaces the list with `updateUploads(uploads)`, aborting those that it drops or resets. */
  function setUploads(updateUploads) {
    const uploads = updateUploads(getUploads());
    for (const [id, controller] of controllersById) {
      if (uploads.some((upload) => upload.id === id && upload.status === 'uploading')) continue;
      controller.abort();
      controllersById.delete(id);
    }
    store.setState({ uploads });
    startUploads();
  }

  return {
    store,
    getUploads,
    setUploads,
    startUploads,
    addUploads: (fieldsList) =>
      setUploads((uploads) => [...uploads, ...fieldsList.map(createUpload)]),
    removeUploads: (shouldRemove) =>
      setUploads((uploads) => uploads.filter((upload) => !shouldRemove(upload))),
    retryUploads: (shouldRetry) =>
      setUploads((uploads) =>
        uploads.map((upload) =>
          canRetryUpload(upload) && shouldRetry(upload) ? { ...upload, status: 'waiting' } : upload,
        ),
      ),
  };
}
