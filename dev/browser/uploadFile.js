import axios from 'axios';

export async function uploadFile({ url, uri, fields, headers, onProgress, signal }) {
  const file = await (await fetch(uri)).blob();
  const response = await axios.postForm(
    url,
    { ...fields, file },
    {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    },
  );
  return { status: response.status, body: response.data };
}
