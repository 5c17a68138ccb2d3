/** @import { Post } from './schema' */
import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateAlbum } from './albumPhotos';
import { api } from './client';
import { usePageTrimming } from './pageTrimming';
import {
  getItems,
  prependPagedItem,
  removePagedItems,
  updatePagedItems,
  usePagedQuery,
} from './paging';
import { useScreenQuery } from './screenQuery';

const LISTS_KEY = ['posts', 'list'];
const DETAILS_KEY = ['posts', 'detail'];
const HEARTS_KEY = ['posts', 'hearts'];
const BOARDS_KEY = ['posts', 'board'];
const UNREAD_KEY = ['posts', 'unread'];
const UNREAD_REFETCH_INTERVAL_MS = 60_000;
const NO_CLUB_IDS = [];

const getFeedKey = (clubId) => [...LISTS_KEY, clubId, 'feed'];

/** Replaces the post `postId` with `updatePost(post)` in every list and in its detail. */
function updateCachedPost(queryClient, postId, updatePost) {
  updatePagedItems(queryClient, LISTS_KEY, (post) =>
    post.id === postId ? updatePost(post) : post,
  );
  queryClient.setQueryData([...DETAILS_KEY, postId], (post) => post && updatePost(post));
}

function removeCachedPosts(queryClient, shouldRemove) {
  removePagedItems(queryClient, LISTS_KEY, (post) => shouldRemove(post.id, post.author?.id));
  queryClient.setQueriesData(
    { queryKey: BOARDS_KEY },
    (board) =>
      board && {
        ...board,
        pinnedPosts: board.pinnedPosts.filter((post) => !shouldRemove(post.id, post.authorId)),
      },
  );
  queryClient.resetQueries({
    queryKey: DETAILS_KEY,
    predicate: ({ state: { data: post } }) => post && shouldRemove(post.id, post.author?.id),
  });
}

export function removeMemberFromPosts(queryClient, userId) {
  removeCachedPosts(queryClient, (postId, authorId) => authorId === userId);
  removePagedItems(queryClient, HEARTS_KEY, (heart) => heart.member.id === userId);
  // The counts and the unread markers depend on blocks too.
  queryClient.invalidateQueries({ queryKey: ['posts'] });
}

export function invalidatePost(queryClient, postId) {
  return queryClient.invalidateQueries({ queryKey: [...DETAILS_KEY, postId] });
}

/** Returns the ids of the member's clubs whose board has posts that they have not seen. */
export function useUnreadBoardClubIds() {
  const { data } = useScreenQuery({
    queryKey: UNREAD_KEY,
    queryFn: ({ signal }) => api.get('/boards/unread', { signal }),
    refetchInterval: UNREAD_REFETCH_INTERVAL_MS,
  });
  return data?.clubIds ?? NO_CLUB_IDS;
}

/** Reads the pinned posts and the member's read position. */
export function useBoard(clubId) {
  return useScreenQuery({
    queryKey: [...BOARDS_KEY, clubId],
    queryFn: ({ signal }) => api.get(`/clubs/${clubId}/board`, { signal }),
    refetchOnMount: 'always',
  });
}

/** `mutate(seenUntil)`. A failure shows nothing, since it only leaves the marker on. */
export function useRecordBoardVisit(clubId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (seenUntil) => api.put(`/clubs/${clubId}/board/visit`, { seenUntil }),
    onSuccess(_, seenUntil) {
      queryClient.setQueryData(
        [...BOARDS_KEY, clubId],
        (board) => board && { ...board, seenUntil },
      );
      queryClient.invalidateQueries({ queryKey: UNREAD_KEY });
    },
    meta: { hasOwnErrorUi: true },
  });
}

export function usePosts(clubId) {
  const query = usePagedQuery({
    queryKey: getFeedKey(clubId),
    url: `/clubs/${clubId}/posts`,
    refetchOnMount: 'always',
  });
  usePageTrimming(LISTS_KEY);
  return query;
}

