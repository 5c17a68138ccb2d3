import { queryClient } from '../../src/api/queryClient';
import { getDraft, saveDraft } from '../../src/stores/drafts';
import { clearSession, onSignOut, restoreSession, useSession } from '../../src/stores/session';
import { buildTokens, createMemoryTokenStorage } from '../support';

test('stored tokens restore the session of their account', async () => {
  await restoreSession(createMemoryTokenStorage(buildTokens({ userId: 'user-7' })));
  expect(useSession.getState()).toMatchObject({ status: 'signedIn', userId: 'user-7' });
});

test('unreadable tokens start the app signed out', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await restoreSession(createMemoryTokenStorage({ accessToken: 'damaged' }));
  expect(useSession.getState().status).toBe('signedOut');
  warn.mockRestore();
});

test('sign-out clears tokens, cache and drafts', async () => {
  const storage = createMemoryTokenStorage(buildTokens());
  await restoreSession(storage);
  queryClient.setQueryData(['clubs'], []);
  saveDraft('post', '안녕');

  await clearSession();

  expect(await storage.readTokens()).toBeNull();
  expect(queryClient.getQueryData(['clubs'])).toBeUndefined();
  expect(getDraft('post')).toBeUndefined();
});

test('a failing sign-out handler does not stop the next one', async () => {
  const nextHandler = jest.fn();
  const unsubscribers = [onSignOut(() => JSON.parse('{')), onSignOut(nextHandler)];

  await clearSession();

  expect(nextHandler).toHaveBeenCalledTimes(1);
  unsubscribers.forEach((unsubscribe) => unsubscribe());
});
