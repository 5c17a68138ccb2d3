import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSignOut } from './session';

const useDrafts = create(
  persist(() => ({ drafts: {}, isRestored: false }), {
    name: 'doran.drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ drafts }) => ({ drafts }),
    onRehydrateStorage: () => () => useDrafts.setState({ isRestored: true }),
  }),
);

/** `App` renders nothing until this is true, so `getDraft` can be synchronous. */
export function useAreDraftsRestored() {
  return useDrafts((state) => state.isRestored);
}

export function getDraft(key) {
  return useDrafts.getState().drafts[key];
}

/** Keeps the JSON `value` across restarts, until `deleteDraft` or sign-out. */
export function saveDraft(key, value) {
  useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: value } }));
}

export function deleteDraft(key) {
  saveDraft(key, undefined);
}

onSignOut(() => useDrafts.setState({ drafts: {} }));
