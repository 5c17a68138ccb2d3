import { useEffect, useState } from 'react';

import { subscribeToEvent } from '../../realtime/events';
import { useDialogs } from '../ui/dialogs';
import { useMatchEvents } from './hooks/useMatchEvents';
import { MatchDialog } from './MatchDialog';

/** Applies match events to the cache, and shows each new match once, one at a time. */
export function MatchAnnouncer() {
  const [matches, setMatches] = useState([]);
  const [announcedCount, setAnnouncedCount] = useState(0);
  // A match waits for an open dialog, which it would otherwise cover.
  const isOtherDialogOpen = useDialogs(({ requests }) => requests.length > 0);
  useMatchEvents();

  useEffect(() => {
    // The member who completes a match learns of it from both the response and the socket.
    const addMatch = (match) =>
      setMatches((known) => (known.some(({ id }) => id === match.id) ? known : [...known, match]));
    return subscribeToEvent('match.created', addMatch);
  }, []);

  const match = matches[announcedCount];
  if (!match || isOtherDialogOpen) return null;
  return (
    <MatchDialog
      key={match.id}
      match={match}
      onClose={() => setAnnouncedCount(announcedCount + 1)}
    />
  );
}
