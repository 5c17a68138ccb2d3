import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClub, useClubMembers } from '../../api/clubs';
import { spacing } from '../../theme';
import { Button, EmptyState, Header, QueryList, QueryView, Screen, Segments, Text } from '../ui';
import { useHostActions } from './hooks/useHostActions';
import { MemberCard } from './MemberRow';

const getMemberId = ({ member }) => member.id;

function MemberList({ club }) {
  const { t } = useTranslation('clubs');
  const isHost = club.role === 'host';
  const [hostListName, setHostListName] = useState('roster');
  const listName = isHost ? hostListName : 'members';
  const query = useClubMembers(club.id, listName);
  const { openMemberMenu, confirmAllow } = useHostActions(club.id);

  function renderMember({ item: { member, role } }) {
    return (
      <MemberCard
        member={member}
        isHost={role === 'host'}
        onPress={listName === 'roster' ? () => openMemberMenu(member) : undefined}
      >
        {listName === 'removals' && (
          <Button
            label={t('allow.label')}
            variant="secondary"
            size="medium"
            requiresConnection
            onPress={() => confirmAllow(member)}
            style={styles.allow}
          />
        )}
      </MemberCard>
    );
  }

  const options = [
    { value: 'roster', label: t('members.current', { memberCount: club.memberCount }) },
    { value: 'removals', label: t('members.removed') },
  ];
  const showRoster = { label: t('members.showAll'), onPress: () => setHostListName('roster') };
  const hostHeader = (
    <>
      <Segments options={options} value={listName} onChange={setHostListName} />
      {listName === 'roster' && club.memberCount > 1 && (
        <Text color="textMuted">{t('members.manageHint')}</Text>
      )}
    </>
  );

  return (
    <QueryList
      query={query}
      keyExtractor={getMemberId}
      renderItem={renderMember}
      header={isHost && hostHeader}
      empty={
        <EmptyState
          illustration="cosmos"
          title={t(isHost ? 'members.noRemovalsTitle' : 'members.emptyTitle')}
          message={isHost ? t('members.noRemovalsMessage') : undefined}
          action={isHost && { ...showRoster, variant: 'secondary' }}
        />
      }
    />
  );
}

/** Everyone sees the members; the host also manages them here. */
export function ClubMembersScreen({ route }) {
  const { t } = useTranslation('clubs');
  const query = useClub(route.params.clubId);
  const title = t(query.data?.role === 'host' ? 'members.manage' : 'members.title');
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query}>{(club) => <MemberList club={club} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  allow: { marginBottom: spacing.lg },
});
