import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMeetup, useMeetupAttendees } from '../../api/meetups';
import { getItems } from '../../api/paging';
import { spacing } from '../../theme';
import { MemberRow } from '../clubs/MemberRow';
import { PlaceCard } from '../clubs/PlaceCard';
import {
  Button,
  Card,
  hasQueryData,
  Header,
  Inline,
  ProgressBar,
  QueryView,
  Row,
  RowGroup,
  Screen,
  showActionMenu,
  SkeletonList,
  Text,
} from '../ui';
import { AttendanceButtons } from './AttendanceButtons';
import { useOrganizerActions } from './hooks/useOrganizerActions';
import { formatSeats } from './labels';
import { MeetupSummary } from './MeetupSummary';
import { getPin } from './pin';
import { ReminderNotice } from './ReminderNotice';
import { isScheduled } from './schedule';

/** Shows the meetup's previews until the full list arrives, and so also offline. */
function AttendeesCard({ meetup }) {
  const { t } = useTranslation('meetups');
  const query = useMeetupAttendees(meetup.id);
  const attendees = query.data ? getItems(query.data) : meetup.attendeePreviews;
  const canLoadMore = query.hasNextPage || (query.isError && !query.data);
  return (
    <Card>
      <Inline wrap style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('detail.attendees')}
        </Text>
        <Text weight="extraBold">{formatSeats(meetup)}</Text>
      </Inline>
      <ProgressBar progress={meetup.attendeeCount / meetup.capacity} label={formatSeats(meetup)} />
      {meetup.attendeeCount === 0 ? (
        <Text color="textMuted">{t(isScheduled(meetup) ? 'detail.beFirst' : 'detail.nobody')}</Text>
      ) : (
        <RowGroup isFlat>
          {attendees.map(({ member }) => (
            <MemberRow key={member.id} member={member} />
          ))}
        </RowGroup>
      )}
      {canLoadMore && (
        <Button
          label={t('detail.moreAttendees')}
          variant="secondary"
          size="medium"
          isLoading={query.isFetching}
          requiresConnection
          onPress={query.fetchNextPage}
        />
      )}
    </Card>
  );
}

function MeetupDetail({ meetup }) {
  const { t } = useTranslation('meetups');
  const actions = useOrganizerActions(meetup);
  const hasActions = actions.length > 0;
  const openMenu = () => showActionMenu({ title: meetup.title, actions });
  return (
    <Screen
      scroll
      isFooterRaised
      header={<Header title={t('detail.title')} onMore={hasActions ? openMenu : undefined} />}
      footer={isScheduled(meetup) && <AttendanceButtons meetup={meetup} isMainAction />}
      contentStyle={styles.content}
    >
      <MeetupSummary meetup={meetup} />
      <PlaceCard name={meetup.placeName} pin={getPin(meetup)} />
      <ReminderNotice meetup={meetup} />
      {hasActions && (
        <RowGroup>
          {actions.map((action) => (
            <Row key={action.label} {...action} />
          ))}
        </RowGroup>
      )}
      <AttendeesCard meetup={meetup} />
    </Screen>
  );
}

export function MeetupDetailScreen({ route }) {
  const { t } = useTranslation('meetups');
  const query = useMeetup(route.params.meetupId);
  if (hasQueryData(query)) return <MeetupDetail key={query.data.id} meetup={query.data} />;
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryView query={query} skeleton={<SkeletonList variant="card" count={2} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  heading: { justifyContent: 'space-between' },
});
