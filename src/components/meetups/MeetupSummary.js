import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import { joinLabels } from '../../utils/labels';
import { Card, Chip, Divider, Row, RowGroup } from '../ui';
import { formatCost, formatCountdown } from './labels';
import { MeetupStatus, MeetupTitle } from './MeetupParts';
import { isScheduled } from './schedule';

/** What, when, how much and in which club. */
export function MeetupSummary({ meetup }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const { clubId, kind, startsAt } = meetup;
  return (
    <Card style={styles.card}>
      <MeetupStatus meetup={meetup}>
        <Chip label={t(`kind.${kind}`)} tone={kind === 'regular' ? 'primary' : 'ideal'} />
      </MeetupStatus>
      <MeetupTitle meetup={meetup} role="heading" variant="title" />
      <Divider />
      <RowGroup isFlat style={styles.facts}>
        <Row
          icon="calendar"
          label={formatDate(startsAt)}
          description={joinLabels([
            formatTime(startsAt),
            isScheduled(meetup) && formatCountdown(startsAt),
          ])}
        />
        <Row icon="wallet" label={t('detail.cost')} value={formatCost(meetup.costKrw)} />
        <Row
          icon="leaf"
          label={meetup.clubName}
          onPress={() =>
            navigation.navigate('ClubDetail', { clubId, tab: 'meetups' }, { pop: true })
          }
        />
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  facts: { marginTop: -spacing.md },
});
