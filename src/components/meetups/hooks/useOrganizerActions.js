import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useClub } from '../../../api/clubs';
import { useCancelMeetup } from '../../../api/meetups';
import { formatDate } from '../../../utils/dates';
import { joinLabels } from '../../../utils/labels';
import { confirm, showActionMenu, showToast } from '../../ui';
import { getNextStart, INTERVAL_NAMES, isScheduled } from '../schedule';

/** Returns the `Row` props of what the host or creator may do with `meetup`. */
export function useOrganizerActions(meetup) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const cancelMeetup = useCancelMeetup();
  const { id: meetupId, clubId } = meetup;
  const isHost = useClub(clubId).data?.role === 'host';
  const canChange = meetup.canEdit && isScheduled(meetup);
  const openEditor = (params) => navigation.navigate('MeetupEditor', { clubId, ...params });

  function chooseInterval() {
    return showActionMenu({
      title: t('repeat.title'),
      message: t('repeat.message'),
      actions: INTERVAL_NAMES.map((name) => {
        const startsAt = getNextStart(meetup.startsAt, name);
        return {
          label: joinLabels([t(`repeat.${name}`), formatDate(startsAt)]),
          onPress: () => openEditor({ sourceMeetupId: meetupId, startsAt }),
        };
      }),
    });
  }

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.label'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed)
      cancelMeetup.mutate(meetupId, { onSuccess: () => showToast(t('cancel.done')) });
  }

  return [
    canChange && {
      label: t('detail.edit'),
      icon: 'create-outline',
      onPress: () => openEditor({ meetupId }),
    },
    isHost &&
      meetup.kind === 'regular' && {
        label: t('repeat.label'),
        icon: 'repeat',
        onPress: chooseInterval,
      },
    canChange && {
      label: t('cancel.label'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: confirmCancellation,
    },
  ]
    .filter(Boolean)
    .map((action) => ({ ...action, requiresConnection: true }));
}
