import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useIsOnline } from '../../../api/connection';
import {
  refreshRecommendations,
  useMarkShown,
  usePass,
  useRecommendations,
  useUndoPass,
} from '../../../api/recommendations';
import { useSendLike } from '../../likes/hooks/useSendLike';

/** The day's cards as a stack. A decision is sent at once; its card stays until `finishExit`. */
export function useCardStack() {
  const queryClient = useQueryClient();
  const query = useRecommendations();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const like = useSendLike();
  const pass = usePass();
  const undoPass = useUndoPass();
  const { mutate: markShown } = useMarkShown();
  const [exit, setExit] = useState(null);
  const [exitCount, setExitCount] = useState(0);

  const cards = exit?.cards ?? query.data?.results ?? [];
  const [topCard, nextCard] = cards.filter(({ action }) => action === 'none');
  const passedCard = cards.filter(({ action }) => action === 'pass').at(-1);
  const hasLikesLeft = query.data?.remainingLikeCount !== 0;
  const topMember = topCard?.profile.member;

  useFocusEffect(useCallback(() => refreshRecommendations(queryClient), [queryClient]));

  const unshownId = isFocused && isOnline && !topCard?.isShown ? topMember?.id : undefined;
  useEffect(() => {
    if (unshownId) markShown(unshownId);
  }, [unshownId, markShown]);

  function decide(action) {
    if (exit) return;
    setExit({ cards, action });
    if (action === 'like') like.mutate(topMember);
    else pass.mutate(topMember.id);
  }

  function restorePassedCard() {
    if (!exit) undoPass.mutate(passedCard.profile.member.id);
  }

  function finishExit() {
    setExit(null);
    setExitCount((count) => count + 1);
  }

  return {
    query,
    isOnline,
    topCard,
    nextCard,
    // Changes after each exit, so that a card whose decision failed enters anew.
    topCardKey: `${topMember?.id}-${exitCount}`,
    cardNumber: cards.filter(({ action }) => action !== 'none').length + 1,
    cardCount: cards.length,
    hasLikesLeft,
    allowedActions: isOnline ? ['pass', ...(hasLikesLeft ? ['like'] : [])] : [],
    exitAction: exit?.action,
    decide,
    finishExit,
    undoPass: passedCard ? restorePassedCard : undefined,
  };
}
