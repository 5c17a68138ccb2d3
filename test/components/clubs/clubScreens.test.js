import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { removeMemberFromClubs } from '../../../src/api/clubs';
import { ClubDetailScreen } from '../../../src/components/clubs/ClubDetailScreen';
import { ClubEditorScreen } from '../../../src/components/clubs/ClubEditorScreen';
import { ClubsScreen } from '../../../src/components/clubs/ClubsScreen';
import { ApiRefusal, buildPage, renderScreen, seedApi, stubApi } from '../../support';
import { buildClub, buildClubSummary } from '../../support/clubBuilders';

async function renderDetail(club, { tab, adapters } = {}) {
  const state = seedApi({ clubs: [club] });
  const view = await renderScreen(ClubDetailScreen, { params: { clubId: club.id, tab }, adapters });
  await screen.findByText('Since January 2026');
  return { ...view, state };
}

describe('ClubsScreen', () => {
  test('"My clubs" marks only the club with new posts', async () => {
    const clubs = ['club-1', 'club-2'].map((id) =>
      buildClubSummary({ id, name: id, role: 'member' }),
    );
    stubApi({
      'GET /clubs': buildPage([]),
      'GET /me/clubs': clubs,
      'GET /boards/unread': { clubIds: ['club-2'] },
    });
    await renderScreen(ClubsScreen);

    fireEvent.press(await screen.findByRole('radio', { name: 'My clubs · New' }));

    expect(await screen.findByRole('button', { name: /club-2/ })).toHaveTextContent(/New posts/);
    expect(screen.getByRole('button', { name: /club-1/ })).not.toHaveTextContent(/New posts/);
  });

  test('a syllable that is being composed is not searched for', async () => {
    const requests = stubApi({ 'GET /clubs': buildPage([]) });
    await renderScreen(ClubsScreen);

    fireEvent.changeText(screen.getByLabelText('Search'), '산악ㅎ');

    await screen.findByText('No clubs match');
    expect(requests.at(-1).params).toMatchObject({ search: '산악', radiusKm: 10 });
  });
});

describe('ClubDetailScreen', () => {
  test('a non-member gets Info even from a link to the board', async () => {
    await renderDetail(buildClub(), { tab: 'board' });

    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });

  test('a member gets five tabs', async () => {
    await renderDetail(buildClub({ role: 'member' }));

    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });

  test('joining opens the tabs', async () => {
    await renderDetail(buildClub());

    fireEvent.press(screen.getByRole('button', { name: 'Join' }));

    expect(await screen.findAllByRole('tab')).toHaveLength(5);
  });

  test('a club that has just filled refuses with "Club full"', async () => {
    const { state } = await renderDetail(buildClub({ memberCount: 2, memberLimit: 3 }));
    state.clubs[0].memberCount = 3;

    fireEvent.press(screen.getByRole('button', { name: 'Join' }));

    expect(await screen.findByText(/You can join when a seat opens/)).toBeOnTheScreen();
    expect(screen.getAllByText('Club full')).not.toHaveLength(0);
  });

  test('a join past 20 clubs is explained', async () => {
    await renderDetail(buildClub());
    const refusal = new ApiRefusal(409, 'club_limit_reached');
    stubApi({ 'POST /clubs/club-1/join': () => Promise.reject(refusal) });

    fireEvent.press(screen.getByRole('button', { name: 'Join' }));

    expect(await screen.findByText(/up to 20 clubs/)).toBeOnTheScreen();
  });

  test('without maps, a place card names the neighborhood', async () => {
    await renderDetail(buildClub(), { adapters: { PlaceMap: null } });

    expect(screen.getByText('Bulgwang 1-dong')).toBeOnTheScreen();
    expect(screen.queryByText('View map')).toBeNull();
  });

  test('a blocked host disappears without a request', async () => {
    const { queryClient } = await renderDetail(buildClub());
    expect(screen.getByText('솔바람 · Host')).toBeOnTheScreen();

    act(() => removeMemberFromClubs(queryClient, 'member-1'));

    await waitFor(() => expect(screen.queryByText('솔바람 · Host')).not.toBeOnTheScreen());
  });
});

describe('ClubEditorScreen', () => {
  test('a new club needs a name and a category', async () => {
    await renderScreen(ClubEditorScreen);

    fireEvent.press(screen.getByText('Create club'));

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Please choose a category.')).toBeOnTheScreen();
  });

  test('the limit cannot drop below the member count', async () => {
    stubApi({ 'GET /clubs/club-1': buildClub({ role: 'host', memberCount: 8 }) });
    await renderScreen(ClubEditorScreen, { params: { clubId: 'club-1' } });
    fireEvent.changeText(await screen.findByLabelText('Member limit'), '7');

    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Enter a number from 8 to 300.')).toBeOnTheScreen();
  });
});
