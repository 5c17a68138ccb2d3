import { expect, getButton, getTab, test } from './support';
import { createMatch, sendLike } from './support/matching';

const getRow = (page, nickname) => page.getByRole('button', { name: new RegExp(`^${nickname}`) });

let woman;
let man;

test.beforeEach(async ({ createMember }) => {
  woman = await createMember({ nickname: '은하수' });
  man = await createMember({ nickname: '솔바람', gender: 'male' });
});

/** Opens the app and waits until the server has sent something over its socket. */
async function openConnectedApp(openApp, options) {
  let firstFrame;
  const beforeLoad = (page) => {
    firstFrame = page
      .waitForEvent('websocket')
      .then((socket) => socket.waitForEvent('framereceived'));
  };
  const page = await openApp({ ...options, beforeLoad });
  await firstFrame;
  return page;
}

test('acceptance 5: mutual Likes notify both, make a Match and open a chat', async ({
  openApp,
  createApiClient,
}) => {
  const womanPage = await openConnectedApp(openApp, { member: woman });
  const manPage = await openConnectedApp(openApp, { member: man });

  await getButton(womanPage, 'Like').click();
  await expect(manPage.getByTestId('toast')).toContainText('은하수 sent you a Like');
  await getTab(manPage, 'Hearts').click();
  await getRow(manPage, '은하수').filter({ hasText: '60s' }).click();
  await getButton(manPage, 'Like back').click();

  await expect(womanPage.getByRole('dialog')).toContainText('You and 솔바람 like each other.');
  await expect(manPage.getByRole('dialog')).toContainText('You and 은하수 like each other.');
  for (const member of [woman, man]) {
    const { results } = await createApiClient(member).get('/notices');
    expect(results[0].kind).toBe('match');
  }

  await getButton(womanPage, 'Later').click();
  await getTab(womanPage, 'Hearts').click();
  await getTab(womanPage, 'Matches').click();
  await expect(getRow(womanPage, '솔바람')).toContainText('Say hello first');

  await getButton(manPage, 'Say hello').click();
  await manPage.getByRole('textbox', { name: 'Message' }).fill('반갑습니다');
  await getButton(manPage, 'Send').click();

  await getRow(womanPage, '솔바람')
    .filter({ hasText: 'Just now', has: womanPage.getByText('반갑습니다') })
    .click();
  await expect(womanPage.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(womanPage.getByText('반갑습니다').last()).toBeVisible();
});

test('a new match shows its dialog without a banner', async ({ openApp, createApiClient }) => {
  await sendLike(createApiClient, woman, man);
  const page = await openConnectedApp(openApp, { member: woman, route: 'Notices' });
  await page.getByText('No notices yet').waitFor();

  await sendLike(createApiClient, man, woman);

  await expect(page.getByText("It's a match!")).toBeVisible();
  await page.getByText('You and 솔바람 matched').first().waitFor();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test('the Hearts tab announces a new Like until it is opened', async ({
  openApp,
  createApiClient,
}) => {
  const page = await openConnectedApp(openApp, { member: woman });
  await sendLike(createApiClient, man, woman);
  await expect(getTab(page, 'Hearts')).toHaveAccessibleName(/1/);

  await getTab(page, 'Hearts').click();

  await expect(getTab(page, 'Hearts')).toHaveAccessibleName('Hearts');
});

test('a match that the other member ends leaves Hearts at once', async ({
  openApp,
  createApiClient,
}) => {
  const match = await createMatch(createApiClient, woman, man);
  const page = await openConnectedApp(openApp, { member: woman, route: 'Hearts' });
  await getTab(page, 'Matches').click();
  await expect(getRow(page, '솔바람')).toBeVisible();

  await createApiClient(man).delete(`/matches/${match.id}`);

  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('Like back past the daily limit explains the limit', async ({
  openApp,
  createApiClient,
  runScenario,
}) => {
  await sendLike(createApiClient, man, woman);
  await runScenario('matching.use_all_likes', { userId: woman.id });
  const page = await openApp({ member: woman, route: 'ProfileDetail', params: { userId: man.id } });

  await getButton(page, 'Like back').click();

  await expect(page.getByText('You can send 30 Likes a day')).toBeVisible();
});
