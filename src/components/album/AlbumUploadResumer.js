import { useEffect } from 'react';

import { resumeStoredUploads } from './albumUploads';

/** Resumes the album uploads that were unfinished when the app last closed. */
export function AlbumUploadResumer() {
  useEffect(resumeStoredUploads, []);
  return null;
}
