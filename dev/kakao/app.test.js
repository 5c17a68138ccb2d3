const { createHash } = require('node:crypto');
const { once } = require('node:events');
const { createFakeKakao } = require('./app');
const logins = require('./logins.json');

const REDIRECT_URI = 'http://127.0.0.1:8000/auth/kakao/callback';
const VERIFIER = 'v'.repeat(43);

let server;

beforeEach(async () => {
  server = createFakeKakao().listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

function sendRequest(path, { form, authorization } = {}) {
  return fetch(`http://127.0.0.1:${server.address().port}${path}`, {
    method: form ? 'POST' : 'GET',
    body: form && new URLSearchParams(form),
    headers: authorization && { authorization },
    redirect: 'manual',
  });
}

function buildAuthorizePath(overrides) {
  return `/oauth/authorize?${new URLSearchParams({
    client_id: 'dev-client-id',
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    state: 'a&b',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  })}`;
}

async function submitLoginForm(form = { login: '2001' }) {
  const response = await sendRequest(buildAuthorizePath(), { form });
  return Object.fromEntries(new URL(response.headers.get('location')).searchParams);
}

async function exchangeCode(code, overrides) {
  const form = {
    grant_type: 'authorization_code',
    client_id: 'dev-client-id',
    client_secret: 'dev-client-secret',
    redirect_uri: REDIRECT_URI,
    code_verifier: VERIFIER,
    code,
    ...overrides,
  };
  return (await sendRequest('/oauth/token', { form })).json();
}

async function signIn(form) {
  const { code } = await submitLoginForm(form);
  return (await exchangeCode(code)).access_token;
}

async function fetchUser(accessToken) {
  return (await sendRequest('/v2/user/me', { authorization: `Bearer ${accessToken}` })).json();
}

async function unlinkUser(kakaoId, adminKey = 'dev-admin-key') {
  const form = { target_id_type: 'user_id', target_id: kakaoId };
  const authorization = `KakaoAK ${adminKey}`;
  return (await sendRequest('/v1/user/unlink', { form, authorization })).json();
}

describe('/oauth/authorize', () => {
  test('lists every test login', async () => {
    const html = await (await sendRequest(buildAuthorizePath())).text();
    for (const { description } of logins) expect(html).toContain(description);
  });

  test('redirects with a code and the unchanged state', async () => {
    expect(await submitLoginForm()).toEqual({ code: expect.any(String), state: 'a&b' });
  });

  test('redirects with access_denied on cancel', async () => {
    expect(await submitLoginForm({ cancel: 'true' })).toMatchObject({ error: 'access_denied' });
  });

  test.each([
    [{ client_id: 'unknown' }, 'KOE101'],
    [{ redirect_uri: 'doran://app/auth/kakao/callback' }, 'KOE006'],
    [{ redirect_uri: `${REDIRECT_URI}?next=1` }, 'KOE006'],
    [{ response_type: 'token' }, 'KOE001'],
    [{ code_challenge_method: 'plain' }, 'KOE001'],
  ])('refuses %j with %s', async (overrides, errorCode) => {
    const response = await sendRequest(buildAuthorizePath(overrides));
    expect([response.status, await response.text()]).toEqual([
      400,
      expect.stringContaining(errorCode),
    ]);
  });

  test('refuses a Kakao id that is not a number', async () => {
    const response = await sendRequest(buildAuthorizePath(), { form: { kakaoId: 'abc' } });
    expect(response.status).toBe(400);
  });
});

describe('/oauth/token', () => {
  test('accepts a code only once', async () => {
    const { code } = await submitLoginForm();
    await exchangeCode(code);
    expect(await exchangeCode(code)).toMatchObject({ error_code: 'KOE320' });
  });

  test('refuses an expired code', async () => {
    const { code } = await submitLoginForm();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60 * 1000);
    expect(await exchangeCode(code)).toMatchObject({ error_code: 'KOE320' });
  });

  test.each([
    [{ client_secret: 'wrong' }, { error_code: 'KOE010' }],
    [{ redirect_uri: 'http://localhost/auth/kakao/callback' }, { error_code: 'KOE303' }],
    [{ code_verifier: 'wrong' }, { error: 'invalid_grant' }],
  ])('refuses %j with %j', async (overrides, expected) => {
    const { code } = await submitLoginForm();
    expect(await exchangeCode(code, overrides)).toMatchObject(expected);
  });
});

describe('/v2/user/me', () => {
  test('returns a numeric id and the birth year as a string', async () => {
    const user = await fetchUser(await signIn({ kakaoId: '777', birthYear: '1955' }));
    expect(user).toMatchObject({ id: 777, kakao_account: { birthyear: '1955' } });
  });

  test('omits the birth year of an account without one', async () => {
    const user = await fetchUser(await signIn({ login: '2003' }));
    expect(user.kakao_account).not.toHaveProperty('birthyear');
  });

  test('refuses an unknown token', async () => {
    expect(await fetchUser('unknown')).toMatchObject({ code: -401 });
  });
});

describe('/v1/user/unlink', () => {
  test('revokes the access tokens of the account', async () => {
    const accessToken = await signIn({ login: '1001' });
    await unlinkUser('1001');
    expect(await fetchUser(accessToken)).toMatchObject({ code: -401 });
  });

  test('answers -101 for an account that is already unlinked', async () => {
    await unlinkUser('1001');
    expect(await unlinkUser('1001')).toMatchObject({ code: -101 });
  });

  test('accepts an account that signed in again', async () => {
    await unlinkUser('1001');
    await signIn({ login: '1001' });
    expect(await unlinkUser('1001')).toEqual({ id: 1001 });
  });

  test('refuses a wrong admin key', async () => {
    expect(await unlinkUser('1001', 'wrong')).toMatchObject({ code: -401 });
  });
});
