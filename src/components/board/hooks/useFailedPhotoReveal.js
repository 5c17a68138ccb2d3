import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../../theme';

/** Scrolls `scrollRef` to the view at `failedPhotoRef` for each `error` about a failed upload. */
export function useFailedPhotoReveal(error) {
  const scrollRef = useRef(null);
  const failedPhotoRef = useRef(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (error?.code !== 'photos_not_uploaded') return;
    Keyboard.dismiss();
    const scrollView = scrollRef.current;
    failedPhotoRef.current?.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
      scrollView.scrollTo({ y: top - spacing.sm, animated }),
    );
  }, [error, animated]);

  return { scrollRef, failedPhotoRef };
}
