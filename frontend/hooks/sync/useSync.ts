import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deviceDatabase } from '../../services/storage/device-database';
import { clearSnapshots } from '../../services/storage/snapshots';
import { startSync } from '../../services/sync';
import { useSession } from '../../stores/session';
import { useOutbox, useOwner } from './useOutbox';

/** A punch or request that reaches the server changes what a person's screens show. */
function useRefreshAfterSending() {
  const outbox = useOutbox();
  const queries = useQueryClient();
  const isPerson = useSession(({ session }) => session?.kind === 'person');
  useEffect(() => {
    if (!isPerson) return;
    return outbox?.status.subscribe((now, before) => {
      if (now.delivered > before.delivered) void queries.invalidateQueries();
    });
  }, [outbox, queries, isPerson]);
}

/** Call once, for as long as a session lasts. When it ends its snapshots go, and its queue stays. */
export function useSync(): void {
  const sessionId = useSession(({ session }) => session?.id);
  const owner = useOwner();
  useEffect(() => {
    if (!sessionId || !owner) return;
    const stop = startSync(sessionId, owner);
    return () => {
      stop();
      if (useSession.getState().session?.id === sessionId) return;
      deviceDatabase()
        .then((database) => clearSnapshots(database, owner))
        .catch(console.error);
    };
  }, [sessionId, owner]);
  useRefreshAfterSending();
}
