import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { clearSession, saveTokens, useSession } from '../stores/session';
import { AppError } from '../utils/AppError';
import { publicClient, resolveUrl } from './client';
import { addRevocation, sendRevocations } from './revocation';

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

/** Clears the device at once. The server's session ends now, or when it is next reachable. */
export async function signOut() {
  const { tokens } = useSession.getState();
  await Promise.all([tokens && addRevocation(tokens.refreshToken), clearSession()]);
  await sendRevocations();
}
