import { screen, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from '../../../src/components/settings/DeleteAccountScreen';
import { useSession } from '../../../src/stores/session';
import { buildMe, refuseWith, renderScreen, stubApi } from '../../support';
import { pressButton } from '../voice/support';

async function deleteAccount(handler) {
  stubApi({ 'DELETE /me': handler });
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
  await deleteAccount(null);

  await waitFor(() => expect(useSession.getState().status).toBe('signedOut'));
});

test('a failed deletion shows the error and keeps the session', async () => {
  await deleteAccount(refuseWith(500, 'server_error'));

  expect(await screen.findByText(/Doran is having trouble/)).toBeOnTheScreen();
  expect(useSession.getState().status).toBe('signedIn');
});
