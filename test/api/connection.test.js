import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { api } from '../../src/api/client';
import { watchConnection } from '../../src/api/connection';
import { stubApi } from '../support';

test('the app stays offline until a probe succeeds', () => {
  const stopWatching = watchConnection('https://api.doran.test');
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  const onlineStates = [false, null, true, null].map((isInternetReachable) => {
    reportState({ isConnected: true, isInternetReachable });
    return onlineManager.isOnline();
  });

  stopWatching();
  expect(onlineStates).toEqual([false, false, true, true]);
});

test('a request without an answer starts a probe', async () => {
  stubApi({ 'GET /me': () => Promise.reject(new Error('Network Error')) });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'no_connection' });

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
