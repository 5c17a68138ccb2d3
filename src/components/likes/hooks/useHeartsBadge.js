import { useLikes } from '../../../api/likes';
import { getItems } from '../../../api/paging';

/** Returns the number of received Likes that the member has not seen. */
export function useHeartsBadge() {
  return getItems(useLikes('received').data).filter((like) => like.isNew).length;
}
