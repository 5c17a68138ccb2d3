import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatches } from '../../api/matches';
import { navigate } from '../../navigation/navigationRef';
import { subscribeToEvent } from '../../realtime/events';
import { formatRelativeTime } from '../../utils/dates';
import { formatMessagePreview } from '../chat/labels';
import { Badge, QueryList, Text } from '../ui';
import { HeartCard } from './HeartCard';
import { HeartsEmptyState } from './HeartsEmptyState';

const renderMatch = ({ item }) => <MatchCard match={item} />;

export function MatchList() {
  const query = useMatches();
  const { refetch } = query;

  // Last messages change while a chat covers this list, and with each message while it is visible.
  useFocusEffect(
    useCallback(() => {
      const refreshMatches = () => refetch({ cancelRefetch: false });
      refreshMatches();
      return subscribeToEvent('message.new', refreshMatches);
    }, [refetch]),
  );

  return (
    <QueryList
      query={query}
      renderItem={renderMatch}
      empty={<HeartsEmptyState segment="matches" />}
    />
  );
}

/** @param {{match: import('../../api/schema').Match}} props */
function MatchCard({ match: { profile, channelId, createdAt, lastMessage, unreadCount } }) {
  const { t } = useTranslation('likes');
  return (
    <HeartCard
      member={profile.member}
      accessory={<Badge count={unreadCount} aria-label={t('match.unread', { unreadCount })} />}
      onPress={() => navigate('ChatRoom', { channelId })}
    >
      {lastMessage ? (
        <Text numberOfLines={2}>{formatMessagePreview(lastMessage)}</Text>
      ) : (
        <Text variant="label" color="primaryText">
          {t('match.noMessage')}
        </Text>
      )}
      <Text color="textMuted">{formatRelativeTime(lastMessage?.sentAt ?? createdAt)}</Text>
    </HeartCard>
  );
}
