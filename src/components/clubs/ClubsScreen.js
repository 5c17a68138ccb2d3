import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadBoardClubIds } from '../../api/posts';
import { spacing } from '../../theme';
import { NextMeetupCard } from '../meetups/NextMeetupCard';
import { Button, QueryList, Screen, SkeletonList, TabHeader, useIsNarrow } from '../ui';
import { ClubCard, JoinedClubCard } from './ClubCard';
import { ClubFilters, RADII_KM } from './ClubFilters';
import { ClubsEmptyState } from './ClubsEmptyState';
import { useClubList } from './hooks/useClubList';
import { CATEGORIES } from './labels';

// On a narrower line the full title pushes Create onto a second line.
const FULL_TITLE_MIN_WIDTH = 321;

export function ClubsScreen({ navigation }) {
  const { t } = useTranslation('clubs');
  const [filters, setFilters] = useState({ searchText: '', radiusKm: RADII_KM[0], scope: 'all' });
  const { query, items, search } = useClubList(filters);
  const unreadClubIds = useUnreadBoardClubIds();
  const title = t(useIsNarrow(FULL_TITLE_MIN_WIDTH) ? 'common:tabs.Clubs' : 'list.title');
  const isJoinedScope = filters.scope === 'joined';
  const category = CATEGORIES.find((value) => value === filters.scope);

  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));
  const openEditor = () => navigation.navigate('ClubEditor', { category });

  function renderClub({ item }) {
    const ListCard = isJoinedScope ? JoinedClubCard : ClubCard;
    return <ListCard club={item} hasNewPosts={unreadClubIds.includes(item.id)} />;
  }

  const createButton = (
    <Button
      label={t('list.create')}
      icon="add"
      variant="secondary"
      size="pill"
      requiresConnection
      onPress={openEditor}
    />
  );

  return (
    <Screen header={<TabHeader title={title} action={createButton} />}>
      <QueryList
        query={query}
        items={items}
        renderItem={renderClub}
        getItemType={() => (isJoinedScope ? 'joined' : 'nearby')}
        contentContainerStyle={styles.content}
        header={
          <>
            <ClubFilters
              filters={filters}
              hasNewPosts={unreadClubIds.length > 0}
              onChange={changeFilters}
            />
            {!category && !filters.searchText && <NextMeetupCard />}
          </>
        }
        skeleton={<SkeletonList variant={isJoinedScope ? 'row' : 'card'} count={3} />}
        empty={
          <ClubsEmptyState
            filters={filters}
            search={search}
            onChange={changeFilters}
            onCreate={openEditor}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
});
