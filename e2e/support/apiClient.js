import { createReadStream } from 'node:fs';

/** Returns the JSON body of a Playwright response, or throws with its status and body. */
export async function parseResponse(response) {
  const body = await response.text();
  if (!response.ok()) throw new Error(`${response.url()} answered ${response.status()}: ${body}`);
  return body ? JSON.parse(body) : null;
}

export function buildApiClient({ request, apiUrl, accessToken }) {
  const sendRequest = (method, path, options) =>
    request.fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${accessToken}` },
      ...options,
    });
  const createMethod = (method) => async (path, data) =>
    parseResponse(await sendRequest(method, path, { data }));

  return {
    sendRequest,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    uploadFile: async (filePath, kind = 'photo') => {
      const multipart = { file: createReadStream(filePath), kind };
      return parseResponse(await sendRequest('POST', '/media', { multipart }));
    },
  };
}
