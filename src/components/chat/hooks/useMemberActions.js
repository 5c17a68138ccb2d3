import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { navigate } from '../../../navigation/navigationRef';
import { useSafetyActions } from '../../safety/hooks/useSafetyActions';

/**
 * Returns `getMemberActions(member, messageId)`: the `{profile, report, block}` menu actions about
 * a `member` of `chat`. A report cites the message, or the profile when there is none.
 */
export function useMemberActions(chat) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { getSafetyMenuActions } = useSafetyActions();

  function leaveBlockedChat() {
    if (chat.kind === 'match') navigate('Chats');
  }

  return (member, messageId) => ({
    profile: !chat.isClosed && {
      label: t('menu.profile'),
      icon: 'person-outline',
      onPress: () => navigation.navigate('ProfileDetail', { userId: member.id }),
    },
    ...getSafetyMenuActions({
      context: messageId ? 'chat' : 'profile',
      targetRef: messageId ?? member.id,
      member,
      onBlocked: leaveBlockedChat,
    }),
  });
}
