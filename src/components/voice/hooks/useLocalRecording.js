import { useEffect, useState } from 'react';

import { useAdapters } from '../../../context/adapters';
import { deleteDraft, getDraft, saveDraft } from '../../../stores/drafts';
import { deleteLocalFile } from '../../../utils/files';

export const RECORDING_DRAFT_KEY = 'voice.recording';

/** The recording that is on the phone and not yet submitted. It survives a restart. */
export function useLocalRecording() {
  const { localFiles } = useAdapters();
  const [recording, setRecording] = useState(() => getDraft(RECORDING_DRAFT_KEY) ?? null);
  const uri = recording?.uri;

  // The system may have emptied the cache directory since the recording was saved.
  useEffect(() => {
    if (!uri) return;
    localFiles.hasFile(uri).then((hasFile) => {
      if (hasFile || getDraft(RECORDING_DRAFT_KEY)?.uri !== uri) return;
      deleteDraft(RECORDING_DRAFT_KEY);
      setRecording(null);
    });
  }, [localFiles, uri]);

  function save(newRecording) {
    saveDraft(RECORDING_DRAFT_KEY, newRecording);
    setRecording(newRecording);
  }

  function discard() {
    deleteDraft(RECORDING_DRAFT_KEY);
    setRecording(null);
    deleteLocalFile(localFiles, uri);
  }

  return { recording, save, discard };
}
