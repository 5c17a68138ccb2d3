import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBlocks, useUnblockMember } from '../../api/blocks';
import { formatMemberSummary } from '../../utils/labels';
import {
  Avatar,
  Button,
  Card,
  confirm,
  EmptyState,
  Header,
  Inline,
  QueryList,
  Screen,
  Text,
} from '../ui';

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
      <Inline gap="md">
        <Avatar member={member} size={60} />
        <View style={styles.texts}>
          <Text variant="subheading">{nickname}</Text>
          <Text color="textMuted">{formatMemberSummary(member)}</Text>
        </View>
      </Inline>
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

const styles = StyleSheet.create({ texts: { flex: 1 } });
