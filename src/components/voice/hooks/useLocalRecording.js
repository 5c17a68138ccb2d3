import { useEffect, useState } from 'react';

import { useAdapters } from '../../../context/adapters';
import { deleteDraft, getDraft, saveDraft } from '../../../stores/drafts';
import { useSession } from '../../../stores/session';
import { deleteRecordingFile } from '../audio/recordingFiles';

const DRAFT_KEY = 'voice.recording';

/** The recording that is on the phone and not yet submitted. It survives a restart. */
export function useLocalRecording() {
  const { localFiles } = useAdapters();
  const [recording, setRecording] = useState(() => getDraft(DRAFT_KEY) ?? null);
  const uri = recording?.uri;

  // The system may have emptied the cache directory since the recording was saved.
  useEffect(() => {
    if (!uri) return;
    localFiles.hasFile(uri).then((hasFile) => {
      if (hasFile || getDraft(DRAFT_KEY)?.uri !== uri) return;
      deleteDraft(DRAFT_KEY);
      setRecording(null);
    });
  }, [localFiles, uri]);

  function save(newRecording) {
    saveDraft(DRAFT_KEY, newRecording);
    setRecording(newRecording);
  }

  function discard() {
    deleteDraft(DRAFT_KEY);
    setRecording(null);
    deleteRecordingFile(localFiles, uri);
  }

  return { recording, save, discard };
}

/** Deletes the file of an unsubmitted recording when the session ends, on whichever screen. */
export function useRecordingCleanup() {
  const { localFiles } = useAdapters();
  // An `onSignOut` handler would run after the one that clears the drafts.
  useEffect(
    () =>
      useSession.subscribe(({ status }) => {
        const recording = getDraft(DRAFT_KEY);
        if (status === 'signedOut' && recording) deleteRecordingFile(localFiles, recording.uri);
      }),
    [localFiles],
  );
}
