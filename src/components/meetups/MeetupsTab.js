import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClubMeetups } from '../../api/meetups';
import { getItems } from '../../api/paging';
import { spacing } from '../../theme';
import { Button, EmptyState, Footer, Notice, QueryList, Text } from '../ui';
import { MeetupCard } from './MeetupCard';
import { hasStarted } from './schedule';

const NO_UPCOMING_ROW = { id: 'noUpcoming', rowType: 'noUpcoming' };
const PAST_HEADING_ROW = { id: 'pastHeading', rowType: 'pastHeading' };

const getRowType = (row) => row.rowType ?? 'meetup';

function buildRows(meetups) {
  const upcoming = meetups.filter((meetup) => !hasStarted(meetup));
  // A meetup that started between two requests is in both periods.
  const pastById = new Map(meetups.filter((row) => hasStarted(row)).map((row) => [row.id, row]));
  if (pastById.size === 0) return upcoming;
  return [
    ...(upcoming.length > 0 ? upcoming : [NO_UPCOMING_ROW]),
    PAST_HEADING_ROW,
    ...pastById.values(),
  ];
}

export function MeetupsTab({ club }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const query = useClubMeetups(club.id);
  const rows = useMemo(() => buildRows(getItems(query.data)), [query.data]);

  function renderRow({ item }) {
    if (item === NO_UPCOMING_ROW) {
      return <Notice icon="calendar-outline" message={t('list.noUpcoming')} />;
    }
    if (item !== PAST_HEADING_ROW) return <MeetupCard meetup={item} />;
    return (
      <Text role="heading" variant="heading" style={styles.heading}>
        {t('list.past')}
      </Text>
    );
  }

  return (
    <>
      <QueryList
        query={query}
        items={rows}
        renderItem={renderRow}
        getItemType={getRowType}
        contentContainerStyle={styles.content}
        empty={
          <EmptyState
            illustration="picnic"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
      {!query.isLoadingError && (
        <Footer>
          <Button
            label={t('list.create')}
            icon="calendar"
            requiresConnection
            onPress={() => navigation.navigate('MeetupEditor', { clubId: club.id })}
          />
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.gutter },
  heading: { marginTop: spacing.md },
});
