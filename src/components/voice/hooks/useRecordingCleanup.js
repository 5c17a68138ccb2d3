import { useEffect } from 'react';

import { useAdapters } from '../../../context/adapters';
import { getDraft } from '../../../stores/drafts';
import { useSession } from '../../../stores/session';
import { deleteLocalFile } from '../../../utils/files';
import { RECORDING_DRAFT_KEY } from './useLocalRecording';

/** Deletes the file of an unsubmitted recording when the session ends, on whichever screen. */
export function useRecordingCleanup() {
  const { localFiles } = useAdapters();
  // An `onSignOut` handler would run after the one that clears the drafts.
  useEffect(
    () =>
      useSession.subscribe(({ status }) => {
        const recording = getDraft(RECORDING_DRAFT_KEY);
        if (status === 'signedOut' && recording) deleteLocalFile(localFiles, recording.uri);
      }),
    [localFiles],
  );
}
