import { AuthRequest } from 'expo-auth-session';

import { signInWithKakao, signOut } from '../../src/api/auth';
import { saveTokens, useSession } from '../../src/stores/session';
import { buildTokens, refuseWith, stubApi } from '../support';

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  makeRedirectUri: () => 'doran://auth',
}));

const CODE_VERIFIER = 'v'.repeat(43);

function answerPrompt(result) {
  AuthRequest.mockImplementation(() => ({
    codeVerifier: CODE_VERIFIER,
    promptAsync: async () => result,
  }));
}

const refuseAsSuspended = refuseWith(403, 'account_suspended');

beforeEach(() => {
  stubApi({ 'GET /health': null });
  answerPrompt({ type: 'success', params: { code: 'code' } });
});

test('sign-in exchanges the code with its verifier and starts the session', async () => {
  const requests = stubApi({ 'POST /auth/kakao': { tokens: buildTokens(), signupToken: null } });

  await signInWithKakao();

  expect(requests.at(-1).body).toEqual({ code: 'code', codeVerifier: CODE_VERIFIER });
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', userId: 'me' });
});

test('a missing birth year yields a signup token and no session', async () => {
  stubApi({ 'POST /auth/kakao': { tokens: null, signupToken: 'signup' } });
  await expect(signInWithKakao()).resolves.toBe('signup');
  expect(useSession.getState().status).toBe('signedOut');
});

test.each([
  [{ type: 'cancel' }, 'sign_in_cancelled'],
  [{ type: 'dismiss' }, 'sign_in_cancelled'],
  [{ type: 'error', params: { error: 'access_denied' } }, 'sign_in_cancelled'],
  [{ type: 'error', params: { code: 'state did not match' } }, 'sign_in_failed'],
])('the prompt result %j rejects with %s', async (result, code) => {
  answerPrompt(result);
  await expect(signInWithKakao()).rejects.toMatchObject({ code });
});

test('a suspended Kakao id is marked without a session', async () => {
  stubApi({ 'POST /auth/kakao': refuseAsSuspended });
  await expect(signInWithKakao()).rejects.toMatchObject({ code: 'account_suspended' });
  expect(useSession.getState().isSuspended).toBe(true);
});

test('sign-out revokes the session with a fresh access token', async () => {
  const freshTokens = buildTokens({ serial: 2 });
  const requests = stubApi({ 'POST /auth/refresh': freshTokens, 'POST /auth/sign-out': null });
  await saveTokens(buildTokens());

  await signOut();

  expect(requests.at(-1)).toMatchObject({
    route: 'POST /auth/sign-out',
    headers: { Authorization: `Bearer ${freshTokens.accessToken}` },
  });
});

test('a suspended member can sign out', async () => {
  stubApi({ 'POST /auth/refresh': refuseAsSuspended });
  await saveTokens(buildTokens());

  await signOut();

  expect(useSession.getState()).toMatchObject({ status: 'signedOut', isSuspended: false });
});
