import { useTranslation } from 'react-i18next';

import { useBlocks, useUnblockMember } from '../../api/blocks';
import { MemberIdentity } from '../recommendations/MemberIdentity';
import { Button, Card, confirm, EmptyState, Header, QueryList, Screen } from '../ui';

function BlockedMemberCard({ member }) {
  const { t } = useTranslation('safety');
  const unblockMember = useUnblockMember();
  const { id, nickname } = member;

  async function confirmUnblock() {
    const isConfirmed = await confirm({
      title: t('unblock.title', { nickname }),
      message: t('unblock.consequence'),
      confirmLabel: t('unblock.action'),
    });
    if (isConfirmed) unblockMember.mutate(id);
  }

  return (
    <Card>
      <MemberIdentity member={member} avatarSize={60} variant="subheading" />
      <Button
        label={t('unblock.action')}
        aria-label={t('unblock.actionFor', { nickname })}
        variant="secondary"
        size="medium"
        requiresConnection
        isLoading={unblockMember.isPending}
        onPress={confirmUnblock}
      />
    </Card>
  );
}

export function BlockedMembersScreen({ navigation }) {
  const { t } = useTranslation('safety');
  return (
    <Screen header={<Header title={t('blocked.title')} />}>
      <QueryList
        query={useBlocks()}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <BlockedMemberCard member={item.member} />}
        empty={
          <EmptyState
            illustration="pond"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{
              label: t('blocked.emptyAction'),
              onPress: () => navigation.navigate('SafetyGuide'),
            }}
          />
        }
      />
    </Screen>
  );
}
