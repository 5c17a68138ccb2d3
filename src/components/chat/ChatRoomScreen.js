import { StyleSheet } from 'react-native';

import { useChatQuery } from '../../api/chats';
import { Header, QueryView, Screen, Text } from '../ui';
import { hasQueryData } from '../ui/QueryView';
import { ChatPicture } from './ChatPicture';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';
import { useChatMenu } from './hooks/useChatMenu';
import { getChatTitle } from './labels';

function ChatHeader({ chat }) {
  const showChatMenu = useChatMenu(chat);
  return (
    <Header onMore={showChatMenu}>
      <ChatPicture chat={chat} size={44} />
      <Text role="heading" variant="subheading" numberOfLines={1} style={styles.title}>
        {getChatTitle(chat)}
      </Text>
    </Header>
  );
}

export function ChatRoomScreen({ route }) {
  const query = useChatQuery(route.params.channelId);
  return (
    <Screen
      isHeaderRaised
      header={hasQueryData(query) ? <ChatHeader chat={query.data} /> : <Header />}
    >
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {(chat) => <Conversation key={chat.id} chat={chat} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
