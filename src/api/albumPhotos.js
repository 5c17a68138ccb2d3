import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { usePageTrimming } from './pageTrimming';
import { prependPagedItem, removePagedItems, updatePagedItems, usePagedQuery } from './paging';

const ALBUMS_KEY = ['albums'];

const getAlbumKey = (clubId) => [...ALBUMS_KEY, clubId];

export function removeMemberFromAlbums(queryClient, userId) {
  removePagedItems(queryClient, ALBUMS_KEY, (albumPhoto) => albumPhoto.uploader?.id === userId);
}

export function invalidateAlbum(queryClient, clubId) {
  return queryClient.invalidateQueries({ queryKey: getAlbumKey(clubId) });
}

export function useAlbumPhotos(clubId) {
  const query = usePagedQuery({
    queryKey: getAlbumKey(clubId),
    url: `/clubs/${clubId}/photos`,
    refetchOnMount: 'always',
  });
  usePageTrimming(ALBUMS_KEY);
  return query;
}

/** Adds the upload `mediaId` to the album. Repeating the call adds nothing. */
export async function addAlbumPhoto(queryClient, { clubId, mediaId }) {
  const albumPhoto = await api.post(`/clubs/${clubId}/photos`, { mediaId });
  prependPagedItem(queryClient, getAlbumKey(clubId), albumPhoto);
}

/** `mutate({id, caption})` */
export function useUpdateCaption() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, caption }) => api.put(`/photos/${id}/caption`, { caption }),
    onSuccess: (albumPhoto) =>
      updatePagedItems(queryClient, ALBUMS_KEY, (other) =>
        other.id === albumPhoto.id ? albumPhoto : other,
      ),
    meta: { hasOwnErrorUi: true },
  });
}

/** `mutate(albumPhotoId)` */
export function useDeleteAlbumPhoto() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.delete(`/photos/${id}`),
    onSuccess: (_, id) => removePagedItems(queryClient, ALBUMS_KEY, (other) => other.id === id),
  });
}
