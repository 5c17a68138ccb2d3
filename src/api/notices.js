import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { removePagedItems, usePagedQuery } from './paging';

export const NOTICES_KEY = ['notices'];

export function useNoticesQuery() {
  return usePagedQuery({ queryKey: NOTICES_KEY, url: '/notices', meta: { isEssential: true } });
}

/** `mutate({id})` marks one notice as read, and `mutate({until})` all up to that time. */
export function useMarkNoticesRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, until }) =>
      id ? api.put(`/notices/${id}/read`) : api.post('/notices/read', { until }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTICES_KEY }),
    // Offline, the mark waits for the connection.
    networkMode: 'online',
    meta: { hasOwnErrorUi: true },
  });
}

export function removeMemberFromNotices(queryClient, userId) {
  removePagedItems(queryClient, NOTICES_KEY, ({ actor }) => actor?.id === userId);
  queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
}
