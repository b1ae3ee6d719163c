import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { EMPTY_STATUS } from '../../services/outbox/status';
import { storageState } from '../../services/storage/storage-state';
import { useRunningOutbox } from '../../stores/outbox';
import { ownerKeyOf, useSession } from '../../stores/session';

const noStatus = createStore(() => EMPTY_STATUS);

export const useOwner = () => useSession(({ session }) => session && ownerKeyOf(session));

/** The outbox of whoever is signed in. Null until the device's database is open. */
export function useOutbox() {
  const sessionId = useSession(({ session }) => session?.id);
  const running = useRunningOutbox();
  return running && running.sessionId === sessionId ? running.outbox : null;
}

export const useOutboxStatus = () => useStore(useOutbox()?.status ?? noStatus);

export const useStorageState = () => useStore(storageState);
