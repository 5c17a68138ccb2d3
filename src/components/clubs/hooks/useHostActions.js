import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAllowRejoin, useRemoveClubMember, useTransferHost } from '../../../api/clubs';
import { confirm, showActionMenu, showToast } from '../../ui';

/** The host's actions on a member. Each asks first and names its consequence. */
export function useHostActions(clubId) {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const mutations = {
    handOver: useTransferHost(clubId),
    remove: useRemoveClubMember(clubId),
    allow: useAllowRejoin(clubId),
  };

  async function confirmAction(action, { id, nickname }) {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { nickname }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.label`),
      isDestructive: action === 'remove',
    });
    if (!isConfirmed) return;
    mutations[action].mutate(id, { onSuccess: () => showToast(t(`${action}.done`, { nickname })) });
  }

  function openMemberMenu(member) {
    return showActionMenu({
      title: member.nickname,
      actions: [
        {
          label: t('members.profile'),
          icon: 'person-outline',
          onPress: () => navigation.navigate('ProfileDetail', { userId: member.id }),
        },
        {
          label: t('handOver.label'),
          icon: 'ribbon-outline',
          requiresConnection: true,
          onPress: () => confirmAction('handOver', member),
        },
        {
          label: t('remove.label'),
          icon: 'person-remove-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () => confirmAction('remove', member),
        },
      ],
    });
  }

  return { openMemberMenu, confirmAllow: (member) => confirmAction('allow', member) };
}
