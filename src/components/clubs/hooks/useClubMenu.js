import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useExitClub } from '../../../api/clubs';
import { navigate } from '../../../navigation/navigationRef';
import { openReport } from '../../safety/reportTarget';
import { confirm, showActionMenu, showToast } from '../../ui';
import { getHost } from '../labels';

/** Returns `openMenu(club)`, which lists what the member's role allows. */
export function useClubMenu(clubId) {
  const { t } = useTranslation('clubs');
  const navigation = useNavigation();
  const exitClub = useExitClub(clubId);
  const openMembers = () => navigation.navigate('ClubMembers', { clubId });

  /** `action` is leave or close. */
  async function confirmExit(action) {
    const isConfirmed = await confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.label`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    exitClub.mutate(action, {
      onSuccess() {
        showToast(t(`${action}.done`));
        navigate('Clubs');
      },
    });
  }

  async function promptHostTransfer() {
    const shouldChoose = await confirm({
      title: t('leave.hostTitle'),
      message: t('leave.hostMessage'),
      confirmLabel: t('leave.chooseHost'),
    });
    if (shouldChoose) openMembers();
  }

  function reportClub(club) {
    // Blocking the host hides the club from a non-member.
    const onBlocked = club.role ? undefined : () => navigate('Clubs');
    openReport({ context: 'club', targetRef: clubId, member: getHost(club), onBlocked });
  }

  return function openMenu(club) {
    const isHost = club.role === 'host';
    const exitAction = isHost && club.memberCount === 1 ? 'close' : 'leave';
    return showActionMenu({
      title: club.name,
      actions: [
        isHost && {
          label: t('menu.edit'),
          icon: 'create-outline',
          requiresConnection: true,
          onPress: () => navigation.navigate('ClubEditor', { clubId }),
        },
        {
          label: t(isHost ? 'members.manage' : 'members.showAll'),
          icon: 'people-outline',
          onPress: openMembers,
        },
        !isHost && {
          label: t('menu.report'),
          icon: 'flag-outline',
          requiresConnection: true,
          onPress: () => reportClub(club),
        },
        club.role && {
          label: t(`${exitAction}.label`),
          icon: 'exit-outline',
          isDestructive: true,
          requiresConnection: true,
          onPress: () =>
            isHost && exitAction === 'leave' ? promptHostTransfer() : confirmExit(exitAction),
        },
      ],
    });
  };
}
