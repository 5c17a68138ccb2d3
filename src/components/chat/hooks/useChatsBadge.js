import { useChatsQuery } from '../../../api/chats';
import { getItems } from '../../../api/paging';

function sumUnreadCounts(data) {
  const { laterUnreadCount } = data.pages.at(-1);
  return getItems(data).reduce((sum, chat) => sum + chat.unreadCount, laterUnreadCount);
}

/** Returns the number of unread messages that the Chats tab announces. */
export function useChatsBadge() {
  return useChatsQuery({ select: sumUnreadCounts }).data ?? 0;
}
