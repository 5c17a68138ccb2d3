import { useMutation, useQueryClient } from '@tanstack/react-query';

import { removeMemberFromAlbums } from './albumPhotos';
import { removeMemberFromChats } from './chats';
import { api } from './client';
import { removeMemberFromClubs } from './clubs';
import { removeMemberFromComments } from './comments';
import { removeMemberFromLikes } from './likes';
import { removeMemberFromMatches } from './matches';
import { removeMemberFromMeetups } from './meetups';
import { removeMemberFromNotices } from './notices';
import { removePagedItems, usePagedQuery } from './paging';
import { removeMemberFromPosts } from './posts';
import { removeMemberFromProfiles } from './profiles';
import { removeMemberFromRecommendations } from './recommendations';

const BLOCKS_KEY = ['blocks'];

const MEMBER_REMOVERS = [
  removeMemberFromAlbums,
  removeMemberFromChats,
  removeMemberFromClubs,
  removeMemberFromComments,
  removeMemberFromLikes,
  removeMemberFromMatches,
  removeMemberFromMeetups,
  removeMemberFromNotices,
  removeMemberFromPosts,
  removeMemberFromProfiles,
  removeMemberFromRecommendations,
];

export function useBlocks() {
  return usePagedQuery({ queryKey: BLOCKS_KEY, url: '/blocks', meta: { isEssential: true } });
}

/** `mutate(userId)` blocks a member and removes them from every cached list. */
export function useBlockMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api.post('/blocks', { userId }),
    onSuccess(block, userId) {
      for (const removeMember of MEMBER_REMOVERS) removeMember(queryClient, userId);
      // This also cancels reads that started before the block and would restore the member.
      queryClient.invalidateQueries();
    },
  });
}

/** `mutate(userId)` lifts a block. */
export function useUnblockMember() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api.delete(`/blocks/${userId}`),
    onSuccess(response, userId) {
      removePagedItems(queryClient, BLOCKS_KEY, ({ member }) => member.id === userId);
      queryClient.invalidateQueries();
    },
  });
}
