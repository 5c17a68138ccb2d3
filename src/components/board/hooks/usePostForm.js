import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { useSavePost } from '../../../api/posts';
import { createUpload, createUploadQueue } from '../../../api/uploadQueue';
import { deleteDraft, saveDraft } from '../../../stores/drafts';
import { AppError } from '../../../utils/AppError';
import { createId } from '../../../utils/ids';
import { normalizeText } from '../../../utils/text';
import { getDraftKey, hasChanges, restoreUploads, toDraftPhoto } from '../postDrafts';

const isSettled = ({ status }) => status === 'done' || status === 'failed';

function waitForUploads(queue) {
  return new Promise((resolve) => {
    const unsubscribe = queue.store.subscribe(resolveIfSettled);
    function resolveIfSettled() {
      if (!queue.getUploads().every(isSettled)) return;
      unsubscribe();
      resolve(queue.getUploads());
    }
    resolveIfSettled();
  });
}

/**
 * The state of the post editor, starting from `initialDraft`. Every change is saved as a draft.
 * `submitPost` waits for the photos, saves the post and calls `onSaved`, or else `onFailed`.
 */
export function usePostForm({ clubId, post, initialDraft, onSaved, onFailed }) {
  const draftKey = getDraftKey(clubId, post);
  const { id, body, addToAlbum } = initialDraft;
  const form = useForm({ defaultValues: { id, body, addToAlbum } });
  const [queue] = useState(() =>
    createUploadQueue({ initialUploads: restoreUploads(initialDraft, post) }),
  );
  const uploads = useStore(queue.store, (state) => state.uploads);
  const savePost = useSavePost({ clubId, isEdit: Boolean(post) });
  const [error, setError] = useState(null);
  const isSaved = useRef(false);

  const { getValues, subscribe } = form;
  useEffect(() => {
    let storedJson;
    function storeDraft() {
      const draft = { ...getValues(), photos: queue.getUploads().map(toDraftPhoto) };
      // Upload progress changes the queue, but not the draft.
      const json = JSON.stringify(draft);
      if (isSaved.current || json === storedJson) return;
      storedJson = json;
      if (hasChanges(draft, post)) saveDraft(draftKey, draft);
      else deleteDraft(draftKey);
    }
    const unsubscribeForm = subscribe({ formState: { values: true }, callback: storeDraft });
    const unsubscribeQueue = queue.store.subscribe(storeDraft);
    queue.startUploads();
    return () => {
      unsubscribeForm();
      unsubscribeQueue();
    };
  }, [draftKey, getValues, post, queue, subscribe]);

  function prepareRetry({ code }) {
    // An earlier attempt was published unnoticed and has been deleted since.
    if (code === 'id_conflict') form.setValue('id', createId());
    // The server deletes an upload that stays unattached for a day.
    if (code === 'media_not_found') {
      queue.setUploads((current) =>
        current.map((upload) => (upload.uri ? createUpload({ uri: upload.uri }) : upload)),
      );
    }
  }

  async function sendPost() {
    queue.retryUploads(() => true);
    const settledUploads = await waitForUploads(queue);
    if (settledUploads.some(({ media }) => !media)) throw new AppError('photos_not_uploaded');
    const values = getValues();
    const photoIds = settledUploads.map(({ media }) => media.id);
    await savePost.mutateAsync({ ...values, body: normalizeText(values.body), photoIds });
  }

  async function submitValues() {
    setError(null);
    try {
      await sendPost();
    } catch (sendError) {
      prepareRetry(sendError);
      setError(sendError);
      onFailed();
      return;
    }
    isSaved.current = true;
    deleteDraft(draftKey);
    onSaved();
  }

  const isErrorResolved =
    error?.code === 'photos_not_uploaded' && !uploads.some(({ status }) => status === 'failed');
  return {
    form,
    queue,
    uploads,
    error: isErrorResolved ? null : error,
    submitPost: () => form.handleSubmit(submitValues)(),
  };
}
