import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { findListedChat } from '../../api/chats';
import { NOTICES_KEY, useMarkNoticesRead } from '../../api/notices';
import { useAdapters } from '../../context/adapters';
import { navigate, navigationRef } from '../../navigation/navigationRef';
import { subscribeToEvent } from '../../realtime/events';
import { viewedChatStore } from '../chat/viewedChat';
import { showToast } from '../ui';
import { formatNotice, getNoticeRoute } from './noticeKinds';

// Throttles the banners of one chat.
const CHAT_BANNER_INTERVAL_MS = 60_000;

function isChatInView(channelId) {
  return (
    viewedChatStore.getState().channelId === channelId ||
    navigationRef.getCurrentRoute()?.name === 'Chats'
  );
}

/** Shows each notice of the `PushGateway` as a banner to tap. */
export function NoticeBanners() {
  const { t } = useTranslation('notices');
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNoticesRead();
  const chatBannerTimes = useRef(new Map());
  // The server publishes `match.created`, which opens the match dialog, before its notice.
  const announcedMatchChannelIds = useRef(new Set());

  function showMessageBanner(notice) {
    const channelId = notice.subjectId;
    const lastTime = chatBannerTimes.current.get(channelId) ?? 0;
    if (isChatInView(channelId) || Date.now() - lastTime < CHAT_BANNER_INTERVAL_MS) return;
    chatBannerTimes.current.set(channelId, Date.now());
    const title = findListedChat(queryClient, channelId)?.title;
    showToast(title ? t('clubMessage', { title }) : formatNotice(notice), {
      tone: 'info',
      onPress: () => navigate(...getNoticeRoute(notice)),
    });
  }

  function showStoredNoticeBanner(notice) {
    queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
    if (notice.kind === 'match' && announcedMatchChannelIds.current.has(notice.subjectId)) return;
    showToast(formatNotice(notice), {
      tone: 'info',
      onPress() {
        markRead({ id: notice.id });
        navigate(...(getNoticeRoute(notice) ?? ['Notices']));
      },
    });
  }

  const showBanner = useEffectEvent((notice) =>
    notice.kind === 'message' ? showMessageBanner(notice) : showStoredNoticeBanner(notice),
  );
  useEffect(() => pushGateway.onNotice((notice) => showBanner(notice)), [pushGateway]);

  useEffect(
    () =>
      subscribeToEvent('match.created', ({ channelId }) =>
        announcedMatchChannelIds.current.add(channelId),
      ),
    [],
  );

  return null;
}
