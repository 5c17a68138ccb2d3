import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { useSetAttendance, useSetSeatRequest } from '../../api/meetups';
import { Button, confirm, showToast } from '../ui';
import { useReminderPermission } from './hooks/useReminderPermission';

function SeatRequestButton({ meetup }) {
  const { t } = useTranslation('meetups');
  const setSeatRequest = useSetSeatRequest();

  function toggleRequest() {
    const hasSeatRequest = !meetup.hasSeatRequest;
    const onSuccess = () => showToast(t(hasSeatRequest ? 'seat.requested' : 'seat.withdrawn'));
    setSeatRequest.mutate({ meetupId: meetup.id, hasSeatRequest }, { onSuccess });
  }

  return (
    <Button
      label={t(meetup.hasSeatRequest ? 'seat.withdraw' : 'seat.request')}
      icon={meetup.hasSeatRequest ? 'notifications-off-outline' : 'notifications-outline'}
      variant={meetup.hasSeatRequest ? 'plain' : 'secondary'}
      size="medium"
      isLoading={setSeatRequest.isPending}
      requiresConnection
      onPress={toggleRequest}
    />
  );
}

/** The controls of an open or full `meetup`. `isMainAction` makes Attend the filled button. */
export function AttendanceButtons({ meetup, isMainAction = false }) {
  const { t } = useTranslation('meetups');
  const { notifyMeetups } = useMe();
  const { isGranted, requestPermission } = useReminderPermission();
  const setAttendance = useSetAttendance();
  const size = isMainAction ? 'large' : 'medium';
  const buttonProps = { size, isLoading: setAttendance.isPending, requiresConnection: true };

  function attendMeetup() {
    function onSuccess() {
      showToast(t('attend.done'));
      if (notifyMeetups && !isGranted) requestPermission();
    }
    setAttendance.mutate({ meetupId: meetup.id, isAttending: true }, { onSuccess });
  }

  async function cancelAttendance() {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.label'),
      cancelLabel: t('withdraw.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const onSuccess = () => showToast(t('withdraw.done'));
    setAttendance.mutate({ meetupId: meetup.id, isAttending: false }, { onSuccess });
  }

  if (meetup.isAttending) {
    const label = t('withdraw.label');
    return <Button label={label} variant="neutral" onPress={cancelAttendance} {...buttonProps} />;
  }
  if (meetup.state === 'full') {
    return (
      <>
        <Button label={t('attend.full')} variant="neutral" size="medium" disabled />
        <SeatRequestButton meetup={meetup} />
      </>
    );
  }
  return (
    <Button
      label={t('attend.label')}
      variant={isMainAction ? 'primary' : 'secondary'}
      onPress={attendMeetup}
      {...buttonProps}
    />
  );
}
