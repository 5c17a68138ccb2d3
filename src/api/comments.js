import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { getItems, removePagedItems, updatePagedItems, usePagedQuery } from './paging';
import { invalidatePost } from './posts';

const COMMENTS_KEY = ['comments'];

const getCommentsKey = (postId) => [...COMMENTS_KEY, postId];

/** Removes `userId`'s comments and, as the server does, the replies to them. */
export function removeMemberFromComments(queryClient, userId) {
  const commentIds = new Set(
    queryClient
      .getQueriesData({ queryKey: COMMENTS_KEY })
      .flatMap(([, data]) => getItems(data))
      .filter((comment) => comment.author?.id === userId)
      .map((comment) => comment.id),
  );
  removePagedItems(
    queryClient,
    COMMENTS_KEY,
    ({ id, parentId }) => commentIds.has(id) || commentIds.has(parentId),
  );
}

export function useComments(postId) {
  return usePagedQuery({
    queryKey: getCommentsKey(postId),
    url: `/posts/${postId}/comments`,
    refetchOnMount: 'always',
  });
}

/** Refetches the comments, whose order the server decides, and the post's count. */
function refreshComments(queryClient, postId) {
  invalidatePost(queryClient, postId);
  return queryClient.invalidateQueries({ queryKey: getCommentsKey(postId) });
}

/** `mutate({id, body, parentId})` */
export function useCreateComment(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (comment) => api.post(`/posts/${postId}/comments`, comment),
    onSuccess() {
      refreshComments(queryClient, postId);
    },
    meta: { hasOwnErrorUi: true },
  });
}

/** `mutate({id, body})` */
export function useUpdateComment(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, body }) => api.put(`/comments/${id}`, { body }),
    onSuccess: (comment) =>
      updatePagedItems(queryClient, getCommentsKey(postId), (other) =>
        other.id === comment.id ? comment : other,
      ),
    meta: { hasOwnErrorUi: true },
  });
}

/** `mutate(commentId)` */
export function useDeleteComment(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (commentId) => api.delete(`/comments/${commentId}`),
    onSuccess: () => refreshComments(queryClient, postId),
  });
}
