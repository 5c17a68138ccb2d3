import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getTimelineKey } from '../../../api/messages';
import { showActionMenu } from '../../ui';
import { getChatTitle } from '../labels';
import { useLeaveChat } from './useLeaveChat';
import { useMemberActions } from './useMemberActions';

/** Returns the function that opens the More menu of a chat room. */
export function useChatMenu(chat) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const getMemberActions = useMemberActions(chat);
  const { leaveChat } = useLeaveChat(chat);
  const isOpenClubChat = chat.kind === 'club' && !chat.isClosed;

  function listPartnerActions() {
    const messages = queryClient.getQueryData(getTimelineKey(chat.id))?.messages ?? [];
    const lastReceived = messages.findLast(({ senderId }) => senderId === chat.partner.id);
    return Object.values(getMemberActions(chat.partner, lastReceived?.id));
  }

  const clubAction = {
    label: t('menu.club'),
    icon: 'leaf-outline',
    onPress: () => navigation.navigate('ClubDetail', { clubId: chat.subjectId, tab: 'info' }),
  };
  const leaveAction = {
    label: t(chat.isClosed ? 'dismiss.action' : 'leave.action'),
    icon: 'exit-outline',
    isDestructive: true,
    requiresConnection: true,
    onPress: leaveChat,
  };

  return () =>
    showActionMenu({
      title: getChatTitle(chat),
      message: isOpenClubChat ? t('menu.clubHint') : undefined,
      actions: [
        ...(chat.partner ? listPartnerActions() : []),
        isOpenClubChat ? clubAction : leaveAction,
      ],
    });
}
