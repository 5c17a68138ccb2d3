import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

import { configureApi } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { useDialogs } from '../../src/components/ui/dialogs';
import { setPreferences } from '../../src/stores/preferences';
import { clearSession, restoreSession } from '../../src/stores/session';
import { createFakeAdapters } from './adapters';
import { resetApiStubs } from './api';
import { fakeAudio } from './expoAudio';

// Infinite gcTime starts no timer that would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  const adapters = createFakeAdapters();
  configureApi(adapters);
  resetApiStubs();
  fakeAudio.reset();
  await restoreSession(adapters.tokenStorage);
});

afterEach(async () => {
  cleanup();
  await clearSession();
  onlineManager.setOnline(true);
  useDialogs.setState({ requests: [] });
  setPreferences({ language: null, fontScale: null });
});
