import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { EMPTY_STATUS } from '../../services/outbox/status';
import { storageState } from '../../services/storage/storage-state';
import { useRunningOutbox } from '../../stores/outbox';
import { ownerKeyOf, useSession } from '../../stores/session';

const noStatus = createStore(() => EMPTY_STATUS);

export const useOwner = () => useSession(({ session }) => session && ownerKeyOf(session));

function useRunning() {
  const sessionId = useSession(({ session }) => session?.id);
  const running = useRunningOutbox();
  return running?.sessionId === sessionId ? running : null;
}

/** The outbox of whoever is signed in. Null until the device's database is open. */
export const useOutbox = () => useRunning()?.outbox ?? null;

/** What the device holds for other people and companies. */
export function useOtherOwners() {
  const owners = useRunning()?.others ?? [];
  return { owners, unsent: owners.reduce((sum, { unsent }) => sum + unsent, 0) };
}

export const useOutboxStatus = () => useStore(useOutbox()?.status ?? noStatus);

export const useStorageState = () => useStore(storageState);
