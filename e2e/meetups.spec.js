import { expect, pressButton, signOut, test as base } from './support';
import { chooseStart, getFutureDate } from './support/meetups';

const test = base.extend({
  /** A club with a host and two members. */
  club: async ({ createMember, runScenario }, provide) => {
    const [host, first, second] = [
      await createMember(),
      await createMember(),
      await createMember(),
    ];
    const memberIds = [first.id, second.id];
    const { id } = await runScenario('clubs.create_club', { hostId: host.id, memberIds });
    const meetupsTab = { route: 'ClubDetail', params: { clubId: id, tab: 'meetups' } };
    await provide({ id, host, first, second, meetupsTab });
  },
});

function getReminderTimes(page) {
  return page.evaluate(() => window.doranPreview.reminders.map(({ date }) => date.toISOString()));
}

async function fillEditor(page, start) {
  await pressButton(page, 'New meetup');
  await page.getByLabel('Title').fill('칼국수 점심');
  await chooseStart(page, start);
  await page.getByLabel('Place').fill('연서시장 입구');
}

test('acceptance 9: a meetup with capacity 1 is full after one member attends', async ({
  club,
  openApp,
}) => {
  const hostPage = await openApp({ member: club.host, ...club.meetupsTab });
  await fillEditor(hostPage, { date: getFutureDate(5), time: '12:00' });
  await hostPage.getByLabel('Capacity').fill('1');
  await pressButton(hostPage, 'Create meetup');
  await expect(hostPage.getByText('Be the first to attend.')).toBeVisible();

  const firstPage = await openApp({ member: club.first, ...club.meetupsTab });
  await pressButton(firstPage, 'Attend');
  await expect(firstPage.getByText("You're going")).toBeVisible();

  const secondPage = await openApp({ member: club.second, ...club.meetupsTab });
  await expect(secondPage.getByText('Full', { exact: true })).toBeVisible();
  await expect(secondPage.getByText('1 / 1')).toBeVisible();
  await expect(secondPage.getByRole('button', { name: 'Attend', exact: true })).toBeDisabled();
});

test('00:30 KST survives a second save on a phone in Los Angeles', async ({
  club,
  openApp,
  createApiClient,
}) => {
  const date = getFutureDate(5);
  const timezoneId = 'America/Los_Angeles';
  const page = await openApp({ member: club.host, timezoneId, ...club.meetupsTab });
  await fillEditor(page, { date, time: '00:30' });
  await pressButton(page, 'Create meetup');

  await pressButton(page, 'Edit meetup');
  await page.getByRole('button', { name: /^Date and time/ }).click();
  await pressButton(page, 'Use this time');
  await pressButton(page, 'Save');

  await expect(page.getByText(/^12:30\sAM · In\s\d\sdays/)).toBeVisible();
  const { results } = await createApiClient(club.host).get(`/clubs/${club.id}/meetups`);
  expect(results.map(({ startsAt }) => startsAt)).toEqual([`${date}T00:30:00+09:00`]);
});

test('one tap on the map places the pin', async ({ club, openApp, createApiClient }) => {
  const page = await openApp({ member: club.first, ...club.meetupsTab });
  await fillEditor(page, { date: getFutureDate(5), time: '12:00' });

  await pressButton(page, 'Pin it on the map');
  await page.getByTestId('interactive-map').click({ position: { x: 40, y: 120 } });
  await pressButton(page, 'Use this spot');
  await pressButton(page, 'Create meetup');

  await expect(page.getByText('View map')).toBeVisible();
  const api = createApiClient(club.first);
  const { lat, lng } = await api.get(`/clubs/${club.id}`);
  const [meetup] = (await api.get(`/clubs/${club.id}/meetups`)).results;
  expect(meetup.lat).toBeGreaterThan(lat);
  expect(meetup.lng).toBeLessThan(lng);
});

test('reminders follow attendance, a new time and a cancellation', async ({
  club,
  runScenario,
  openApp,
  createApiClient,
}) => {
  const meetup = await runScenario('clubs.create_meetup', { clubId: club.id });
  const hostApi = createApiClient(club.host);
  const page = await openApp({ member: club.first, ...club.meetupsTab });

  await pressButton(page, 'Attend');
  await expect.poll(() => getReminderTimes(page)).toHaveLength(2);

  await hostApi.patch(`/meetups/${meetup.id}`, { startsAt: `${getFutureDate(9)}T15:00:00+09:00` });
  await expect
    .poll(() => getReminderTimes(page))
    .toEqual([`${getFutureDate(8)}T10:00:00.000Z`, `${getFutureDate(9)}T05:00:00.000Z`]);

  await hostApi.post(`/meetups/${meetup.id}/cancel`);
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test('a member who asked for a seat can take the one that opens', async ({
  club,
  runScenario,
  openApp,
  createApiClient,
}) => {
  const fields = { clubId: club.id, capacity: 1, attendeeIds: [club.first.id] };
  const meetup = await runScenario('clubs.create_meetup', fields);
  const page = await openApp({ member: club.second, ...club.meetupsTab });
  await pressButton(page, 'Tell me if a seat opens');
  await expect(page.getByRole('button', { name: 'Stop seat alerts' })).toBeVisible();

  await createApiClient(club.first).delete(`/meetups/${meetup.id}/attend`);
  await pressButton(page, 'Attend');

  await expect(page.getByText("You're going")).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Clubs' }).click();
  await expect(page.getByRole('button', { name: /Your next meetup/ })).toContainText(meetup.title);
});

test('the host schedules the next regular meetup two weeks on', async ({
  club,
  runScenario,
  openApp,
  createApiClient,
}) => {
  const meetup = await runScenario('clubs.create_meetup', { clubId: club.id, daysAhead: -2 });
  const params = { meetupId: meetup.id };
  const page = await openApp({ member: club.host, route: 'MeetupDetail', params });

  await pressButton(page, 'Schedule the next one');
  await page.getByRole('button', { name: /^2 weeks/ }).click();
  await pressButton(page, 'Create meetup');

  await expect(page.getByText('Be the first to attend.')).toBeVisible();
  const [next] = (await createApiClient(club.host).get(`/clubs/${club.id}/meetups`)).results;
  expect(next).toMatchObject({ kind: 'regular', title: meetup.title, costKrw: 5000 });
  expect(Date.parse(next.startsAt) - Date.parse(meetup.startsAt)).toBe(14 * 86_400_000);
});

test('signing out clears the reminders', async ({ club, runScenario, openApp }) => {
  await runScenario('clubs.create_meetup', { clubId: club.id, attendeeIds: [club.first.id] });
  const page = await openApp({ member: club.first, route: 'Clubs' });
  await expect.poll(() => getReminderTimes(page)).toHaveLength(2);

  await page.getByRole('tab', { name: 'My' }).click();
  await signOut(page);

  await expect(page.getByRole('button', { name: 'Start with KakaoTalk' })).toBeVisible();
  expect(await getReminderTimes(page)).toEqual([]);
});
