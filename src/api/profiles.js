/** @import { ProfileDetail } from './schema' */
import { api } from './client';
import { useScreenQuery } from './screenQuery';

export const getProfileQueryKey = (userId) => ['profiles', userId];

/** @returns {import('@tanstack/react-query').UseQueryResult<ProfileDetail>} */
export function useProfile(userId) {
  return useScreenQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: ({ signal }) => api.get(`/users/${userId}`, { signal }),
    // The other member can change the relation at any time.
    staleTime: 0,
  });
}

export function setProfileRelation(queryClient, userId, { relation, channelId = null }) {
  queryClient.setQueryData(
    getProfileQueryKey(userId),
    (detail) => detail && { ...detail, relation, channelId },
  );
}

export function removeMemberFromProfiles(queryClient, userId) {
  queryClient.resetQueries({ queryKey: getProfileQueryKey(userId) });
}
