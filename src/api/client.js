import { create, isCancel } from 'axios';

import { clearSession, markSuspended, saveTokens, useSession } from '../stores/session';
import { AppError } from '../utils/AppError';
import { checkConnection } from './connection';

const REQUEST_TIMEOUT_MS = 15_000;
const CLIENT_OPTIONS = {
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
};

/** Sends the bearer token, renews it on 401 and rejects with `AppError`. */
export const apiClient = create(CLIENT_OPTIONS);

/** Sends no token; for sign-in and public routes. Rejects with `AppError`. */
export const publicClient = create(CLIENT_OPTIONS);

let apiAdapters;

export function configureApi(adapters) {
  apiAdapters = adapters;
  apiClient.defaults.baseURL = adapters.apiUrl;
  publicClient.defaults.baseURL = adapters.apiUrl;
}

export function getApiAdapters() {
  return apiAdapters;
}

/** Resolves a `url` that is relative to the API address; other URLs pass through. */
export function resolveUrl(url) {
  return url.startsWith('/') ? apiClient.getUri({ url }) : url;
}

function getErrorCode(error) {
  if (isCancel(error)) return 'cancelled';
  if (!error.response) return error.code === 'ETIMEDOUT' ? 'timeout' : 'no_connection';
  const { status, data } = error.response;
  if (data?.code) return data.code;
  if (status === 413) return 'file_too_large';
  return status >= 500 ? 'server_error' : 'unknown';
}

function throwAppError(error) {
  const code = getErrorCode(error);
  const { status, data } = error.response ?? {};
  const { message = error.message, fields, details } = data ?? {};
  // The refusal of a request that outlived its session must not undo the sign-out.
  const isOwnSession = (getTokens() || error.config?.isSignIn) && !error.config?.isRevocation;
  if (code === 'account_suspended' && isOwnSession) markSuspended(details?.reason);
  if (code === 'no_connection' || code === 'timeout') checkConnection();
  throw new AppError(code, { message, status, fields, details, cause: error });
}

function getTokens() {
  return useSession.getState().tokens;
}

async function requestTokens({ refreshToken }) {
  const isSameSession = () => getTokens()?.refreshToken === refreshToken;
  try {
    const { data } = await publicClient.post('/auth/refresh', { refreshToken });
    if (isSameSession()) await saveTokens(data);
  } catch (error) {
    // Only the server's refusal ends the session: never a network failure or a 5xx.
    if (error.status === 401 && isSameSession()) await clearSession();
    throw error;
  }
}

let pendingRefresh = null;

function refreshTokens() {
  pendingRefresh ??= requestTokens(getTokens()).finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

apiClient.interceptors.request.use((config) => {
  const { tokens, userId } = useSession.getState();
  if (tokens) config.headers.Authorization = `Bearer ${tokens.accessToken}`;
  return Object.assign(config, { userId });
});

/** A response that outlived its session must not reach the next account's cache. */
function rejectStaleResponse(response) {
  if (response.config.userId !== useSession.getState().userId) throw new AppError('cancelled');
  return response;
}

apiClient.interceptors.response.use(rejectStaleResponse, async (error) => {
  const { config, response } = error;
  const { tokens, userId } = useSession.getState();
  const canRetry =
    response?.status === 401 && !config.isRetry && tokens && config.userId === userId;
  if (!canRetry) throwAppError(error);

  if (config.headers.Authorization === `Bearer ${tokens.accessToken}`) await refreshTokens();
  return apiClient({ ...config, isRetry: true });
});

publicClient.interceptors.response.use(undefined, throwAppError);

/** Each method resolves to the response body. `config` is an axios config: `{params, signal}`. */
export const api = {
  get: async (url, config) => (await apiClient.get(url, config)).data,
  post: async (url, body, config) => (await apiClient.post(url, body, config)).data,
  put: async (url, body, config) => (await apiClient.put(url, body, config)).data,
  patch: async (url, body, config) => (await apiClient.patch(url, body, config)).data,
  delete: async (url, config) => (await apiClient.delete(url, config)).data,
};
