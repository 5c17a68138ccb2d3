import { failRequests, goOffline, holdRequests, pressButton, signInWithKakao } from '../../support';
import { chooseMenuAction } from '../../support/safety';
import { LONGEST_NICKNAME } from '../longestNickname';

async function openOtherProfile({ createMember, openApp }) {
  const other = await createMember({ nickname: LONGEST_NICKNAME, gender: 'male' });
  const params = { userId: other.id };
  return openApp({ member: await createMember(), route: 'ProfileDetail', params });
}

export default {
  report: async ({ createMember, openApp, capture }) => {
    const page = await openOtherProfile({ createMember, openApp });
    await chooseMenuAction(page, 'Report');
    await page.getByRole('radio', { name: 'Asking for money' }).waitFor();
    await capture(page, 'reasons');
    await page.getByRole('radio', { name: 'Asking for money' }).click();
    await capture(page, 'details');
    const restoreRequests = await failRequests(page, '/reports');
    await pressButton(page, 'Submit');
    await page.getByRole('alert').waitFor();
    await capture(page, 'error');
    await restoreRequests();
    await pressButton(page, 'Submit');
    await page.getByText('Report received').waitFor();
    await capture(page, 'sent');
  },
  block: async ({ createMember, openApp, capture }) => {
    const page = await openOtherProfile({ createMember, openApp });
    await chooseMenuAction(page, 'Block');
    await page.getByText("They won't be told.").waitFor();
    await capture(page);
  },
  blocked: async ({ createMember, createApiClient, openApp, capture }) => {
    const member = await createMember();
    for (const nickname of [LONGEST_NICKNAME, '청산']) {
      const { id } = await createMember({ nickname, gender: 'male' });
      await createApiClient(member).post('/blocks', { userId: id });
    }
    const page = await openApp({ member, route: 'BlockedMembers' });
    await page.getByRole('button', { name: 'Unblock 청산' }).waitFor();
    await capture(page);
    await pressButton(page, 'Unblock 청산');
    await page.getByText('Unblock 청산?').waitFor();
    await capture(page, 'unblock');
    await pressButton(page, 'Cancel');
    await goOffline(page);
    await capture(page, 'offline');
  },
  'blocked-empty': async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(), route: 'BlockedMembers' });
    await page.getByText("You haven't blocked anyone").waitFor();
    await capture(page);
  },
  'blocked-loading': async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => holdRequests(page, '/blocks');
    await capture(
      await openApp({ member: await createMember(), route: 'BlockedMembers', beforeLoad }),
    );
  },
  'blocked-error': async ({ createMember, openApp, capture }) => {
    const beforeLoad = (page) => failRequests(page, '/blocks');
    const page = await openApp({
      member: await createMember(),
      route: 'BlockedMembers',
      beforeLoad,
    });
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page);
  },
  guide: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(), route: 'SafetyGuide' });
    await page.getByText('Never send money').waitFor();
    await capture(page);
    await page.getByRole('button', { name: 'Send an email' }).scrollIntoViewIfNeeded();
    await capture(page, 'helplines');
  },
  suspended: async ({ createMember, runScenario, openApp, capture }) => {
    const member = await createMember();
    await runScenario('safety.suspend_member', { userId: member.id });
    const page = await openApp();
    await signInWithKakao(page, { kakaoId: member.kakaoId, birthYear: 1962 });
    await page.getByRole('button', { name: 'Send an email' }).waitFor();
    await capture(page);
  },
};
