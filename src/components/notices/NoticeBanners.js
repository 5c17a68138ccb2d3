import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { findListedChat } from '../../api/chats';
import { useIsOnline } from '../../api/connection';
import { NOTICES_KEY, useMarkNoticesRead } from '../../api/notices';
import { useAdapters } from '../../context/adapters';
import { navigate, navigationRef } from '../../navigation/navigationRef';
import { createId } from '../../utils/ids';
import { viewedChatStore } from '../chat/viewedChat';
import { showToast } from '../ui';
import { formatNotice, getNoticeRoute } from './noticeKinds';

const DEVICE_TOKEN_KEY = 'doran.deviceToken';
// A lively chat would otherwise cover the screen with one banner after another.
const CHAT_BANNER_INTERVAL_MS = 60_000;

/** Without a push vendor, the device token is a random id of this installation. */
async function getDeviceToken() {
  const token = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? createId();
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

function isChatInView(channelId) {
  return (
    viewedChatStore.getState().channelId === channelId ||
    navigationRef.getCurrentRoute()?.name === 'Chats'
  );
}

/** Registers this device with the `PushGateway`, and shows each notice as a banner to tap. */
export function NoticeBanners() {
  const { t } = useTranslation('notices');
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNoticesRead();
  const chatBannerTimes = useRef(new Map());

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

  useEffect(() => {
    if (!isOnline) return;
    getDeviceToken()
      .then(pushGateway.register)
      .catch((error) => console.warn(`Device registration failed with code ${error.code}.`));
  }, [pushGateway, isOnline]);

  return null;
}
