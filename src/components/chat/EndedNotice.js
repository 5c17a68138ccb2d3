import { useTranslation } from 'react-i18next';

import { Button, Stack, Text } from '../ui';
import { useLeaveChat } from './hooks/useLeaveChat';

/** Replaces the composer in a chat that has ended. */
export function EndedNotice({ chat }) {
  const { t } = useTranslation('chat');
  const { leaveChat, isLeaving } = useLeaveChat(chat);
  return (
    <Stack gap="sm">
      <Text role="status" variant="subheading" align="center">
        {t('ended.title')}
      </Text>
      <Button
        label={t('dismiss.action')}
        variant="secondary"
        size="medium"
        requiresConnection
        isLoading={isLeaving}
        onPress={leaveChat}
      />
    </Stack>
  );
}
