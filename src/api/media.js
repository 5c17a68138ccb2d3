import { AxiosError } from 'axios';

import { resizePhoto } from '../utils/photos';
import { api, getApiAdapters, resolveUrl } from './client';

const STALL_TIMEOUT_MS = 60_000;

/** Returns an axios adapter, so that uploads share token renewal and error mapping. */
function createUploadAdapter({ uri, kind, onProgress }) {
  return async (config) => {
    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    config.signal?.addEventListener('abort', abortUpload);

    let result;
    try {
      result = await getApiAdapters().uploadFile({
        url: resolveUrl(config.url),
        uri,
        fields: { kind },
        headers: { Authorization: config.headers.Authorization },
        signal: controller.signal,
        onProgress(fraction) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
          onProgress?.(fraction);
        },
      });
    } catch (error) {
      const code = controller.signal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      throw AxiosError.from(error, code, config);
    } finally {
      clearTimeout(stallTimer);
      config.signal?.removeEventListener('abort', abortUpload);
    }

    const response = { status: result.status, data: result.body, headers: {}, config };
    if (config.validateStatus(response.status)) return response;
    const message = `Upload failed with status ${response.status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

/**
 * Uploads the local file at `uri` as `kind` (photo or audio) and resolves to the stored media.
 * `onProgress` receives 0 to 1. Aborting `signal` rejects with the code `cancelled`.
 */
export function uploadMedia({ uri, kind, onProgress, signal }) {
  const adapter = createUploadAdapter({ uri, kind, onProgress });
  return api.post('/media', undefined, { adapter, signal });
}

/** Resizes the local photo at `uri` and uploads it. Every photo in the app takes this path. */
export async function uploadPhoto({ uri, onProgress, signal }) {
  const resizedPhoto = await resizePhoto(uri);
  return uploadMedia({ uri: resizedPhoto.uri, kind: 'photo', onProgress, signal });
}
