/** Creates two matched members. Returns them with the `channelId` and `matchId` of their chat. */
export async function createMatchChat({ createMember, createApiClient }, partnerOptions) {
  const member = await createMember({ nickname: '은하수' });
  const partner = await createMember({ nickname: '솔바람', gender: 'male', ...partnerOptions });
  await createApiClient(member).post('/likes', { toId: partner.id });
  await createApiClient(partner).post('/likes', { toId: member.id });
  const [chat] = (await createApiClient(member).get('/chats')).results;
  return { member, partner, channelId: chat.id, matchId: chat.subjectId };
}

export async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
