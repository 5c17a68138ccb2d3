import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MeetupEditorScreen } from '../../../src/components/meetups/MeetupEditorScreen';
import { buildEmptyRoutes, listBodies, renderScreen, stubApi } from '../../support';
import { buildClub, buildMeetup, getIsoTimeInDays } from '../../support/clubBuilders';

const CREATE_ROUTE = 'POST /clubs/club-1/meetups';

/** Renders the editor of an ordinary member on a phone without maps. */
async function renderEditor(params) {
  const requests = stubApi({
    'GET /clubs/club-1': buildClub({ role: 'member' }),
    [CREATE_ROUTE]: buildMeetup(),
  });
  const { adapters } = await renderScreen(MeetupEditorScreen, {
    params: { clubId: 'club-1', ...params },
    adapters: { PlaceMap: null },
    routes: buildEmptyRoutes('MeetupDetail'),
  });
  await screen.findByLabelText('Title');

  function fillForm(startsAt) {
    fireEvent.changeText(screen.getByLabelText('Title'), '칼국수 점심');
    fireEvent.changeText(screen.getByLabelText('Place'), '연서시장');
    fireEvent.press(screen.getByRole('button', { name: /^Date and time/ }));
    act(() => adapters.DateTimeDialog.mock.lastCall[0].onConfirm(new Date(startsAt)));
  }

  return { fillForm, listCreations: () => listBodies(requests, CREATE_ROUTE) };
}

const submitForm = (label = 'Create meetup') => fireEvent.press(screen.getByText(label));

test('a member cannot choose a regular meetup', async () => {
  await renderEditor();

  expect(screen.getByRole('radio', { name: 'Regular' })).toBeDisabled();
});

test.each([
  ['', 0],
  [' 10,000원 ', 10_000],
])('without a map, the cost "%s" is saved as %d with no pin', async (text, costKrw) => {
  const { fillForm, listCreations } = await renderEditor();
  const startsAt = getIsoTimeInDays(2);
  fillForm(startsAt);
  fireEvent.changeText(screen.getByLabelText('Cost (KRW)'), text);

  submitForm();

  await screen.findByText('Your meetup is posted.');
  expect(listCreations()).toMatchObject([{ kind: 'impromptu', startsAt, costKrw, lat: null }]);
});

test('a start in the past is refused beside its field', async () => {
  const { fillForm, listCreations } = await renderEditor();
  fillForm(getIsoTimeInDays(-0.1));

  submitForm();

  expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
  expect(listCreations()).toEqual([]);
});

test('a retry after a lost connection sends the same id', async () => {
  const { fillForm, listCreations } = await renderEditor();
  stubApi({ [CREATE_ROUTE]: () => Promise.reject(new Error('Network Error')) });
  fillForm(getIsoTimeInDays(2));
  submitForm();
  await screen.findByText('No connection');

  submitForm();

  await waitFor(() => expect(listCreations()).toHaveLength(2));
  expect(listCreations()[1]).toEqual(listCreations()[0]);
});

test('capacity cannot drop below the attendance', async () => {
  stubApi({ 'GET /meetups/meetup-1': buildMeetup({ attendeeCount: 5 }) });
  await renderEditor({ meetupId: 'meetup-1' });
  fireEvent.changeText(screen.getByLabelText('Capacity'), '4');

  submitForm('Save');

  expect(await screen.findByText('Enter a number from 5 to 300.')).toBeOnTheScreen();
});
