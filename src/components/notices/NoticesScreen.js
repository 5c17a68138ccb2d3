import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMarkNoticesRead, useNoticesQuery } from '../../api/notices';
import { getItems } from '../../api/paging';
import { navigate } from '../../navigation/navigationRef';
import { spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import {
  Badge,
  Card,
  EmptyState,
  Header,
  Icon,
  IconTile,
  Inline,
  QueryList,
  Screen,
  Stack,
  Text,
} from '../ui';
import { formatNotice, getNoticeKind, getNoticeRoute } from './noticeKinds';

function NoticeCard({ notice, isNew }) {
  const { t } = useTranslation('notices');
  const { icon, tone } = getNoticeKind(notice);
  const route = getNoticeRoute(notice);
  return (
    <Card onPress={route && (() => navigate(...route))} style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Stack gap="xs" style={styles.texts}>
        <Text weight={isNew ? 'semiBold' : 'medium'}>{formatNotice(notice)}</Text>
        <Inline wrap>
          {isNew && <Badge label={t('new')} tone="primary" />}
          <Text color="textMuted">{formatRelativeTime(notice.createdAt)}</Text>
        </Inline>
      </Stack>
      {route && <Icon name="chevron-forward" color="outline" />}
    </Card>
  );
}

/** Marks the listed notices as read, and returns the ids of those that were unread on this visit. */
function useNewNoticeIds(notices) {
  const { mutate: markRead } = useMarkNoticesRead();
  const [newIds, setNewIds] = useState([]);
  const unreadNotices = notices.filter(({ isRead }) => !isRead);
  const addedIds = unreadNotices.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const until = unreadNotices[0]?.createdAt;
  useEffect(() => {
    if (until) markRead({ until });
  }, [until, markRead]);
  return newIds;
}

export function NoticesScreen() {
  const { t } = useTranslation('notices');
  const query = useNoticesQuery();
  const newIds = useNewNoticeIds(getItems(query.data));
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryList
        query={query}
        renderItem={({ item }) => <NoticeCard notice={item} isNew={newIds.includes(item.id)} />}
        empty={
          <EmptyState
            illustration="lanterns"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('emptyAction'), icon: 'people', onPress: () => navigate('Meet') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  texts: { flex: 1 },
});
