import {
  acceptConsents,
  expect,
  failRequests,
  fillBasicInfo,
  getButton,
  navigateTo,
  signInWithKakao,
  test,
} from './support';
import { createSilenceFile, recordFor, startRecording, waitForTimer } from './support/voice';

// The fixture's introduction ends after 17.2 s.
const INTRODUCTION_SECONDS = 18;
// The first analysis of a worker also loads its models.
const ANALYSIS = { timeout: 90_000 };

const getSection = (page, name) => page.getByRole('group', { name, exact: true });
const listIds = (keywords) => keywords.map(({ id }) => id).sort();

async function expectChips(section, labels) {
  await expect(section.getByRole('button', { name: /^Remove / })).toHaveCount(labels.length);
  for (const label of labels) await expect(getButton(section, `Remove ${label}`)).toBeVisible();
}

test('acceptance 2: Submit stays disabled until a recording lasts 15 s', async ({ openApp }) => {
  const page = await openApp();
  await signInWithKakao(page, { kakaoId: 2001, birthYear: 1968 });
  await acceptConsents(page);
  await fillBasicInfo(page, { nickname: '봄날' });
  await getButton(page, 'Next').click();

  await recordFor(page, { seconds: 10 });
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await expect(page.getByText('A recording needs at least 15 seconds')).toBeVisible();

  await getButton(page, 'Re-record').click();
  await recordFor(page, { seconds: 15, isFirst: false });
  await expect(getButton(page, 'Submit')).toBeEnabled();
});

test('acceptance 3: a denied microphone shows the explanation and the settings button', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember({ stage: 'voice_record' });

  const page = await openApp({ member, permissions: [] });

  await expect(page.getByText('Doran needs it to record your introduction')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await page.evaluate(() => window.doranPreview.openSettingsCount)).toBe(1);
});

test('acceptance 4: a spoken introduction becomes keywords, and Confirm opens Meet', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  await createMember({ nickname: '솔바람', gender: 'male', selfKeywords: ['hiking', 'guitar'] });
  const member = await createMember({ stage: 'voice_record', nickname: '봄날' });
  const page = await openApp({ member });

  await recordFor(page, { seconds: INTRODUCTION_SECONDS });
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Analyzing your introduction')).toBeVisible();
  expect((await createApiClient(member).get('/me')).status).toBe('analyzing');

  await expect(page.getByText('What we heard')).toBeVisible(ANALYSIS);
  // The recognizer's wording varies between runs, from the end of "mountains" on.
  const { transcript } = (await createApiClient(member).get('/me/voice')).recording;
  expect(transcript).toMatch(/hiking in the mountain/i);
  await expect(page.getByText(transcript)).toBeVisible();
  await expectChips(getSection(page, 'About me'), ['Hiking', 'Cooking', 'Guitar']);
  await expectChips(getSection(page, 'Hoping to meet'), ['Kind', 'Honest', 'Travel']);
  await getButton(page, 'Confirm').click();

  await expect(page.getByRole('tab', { name: 'Meet', selected: true })).toBeVisible();
  await expect(page.getByText('솔바람')).toBeVisible();
});

test('silence gives the quiet hint, then the failure message', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember({ stage: 'voice_record' });
  const page = await openApp({ member, microphoneFile: createSilenceFile() });
  await startRecording(page);
  await expect(page.getByText('Too quiet')).toBeVisible();
  await waitForTimer(page, 16);
  await getButton(page, 'Stop').click();

  await getButton(page, 'Submit').click();

  await expect(page.getByText("Couldn't understand, please try again")).toBeVisible(ANALYSIS);
});

test('a recording plays back', async ({ createMember, openApp }) => {
  const page = await openApp({ member: await createMember({ stage: 'voice_record' }) });
  await recordFor(page, { seconds: 4 });

  await getButton(page, 'Play back').click();

  await expect(page.getByText('0:02', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Play back')).toBeVisible();
});

test('edits of a Korean review survive a restart and are confirmed', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  const member = await createMember({ stage: 'keyword_review' });
  const page = await openApp({ member });
  await getButton(page, 'Remove Cooking').click();
  await getButton(page, 'Move to “Hoping to meet”').click();
  await getButton(page, 'Travel').click();
  await page.getByText('Moved Travel').waitFor();
  await getButton(page, 'Add to “About me”').click();
  await page.getByLabel('Search keywords').fill('바둑');
  await page.getByRole('checkbox', { name: 'Baduk' }).click();
  await getButton(page, 'Done').click();

  await page.reload();
  await getButton(page, 'Confirm').click();

  await page.getByRole('tab', { name: 'Meet' }).waitFor();
  const { profile } = await createApiClient(member).get('/me/voice');
  expect(listIds(profile.selfKeywords)).toEqual(['baduk', 'hiking']);
  expect(listIds(profile.idealKeywords)).toEqual(['humorous', 'kind', 'travel']);
});

test('the card preview shows the edited keywords', async ({ createMember, openApp }) => {
  const member = await createMember({ stage: 'keyword_review', nickname: '진달래' });
  const page = await openApp({ member });
  await getButton(page, 'Remove Cooking').click();

  await getButton(page, 'Preview my card').click();

  const card = page.getByRole('dialog', { name: 'Your card' });
  await expect(card).toContainText('진달래');
  await expect(card).toContainText('Hiking');
  await expect(card).not.toContainText('Cooking');
});

test('a re-recording survives a failed upload and goes live only on Confirm', async ({
  createMember,
  createApiClient,
  openApp,
}) => {
  const member = await createMember({ selfKeywords: ['fishing'] });
  const listLiveIds = async () =>
    listIds((await createApiClient(member).get('/me/voice')).profile.selfKeywords);
  const page = await openApp({ member, route: 'VoiceRecord' });
  await recordFor(page, { seconds: INTRODUCTION_SECONDS, isFirst: false });
  const restoreUploads = await failRequests(page, '/media');
  await getButton(page, 'Submit').click();
  await page.getByText('Your recording is kept').waitFor();
  await restoreUploads();

  await getButton(page, 'Back').click();
  await navigateTo(page, 'VoiceRecord');
  await getButton(page, 'Submit').click();
  await getButton(page, 'Remove Guitar').click(ANALYSIS);
  expect(await listLiveIds()).toEqual(['fishing']);

  await getButton(page, 'Confirm').click();
  await expect(page.getByText('Your introduction is updated')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Meet' })).toBeVisible();
  expect(await listLiveIds()).toEqual(['cooking', 'hiking']);
});
