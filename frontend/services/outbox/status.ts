import type { Instant } from '@prumo/core/time/units';
import type { OutboxCounts } from './items';
import type { Lane } from './lane';
import type { SendFailure } from './transport';

interface OutboxStatus extends OutboxCounts {
  /** False until the queue has been read, while the counts mean nothing. */
  counted: boolean;
  sending: boolean;
  /** Why the latest try failed or, between passes, why the last one left something unsent. */
  failure: SendFailure | null;
  nextTryAt: Instant | null;
  /** How many items the server has accepted since the outbox started. */
  delivered: number;
  /** Grows whenever an item may have changed. */
  revision: number;
}

export const EMPTY_STATUS: OutboxStatus = {
  waitingPunches: 0,
  waitingRequests: 0,
  waitingFiles: 0,
  refused: 0,
  counted: false,
  sending: false,
  failure: null,
  nextTryAt: null,
  delivered: 0,
  revision: 0,
};

/** To a person a punch and its photo are one thing, so files count only when nothing else waits. */
export const waitingIn = (counts: OutboxCounts) =>
  counts.waitingPunches + counts.waitingRequests || counts.waitingFiles;

export function activityOf(lanes: Lane[]) {
  const tries = lanes.flatMap((lane) => lane.nextTryAt ?? []);
  return {
    sending: lanes.some((lane) => lane.sending),
    failure: lanes.find((lane) => lane.failure)?.failure ?? null,
    nextTryAt: tries.length > 0 ? Math.min(...tries) : null,
  };
}
