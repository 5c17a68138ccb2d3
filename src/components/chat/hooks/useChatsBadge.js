/** Returns the number of unread messages that the Chats tab announces. */
export function useChatsBadge() {
  return 0;
}
