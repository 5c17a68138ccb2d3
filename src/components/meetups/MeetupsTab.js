export function MeetupsTab() {
  return null;
}
