import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the adapters that the entry point handed to `App`; see src/adapters/index.js. */
export function useAdapters() {
  return use(AdaptersContext);
}
