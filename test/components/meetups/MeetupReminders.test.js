import { act, waitFor } from '@testing-library/react-native';

import { ClubEventSync } from '../../../src/components/clubs/ClubEventSync';
import { MeetupReminders } from '../../../src/components/meetups/MeetupReminders';
import { emitEvent } from '../../../src/realtime/events';
import { clearSession } from '../../../src/stores/session';
import {
  buildEmptyRoutes,
  buildMe,
  buildPage,
  createFakeReminders,
  renderScreen,
  stubApi,
} from '../../support';
import { buildMeetup } from '../../support/clubBuilders';

async function renderReminders({ me, isGranted } = {}) {
  stubApi({ 'GET /me/meetups': buildPage([buildMeetup({ isAttending: true })]) });
  const reminders = createFakeReminders({ isGranted });
  const routes = buildEmptyRoutes('MeetupDetail');
  const services = (
    <>
      <ClubEventSync />
      <MeetupReminders />
    </>
  );
  const view = await renderScreen(services, { me, adapters: { reminders }, routes });
  await waitFor(() => expect(reminders.replaceAll).toHaveBeenCalled());
  return { ...view, reminders, getScheduled: () => reminders.replaceAll.mock.lastCall[0] };
}

test('an attended meetup gets its reminders', async () => {
  const { getScheduled } = await renderReminders();

  expect(getScheduled().map(({ title }) => title)).toEqual([
    'Tomorrow: 둘레길 걷기',
    'Starting soon: 둘레길 걷기',
  ]);
});

test.each([
  ['the meetup switch is off', { me: buildMe({ notifyMeetups: false }) }],
  ['the permission is denied', { isGranted: false }],
])('nothing is scheduled when %s', async (_name, options) => {
  const { getScheduled } = await renderReminders(options);

  expect(getScheduled()).toEqual([]);
});

test.each(['meetup.cancelled', 'club.left'])('%s removes the reminders', async (eventType) => {
  const { getScheduled } = await renderReminders();
  stubApi({ 'GET /me/meetups': buildPage([]) });

  act(() => emitEvent(eventType, {}));

  await waitFor(() => expect(getScheduled()).toEqual([]));
});

test('signing out removes the reminders', async () => {
  const { getScheduled } = await renderReminders();

  await act(clearSession);

  expect(getScheduled()).toEqual([]);
});

test('a tapped reminder opens its meetup', async () => {
  const { reminders, navigation } = await renderReminders();

  act(() => reminders.onPress.mock.lastCall[0]('meetup-1'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'MeetupDetail',
    params: { meetupId: 'meetup-1' },
  });
});
