import {
  failRequests,
  goOffline,
  holdRequests,
  navigateTo,
  pressButton,
  withPreviewFlags,
} from '../../support';

const LONGEST_NAME = '북한산과불광천을사랑하는은평구이웃들의느린걸음산책모임입니다';

async function openDemo({ createMember, runScenario, openApp }, nickname) {
  const member = await createMember({
    nickname,
    selfKeywords: ['hiking', 'photography', 'guitar'],
  });
  const ids = await runScenario('clubs.create_demo_clubs');
  return { ids, page: await openApp({ member, route: 'Clubs' }) };
}

async function openClub(page, clubId) {
  await navigateTo(page, 'Clubs');
  await navigateTo(page, 'ClubDetail', { clubId });
  await page.getByText(/^Since/).waitFor();
}

async function captureDialog({ page, capture }, suffix, closeLabel = 'Cancel') {
  await page.getByRole('button', { name: closeLabel, exact: true }).waitFor();
  await capture(page, suffix);
  await pressButton(page, closeLabel);
}

async function chooseFromMenu(page, label) {
  await pressButton(page, 'More');
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).waitFor({ state: 'hidden' });
}

export default {
  list: async ({ capture, ...fixtures }) => {
    const { page } = await openDemo(fixtures, '은하수');
    await page.getByText(/Your next meetup/).waitFor();
    await page.getByText('북한산 느린 걸음').waitFor();
    await capture(page);
    await page.getByRole('button', { name: /^Distance/ }).click();
    await captureDialog({ page, capture }, 'radius', 'Close');
    await page.getByRole('radio', { name: 'Hobbies' }).click();
    await page.getByText('통기타 사랑방').waitFor();
    await capture(page, 'category');
    await page.getByRole('radio', { name: /^My clubs/ }).click();
    await page.getByText('진관동 텃밭 이웃').waitFor();
    await capture(page, 'joined');
    await page.getByRole('radio', { name: 'All' }).click();
    await page.getByLabel('Search').fill('스키');
    await page.getByText('No clubs match').waitFor();
    await capture(page, 'no-match');
    await pressButton(page, 'Clear');
    await page.getByText('북한산 느린 걸음').waitFor();
    await goOffline(page);
    await capture(page, 'offline');
  },

  empty: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(), route: 'Clubs' });
    await page.getByText('No clubs nearby yet').waitFor();
    await capture(page);
    await page.getByRole('radio', { name: 'My clubs' }).click();
    await page.getByText("You haven't joined a club yet").waitFor();
    await capture(page, 'joined');
    const release = await holdRequests(page, '/clubs');
    await page.getByRole('radio', { name: 'Hiking' }).click();
    await capture(page, 'loading');
    await release();
    await failRequests(page, '/clubs');
    await page.getByRole('radio', { name: 'Exercise' }).click();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page, 'error');
  },

  info: async ({ capture, ...fixtures }) => {
    const { page, ids } = await openDemo(fixtures, '은하수');
    await openClub(page, ids['통기타 사랑방']);
    await capture(page, 'non-member');
    await openClub(page, ids['커피 향 도란도란']);
    await pressButton(page, 'Join');
    await captureDialog({ page, capture }, 'full', 'OK');
    await openClub(page, ids['북한산 느린 걸음']);
    await capture(page, 'member');
    await page.getByText('View map').scrollIntoViewIfNeeded();
    await capture(page, 'place');
    await page.getByText('View map').click();
    await capture(page, 'map');
    await pressButton(page, 'Close');
    await chooseFromMenu(page, 'Leave club');
    await captureDialog({ page, capture }, 'leave');
    await pressButton(page, 'See all members');
    await page.getByText('솔바람').waitFor();
    await capture(page, 'members');
  },

  host: async ({ capture, ...fixtures }) => {
    const { page, ids } = await openDemo(fixtures, '수선화');
    await openClub(page, ids['북한산 느린 걸음']);
    await pressButton(page, 'More');
    await captureDialog({ page, capture }, 'menu', 'Close');
    await chooseFromMenu(page, 'Leave club');
    await page.getByText('Pass on the host role first').waitFor();
    await capture(page, 'leave');
    await pressButton(page, 'Choose a new host');
    await page.getByRole('tab', { name: 'Removed' }).click();
    await page.getByText('Nobody has been removed').waitFor();
    await capture(page, 'no-removals');
    await pressButton(page, 'See all members');
    await page.getByText('솔바람').waitFor();
    await capture(page, 'roster');
    await pressButton(page, '솔바람');
    await capture(page, 'member-menu');
    await pressButton(page, 'Make host');
    await captureDialog({ page, capture }, 'hand-over');
    await pressButton(page, '청산');
    await pressButton(page, 'Remove from club');
    await page.getByText('Remove 청산?').waitFor();
    await capture(page, 'remove');
    await pressButton(page, 'Remove from club');
    await page.getByRole('tab', { name: 'Removed' }).click();
    await page.getByRole('button', { name: 'Allow back' }).waitFor();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page, 'removals');
  },

  limits: async ({ createMember, createApiClient, runScenario, openApp, capture }) => {
    const host = await createMember({ nickname: '가나다라마바사아자차카타' });
    const member = await createMember();
    const fields = { hostId: host.id, memberIds: [member.id], name: LONGEST_NAME };
    const club = await runScenario('clubs.create_club', fields);
    await createApiClient(host).delete(`/clubs/${club.id}/members/${member.id}`);
    const beforeLoad = withPreviewFlags({ isMapUnavailable: true });
    const page = await openApp({ member, route: 'Clubs', beforeLoad });
    await page.getByText(LONGEST_NAME).waitFor();
    await capture(page, 'longest-name');
    await openClub(page, club.id);
    await page.getByText('Bulgwang 1-dong', { exact: true }).scrollIntoViewIfNeeded();
    await capture(page, 'removed-without-map');

    await runScenario('clubs.hide_club', { clubId: club.id });
    const hostPage = await openApp({ member: host, route: 'Clubs' });
    await openClub(hostPage, club.id);
    await capture(hostPage, 'hidden');
    await chooseFromMenu(hostPage, 'Close club');
    await captureDialog({ page: hostPage, capture }, 'close');
  },

  unavailable: async ({ createMember, openApp, capture }) => {
    const params = { clubId: crypto.randomUUID() };
    const page = await openApp({ member: await createMember(), route: 'Clubs' });
    const release = await holdRequests(page, `/clubs/${params.clubId}`);
    await navigateTo(page, 'ClubDetail', params);
    await capture(page, 'loading');
    await release();
    await page.getByText('This is no longer available.').waitFor();
    await capture(page);
  },

  editor: async ({ createMember, openApp, capture }) => {
    const page = await openApp({ member: await createMember(), route: 'ClubEditor' });
    await page.getByLabel('Club name').waitFor();
    await capture(page);
    await pressButton(page, 'Create club');
    await page.getByText('Please choose a category.').waitFor();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page, 'invalid');
    await page.getByLabel('Club name').fill('북한산 느린 걸음');
    await page.getByRole('radio', { name: 'Hiking' }).click();
    await page.getByLabel('Description').fill('토요일 아침마다 둘레길을 천천히 걸어요.');
    await page.getByLabel('Member limit').focus();
    await failRequests(page, '/clubs', { status: 409, code: 'club_limit_reached' });
    await pressButton(page, 'Create club');
    await page.getByText(/up to 20 clubs/).waitFor();
    await capture(page, 'refused');
  },
};
