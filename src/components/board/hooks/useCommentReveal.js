import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { getItems } from '../../../api/paging';

/** `revealComment(id)` pages `query` until that comment is loaded, then scrolls `listRef` to it. */
export function useCommentReveal(query) {
  const listRef = useRef(null);
  const scrolledId = useRef(null);
  const animated = !useReducedMotion();
  const [revealedId, revealComment] = useState(null);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const index = getItems(query.data).findIndex(({ id }) => id === revealedId);

  useEffect(() => {
    if (revealedId === scrolledId.current) return;
    if (index >= 0) {
      scrolledId.current = revealedId;
      listRef.current?.scrollToIndex({ index, viewPosition: 1, animated });
    } else if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [revealedId, index, animated, hasNextPage, isFetching, isError, fetchNextPage]);

  return { listRef, revealedId, revealComment };
}
