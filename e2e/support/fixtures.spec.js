import { expect, signInWithKakao, test } from '.';

const STATUS_BY_STAGE = {
  consent: 'onboarding',
  basic_info: 'onboarding',
  voice_record: 'onboarding',
  analyzing: 'analyzing',
  failed: 'analyzing',
  keyword_review: 'analyzing',
  active: 'active',
};

for (const [stage, status] of Object.entries(STATUS_BY_STAGE)) {
  test(`a member created at ${stage} has the status ${status}`, async ({
    createMember,
    createApiClient,
  }) => {
    const member = await createMember({ stage });
    expect(await createApiClient(member).get('/me')).toMatchObject({ id: member.id, status });
  });
}

test('reset_state deletes every member', async ({ createMember, createApiClient, runScenario }) => {
  const member = await createMember();
  await runScenario('base.reset_state');
  expect((await createApiClient(member).sendRequest('GET', '/me')).status()).toBe(401);
});

test('two members use the app at once, each in their own language', async ({
  createMember,
  openApp,
}) => {
  const englishPage = await openApp({ member: await createMember() });
  const koreanPage = await openApp({ member: await createMember(), language: 'ko' });
  await expect(englishPage.getByRole('tab', { name: 'Meet' })).toBeVisible();
  await expect(koreanPage.getByRole('tab', { name: '만남' })).toBeVisible();
});

test('a created member can sign in through the fake Kakao', async ({ createMember, openApp }) => {
  const { kakaoId } = await createMember();
  const page = await openApp();
  await signInWithKakao(page, { kakaoId });
  await expect(page.getByRole('tab', { name: 'Meet' })).toBeVisible();
});
