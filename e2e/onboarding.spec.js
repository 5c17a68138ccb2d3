import {
  acceptConsents,
  chooseProfilePhoto,
  disconnectApi,
  expect,
  failRequests,
  fillBasicInfo,
  getButton,
  openKakaoPage,
  openNeighborhoodPicker,
  setPreferences,
  signInWithKakao,
  test,
} from './support';

const UNDER_AGE_MESSAGE = 'This community is for ages 50+';
const BULGWANG_POSITION = { latitude: 37.61789, longitude: 126.93456 };

const readStoredSession = (page) => page.evaluate(() => localStorage.getItem('doran.session'));

async function submitBirthYear(page, birthYear) {
  await page.getByLabel('Birth year').fill(birthYear);
  await getButton(page, 'Next').click();
  await getButton(page, "Yes, that's right").click();
}

async function submitBasicInfo(page) {
  await getButton(page, 'Next').click();
  await expect(page.getByLabel('Nickname')).toBeHidden();
}

test('acceptance 1: an account born in 1990 sees the age message and has no session', async ({
  openApp,
}) => {
  const page = await openApp();

  await signInWithKakao(page, { kakaoId: 2002, birthYear: 1990 });

  await expect(page.getByText(UNDER_AGE_MESSAGE)).toBeVisible();
  expect(await readStoredSession(page)).toBeNull();
  await page.reload();
  await expect(getButton(page, 'Start with KakaoTalk')).toBeVisible();
});

test('a newcomer goes from Welcome to the voice step', async ({ openApp, createApiClient }) => {
  const page = await openApp();

  await signInWithKakao(page, { kakaoId: 2001, birthYear: 1968 });
  await acceptConsents(page);
  await fillBasicInfo(page, { nickname: ' 봄날 ' });
  await submitBasicInfo(page);

  const me = await createApiClient(JSON.parse(await readStoredSession(page))).get('/me');
  expect(me).toMatchObject({
    birthYear: 1968,
    nickname: '봄날',
    gender: 'female',
    neighborhoodName: '불광1동',
    hasBasicInfo: true,
    consents: ['privacy', 'terms'],
    language: 'en',
  });
});

test('a returning member signs in to the tabs', async ({ openApp, createMember }) => {
  const { kakaoId } = await createMember();
  const page = await openApp();

  await signInWithKakao(page, { kakaoId });

  await expect(page.getByRole('tab', { name: 'Meet', selected: true })).toBeVisible();
});

test('closing the Kakao page shows the retry message', async ({ openApp }) => {
  const page = await openApp();
  const kakaoPage = await openKakaoPage(page);
  await kakaoPage.getByLabel('Kakao id').waitFor();

  await kakaoPage.close();

  await expect(page.getByText('Sign-in was cancelled. Please try again.')).toBeVisible();
});

test('an unreachable server shows "No connection" on Welcome', async ({ openApp }) => {
  const page = await openApp({ beforeLoad: disconnectApi });

  await getButton(page, 'Start with KakaoTalk').click();

  await expect(page.getByText('No connection')).toBeVisible();
});

test('a typed birth year of 1968 leads to consent', async ({ openApp }) => {
  const page = await openApp();
  await signInWithKakao(page, { kakaoId: 2003 });

  await submitBirthYear(page, '1968');

  await expect(page.getByRole('checkbox', { name: 'Agree to all' })).toBeVisible();
});

test('a rejected account cannot try another typed year', async ({ openApp }) => {
  const page = await openApp();
  await signInWithKakao(page, { kakaoId: 2003 });
  await submitBirthYear(page, '1990');
  await getButton(page, 'Back to start').click();

  await signInWithKakao(page, { kakaoId: 2003 });

  await expect(page.getByText(UNDER_AGE_MESSAGE)).toBeVisible();
});

test('declining consent revokes the session', async ({
  openApp,
  createMember,
  createApiClient,
}) => {
  const member = await createMember({ stage: 'consent' });
  const page = await openApp({ member });

  await getButton(page, 'Decline and leave').click();
  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Start with KakaoTalk')).toBeVisible();
  await expect
    .poll(async () => (await createApiClient(member).sendRequest('GET', '/me')).status())
    .toBe(401);
});

