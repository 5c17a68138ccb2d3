import { File, UploadType } from 'expo-file-system';

/** Posts the file at `uri` as the multipart field `file`; resolves to `{status, body}`. */
export function uploadFile({ url, uri, fields, headers, onProgress, signal }) {
  return new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    parameters: fields,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
