import { expect, navigateTo, pressButton, test } from './support';
import { choosePhotos, listPhotoFiles } from './support/photos';
import { chooseMenuAction, submitReport } from './support/safety';

const JAMSIL_CODE = '1171065000';

async function openClub(openApp, member, clubName) {
  const page = await openApp({ member, route: 'Clubs' });
  await page.getByRole('button', { name: clubName }).click();
  return page;
}

test('acceptance 8: a third member cannot join a club with limit 2', async ({
  createMember,
  openApp,
}) => {
  const hostPage = await openApp({ member: await createMember(), route: 'Clubs' });
  await pressButton(hostPage, 'Create a club');
  await hostPage.getByLabel('Club name').fill('둘이서 산책');
  await hostPage.getByRole('radio', { name: 'Hiking' }).click();
  await hostPage.getByLabel('Member limit').fill('2');
  await pressButton(hostPage, 'Create club');
  await expect(hostPage.getByText('Members 1 / 2')).toBeVisible();

  const secondPage = await openClub(openApp, await createMember(), '둘이서 산책');
  await pressButton(secondPage, 'Join');
  await expect(secondPage.getByRole('tab', { name: 'Board' })).toBeVisible();

  const thirdPage = await openClub(openApp, await createMember(), '둘이서 산책');
  await pressButton(thirdPage, 'Join');

  await expect(thirdPage.getByText('Club full')).toBeVisible();
  await pressButton(thirdPage, 'OK');
  await expect(thirdPage.getByText('Members 2 / 2')).toBeVisible();
  await expect(thirdPage.getByRole('tab', { name: 'Board' })).toBeHidden();
});

test.describe('the club list', () => {
  let page;

  test.beforeEach(async ({ createMember, runScenario, openApp }) => {
    const { id: hostId } = await createMember();
    await runScenario('clubs.create_club', { hostId, name: '은평산악회' });
    await runScenario('clubs.create_club', { hostId, name: '통기타 사랑방', category: 'hobby' });
    await runScenario('clubs.create_club', {
      hostId,
      name: '잠실 걷기',
      neighborhoodCode: JAMSIL_CODE,
    });
    page = await openApp({ member: await createMember(), route: 'Clubs' });
    await page.getByText('은평산악회').waitFor();
  });

  test("marks a club that fits one of the member's keywords", async () => {
    await expect(page.getByRole('button', { name: '은평산악회' })).toContainText(
      'You like: Hiking',
    );
  });

  test('finds a name regardless of spacing', async () => {
    await page.getByLabel('Search').fill('산 악회');

    await expect(page.getByText('통기타 사랑방')).toBeHidden();
    await expect(page.getByText('은평산악회')).toBeVisible();
  });

  test('shows a distant club only within a wider radius', async () => {
    await expect(page.getByText('잠실 걷기')).toBeHidden();
    await page.getByLabel('Search').fill('잠실');

    await pressButton(page, 'Look farther');

    await expect(page.getByText('잠실 걷기')).toBeVisible();
  });

  test('filters by category once the search is cleared', async () => {
    await page.getByLabel('Search').fill('잠실');
    await pressButton(page, 'Clear');

    await page.getByRole('radio', { name: 'Hobbies' }).click();

    await expect(page.getByText('통기타 사랑방')).toBeVisible();
    await expect(page.getByText('은평산악회')).toBeHidden();
  });
});

test('the host renames a club and gives it a cover', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const host = await createMember();
  const { id: clubId } = await runScenario('clubs.create_club', { hostId: host.id });
  const page = await openApp({ member: host, route: 'Clubs' });
  await navigateTo(page, 'ClubEditor', { clubId });

  await page.getByLabel('Club name').fill('대나무 숲 걷기');
  await choosePhotos(page, 'Choose a photo', listPhotoFiles(1));
  await expect(page.getByRole('button', { name: 'Use the default' })).toBeVisible();
  await pressButton(page, 'Save');

  const card = page.getByRole('button', { name: '대나무 숲 걷기' });
  await expect(card.locator('img[src*="/media/"]')).toBeVisible();
});

test('a removed member rejoins only after the host allows it', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const [host, member] = [await createMember(), await createMember({ nickname: '청산' })];
  const club = await runScenario('clubs.create_club', { hostId: host.id, memberIds: [member.id] });
  const params = { clubId: club.id };
  const memberPage = await openApp({ member, route: 'ClubDetail', params });
  await expect(memberPage.getByRole('tab', { name: 'Board' })).toBeVisible();
  const hostPage = await openApp({ member: host, route: 'ClubMembers', params });

  await pressButton(hostPage, '청산');
  await pressButton(hostPage, 'Remove from club');
  await expect(hostPage.getByText('Remove 청산?')).toBeVisible();
  await pressButton(hostPage, 'Remove from club');
  await expect(memberPage.getByText('You can rejoin when the host allows it.')).toBeVisible();

  await hostPage.getByRole('tab', { name: 'Removed' }).click();
  await pressButton(hostPage, 'Allow back');
  await hostPage.getByRole('dialog').getByRole('button', { name: 'Allow back' }).click();
  await expect(hostPage.getByText('Nobody has been removed')).toBeVisible();

  const returningPage = await openClub(openApp, member, club.name);
  await pressButton(returningPage, 'Join');
  await expect(returningPage.getByText('Members 2 / 30')).toBeVisible();
});

test('the host hands over the role and then leaves', async ({
  createMember,
  runScenario,
  openApp,
}) => {
  const [host, member] = [await createMember(), await createMember({ nickname: '청산' })];
  const club = await runScenario('clubs.create_club', { hostId: host.id, memberIds: [member.id] });
  const page = await openApp({ member: host, route: 'ClubDetail', params: { clubId: club.id } });

  await pressButton(page, 'More');
  await pressButton(page, 'Leave club');
  await pressButton(page, 'Choose a new host');
  await pressButton(page, '청산');
  await pressButton(page, 'Make host');
  await expect(page.getByText('Make 청산 the host?')).toBeVisible();
  await pressButton(page, 'Make host');
  await expect(page.getByRole('button', { name: '청산 · Host' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'More');
  await pressButton(page, 'Leave club');
  await expect(page.getByText('Leave this club?')).toBeVisible();
  await pressButton(page, 'Leave club');

  await page.getByRole('radio', { name: 'My clubs' }).click();
  await expect(page.getByText("You haven't joined a club yet")).toBeVisible();
});

test.describe('a non-member reports a club', () => {
  async function reportClub({ createMember, runScenario, openApp }) {
    const host = await createMember();
    const club = await runScenario('clubs.create_club', { hostId: host.id });
    const page = await openClub(openApp, await createMember(), club.name);
    await chooseMenuAction(page, 'Report club');
    await submitReport(page, 'Advertising or selling');
    return { page, host };
  }

  test('the report is filed against its host', async ({ createMember, runScenario, openApp }) => {
    const { host } = await reportClub({ createMember, runScenario, openApp });

    expect(await runScenario('safety.count_open_reports', { userId: host.id })).toBe(1);
  });

  test('blocking the host returns to a list without the club', async ({
    createMember,
    runScenario,
    openApp,
  }) => {
    const { page } = await reportClub({ createMember, runScenario, openApp });

    await pressButton(page, 'Block');

    await expect(page.getByText('No clubs nearby yet')).toBeVisible();
  });
});