test('a device position is rounded before it is sent', async ({ openApp, createMember }) => {
  const member = await createMember({ stage: 'basic_info' });
  const page = await openApp({
    member,
    permissions: ['geolocation'],
    geolocation: BULGWANG_POSITION,
  });
  await fillBasicInfo(page);
  await openNeighborhoodPicker(page);
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Agree and find').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Bulgwang 1-dong' }).click();
  const request = page.waitForRequest((sent) => sent.postData()?.includes('neighborhoodCode'));

  await submitBasicInfo(page);

  expect((await request).postDataJSON()).toMatchObject({ lat: 37.62, lng: 126.93 });
});

test('with location denied, a neighborhood is chosen by region', async ({
  openApp,
  createMember,
}) => {
  const page = await openApp({
    member: await createMember({ stage: 'basic_info' }),
    permissions: [],
  });
  await openNeighborhoodPicker(page);
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Agree and find').click();
  await expect(page.getByText('Location is turned off.')).toBeVisible();

  for (const name of ['Seoul', 'Gangnam-gu', 'Gaepo 1-dong']) await getButton(page, name).click();

  await expect(getButton(page, 'Neighborhood, Gaepo 1-dong')).toBeVisible();
});

test('a file that is no photo gets a clear refusal', async ({ openApp, createMember }) => {
  const page = await openApp({ member: await createMember({ stage: 'basic_info' }) });

  await chooseProfilePhoto(page, {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByText("That photo can't be opened.")).toBeVisible();
});

test('a failed save keeps Basic info for another try', async ({ openApp, createMember }) => {
  const page = await openApp({ member: await createMember({ stage: 'basic_info' }) });
  await fillBasicInfo(page);
  const restoreRequests = await failRequests(page, '/me');
  await getButton(page, 'Next').click();
  await expect(page.getByText('Doran is having trouble.')).toBeVisible();

  await restoreRequests();

  await submitBasicInfo(page);
});

test('a restart resumes Basic info with the typed nickname', async ({ openApp, createMember }) => {
  const page = await openApp({ member: await createMember({ stage: 'basic_info' }) });
  await page.getByLabel('Nickname').fill('들꽃');

  await page.reload();

  await expect(page.getByLabel('Nickname')).toHaveValue('들꽃');
});

test('a restart without the server opens from the cache, signed in', async ({
  openApp,
  createMember,
}) => {
  const page = await openApp({ member: await createMember() });
  await page.waitForFunction(() => localStorage.getItem('doran.queryCache')?.includes('birthYear'));
  await disconnectApi(page);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Clubs' })).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
});

test('the account follows the language of the app', async ({
  openApp,
  createMember,
  createApiClient,
}) => {
  const member = await createMember();
  const page = await openApp({ member });
  const readLanguage = async () => (await createApiClient(member).get('/me')).language;
  await expect.poll(readLanguage).toBe('en');

  await setPreferences(page, { language: 'ko' });

  await expect.poll(readLanguage).toBe('ko');
});

for (const stage of ['basic_info', 'voice_record']) {
  test(`a newcomer deletes the account at ${stage}`, async ({
    createMember,
    createApiClient,
    openApp,
  }) => {
    const member = await createMember({ stage });
    const page = await openApp({ member });

    for (const name of [
      'Sign out or quit',
      'Delete account',
      'Delete my account',
      'Yes, delete it',
    ]) {
      await getButton(page, name).click();
    }

    await expect(getButton(page, 'Start with KakaoTalk')).toBeVisible();
    expect((await createApiClient(member).sendRequest('GET', '/me')).status()).toBe(401);
  });
}

test('a member with an outdated consent reads what changed, agrees and returns to Meet', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const member = await createMember();
  await runScenario('members.outdate_consents', { userId: member.id });
  const page = await openApp({ member });
  await expect(page.getByRole('heading', { name: 'What has changed' })).toBeVisible();

  await acceptConsents(page);

  await expect(page.getByRole('tab', { name: 'Meet', selected: true })).toBeVisible();
});

test('a member whose profile is removed reads why, and continues with a new photo', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp({ member, route: 'Notices' });
  await page.getByText('No notices yet').waitFor();

  await runScenario('safety.remove_profile', { userId: member.id });

  await expect(page.getByText(/broke the terms. Add new ones/)).toBeVisible();
  await chooseProfilePhoto(page);
  await getButton(page, 'Change photo').waitFor();
  await submitBasicInfo(page);
  await expect(getButton(page, 'Record')).toBeVisible();
});
