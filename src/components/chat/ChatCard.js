import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../stores/session';
import { spacing } from '../../theme';
import { formatRelativeTime, formatTime, isSameSeoulDay } from '../../utils/dates';
import { Badge, Card, Inline, Text } from '../ui';
import { ChatPicture } from './ChatPicture';
import { formatMessagePreview, getChatTitle } from './labels';

function formatSentAt(sentAt) {
  return isSameSeoulDay(sentAt, Date.now()) ? formatTime(sentAt) : formatRelativeTime(sentAt);
}

function usePreview({ kind, isClosed, lastMessage }) {
  const { t } = useTranslation('chat');
  const userId = useSession((session) => session.userId);
  if (isClosed) return t('ended.title');
  if (!lastMessage) return t(`preview.empty.${kind}`);
  const preview = formatMessagePreview(lastMessage);
  const { senderId, senderNickname: nickname } = lastMessage;
  const hasSenderName = kind === 'club' && nickname && senderId !== userId;
  return hasSenderName ? t('preview.withSender', { nickname, preview }) : preview;
}

export const ChatCard = memo(function ChatCard({ chat }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const preview = usePreview(chat);
  const title = getChatTitle(chat);
  const time = chat.lastMessage && formatSentAt(chat.lastMessage.sentAt);
  const isUnread = chat.unreadCount > 0;
  const unreadLabel = isUnread && t('list.unread', { count: chat.unreadCount });

  return (
    <Card
      aria-label={[title, unreadLabel, preview, time].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ChatRoom', { channelId: chat.id })}
      style={styles.card}
    >
      <ChatPicture chat={chat} size={60} />
      <View style={styles.texts}>
        <Inline wrap gap="xs">
          <Text variant="subheading" weight="extraBold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {time && <Text color="textMuted">{time}</Text>}
        </Inline>
        <Inline>
          <Text
            color={isUnread ? 'text' : 'textMuted'}
            weight={isUnread ? 'semiBold' : 'medium'}
            numberOfLines={2}
            style={styles.preview}
          >
            {preview}
          </Text>
          <Badge count={chat.unreadCount} />
        </Inline>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
  // The time moves to its own line rather than leave the title a syllable or two.
  title: { flexGrow: 1, flexBasis: 76, minWidth: 0 },
  preview: { flex: 1 },
});
