import { createUpload } from '../../api/uploadQueue';

// A signed URL lives for at least this long. An older upload is sent again from its local file.
const UPLOAD_REUSE_MS = 60 * 60 * 1000;

/** Returns the fields of `upload` that outlast a restart. */
export function toStoredUpload({ id, clubId, uri, media, uploadedAt }) {
  return { id, clubId, uri, media, uploadedAt };
}

/** Returns the upload for a result of `toStoredUpload`. It keeps `media` only if that is recent. */
export function restoreUpload({ media, uploadedAt, ...fields }) {
  const isReusable = Date.now() - uploadedAt < UPLOAD_REUSE_MS;
  return createUpload(isReusable ? { ...fields, media, uploadedAt } : fields);
}
