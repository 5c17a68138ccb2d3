import { useEffect } from 'react';

import { useAdapters } from '../../context/adapters';
import { startRealtime } from '../../realtime/startRealtime';
import { useSession } from '../../stores/session';

/** Keeps the socket and the outbox running while it is mounted. */
export function RealtimeConnection() {
  const { createSocket } = useAdapters();
  const userId = useSession((session) => session.userId);
  useEffect(
    () => (userId ? startRealtime({ userId, createSocket }) : undefined),
    [userId, createSocket],
  );
  return null;
}
