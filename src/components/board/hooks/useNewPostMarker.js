import { useEffect, useState } from 'react';

import { useIsOnline } from '../../../api/connection';
import { useMe } from '../../../api/me';
import { useRecordBoardVisit } from '../../../api/posts';

const isAfter = (first, second) => Date.parse(first) > Date.parse(second);

/**
 * Records the visit up to `newestPost`, and returns `isNewPost(post)`. That compares with the read
 * position from before this visit, so the markers stay while the board is open.
 */
export function useNewPostMarker({ clubId, boardQuery, newestPost }) {
  const me = useMe();
  const isOnline = useIsOnline();
  const { mutate: recordVisit } = useRecordBoardVisit(clubId);
  const [previousSeenUntil, setPreviousSeenUntil] = useState(null);
  const seenUntil = boardQuery.data?.seenUntil;
  if (!previousSeenUntil && seenUntil && !boardQuery.isFetching) setPreviousSeenUntil(seenUntil);

  const newestCreatedAt = newestPost?.createdAt;
  const shouldRecord = isOnline && previousSeenUntil && isAfter(newestCreatedAt, seenUntil);
  useEffect(() => {
    if (shouldRecord) recordVisit(newestCreatedAt);
  }, [shouldRecord, newestCreatedAt, recordVisit]);

  return (post) => post.author?.id !== me.id && isAfter(post.createdAt, previousSeenUntil);
}
