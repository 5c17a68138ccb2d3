import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { signOut } from '../../src/api/auth';
import { getApiAdapters } from '../../src/api/client';
import { addRevocation, sendRevocations, watchRevocations } from '../../src/api/revocation';
import { saveTokens, useSession } from '../../src/stores/session';
import { buildTokens, refuseWith, stubApi } from '../support';

const readRevocations = () => getApiAdapters().tokenStorage.readRevocations();

test('an offline sign-out is sent when the connection returns', async () => {
  const requests = stubApi({ 'POST /auth/refresh': buildTokens(), 'POST /auth/sign-out': null });
  await saveTokens(buildTokens());
  onlineManager.setOnline(false);
  const stopWatching = watchRevocations();
  await signOut();
  expect(requests).toEqual([]);

  onlineManager.setOnline(true);

  await waitFor(async () => expect(await readRevocations()).toEqual([]));
  stopWatching();
  expect(requests.at(-1).route).toBe('POST /auth/sign-out');
});

test.each([
  [503, ['token']],
  [429, ['token']],
  [401, []],
])('after the status %i the stored revocations are %j', async (status, expected) => {
  stubApi({ 'POST /auth/refresh': refuseWith(status, 'refused') });
  await addRevocation('token');

  await sendRevocations();

  expect(await readRevocations()).toEqual(expected);
});

test('the suspension of an earlier account does not affect the current one', async () => {
  stubApi({ 'POST /auth/refresh': refuseWith(403, 'account_suspended') });
  await addRevocation('token');
  await saveTokens(buildTokens());

  await sendRevocations();

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', isSuspended: false });
});
