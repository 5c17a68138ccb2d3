import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync } from '@testing-library/react-native';
// Replaces `requestAnimationFrame`, which is wrapped below.
import 'react-native-worklets';

import { configureApi } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { setPreferences } from '../../src/stores/preferences';
import { clearSession, restoreSession } from '../../src/stores/session';
import { createFakeAdapters } from './adapters';
import { getContractErrors, resetApiStubs } from './api';
import { fakeAudio } from './expoAudio';

// Infinite gcTime starts no timer that would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// React Query and FlashList update state from timers and frames, outside the act() of a test.
notifyManager.setNotifyFunction((notify) => act(notify));
const { requestAnimationFrame } = globalThis;
globalThis.requestAnimationFrame = (callback) =>
  requestAnimationFrame((time) => act(() => void callback(time)));

beforeEach(async () => {
  const adapters = createFakeAdapters();
  configureApi(adapters);
  resetApiStubs();
  fakeAudio.reset();
  await restoreSession(adapters.tokenStorage);
});

afterEach(async () => {
  await cleanupAsync();
  await clearSession();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  setPreferences({ language: null, fontScale: null });
  expect(getContractErrors()).toEqual([]);
});
