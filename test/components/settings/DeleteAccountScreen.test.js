import { screen, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from '../../../src/components/settings/DeleteAccountScreen';
import { useSession } from '../../../src/stores/session';
import { buildMe, pressButton, refuseWith, renderScreen, seedApi, stubApi } from '../../support';

async function deleteAccount() {
  await renderScreen(DeleteAccountScreen);
  await pressButton('Delete my account');
  await pressButton('Yes, delete it');
}

test.each([
  ['active', 1],
  ['analyzing', 0],
  ['onboarding', 0],
])('the status %s shows %i consequences for matches', async (status, expectedCount) => {
  await renderScreen(DeleteAccountScreen, { me: buildMe({ status }) });

  expect(screen.queryAllByText('All your matches end')).toHaveLength(expectedCount);
});

test('a deletion ends the session', async () => {
  const state = seedApi();
  await deleteAccount();

  await waitFor(() => expect(useSession.getState().status).toBe('signedOut'));
  expect(state.isDeleted).toBe(true);
});

test('a failed deletion shows the error and keeps the session', async () => {
  stubApi({ 'DELETE /me': refuseWith(500, 'server_error') });
  await deleteAccount();

  expect(await screen.findByText(/Doran is having trouble/)).toBeOnTheScreen();
  expect(useSession.getState().status).toBe('signedIn');
});
