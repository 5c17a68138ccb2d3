/** Returns the number of new Likes that the Hearts tab announces. */
export function useHeartsBadge() {
  return 0;
}
