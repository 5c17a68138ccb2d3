import { useEffect, useRef, useState } from 'react';

import { uploadMedia } from '../../../api/media';
import { useSubmitRecording } from '../../../api/voice';

/** Uploads the file at `uri` and submits it. A retry skips an upload that has succeeded. */
export function useRecordingUpload({ uri, onSubmitted }) {
  const submission = useSubmitRecording({ onSaved: onSubmitted });
  const [progress, setProgress] = useState(0);
  const audioId = useRef(null);
  const abortController = useRef(null);

  // Leaving the screen cancels the upload. The recording stays on the phone.
  useEffect(() => () => abortController.current?.abort(), []);

  async function getAudioId() {
    if (audioId.current) return audioId.current;
    setProgress(0);
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const audio = await uploadMedia({ uri, kind: 'audio', onProgress: setProgress, signal });
    audioId.current = audio.id;
    return audio.id;
  }

  function handleError({ code }) {
    // The server deletes an upload that stays unattached for a day.
    if (code === 'media_not_found') audioId.current = null;
  }

  return {
    submit: () => submission.mutate(getAudioId, { onError: handleError }),
    cancel: () => abortController.current?.abort(),
    isPending: submission.isPending,
    error: submission.error?.code === 'cancelled' ? null : submission.error,
    progress,
  };
}