export function usePostSearch(clubId, search) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, clubId, 'search', search],
    url: `/clubs/${clubId}/posts`,
    params: { search },
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Shows the list's copy until the post has loaded, then brings that copy up to date. */
export function usePost(postId, options) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: [...DETAILS_KEY, postId],
    async queryFn({ signal }) {
      const post = await api.get(`/posts/${postId}`, { signal });
      updatePagedItems(queryClient, LISTS_KEY, (other) => (other.id === postId ? post : other));
      return post;
    },
    placeholderData: () =>
      queryClient
        .getQueriesData({ queryKey: LISTS_KEY })
        .flatMap(([, data]) => getItems(data))
        .find((post) => post.id === postId),
    refetchOnMount: 'always',
    ...options,
  });
}

/** `mutate({id, body, photoIds, addToAlbum})` creates the post `id`, or updates it if `isEdit`. */
export function useSavePost({ clubId, isEdit }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, ...content }) =>
      isEdit
        ? api.put(`/posts/${id}`, content)
        : api.post(`/clubs/${clubId}/posts`, { id, ...content }),
    onSuccess(/** @type {Post} */ post, { addToAlbum }) {
      if (isEdit) updateCachedPost(queryClient, post.id, () => post);
      else prependPagedItem(queryClient, getFeedKey(clubId), post);
      queryClient.invalidateQueries({ queryKey: getFeedKey(clubId) });
      if (post.isPinned) queryClient.invalidateQueries({ queryKey: [...BOARDS_KEY, clubId] });
      if (addToAlbum) invalidateAlbum(queryClient, clubId);
    },
    meta: { hasOwnErrorUi: true },
  });
}

/** `onDeleted` runs before the post leaves the cache. */
export function useDeletePost(postId, { onDeleted }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/posts/${postId}`),
    onSuccess() {
      onDeleted();
      removeCachedPosts(queryClient, (otherId) => otherId === postId);
    },
  });
}

/** `mutate(isPinned)` */
export function useSetPin(postId) {
  const queryClient = useQueryClient();
  const url = `/posts/${postId}/pin`;
  return useMutation({
    mutationFn: (isPinned) => (isPinned ? api.put(url) : api.delete(url)),
    onSuccess(_, isPinned) {
      updateCachedPost(queryClient, postId, (post) => ({ ...post, isPinned }));
      queryClient.invalidateQueries({ queryKey: BOARDS_KEY });
    },
  });
}

function setCachedHeart(queryClient, { postId, hasHeart }) {
  updateCachedPost(queryClient, postId, (post) => ({
    ...post,
    hasHeart,
    heartCount: post.heartCount - Number(post.hasHeart) + Number(hasHeart),
  }));
}

/** `mutate({hasHeart})` shows the change at once and undoes it if the request fails. */
export function useSetHeart(postId) {
  const queryClient = useQueryClient();
  const mutationKey = [...HEARTS_KEY, postId];
  const url = `/posts/${postId}/heart`;
  return useMutation({
    mutationKey,
    // Quick taps reach the server in order.
    scope: { id: `heart:${postId}` },
    mutationFn: ({ hasHeart }) => (hasHeart ? api.put(url) : api.delete(url)),
    onMutate: ({ hasHeart }) => setCachedHeart(queryClient, { postId, hasHeart }),
    onSettled(_, error, { hasHeart }) {
      const isLastTap = queryClient.isMutating({ mutationKey }) === 1;
      if (!isLastTap) return;
      // Also repairs what a refetch that raced the request has overwritten.
      setCachedHeart(queryClient, { postId, hasHeart: error ? !hasHeart : hasHeart });
      invalidatePost(queryClient, postId);
      queryClient.invalidateQueries({ queryKey: mutationKey });
    },
  });
}

export function usePostHearts(postId) {
  return usePagedQuery({
    queryKey: [...HEARTS_KEY, postId],
    url: `/posts/${postId}/hearts`,
    refetchOnMount: 'always',
  });
}
