import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

const KEPT_PAGE_COUNT = 3;

/**
 * On unmount, drops the deep pages of the paged queries under `queryKey`, which must be a stable
 * reference. A refetch requests every cached page, one after another.
 */
export function usePageTrimming(queryKey) {
  const queryClient = useQueryClient();
  useEffect(
    () => () => {
      queryClient.setQueriesData({ queryKey, type: 'inactive' }, (data) => {
        if (!data || data.pages.length <= KEPT_PAGE_COUNT) return undefined;
        return {
          pages: data.pages.slice(0, KEPT_PAGE_COUNT),
          pageParams: data.pageParams.slice(0, KEPT_PAGE_COUNT),
        };
      });
    },
    [queryClient, queryKey],
  );
}
