import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getMemberName } from '../../../utils/labels';
import { formatMessagePreview } from '../labels';

/** Has the screen reader speak the message of `lastRow` when another member has sent it. */
export function useMessageAnnouncement(lastRow) {
  const { t } = useTranslation('chat');
  const isFocused = useIsFocused();
  const receivedId = lastRow && !lastRow.isOwn ? lastRow.message.id : null;

  const announceMessage = useEffectEvent(() => {
    if (!isFocused) return;
    const { message } = lastRow;
    AccessibilityInfo.announceForAccessibility(
      t('preview.withSender', {
        nickname: getMemberName(message.sender),
        preview: formatMessagePreview(message),
      }),
    );
  });

  useEffect(() => {
    if (receivedId) announceMessage();
  }, [receivedId]);
}
