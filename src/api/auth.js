import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { clearSession, saveTokens, useSession } from '../stores/session';
import { AppError } from '../utils/AppError';
import { publicClient, resolveUrl } from './client';

async function requestAuthorizationCode() {
  const request = new AuthRequest({
    clientId: 'doran',
    redirectUri: makeRedirectUri({ scheme: 'doran', path: 'auth' }),
  });
  const result = await request.promptAsync({
    authorizationEndpoint: resolveUrl('/auth/kakao/authorize'),
  });
  if (result.type === 'success') {
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  }
  const isFailure = result.type === 'error' && result.params.error !== 'access_denied';
  throw new AppError(isFailure ? 'sign_in_failed' : 'sign_in_cancelled');
}

/**
 * Runs the Kakao sign-in and starts the session. Resolves to a signup token instead when Kakao
 * gives no birth year, otherwise to null.
 */
export async function signInWithKakao() {
  // Without this request, an unreachable server would show as a browser error page.
  await publicClient.get('/health');
  const { data } = await publicClient.post('/auth/kakao', await requestAuthorizationCode(), {
    isSignIn: true,
  });
  if (data.tokens) await saveTokens(data.tokens);
  return data.signupToken;
}

export async function signUp({ signupToken, birthYear }) {
  const { data } = await publicClient.post(
    '/auth/signup',
    { signupToken, birthYear },
    { isSignIn: true },
  );
  await saveTokens(data);
}

async function revokeSession({ refreshToken }) {
  // The stored access token may have expired.
  const { data } = await publicClient.post('/auth/refresh', { refreshToken });
  const headers = { Authorization: `Bearer ${data.accessToken}` };
  await publicClient.post('/auth/sign-out', undefined, { headers });
}

/** Clears the device at once, then revokes the session on the server if it is reachable. */
export async function signOut() {
  const { tokens } = useSession.getState();
  await clearSession();
  if (!tokens) return;
  await revokeSession(tokens).catch((error) =>
    console.warn(`Session revocation failed with code ${error.code}.`),
  );
}
