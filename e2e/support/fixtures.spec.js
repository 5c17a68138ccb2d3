import { expect, test } from '.';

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
