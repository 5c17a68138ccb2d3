import { useEffect, useState } from 'react';

import { useAdapters } from '../../../context/adapters';
import { deleteDraft, getDraft, saveDraft } from '../../../stores/drafts';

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
    localFiles.deleteFile(uri).catch((error) => console.warn(`Cannot delete ${uri}`, error));
  }

  return { recording, save, discard };
}
