import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `language` (ko, en) and `fontScale` (large, extra_large) are null until the member chooses. */
export const usePreferences = create(
  persist(() => ({ language: null, fontScale: null, isRestored: false }), {
    name: 'doran.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ language, fontScale }) => ({ language, fontScale }),
    onRehydrateStorage: () => () => usePreferences.setState({ isRestored: true }),
  }),
);

/** Applies `changes` at once; `usePreferenceSync` sends them to the server. */
export function setPreferences(changes) {
  usePreferences.setState(changes);
}
