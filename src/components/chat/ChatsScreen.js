import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatsQuery } from '../../api/chats';
import { getItems } from '../../api/paging';
import { navigate } from '../../navigation/navigationRef';
import { NoticesButton } from '../notices/NoticesButton';
import { EmptyState, QueryList, Screen, TabHeader } from '../ui';
import { ChatCard } from './ChatCard';

const renderChat = ({ item }) => <ChatCard chat={item} />;
const getActivityTime = ({ lastActivityAt }) => Date.parse(lastActivityAt);

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const query = useChatsQuery();
  // A live message changes its chat in place, so the order is restored here.
  const chats = useMemo(
    () =>
      [...getItems(query.data)].sort(
        (first, second) => getActivityTime(second) - getActivityTime(first),
      ),
    [query.data],
  );

  return (
    <Screen header={<TabHeader title={t('common:tabs.Chats')} action={<NoticesButton />} />}>
      <QueryList
        query={query}
        items={chats}
        renderItem={renderChat}
        empty={
          <EmptyState
            illustration="coffee"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.emptyAction'),
              icon: 'people',
              onPress: () => navigate('Meet'),
            }}
          />
        }
      />
    </Screen>
  );
}
