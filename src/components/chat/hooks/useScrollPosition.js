import { useCallback, useRef, useState } from 'react';

const END_TOLERANCE = 24;

/**
 * Keeps a list at its end through new messages and the keyboard, until the member scrolls up.
 * FlashList's own threshold is a share of the list's height, which the keyboard overshoots.
 */
export function useScrollPosition(listRef) {
  const isFollowing = useRef(true);
  const previousOffset = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const scrollToEnd = useCallback(() => {
    isFollowing.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [listRef]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distanceToEnd <= END_TOLERANCE) isFollowing.current = true;
    else if (contentOffset.y < previousOffset.current) isFollowing.current = false;
    previousOffset.current = contentOffset.y;
    setIsFarFromEnd(!isFollowing.current && distanceToEnd > layoutMeasurement.height / 2);
  }

  function handleResize() {
    if (isFollowing.current) scrollToEnd();
  }

  return { isFarFromEnd, scrollToEnd, handleScroll, handleResize };
}
