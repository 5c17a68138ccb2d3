import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { clearSession, useSession } from '../stores/session';
import { api } from './client';

export const ME_QUERY_KEY = ['me'];

export function useMeQuery() {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    enabled: isSignedIn,
    meta: { isEssential: true },
  });
}

/**
 * Returns the signed-in member, who is loaded before any screen after sign-in mounts.
 * @returns {import('./schema').Me}
 */
export function useMe() {
  return useMeQuery().data;
}

/** `mutate(changes)` patches `/me`. `options` go to `useMutation`. */
export function useUpdateMe(options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
    // Patches run in order, so an older response cannot replace a newer one.
    scope: { id: 'me' },
    ...options,
  });
}

/** `mutate(kinds)` records consent to each of terms, privacy, voice or location. */
export function useGiveConsents(options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (kinds) => api.post('/me/consents', { kinds }),
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
    scope: { id: 'me' },
    ...options,
  });
}

/** `mutate()` deletes the account on the server, then clears it from the device. */
export function useDeleteAccount({ onDeleted }) {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: () => clearSession().then(onDeleted),
    meta: { hasOwnErrorUi: true },
  });
}

export function hasConsent(me, kind) {
  return me.consents.includes(kind);
}
