import {
  failRequests,
  goOffline,
  holdRequests,
  navigateTo,
  pressButton,
  scrollToTop,
  withPreviewFlags,
} from '../../support';
import { chooseStart, getFutureDate } from '../../support/meetups';

async function openDemo({ createMember, runScenario, openApp }, { nickname, beforeLoad }) {
  const member = await createMember({ nickname });
  const ids = await runScenario('clubs.create_demo_clubs');
  const params = { clubId: ids['북한산 느린 걸음'], tab: 'meetups' };
  const page = await openApp({ member, route: 'ClubDetail', params, beforeLoad });
  await page.getByText('둘레길 8구간 걷기').waitFor();
  return { ids, page };
}

async function openMeetup(page, meetupId) {
  await navigateTo(page, 'Clubs');
  await navigateTo(page, 'MeetupDetail', { meetupId });
  await page.getByText('Attendees').waitFor();
}

async function openEmptyClub({ createMember, runScenario, openApp }) {
  const member = await createMember();
  const { id: clubId } = await runScenario('clubs.create_club', { hostId: member.id });
  return { clubId, page: await openApp({ member, route: 'ClubDetail', params: { clubId } }) };
}

async function scrollList(page, distance) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

export default {
  list: async ({ capture, ...fixtures }) => {
    const { page } = await openDemo(fixtures, { nickname: '은하수' });
    await capture(page);
    await scrollList(page, 560);
    await page.getByText('족두리봉 해맞이').waitFor();
    await capture(page, 'attending-and-cancelled');
    await scrollList(page, 2000);
    await page.getByText('떡국 한 그릇').waitFor();
    await capture(page, 'past');
    await scrollList(page, -4000);
    await goOffline(page);
    await capture(page, 'offline');
  },

  empty: async ({ capture, ...fixtures }) => {
    const { page, clubId } = await openEmptyClub(fixtures);
    const path = `/clubs/${clubId}/meetups`;
    const restore = await failRequests(page, path);
    await page.getByRole('tab', { name: 'Meetups' }).click();
    await page.getByRole('button', { name: 'Try again' }).waitFor();
    await capture(page, 'error');
    await restore();
    const release = await holdRequests(page, path);
    await pressButton(page, 'Try again');
    await capture(page, 'loading');
    await release();
    await page.getByText('No meetups yet').waitFor();
    await capture(page);
    const longest = {
      title: '가나다라마바사아자차'.repeat(4),
      placeName: '가나다라마바'.repeat(10),
    };
    await fixtures.runScenario('clubs.create_meetup', {
      clubId,
      daysAhead: -3,
      costKrw: 10_000_000,
      capacity: 300,
      ...longest,
    });
    await page.getByRole('tab', { name: 'Info' }).click();
    await page.getByRole('tab', { name: 'Meetups' }).click();
    await page.getByText('Past meetups').waitFor();
    await capture(page, 'only-past');
    await page.getByText(longest.title).click();
    await page.getByText('Attendees').waitFor();
    await capture(page, 'longest-detail');
  },

  detail: async ({ capture, ...fixtures }) => {
    const { page, ids } = await openDemo(fixtures, { nickname: '은하수' });
    await openMeetup(page, ids['둘레길 8구간 걷기']);
    await capture(page, 'open');
    await scrollToTop(page.getByText('View map'));
    await capture(page, 'attendees');
    await openMeetup(page, ids['칼국수 점심']);
    await capture(page, 'full');
    await openMeetup(page, ids['족두리봉 해맞이']);
    await capture(page, 'cancelled');
    await openMeetup(page, ids['떡국 한 그릇']);
    await capture(page, 'past-without-pin');
    await openMeetup(page, ids['진관사 숲길 걷기']);
    await capture(page, 'attending');
    await pressButton(page, 'Cancel attendance');
    await capture(page, 'withdraw');
  },

  unavailable: async ({ createMember, openApp, capture }) => {
    const meetupId = crypto.randomUUID();
    const page = await openApp({ member: await createMember(), route: 'Clubs' });
    const releaseRequests = await holdRequests(page, `/meetups/${meetupId}`);
    await navigateTo(page, 'MeetupDetail', { meetupId });
    await capture(page, 'loading');
    await releaseRequests();
    await page.getByText('This is no longer available.').waitFor();
    await capture(page);
  },

  organizer: async ({ capture, ...fixtures }) => {
    const beforeLoad = withPreviewFlags({ areRemindersDenied: true, isMapUnavailable: true });
    const { page, ids } = await openDemo(fixtures, { nickname: '수선화', beforeLoad });
    await openMeetup(page, ids['진관사 숲길 걷기']);
    await scrollToTop(page.getByText('은평한옥마을 정류장').last());
    await capture(page, 'without-reminders-or-map');
    await pressButton(page, 'Cancel meetup');
    await capture(page, 'cancel');
    await pressButton(page, 'Keep it');
    await pressButton(page, 'Schedule the next one');
    await capture(page, 'repeat');
    await page.getByRole('button', { name: /^1 week/ }).click();
    await page.getByLabel('Title').waitFor();
    await capture(page, 'prefilled');
  },

  editor: async ({ capture, ...fixtures }) => {
    const { page, clubId } = await openEmptyClub(fixtures);
    await navigateTo(page, 'MeetupEditor', { clubId });
    await page.getByLabel('Title').waitFor();
    await capture(page);
    await pressButton(page, 'Create meetup');
    await page.getByTestId('toast').waitFor();
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
    await capture(page, 'invalid');
    await page.getByRole('button', { name: /^Date and time/ }).click();
    await capture(page, 'date');
    await pressButton(page, 'Close');
    await chooseStart(page, { date: getFutureDate(5), time: '09:30' });
    await page.getByLabel('Title').fill('둘레길 8구간 걷기');
    await page.getByLabel('Place').fill('불광역 2번 출구');
    await pressButton(page, 'Pin it on the map');
    await page.getByTestId('interactive-map').click({ position: { x: 150, y: 300 } });
    await capture(page, 'pin');
    await pressButton(page, 'Use this spot');
    await page.getByLabel('Cost (KRW)').fill('5000');
    await page.getByLabel('Capacity').focus();
    await capture(page, 'filled');
  },
};
