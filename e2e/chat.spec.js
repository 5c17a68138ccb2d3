import { disconnectApi, expect, getButton, goOffline, restartAt, test as base } from './support';
import { createMatchChat, sendText } from './support/chat';
import { choosePhotos, listPhotoFiles } from './support/photos';

const test = base.extend({
  chat: async ({ createMember, createApiClient }, provide) =>
    provide(await createMatchChat({ createMember, createApiClient })),
  openRoom: ({ chat, openApp }, provide) =>
    provide(async (member, options) => {
      const params = { channelId: chat.channelId };
      const page = await openApp({ member, route: 'ChatRoom', params, ...options });
      await page.getByRole('textbox', { name: 'Message' }).waitFor();
      return page;
    }),
  sendAsPartner: ({ chat, runScenario }, provide) =>
    provide((texts) =>
      runScenario('chats.send_messages', {
        channelId: chat.channelId,
        lines: texts.map((text) => [chat.partner.id, text]),
      }),
    ),
  listMessages: ({ chat, createApiClient }, provide) =>
    provide(async () => {
      const page = await createApiClient(chat.partner).get(`/chats/${chat.channelId}/messages`);
      return page.results;
    }),
});

const findInList = (page, text) =>
  page.getByTestId('message-list').getByText(text, { exact: true });

test('an opener becomes a message that is announced, opened and read', async ({
  chat,
  openRoom,
  openApp,
}) => {
  const partnerPage = await openApp({ member: chat.partner });
  const page = await openRoom(chat.member);

  await page.getByRole('button', { name: /we both mentioned/ }).click();
  await getButton(page, 'Send').click();
  await expect(findInList(page, 'Sent')).toBeVisible();

  await expect(partnerPage.getByRole('tab', { name: 'Chats, 1 new' })).toBeVisible();
  await partnerPage.getByText('은하수 sent you a message').click();
  await expect(partnerPage.getByTestId('message-list')).toContainText('we both mentioned');
  await expect(findInList(page, 'Read')).toBeVisible();
});

test('Chats shows a new message and its unread count live', async ({
  chat,
  openApp,
  sendAsPartner,
}) => {
  const page = await openApp({ member: chat.member, route: 'Chats' });
  await page.getByText('Say hello first').waitFor();

  await sendAsPartner(['하나', '둘']);

  await expect(page.getByRole('button', { name: /^솔바람, 2 unread, 둘/ })).toBeVisible();
});

test('messages queued without a server survive a restart and arrive in order', async ({
  chat,
  openRoom,
  listMessages,
}) => {
  const page = await openRoom(chat.member);
  await page.getByText('How about one of these').waitFor();
  await page.waitForFunction(() => localStorage.getItem('doran.queryCache')?.includes('floor'));
  const restartInRoom = () => restartAt(page, 'ChatRoom', { channelId: chat.channelId });
  const reconnect = await disconnectApi(page);
  await restartInRoom();
  for (const text of ['1', '2', '3']) await sendText(page, text);
  await restartInRoom();
  await expect(findInList(page, '3')).toBeVisible();

  await reconnect();

  await expect
    .poll(async () => (await listMessages()).map(({ body }) => body), { timeout: 60_000 })
    .toEqual(['1', '2', '3']);
});

test('a page and one missed messages all load after reconnecting', async ({
  chat,
  openRoom,
  sendAsPartner,
}) => {
  await sendAsPartner(['Message 0']);
  const page = await openRoom(chat.member);
  await findInList(page, 'Message 0').waitFor();
  const goOnline = await goOffline(page);
  await sendAsPartner(Array.from({ length: 31 }, (_, index) => `Message ${index + 1}`));

  await goOnline();

  await expect(findInList(page, 'Message 31')).toBeInViewport();
  await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = 0));
  await expect(findInList(page, 'Message 1')).toBeVisible();
});

