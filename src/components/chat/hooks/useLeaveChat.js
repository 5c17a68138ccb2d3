import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { removeChatFromCache, useDismissChat } from '../../../api/chats';
import { useEndMatch } from '../../../api/matches';
import { navigate } from '../../../navigation/navigationRef';
import { discardMessages } from '../../../realtime/outbox';
import { confirm } from '../../ui';

/** `leaveChat()` asks first, then ends the match, or removes a chat that has already ended. */
export function useLeaveChat(chat) {
  const { t } = useTranslation('chat');
  const queryClient = useQueryClient();
  const endMatch = useEndMatch();
  const dismissChat = useDismissChat(chat.id);
  const [textKey, mutation] = chat.isClosed ? ['dismiss', dismissChat] : ['leave', endMatch];

  async function leaveChat() {
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.action`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      // The socket may withdraw the chat, and unmount this hook, before the response arrives.
      await mutation.mutateAsync(chat.subjectId);
    } catch {
      // The query client has shown the error.
      return;
    }
    navigate('Chats');
    removeChatFromCache(queryClient, chat.id);
    discardMessages(({ channelId }) => channelId === chat.id);
  }

  return { leaveChat, isLeaving: mutation.isPending };
}
