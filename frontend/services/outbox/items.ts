import type { Punch, punchDraft } from '@prumo/core/contracts/punches/punches';
import type { requestDraft } from '@prumo/core/contracts/requests/requests';
import type { RefusalBody } from '@prumo/core/contracts/refusal';
import type { Instant } from '@prumo/core/time/units';
import type * as z from 'zod';

/** The most unsent punches that one owner can hold. A full outbox refuses, and evicts nothing. */
export const OUTBOX_CAPACITY = 5000;
export const OUTBOX_WARNING_LEVEL = 4000;

export const itemKinds = ['punch', 'photo', 'request', 'document'] as const;
export type ItemKind = (typeof itemKinds)[number];

/** A photo is `held` until its punch is sent, and a request until its document is. */
export type ItemState = 'held' | 'waiting' | 'sent' | 'refused';

export type QueuedPunch = z.input<typeof punchDraft> & {
  employeeId: string;
  /** On a shared device, whose list may have dropped the person by the time of a refusal. */
  employeeName?: string;
};

export type QueuedRequest = z.input<typeof requestDraft>;

interface Payloads {
  punch: QueuedPunch;
  photo: null;
  request: QueuedRequest;
  document: null;
}

/** What the server adds to a punch. */
export type PunchAnswer = Pick<Punch, 'nsr' | 'fiscalHash' | 'counted' | 'events'>;

export type OutboxItem<Kind extends ItemKind = ItemKind> = {
  [K in Kind]: {
    /** Its place in the queue. */
    seq: number;
    id: string;
    kind: K;
    state: ItemState;
    /** For a file, the punch or request that it belongs to. */
    recordId: string | null;
    at: Instant;
    payload: Payloads[K];
    attempts: number;
    lastError: RefusalBody | null;
    answer: PunchAnswer | null;
  };
}[Kind];

export interface OutboxCounts {
  waitingPunches: number;
  waitingRequests: number;
  waitingFiles: number;
  refused: number;
}
