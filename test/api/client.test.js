import { api, resolveUrl } from '../../src/api/client';
import { clearSession, saveTokens, useSession } from '../../src/stores/session';
import { ApiRefusal, buildTokens, refuseWith, stubApi } from '../support';

const NEW_TOKENS = buildTokens({ serial: 2 });

function failWith(code) {
  return () => {
    throw Object.assign(new Error('Request failed'), { code });
  };
}

function requireNewToken({ headers }) {
  if (headers.Authorization === `Bearer ${NEW_TOKENS.accessToken}`) return 'accepted';
  throw new ApiRefusal(401, 'unauthorized');
}

beforeEach(() => saveTokens(buildTokens()));

test('a request carries the access token', async () => {
  stubApi({ 'GET /resource': ({ headers }) => headers.Authorization });
  await expect(api.get('/resource')).resolves.toBe(`Bearer ${buildTokens().accessToken}`);
});

test('concurrent 401 responses share one refresh and are repeated', async () => {
  const requests = stubApi({ 'GET /resource': requireNewToken, 'POST /auth/refresh': NEW_TOKENS });

  const results = await Promise.all([
    api.get('/resource'),
    api.get('/resource'),
    api.get('/resource'),
  ]);

  expect(results).toEqual(['accepted', 'accepted', 'accepted']);
  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a repeated request keeps its body', async () => {
  const requests = stubApi({ 'POST /resource': requireNewToken, 'POST /auth/refresh': NEW_TOKENS });
  await api.post('/resource', { toId: 'member-1' });
  expect(requests.at(-1).body).toEqual({ toId: 'member-1' });
});

test('a request is repeated only once', async () => {
  const requests = stubApi({
    'GET /resource': refuseWith(401, 'unauthorized'),
    'POST /auth/refresh': NEW_TOKENS,
  });
  await expect(api.get('/resource')).rejects.toMatchObject({ status: 401 });
  expect(requests).toHaveLength(3);
});

test('a refused refresh signs the member out', async () => {
  stubApi({
    'GET /resource': requireNewToken,
    'POST /auth/refresh': refuseWith(401, 'unauthorized'),
  });
  await expect(api.get('/resource')).rejects.toMatchObject({ code: 'unauthorized' });
  expect(useSession.getState().status).toBe('signedOut');
});

test.each([
  ['no_connection', failWith('ERR_NETWORK')],
  ['timeout', failWith('ETIMEDOUT')],
  ['server_error', refuseWith(502)],
  ['rate_limited', refuseWith(429, 'rate_limited')],
])('a refresh that fails with %s keeps the session', async (code, handler) => {
  stubApi({ 'GET /resource': requireNewToken, 'POST /auth/refresh': handler });
  await expect(api.get('/resource')).rejects.toMatchObject({ code });
  expect(useSession.getState().status).toBe('signedIn');
});

test('a refresh that completes after sign-out does not sign in again', async () => {
  stubApi({
    'GET /resource': requireNewToken,
    'POST /auth/refresh': () => clearSession().then(() => NEW_TOKENS),
  });
  await expect(api.get('/resource')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().tokens).toBeNull();
});

test('a response that arrives after sign-out is discarded', async () => {
  stubApi({ 'PATCH /resource': () => clearSession().then(() => ({ id: 'me' })) });
  await expect(api.patch('/resource', {})).rejects.toMatchObject({ code: 'cancelled' });
});

test('account_suspended marks the session with its reason', async () => {
  stubApi({ 'GET /clubs': refuseWith(403, 'account_suspended', { reason: 'Spam' }) });
  await expect(api.get('/clubs')).rejects.toMatchObject({ status: 403 });
  expect(useSession.getState()).toMatchObject({ isSuspended: true, suspensionReason: 'Spam' });
});

test.each([
  ['/media/1?signature=a', 'https://api.doran.test/media/1?signature=a'],
  ['file:///cache/photo.jpg', 'file:///cache/photo.jpg'],
])('resolveUrl turns %s into %s', (url, expected) => {
  expect(resolveUrl(url)).toBe(expected);
});
