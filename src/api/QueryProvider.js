import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';

import { useSession } from '../stores/session';
import { getPersistOptions } from './persistence';
import { queryClient } from './queryClient';

export function QueryProvider({ children }) {
  const userId = useSession((session) => session.userId);
  if (!userId) return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      key={userId}
      client={queryClient}
      persistOptions={getPersistOptions(userId)}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
