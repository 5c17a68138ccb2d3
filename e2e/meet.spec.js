import { expect, failRequests, getButton, goOffline, setPreferences, test } from './support';
import { dragTopCard } from './support/matching';

const getTopCard = (page) => page.getByTestId('top-card');

let member;

test.beforeEach(async ({ createMember }) => {
  member = await createMember({ selfKeywords: ['hiking', 'travel'] });
  await createMember({ nickname: '한결', selfKeywords: ['golf'] });
  await createMember({ nickname: '봄날', selfKeywords: ['hiking', 'travel', 'choir'] });
});

test('the best match is on top, with shared keywords marked', async ({ openApp }) => {
  const page = await openApp({ member });

  await expect(getTopCard(page)).toContainText('봄날');
  await expect(page.getByLabel('Hiking, in common with you')).toBeVisible();
  await expect(page.getByLabel('Choir, in common with you')).toBeHidden();
  await expect(page.getByLabel('Person 1 of 2')).toBeVisible();
});

test('a swipe to the right sends a Like', async ({ openApp }) => {
  const page = await openApp({ member });

  await dragTopCard(page, 170);

  await expect(getTopCard(page)).toContainText('한결');
  await page.getByRole('tab', { name: 'Hearts' }).click();
  await page.getByRole('tab', { name: 'Sent' }).click();
  await expect(page.getByRole('button', { name: /^봄날/ })).toBeVisible();
});

test('a swipe to the left passes, and the Pass can be undone after a restart', async ({
  openApp,
}) => {
  const page = await openApp({ member });
  const passResponse = page.waitForResponse(/\/pass$/);
  await dragTopCard(page, -170);
  await passResponse;
  await page.reload();
  await expect(getTopCard(page)).toContainText('한결');

  await getButton(page, 'Undo').click();

  await expect(getTopCard(page)).toContainText('봄날');
});

test('a short drag neither decides nor opens the profile', async ({ openApp }) => {
  const page = await openApp({ member });

  await dragTopCard(page, 70);

  await getButton(page, 'Pass').click();
  await expect(page.getByLabel('Person 2 of 2')).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a double tap likes one member (motion: ${reducedMotion})`, async ({
    openApp,
    createApiClient,
  }) => {
    const page = await openApp({ member, reducedMotion });

    await getButton(page, 'Like').dblclick();

    await expect(page.getByText('Like sent to 봄날')).toBeVisible();
    await expect(getTopCard(page)).toContainText('한결');
    expect((await createApiClient(member).get('/likes/sent')).results).toHaveLength(1);
  });
}

test('only the top card counts as shown', async ({ openApp, createApiClient }) => {
  await openApp({ member });

  const listShownFlags = async () =>
    (await createApiClient(member).get('/recommendations')).results.map((card) => card.isShown);
  await expect.poll(listShownFlags).toEqual([true, false]);
});

test('a failed Like keeps its card', async ({ openApp }) => {
  const page = await openApp({ member, beforeLoad: (page) => failRequests(page, '/likes') });

  await getButton(page, 'Like').click();

  await expect(page.getByText('Doran is having trouble')).toBeVisible();
  await expect(getTopCard(page)).toContainText('봄날');
  await expect(getTopCard(page)).toBeInViewport({ ratio: 0.95 });
});

test('the last card leads to the empty state and to Clubs', async ({ openApp }) => {
  const page = await openApp({ member });
  await getButton(page, 'Pass').click();
  await expect(getTopCard(page)).toContainText('한결');
  await getButton(page, 'Pass').click();
  await expect(page.getByText('No new people today, check clubs')).toBeVisible();

  await getButton(page, 'Browse clubs').click();

  await expect(page.getByRole('tab', { name: 'Clubs' })).toHaveAttribute('aria-selected', 'true');
});

test('offline, the card stays and Like is disabled', async ({ openApp }) => {
  const page = await openApp({ member });
  await expect(getTopCard(page)).toContainText('봄날');

  await goOffline(page);

  await expect(getButton(page, 'Like')).toBeDisabled();
  await expect(getTopCard(page)).toContainText('봄날');
});

test('the profile explains the match in Korean', async ({ openApp }) => {
  const page = await openApp({ member });
  await page.getByRole('tab').first().waitFor();
  await setPreferences(page, { language: 'ko' });

  await getButton(page, '봄날 님 자세히 보기').click();

  await expect(page.getByText('두 분 모두 등산과 여행을 좋아하세요')).toBeVisible();
});

test('a Like from the profile also advances the stack', async ({ openApp }) => {
  const page = await openApp({ member });
  await getButton(page, 'Details of 봄날').click();
  await page.getByText('About them').waitFor();
  await getButton(page, 'Like').last().click();
  await expect(page.getByText('Like sent.')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getTopCard(page)).toContainText('한결');
});
