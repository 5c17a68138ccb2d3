import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useUnreadBoardClubIds } from '../../api/posts';
import { spacing, useFontScale } from '../../theme';
import { NextMeetupCard } from '../meetups/NextMeetupCard';
import { Button, QueryList, Screen, SkeletonList, TabHeader } from '../ui';
import { ClubCard, JoinedClubCard } from './ClubCard';
import { ClubFilters, RADII_KM } from './ClubFilters';
import { ClubsEmptyState } from './ClubsEmptyState';
import { useClubList } from './hooks/useClubList';
import { CATEGORIES } from './labels';

// Up to this width, in Large text, the full title pushes Create onto a second line.
const SHORT_TITLE_MAX_WIDTH = 320;

export function ClubsScreen({ navigation }) {
  const { t } = useTranslation('clubs');
  const [filters, setFilters] = useState({ searchText: '', radiusKm: RADII_KM[0], scope: 'all' });
  const { query, items, search } = useClubList(filters);
  const unreadClubIds = useUnreadBoardClubIds();
  const hasFullTitle = useWindowDimensions().width / useFontScale() > SHORT_TITLE_MAX_WIDTH;
  const title = t(hasFullTitle ? 'list.title' : 'common:tabs.Clubs');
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
