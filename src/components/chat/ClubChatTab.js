export function ClubChatTab() {
  return null;
}
