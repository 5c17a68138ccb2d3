import { useChatsQuery } from '../../../api/chats';
import { getItems } from '../../../api/paging';

const sumUnreadCounts = (data) => getItems(data).reduce((sum, chat) => sum + chat.unreadCount, 0);

/** Returns the number of unread messages that the Chats tab announces. */
export function useChatsBadge() {
  return useChatsQuery({ select: sumUnreadCounts }).data ?? 0;
}
