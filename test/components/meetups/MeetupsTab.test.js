import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MeetupsTab } from '../../../src/components/meetups/MeetupsTab';
import { buildPage, createFakeReminders, renderScreen, seedApi, stubApi } from '../../support';
import { buildClub, buildMeetup, getIsoTimeInDays } from '../../support/clubBuilders';

function stubSchedule(meetups, past = []) {
  const upcoming = seedApi({ meetups }).meetups;
  stubApi({
    'GET /clubs/club-1/meetups': ({ params }) => buildPage({ upcoming, past }[params.period]),
  });
}

const renderTab = (options) => renderScreen(<MeetupsTab club={buildClub()} />, options);
const findAttendButton = () => screen.findByRole('button', { name: 'Attend' });

test('past meetups follow the upcoming ones under their own heading', async () => {
  const past = buildMeetup({ id: 'past', title: 'Lunch', startsAt: getIsoTimeInDays(-1) });
  stubSchedule([buildMeetup({ title: 'Walk' })], [past]);
  await renderTab();

  const texts = await screen.findAllByText(/^(Walk|Past meetups|Lunch)$/);

  expect(texts).toHaveLength(3);
  ['Walk', 'Past meetups', 'Lunch'].forEach((expected, index) =>
    expect(texts[index]).toHaveTextContent(expected),
  );
});

test('losing the last seat explains why and disables Attend', async () => {
  stubSchedule([buildMeetup()]);
  await renderTab();
  const button = await findAttendButton();
  stubSchedule([buildMeetup({ state: 'full' })]);

  fireEvent.press(button);

  expect(await screen.findByText('The last seat was just taken.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Attend' })).toBeDisabled());
});

test('attending asks for the notification permission', async () => {
  const reminders = createFakeReminders({ isGranted: false });
  stubSchedule([buildMeetup()]);
  await renderTab({ adapters: { reminders } });

  fireEvent.press(await findAttendButton());

  await waitFor(() => expect(reminders.requestPermission).toHaveBeenCalledTimes(1));
});

test('Attend is disabled offline', async () => {
  stubSchedule([buildMeetup()]);
  await renderTab();
  await findAttendButton();

  act(() => onlineManager.setOnline(false));

  expect(await findAttendButton()).toBeDisabled();
});
