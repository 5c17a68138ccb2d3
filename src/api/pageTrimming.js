import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

export const KEPT_PAGE_COUNT = 3;

export function takePages({ pages, pageParams }, pageCount) {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

export function hasDeepPages(data) {
  return data?.pages?.length > KEPT_PAGE_COUNT;
}

/**
 * On unmount, drops the deep pages of the paged queries under `queryKey`, which must be a stable
 * reference. A refetch requests every cached page, one after another.
 */
export function usePageTrimming(queryKey) {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      queryClient.setQueriesData({ queryKey, type: 'inactive' }, (data) =>
        hasDeepPages(data) ? takePages(data, KEPT_PAGE_COUNT) : undefined,
      );
    },
    [queryClient, queryKey],
  );
}
