import { useChatQuery } from '../../api/chats';
import { QueryView } from '../ui';
import { Conversation } from './Conversation';
import { ConversationSkeleton } from './ConversationSkeleton';

export function ClubChatTab({ club }) {
  const query = useChatQuery(club.chatChannelId);
  return (
    <QueryView query={query} skeleton={<ConversationSkeleton />}>
      {(chat) => <Conversation key={chat.id} chat={chat} />}
    </QueryView>
  );
}
