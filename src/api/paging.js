import { useInfiniteQuery } from '@tanstack/react-query';

import { api } from './client';
import { useRefetchOnScreenFocus } from './screenQuery';

/** Reads the `{results, nextCursor}` pages of `url`. Other `options` go to `useInfiniteQuery`. */
export function usePagedQuery({ url, params, ...options }) {
  useRefetchOnScreenFocus(options.queryKey);
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.get(url, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
}

/** Returns the items of a query's `data`: loaded pages, one page, or an array. */
export function getItems(data) {
  if (data?.pages) return data.pages.flatMap((page) => page.results);
  return data?.results ?? data ?? [];
}

/** Applies `updateResults(results, pageIndex)` to every paged query whose key starts `queryKey`. */
export function updatePages(queryClient, queryKey, updateResults) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    if (!data?.pages) continue;
    const pages = data.pages.map((page, pageIndex) => ({
      ...page,
      results: updateResults(page.results, pageIndex),
    }));
    // A local edit does not make the rest of the list fresh.
    queryClient.setQueryData(query.queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
  }
}

/** Replaces each item with `updateItem(item)`. */
export function updatePagedItems(queryClient, queryKey, updateItem) {
  updatePages(queryClient, queryKey, (results) => results.map(updateItem));
}

export function removePagedItems(queryClient, queryKey, shouldRemove) {
  updatePages(queryClient, queryKey, (results) => results.filter((item) => !shouldRemove(item)));
}

/** Puts `newItem` first and drops any other item with its id. */
export function prependPagedItem(queryClient, queryKey, newItem) {
  updatePages(queryClient, queryKey, (results, pageIndex) => {
    const otherItems = results.filter((item) => item.id !== newItem.id);
    return pageIndex === 0 ? [newItem, ...otherItems] : otherItems;
  });
}
