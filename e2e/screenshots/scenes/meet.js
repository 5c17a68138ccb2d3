import { failRequests, getButton, goOffline, holdRequests, navigateTo } from '../../support';
import { createMatch, sendLike } from '../../support/matching';
import { LONGEST_NICKNAME } from '../longestNickname';

const VIEWER = {
  selfKeywords: ['hiking', 'travel', 'catholic', 'humorous'],
  idealKeywords: ['kind', 'friendship'],
};
const CANDIDATE = {
  nickname: '봄날',
  selfKeywords: ['hiking', 'travel', 'choir'],
  idealKeywords: ['hiking', 'travel'],
};
const LONG_CANDIDATE = {
  nickname: LONGEST_NICKNAME,
  gender: 'male',
  neighborhood: '종로1·2·3·4가동',
  selfKeywords: [
    'korean_traditional_music',
    'computers',
    'hiking',
    'kind',
    'catholic',
    'free:분재',
  ],
  idealKeywords: ['humorous', 'friendship', 'honest', 'financially_stable'],
};

export default {
  cards: async ({ createMember, openApp, capture }) => {
    const member = await createMember(VIEWER);
    await createMember(CANDIDATE);
    await createMember(LONG_CANDIDATE);
    const page = await openApp({ member });
    await page.getByText(CANDIDATE.nickname).waitFor();
    await capture(page);
    const restoreConnection = await goOffline(page);
    await capture(page, 'offline');
    await restoreConnection();
    await getButton(page, 'Pass').click();
    await page.getByText(LONG_CANDIDATE.nickname).waitFor();
    await capture(page, 'undo');
    await getButton(page, 'Pass').click();
    await page.getByText('No new people today').waitFor();
    await capture(page, 'empty');
  },
  limit: async ({ createMember, runScenario, openApp, capture }) => {
    const member = await createMember(VIEWER);
    await createMember(CANDIDATE);
    await runScenario('matching.use_all_likes', { userId: member.id });
    const page = await openApp({ member });
    await page.getByText('No Likes left today').waitFor();
    await capture(page);
    await page.getByRole('button', { name: /^Details of/ }).click();
    await page.getByText('About them').waitFor();
    await getButton(page, 'Like').last().click();
    await page.getByText("That's all your Likes for today").waitFor();
    await capture(page, 'dialog');
  },
  loading: async ({ createMember, openApp, capture }) => {
    const member = await createMember();
    const beforeLoad = (page) => holdRequests(page, /^\/(recommendations|users\/.+)$/);
    const page = await openApp({ member, beforeLoad });
    await page.getByRole('tab', { name: 'Meet' }).waitFor();
    await capture(page);
    await navigateTo(page, 'ProfileDetail', { userId: member.id });
    await capture(page, 'profile');
  },
  error: async ({ createMember, openApp, capture }) => {
    const member = await createMember();
    const beforeLoad = (page) => failRequests(page, /^\/(recommendations|users\/.+)$/);
    const page = await openApp({ member, beforeLoad });
    await getButton(page, 'Try again').waitFor();
    await capture(page);
    await navigateTo(page, 'ProfileDetail', { userId: member.id });
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await capture(page, 'profile');
  },
  profile: async ({ createMember, createApiClient, openApp, capture }) => {
    const member = await createMember(VIEWER);
    const stranger = await createMember(CANDIDATE);
    const sender = await createMember(LONG_CANDIDATE);
    await sendLike(createApiClient, sender, member);
    const page = await openApp({ member, route: 'ProfileDetail', params: { userId: stranger.id } });
    await page.getByText('About them').waitFor();
    await capture(page);
    await getButton(page, 'More').click();
    await capture(page, 'menu');
    await getButton(page, 'Close').click();
    const restoreConnection = await goOffline(page);
    await capture(page, 'offline');
    await restoreConnection();
    await getButton(page, 'Like').last().click();
    await page.getByText('Like sent.').waitFor();
    await capture(page, 'sent');
    await navigateTo(page, 'ProfileDetail', { userId: sender.id });
    await getButton(page, 'Like back').waitFor();
    await capture(page, 'received');
    await page.getByText('Hoping to meet').scrollIntoViewIfNeeded();
    await capture(page, 'keywords');
    await getButton(page, 'Like back').click();
    await page.getByText("It's a match!").waitFor();
    await capture(page, 'match');
    await getButton(page, 'Later').click();
    await capture(page, 'matched');
  },
  ended: async ({ createMember, createApiClient, openApp, capture }) => {
    const member = await createMember(VIEWER);
    const partner = await createMember(CANDIDATE);
    const match = await createMatch(createApiClient, member, partner);
    await createApiClient(partner).delete(`/matches/${match.id}`);
    const page = await openApp({ member, route: 'ProfileDetail', params: { userId: partner.id } });
    await page.getByText('This match has ended.').waitFor();
    await capture(page);
    await navigateTo(page, 'ProfileDetail', { userId: match.id });
    await page.getByText("This profile isn't available").waitFor();
    await capture(page, 'unavailable');
  },
};
