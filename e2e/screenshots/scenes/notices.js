import { failRequests, goOffline, holdRequests } from '../../support';

const KINDS = ['report_dismissed', 'club_host', 'meetup_cancelled', 'comment', 'match', 'like'];
const REMOVED_CONTENT = ['profile', 'club', 'photo', 'comment', 'post', 'message'];

export default {
  list: async ({ createMember, runScenario, openApp, capture }) => {
    const member = await createMember();
    const actor = await createMember({ gender: 'male' });
    let releaseRequests;
    const beforeLoad = async (page) => (releaseRequests = await holdRequests(page, '/notices'));
    const page = await openApp({ member, route: 'Notices', beforeLoad });
    await capture(page, 'loading');
    releaseRequests();
    await page.getByText('No notices yet').waitFor();
    await capture(page, 'empty');
    await runScenario('chats.send_notices', {
      recipientId: member.id,
      actorId: actor.id,
      kinds: KINDS,
      title: '북한산 느린 걸음',
    });
    await page.getByTestId('toast').waitFor();
    await capture(page, 'banner');
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page);
    await goOffline(page);
    await capture(page, 'offline');
  },

  removals: async ({ createMember, runScenario, openApp, capture }) => {
    const member = await createMember();
    const page = await openApp({ member, route: 'Notices' });
    await page.getByText('No notices yet').waitFor();
    await runScenario('chats.send_notices', {
      recipientId: member.id,
      actorId: (await createMember()).id,
      kinds: REMOVED_CONTENT.map((content) => `${content}_removed`),
      title: '북한산 느린 걸음',
    });
    await page.getByTestId('toast').waitFor();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page);
    await page.getByText('We removed your photo and voice').scrollIntoViewIfNeeded();
    await capture(page, 'end');
  },

  error: async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => failRequests(page, '/notices');
    const page = await openApp({ member: await createMember(), route: 'Notices', beforeLoad });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page);
  },
};
