import { createMatch } from './matching';

/** Creates two matched members. Returns them with the `channelId` and `matchId` of their chat. */
export async function createMatchChat({ createMember, createApiClient }, partnerOptions) {
  const member = await createMember({ nickname: '은하수' });
  const partner = await createMember({ nickname: '솔바람', gender: 'male', ...partnerOptions });
  const { id: matchId, channelId } = await createMatch(createApiClient, member, partner);
  return { member, partner, channelId, matchId };
}

export async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
