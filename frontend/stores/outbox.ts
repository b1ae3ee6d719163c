import { create } from 'zustand';
import type { OtherOwner } from '../services/outbox/other-owners';
import type { Outbox } from '../services/outbox/outbox';

interface RunningOutbox {
  sessionId: string;
  outbox: Outbox;
  /** Nothing changes these while this outbox runs. */
  others: OtherOwner[];
}

/** The outbox that is running, and the session that it runs for. */
export const useRunningOutbox = create<RunningOutbox | null>(() => null);
