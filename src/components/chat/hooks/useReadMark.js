import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useMarkChatRead } from '../../../api/chats';
import { useIsOnline } from '../../../api/connection';
import { viewedChatStore } from '../viewedChat';

const subscribeToForeground = (listener) => focusManager.subscribe(listener);

/** Marks `chat` as read up to `cursor` while the member is looking at it. */
export function useReadMark({ id, readSequence }, cursor) {
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const { mutate: markRead, isPending } = useMarkChatRead(id);
  const canMark = isScreenFocused && isForeground && isOnline && !isPending;

  useEffect(() => {
    if (canMark && cursor > readSequence) markRead(cursor);
  }, [canMark, cursor, readSequence, markRead]);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    viewedChatStore.setState({ channelId: id });
    return () => viewedChatStore.setState({ channelId: null });
  }, [id, isScreenFocused]);
}
