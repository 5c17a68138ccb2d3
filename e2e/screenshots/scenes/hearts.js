import { failRequests, goOffline, holdRequests } from '../../support';
import { createMatch, sendLike } from '../../support/matching';
import { LONGEST_NICKNAME } from '../longestNickname';

const SENDERS = [
  { nickname: LONGEST_NICKNAME, selfKeywords: ['vegetable_gardening', 'computers'] },
  { nickname: '한결', neighborhood: '홍은1동', selfKeywords: ['travel', 'guitar'] },
  { nickname: '솔바람', neighborhood: '녹번동', selfKeywords: ['hiking', 'baduk'] },
];

const openSegment = (page, name) => page.getByRole('tab', { name }).click();

export default {
  lists: async ({ createMember, createApiClient, runScenario, openApp, capture }) => {
    const member = await createMember();
    for (const options of SENDERS) {
      const sender = await createMember({ gender: 'male', idealKeywords: [], ...options });
      await sendLike(createApiClient, sender, member);
    }
    await sendLike(createApiClient, member, await createMember({ nickname: '봄날' }));
    await createMatch(createApiClient, member, await createMember({ nickname: '들꽃지기' }));
    const partner = await createMember({ nickname: '느티나무', gender: 'male' });
    const { channelId } = await createMatch(createApiClient, member, partner);
    const lines = [[partner.id, '목소리가 참 편안하시네요. 북한산 자주 가세요?']];
    await runScenario('chats.send_messages', { channelId, lines, hoursAgo: 2 });
    const page = await openApp({ member, route: 'Hearts' });
    await page.getByText('Nokbeon-dong').last().waitFor();
    await capture(page, 'received');
    await openSegment(page, 'Sent');
    await page.getByText('봄날').waitFor();
    await capture(page, 'sent');
    await openSegment(page, 'Matches');
    await page.getByText('Say hello first').waitFor();
    await capture(page, 'matches');
    await goOffline(page);
    await capture(page, 'offline');
  },
  empty: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(), route: 'Hearts' });
    for (const segment of ['Received', 'Sent', 'Matches']) {
      await openSegment(page, segment);
      await page.getByRole('button', { name: 'Meet people' }).waitFor();
      await capture(page, segment.toLowerCase());
    }
  },
  loading: async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => holdRequests(page, '/likes/received');
    const page = await openApp({ member: await createMember(), route: 'Hearts', beforeLoad });
    await page.getByRole('tab', { name: 'Received' }).waitFor();
    await capture(page);
  },
  error: async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => failRequests(page, '/likes/received');
    const page = await openApp({ member: await createMember(), route: 'Hearts', beforeLoad });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page);
  },
};
