import { useChatQuery } from '../../api/chats';
import { hasQueryData, Header, QueryView, Screen } from '../ui';
import { ChatHeader } from './ChatHeader';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';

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
