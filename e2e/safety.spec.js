import {
  disconnectApi,
  expect,
  getTab,
  navigateTo,
  pressButton,
  setPreferences,
  test,
} from './support';
import { createMatchChat, sendText } from './support/chat';
import { createClubWithMember } from './support/clubs';
import { sendLike } from './support/matching';
import { chooseMenuAction, submitReport } from './support/safety';

const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function blockFromProfile(page, member) {
  await navigateTo(page, 'ProfileDetail', { userId: member.id });
  await chooseMenuAction(page, 'Block');
  await page.getByText(`Block ${member.nickname}?`).waitFor();
  await pressButton(page, 'Block');
  await page.getByTestId('toast').getByText(`${member.nickname} is blocked.`).click();
}

test('acceptance 6: a blocked member disappears from Meet, Hearts and chat', async ({
  createMember,
  createApiClient,
  runScenario,
  openApp,
}) => {
  const { host, member, clubId, openTab } = await createClubWithMember({
    createMember,
    runScenario,
    openApp,
  });
  await sendLike(createApiClient, host, member);
  const page = await openApp({ member });
  await expect(page.getByTestId('top-card')).toContainText('수선화');
  await getTab(page, 'Hearts').click();
  await expect(page.getByRole('button', { name: /^수선화/ })).toBeVisible();
  await sendText(await openTab('chat', { member: host }), 'See you on Saturday');
  await navigateTo(page, 'ClubDetail', { clubId, tab: 'chat' });
  await expect(page.getByText('See you on Saturday', { exact: true })).toBeVisible();

  await blockFromProfile(page, host);

  await navigateTo(page, 'Hearts');
  await expect(page.getByRole('button', { name: /^수선화/ })).toHaveCount(0);
  await getTab(page, 'Meet').click();
  await expect(page.getByText('No new people today, check clubs')).toBeVisible();
  await navigateTo(page, 'ClubDetail', { clubId, tab: 'chat' });
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByText('See you on Saturday')).toHaveCount(0);
});

test('acceptance 7: three reports hide a member from recommendations and stay open', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const reported = await createMember({ nickname: '청산', gender: 'male' });
  const observer = await createMember({ meetPreference: 'male' });
  const observerPage = await openApp({ member: observer });
  await expect(observerPage.getByTestId('top-card')).toContainText('청산');

  for (const reason of ['Asking for money', 'Abuse or harassment', 'Something else']) {
    const params = { userId: reported.id };
    const page = await openApp({ member: await createMember(), route: 'ProfileDetail', params });
    await chooseMenuAction(page, 'Report');
    await submitReport(page, reason);
    await page.close();
  }

  await observerPage.reload();
  await expect(observerPage.getByText('No new people today, check clubs')).toBeVisible();
  expect(await runScenario('safety.count_open_reports', { userId: reported.id })).toBe(3);
});

test('a block made on a post holds in the cache after a restart without a network', async ({
  createMember,
  createApiClient,
  runScenario,
  openApp,
}) => {
  const club = await createClubWithMember({ createMember, runScenario, openApp });
  const post = await club.createPost({ body: 'Written by the blocked member' });
  await club.createPost({ author: '은하수', body: 'Written by me' });
  await sendLike(createApiClient, club.host, club.member);
  const page = await openApp({ member: club.member, route: 'Hearts' });
  await page.getByRole('button', { name: /^수선화/ }).waitFor();
  await navigateTo(page, 'ClubDetail', { clubId: club.clubId, tab: 'board' });
  await page.getByText('Written by me').waitFor();
  await navigateTo(page, 'PostDetail', { postId: post.id });
  await chooseMenuAction(page, 'Block');
  await page.getByText('Block 수선화?').waitFor();
  await pressButton(page, 'Block');
  await page.getByText('수선화 is blocked.').waitFor();

  await disconnectApi(page);
  await page.waitForFunction(() => !localStorage['doran.queryCache'].includes('the blocked'));
  await page.reload();

  await getTab(page, 'Hearts').click();
  await expect(page.getByRole('button', { name: /^수선화/ })).toHaveCount(0);
  await navigateTo(page, 'ClubDetail', { clubId: club.clubId, tab: 'board' });
  await expect(page.getByText('Written by me')).toBeVisible();
  await expect(page.getByText('Written by the blocked member')).toHaveCount(0);
});

test('blocking after a report from a chat removes the chat', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  const { member, channelId } = await createMatchChat({ createMember, createApiClient });
  const page = await openApp({ member, route: 'ChatRoom', params: { channelId } });
  await chooseMenuAction(page, 'Report');
  await submitReport(page, 'Asking for money');

  await pressButton(page, 'Block');

  await expect(getTab(page, 'Chats')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: /^솔바람/ })).toHaveCount(0);
});

test('an unblocked member is recommended again', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  const member = await createMember();
  const other = await createMember({ nickname: '청산' });
  await createApiClient(member).post('/blocks', { userId: other.id });
  const page = await openApp({ member, route: 'BlockedMembers' });

  await pressButton(page, 'Unblock 청산');
  await pressButton(page, 'Unblock');

  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  await navigateTo(page, 'Meet');
  await expect(page.getByTestId('top-card')).toContainText('청산');
});

test('an open sheet rises to the top of a window that shrinks', async ({
  createMember,
  openApp,
}) => {
  const params = { userId: (await createMember()).id };
  const page = await openApp({
    member: await createMember(),
    route: 'ProfileDetail',
    params,
    reducedMotion: 'reduce',
  });
  await chooseMenuAction(page, 'Report');
  await expect(page.getByRole('radio', { name: 'Something else' })).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect
    .poll(async () => (await page.getByTestId('sheet').boundingBox()).y)
    .toBeLessThan(100);
});

test('the report sheet uses the full height of a small phone', async ({
  createMember,
  openApp,
}) => {
  const params = { userId: (await createMember()).id };
  const viewport = { width: 320, height: 568 };
  const member = await createMember();
  const page = await openApp({ member, route: 'ProfileDetail', params, viewport });
  await setPreferences(page, { fontScale: 'extra_large' });

  await chooseMenuAction(page, 'Report');

  const title = page.getByRole('heading', { name: 'Report member' });
  await expect.poll(async () => (await title.boundingBox()).y).toBeLessThan(viewport.height / 5);
});
