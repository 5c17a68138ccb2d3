import { expect, failRequests, getButton, goOffline, signOut, test } from './support';
import { sendText } from './support/chat';
import { createClubWithMember } from './support/clubs';
import {
  createMemberWithLists,
  openScreen,
  readPersistedCache,
  restartOffline,
} from './support/offline';

const HOUR_MS = 60 * 60 * 1000;

// A covered screen stays in the page, hidden from the accessibility tree.
const filterToOpenScreen = (page, locator) =>
  locator.and(page.locator(':not([aria-hidden="true"] *):visible')).first();
const findText = (page, text) => filterToOpenScreen(page, page.getByText(text));
const findBanner = (page) => filterToOpenScreen(page, page.getByTestId('offline-banner'));

function findItem(page, { text, buttonName }) {
  return text ? findText(page, text) : page.getByRole('button', { name: buttonName }).first();
}

/** Gives the media of `/recommendations` a signature that the server refuses. */
function invalidateUrls(page, variantPattern) {
  const signaturePattern = new RegExp(
    `(/${variantPattern}[.\\w]*\\?expires=\\d+&signature=)\\w+`,
    'g',
  );
  async function rewriteResponse(route) {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(signaturePattern, `$1${'0'.repeat(32)}`),
    });
  }
  return page.route('**/recommendations', rewriteResponse);
}

/** Lets two hours pass in the page; from then on `/recommendations` has valid URLs. */
async function advancePastExpiry(page) {
  await findText(page, '봄날').waitFor();
  await expect.poll(() => readPersistedCache(page)).toContain('"isShown":true');
  await page.unroute('**/recommendations');
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
}

test('acceptance 10: in airplane mode Clubs shows cached clubs under the banner, and posting is disabled', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const club = await createClubWithMember({ createMember, runScenario, openApp });
  await club.createPost({ body: 'Autumn leaves' });
  const page = await openApp({ member: club.member, route: 'Clubs' });
  async function openBoard() {
    await page.getByRole('button', { name: /북한산 느린 걸음/ }).click();
    await page.getByRole('tab', { name: /^Board/ }).click();
  }
  await openBoard();
  await expect.poll(() => readPersistedCache(page)).toContain('Autumn leaves');

  const reconnect = await restartOffline(page);
  await page.getByRole('tab', { name: 'Clubs' }).click();

  await expect(findText(page, '북한산 느린 걸음')).toBeVisible();
  await expect(findBanner(page)).toHaveText(/No connection/);
  await openBoard();
  await expect(findText(page, 'Autumn leaves')).toBeVisible();
  await expect(getButton(page, 'Write a post')).toBeDisabled();
  await expect(getButton(page, 'Write a post')).toContainText('No connection');

  await club.createPost({ body: 'First snow' });
  await reconnect();

  await expect(findText(page, 'First snow')).toBeVisible();
  await expect(findBanner(page)).toBeHidden();
  await expect(getButton(page, 'Write a post')).toBeEnabled();
});

test('every list opens after a cold start without a network, and only text can be sent', async ({
  createMember,
  createApiClient,
  runScenario,
  openApp,
}) => {
  const fixtures = { createMember, createApiClient, runScenario, openApp };
  const { member, partner, channelId, screens, sendMessage } =
    await createMemberWithLists(fixtures);
  const page = await openApp({ member, route: 'Meet' });
  for (const screen of screens) {
    await openScreen(page, screen);
    await expect(findItem(page, screen)).toBeVisible();
  }
  await expect.poll(() => readPersistedCache(page)).toContain(`"newest","${channelId}"`);

  const reconnect = await restartOffline(page);

  for (const screen of screens) {
    await test.step([screen.route, screen.segment, screen.params?.tab].join(' '), async () => {
      await openScreen(page, screen);
      await expect(findItem(page, screen)).toBeVisible();
      await expect(findBanner(page)).toBeVisible();
      for (const name of screen.writeButtons ?? [])
        await expect(getButton(page, name)).toBeDisabled();
    });
  }

  await sendText(page, 'See you soon');
  await expect(page.getByText('Sends when online')).toBeVisible();
  await sendMessage(channelId, [partner.id, 'Are you there?']);
  await reconnect();

  await expect(findText(page, 'Are you there?')).toBeVisible();
  await expect
    .poll(() => createApiClient(partner).get(`/chats/${channelId}`))
    .toMatchObject({ lastMessage: { body: 'See you soon' } });
});

test('a failing or silent server ends in a retry, and the member stays signed in', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember(), route: 'Meet' });
  const retryButton = getButton(page, 'Try again');
  // The access token is refused, and its renewal fails.
  const restoreFunctions = [
    await failRequests(page, '/likes/sent', { status: 401, code: 'unauthorized' }),
    await failRequests(page, '/auth/refresh', { status: 503 }),
  ];
  await openScreen(page, { route: 'Hearts', segment: 'Sent' });
  await expect(retryButton).toBeVisible();
  for (const restoreRequests of restoreFunctions) await restoreRequests();

  await page.route('**/likes/sent', () => {}, { times: 1 });
  await retryButton.click();
  await expect(retryButton).toBeHidden();
  await retryButton.click({ timeout: 40_000 });

  await expect(findText(page, /^No .*Likes/)).toBeVisible();
});

test('an offline sign-out clears the cache, and ends the session after reconnecting', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  const member = await createMember({ nickname: '은하수' });
  const page = await openApp({ member, route: 'My' });
  await expect.poll(() => readPersistedCache(page)).toContain('은하수');
  const getStatus = async () => (await createApiClient(member).sendRequest('GET', '/me')).status();
  const goOnline = await goOffline(page);

  await signOut(page);

  await page.getByRole('button', { name: /KakaoTalk/ }).waitFor();
  await expect.poll(() => readPersistedCache(page)).not.toContain('은하수');
  expect(await getStatus()).toBe(200);
  await goOnline();
  await expect.poll(getStatus).toBe(401);
});

test.describe('expired media URLs', () => {
  let member;
  test.beforeEach(async ({ createMember }) => {
    member = await createMember();
    await createMember({ nickname: '봄날' });
  });

  test('a photo loads with a renewed URL', async ({ openApp }) => {
    let releaseMedia;
    const released = new Promise((resolve) => (releaseMedia = resolve));
    async function beforeLoad(page) {
      await invalidateUrls(page, '(?:photo|thumbnail)');
      await page.route('**/media/**', (route) => released.then(() => route.fallback()));
    }
    const page = await openApp({ member, beforeLoad });
    await advancePastExpiry(page);
    const photo = page.getByTestId('top-card').locator('img[src*="/media/"]').last();
    await expect(photo).toHaveAttribute('src', /signature=0{32}/);

    releaseMedia();

    await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });

  test('a voice plays after one press', async ({ openApp }) => {
    const page = await openApp({
      member,
      beforeLoad: (newPage) => invalidateUrls(newPage, 'audio'),
    });
    await advancePastExpiry(page);
    // expo-audio's web player does not catch the rejection of `play()` for a refused URL.
    await page.evaluate(() =>
      window.addEventListener('unhandledrejection', (event) => {
        if (event.reason.name === 'NotSupportedError') event.preventDefault();
      }),
    );
    const refusedRequest = page.waitForRequest(/signature=0{32}/);

    await getButton(page, 'Play voice').click();

    await refusedRequest;
    await expect(getButton(page, 'Pause')).toContainText(/0:0[1-9]/);
  });
});
