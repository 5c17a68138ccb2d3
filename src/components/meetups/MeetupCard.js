import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatWithPattern } from '../../utils/dates';
import { joinLabels } from '../../utils/labels';
import { AvatarStack, Card, Inline, Text, Touchable } from '../ui';
import { AttendanceButtons } from './AttendanceButtons';
import { DateTile } from './DateTile';
import { formatCost, formatSeats } from './labels';
import { MeetupFact, MeetupStatus, MeetupTitle } from './MeetupParts';
import { isScheduled } from './schedule';

export function MeetupCard({ meetup }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const time = formatWithPattern(meetup.startsAt, t('patterns.weekdayTime'));
  return (
    <Card testID="meetup-card">
      <Touchable
        onPress={() => navigation.navigate('MeetupDetail', { meetupId: meetup.id })}
        style={styles.summary}
      >
        <MeetupStatus meetup={meetup} />
        <Inline gap="md" style={styles.heading}>
          <DateTile meetup={meetup} />
          <View style={styles.titles}>
            <Text color="textMuted">{joinLabels([t(`kind.${meetup.kind}`), time])}</Text>
            <MeetupTitle meetup={meetup} variant="heading" />
          </View>
        </Inline>
        <MeetupFact icon="location-outline" text={meetup.placeName} />
        {meetup.state !== 'cancelled' && (
          <Inline wrap style={styles.line}>
            <MeetupFact icon="wallet-outline" text={formatCost(meetup.costKrw)} />
            <Inline>
              <AvatarStack rows={meetup.attendeePreviews} size={32} />
              <Text weight="extraBold">{formatSeats(meetup)}</Text>
            </Inline>
          </Inline>
        )}
      </Touchable>
      {/* The key keeps a pending request from following a recycled cell. */}
      {isScheduled(meetup) && <AttendanceButtons key={meetup.id} meetup={meetup} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: { alignItems: 'flex-start' },
  titles: { flex: 1 },
  line: { justifyContent: 'space-between' },
});
