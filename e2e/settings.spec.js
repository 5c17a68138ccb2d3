import { expect, pressButton, signInWithKakao, signOut, test } from './support';
import { createClubWithMember } from './support/clubs';

const getRow = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

test('acceptance 12: after deletion, sign-in starts anew and posts read Deleted member', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const club = await createClubWithMember({ createMember, runScenario, openApp });
  await club.createPost({ author: '은하수', body: 'My last post' });
  const page = await openApp({ member: club.member, route: 'My' });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete it');
  await signInWithKakao(page, { kakaoId: club.member.kakaoId, birthYear: 1962 });

  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
  const hostPage = await club.openTab('board', { member: club.host });
  await expect(hostPage.getByText('My last post')).toBeVisible();
  await expect(hostPage.getByText('Deleted member')).toBeVisible();
});

test.describe('My', () => {
  let member;
  let page;
  let fetchMe;

  test.beforeEach(async ({ createMember, createApiClient, openApp }) => {
    member = await createMember({ nickname: '은하수' });
    page = await openApp({ member, route: 'My' });
    fetchMe = () => createApiClient(member).get('/me');
  });

  test('an edited nickname shows after saving', async () => {
    await pressButton(page, 'Edit profile');
    await page.getByRole('textbox', { name: 'Nickname' }).fill('별빛');
    await pressButton(page, 'Save');

    await expect(getRow(page, '별빛, view my profile')).toBeVisible();
  });

  test('Extra large enlarges the preview at once', async () => {
    await getRow(page, 'Font size').click();
    await page.getByRole('radio', { name: 'Extra large' }).click();

    await expect(page.getByText(/^Thank you for walking/)).toHaveCSS('font-size', '24px');
  });

  test('the chosen language survives a restart', async () => {
    await getRow(page, 'Language').click();
    await page.getByText('한국어').click();
    await page.getByRole('tab', { name: '내 정보' }).waitFor();

    await page.reload();

    await expect(page.getByRole('tab', { name: '내 정보' })).toBeVisible();
  });

  test('a notification switch is saved to the account', async () => {
    await pressButton(page, 'Notifications');
    await page.getByRole('switch', { name: 'Comments' }).click();

    await expect.poll(fetchMe).toMatchObject({ notifyComments: false, notifyLikes: true });
  });

  test('whom to meet filters the cards', async ({ createMember }) => {
    await createMember({ nickname: '봄날', gender: 'female' });
    await createMember({ nickname: '청산', gender: 'male', selfKeywords: ['baduk'] });

    await getRow(page, 'Whom to meet').click();
    await page.getByText('Men', { exact: true }).click();
    await getRow(page, 'Whom to meet, Men').waitFor();
    await page.getByRole('tab', { name: 'Meet' }).click();

    await expect(page.getByTestId('top-card')).toContainText('청산');
  });

  test('signing out revokes the session', async ({ createApiClient }) => {
    await signOut(page);

    await expect(page.getByRole('button', { name: 'Start with KakaoTalk' })).toBeVisible();
    const fetchStatus = async () =>
      (await createApiClient(member).sendRequest('GET', '/me')).status();
    await expect.poll(fetchStatus).toBe(401);
  });
});