test('a queued message stops when the partner ends the match', async ({ chat, openRoom }) => {
  const page = await openRoom(chat.member);
  const partnerPage = await openRoom(chat.partner);
  const goOnline = await goOffline(page);
  await sendText(page, '계세요?');
  await getButton(partnerPage, 'More').click();
  await getButton(partnerPage, 'Leave chat').click();
  await partnerPage.getByText('This ends the match').waitFor();
  await getButton(partnerPage, 'Leave chat').click();
  await expect(partnerPage.getByText('No chats yet')).toBeVisible();

  await goOnline();

  await expect(page.getByText('Not sent. The chat has ended.')).toBeVisible();
  await expect(getButton(page, 'Remove chat')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});

test('a photo reaches the partner and opens in the viewer', async ({ chat, openRoom }) => {
  const page = await openRoom(chat.member);
  const partnerPage = await openRoom(chat.partner);

  await choosePhotos(page, 'Photo', listPhotoFiles(1));

  await getButton(partnerPage, '은하수: Photo').click();
  await expect(getButton(partnerPage, 'Close')).toBeVisible();
});

test.describe('a voice message', () => {
  const waitForRecording = (page) =>
    page
      .getByRole('timer')
      .getByText(/0:0[2-9]/)
      .waitFor();

  async function sendWithTwoTaps(page) {
    await getButton(page, 'Speak').click();
    await waitForRecording(page);
    await getButton(page, 'Send voice').click();
  }

  async function sendByHolding(page) {
    await getButton(page, 'Speak').hover();
    await page.mouse.down();
    await waitForRecording(page);
    await page.mouse.up();
  }

  async function cancelAndSendAnother(page) {
    await getButton(page, 'Speak').click();
    await waitForRecording(page);
    await getButton(page, 'Cancel').click();
    await sendWithTwoTaps(page);
  }

  for (const [title, sendVoice] of Object.entries({
    'is sent with two taps': sendWithTwoTaps,
    'is sent by holding': sendByHolding,
    'that was cancelled is not sent with the next one': cancelAndSendAnother,
  })) {
    test(title, async ({ chat, openRoom, listMessages }) => {
      const page = await openRoom(chat.member);

      await sendVoice(page);

      await expect
        .poll(async () => (await listMessages()).map(({ kind }) => kind))
        .toEqual(['voice']);
      await expect(page.getByTestId('message-row')).toHaveCount(1);
    });
  }
});

test('a bank account number shows a warning with Report one tap away', async ({
  chat,
  openRoom,
  sendAsPartner,
}) => {
  const page = await openRoom(chat.member);

  await sendAsPartner(['입장료는 5,000원이에요', '농협 302-1234-5678-91']);

  await expect(page.getByText('This looks like a bank account')).toHaveCount(1);
  await getButton(page, 'Report').click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('blocking from the menu returns to Chats without the chat', async ({ chat, openRoom }) => {
  const page = await openRoom(chat.member);
  const partnerPage = await openRoom(chat.partner);

  await getButton(page, 'More').click();
  await getButton(page, 'Block').click();
  await page.getByText('Block 솔바람?').waitFor();
  await getButton(page, 'Block').click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(getButton(partnerPage, 'Remove chat')).toBeVisible();
});

test('history pages without moving, with a bounded number of rows', async ({
  chat,
  openRoom,
  runScenario,
}) => {
  const { channelId, partner } = chat;
  await runScenario('chats.fill_history', { channelId, senderId: partner.id, count: 5000 });
  const page = await openRoom(chat.member);
  await expect(findInList(page, 'Message 5000')).toBeInViewport();
  const scroller = page.getByTestId('message-list');
  const getScrollHeight = () => scroller.evaluate((element) => element.scrollHeight);

  for (const oldestSequence of [4971, 4941, 4911, 4881]) {
    const scrollHeight = await getScrollHeight();
    await scroller.evaluate((element) => (element.scrollTop = 0));
    await expect.poll(getScrollHeight).toBeGreaterThan(scrollHeight * 1.1);
    await expect(findInList(page, `Message ${oldestSequence}`)).toBeInViewport();
  }

  expect(await page.getByTestId('message-row').count()).toBeLessThan(50);
  await getButton(page, 'Latest').click();
  await expect(findInList(page, 'Message 5000')).toBeInViewport();
});

test("a club's Chat tab is the same room as its row in Chats", async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const [host, member] = [await createMember(), await createMember()];
  const club = await runScenario('clubs.create_club', { hostId: host.id, memberIds: [member.id] });
  const params = { clubId: club.id, tab: 'chat' };
  const hostPage = await openApp({ member: host, route: 'ClubDetail', params });
  const page = await openApp({ member, route: 'Chats' });

  await sendText(hostPage, '공지');

  await page.getByText(`${host.nickname}: 공지`).click();
  await expect(findInList(page, host.nickname)).toBeVisible();
});

test('a Like shows a banner that opens the profile', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  const [member, sender] = [await createMember(), await createMember({ gender: 'male' })];
  const page = await openApp({ member, route: 'Notices' });
  await page.getByText('No notices yet').waitFor();

  await createApiClient(sender).post('/likes', { toId: member.id });

  await page.getByTestId('toast').click();
  await expect(page.getByRole('button', { name: 'Like back' })).toBeVisible();
});
