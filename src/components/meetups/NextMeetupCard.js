import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAttendingMeetups } from '../../api/meetups';
import { getItems } from '../../api/paging';
import { formatTime } from '../../utils/dates';
import { joinLabels } from '../../utils/labels';
import { Card, Text } from '../ui';
import { DateTile } from './DateTile';
import { formatCountdown } from './labels';
import { isScheduled } from './schedule';

/** The soonest meetup that the member attends, or nothing. */
export function NextMeetupCard() {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const meetups = getItems(useAttendingMeetups().data);
  const meetup = meetups.find((candidate) => candidate.isAttending && isScheduled(candidate));
  if (!meetup) return null;
  return (
    <Card
      onPress={() => navigation.navigate('MeetupDetail', { meetupId: meetup.id })}
      style={styles.card}
    >
      <DateTile meetup={meetup} />
      <View style={styles.texts}>
        <Text variant="label" color="primaryText">
          {t('next')}
        </Text>
        <Text variant="subheading" weight="extraBold" numberOfLines={2}>
          {meetup.title}
        </Text>
        <Text color="textMuted">
          {joinLabels([formatCountdown(meetup.startsAt), formatTime(meetup.startsAt)])}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  texts: { flex: 1 },
});
