import { useQuery } from '@tanstack/react-query';

import { publicClient } from './client';

/** Reads the operator's public contact details; needs no session. */
export function useServiceInfo() {
  return useQuery({
    queryKey: ['serviceInfo'],
    queryFn: async ({ signal }) => (await publicClient.get('/service-info', { signal })).data,
  });
}
