import { createPunch, type punchDraft } from '@prumo/core/contracts/punches/punches';
import type { requestDraft } from '@prumo/core/contracts/requests/requests';
import type { RefusalBody } from '@prumo/core/contracts/refusal';
import type { Instant } from '@prumo/core/time/units';
import type * as z from 'zod';
import type { Stamp } from '../clock/corrected-clock';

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
  clockSpell?: Stamp['clockSpell'];
};

export type QueuedRequest = z.input<typeof requestDraft>;

interface Payloads {
  punch: QueuedPunch;
  photo: null;
  request: QueuedRequest;
  document: null;
}

/** What the server adds to a punch. No more is read of its answer, so a newer server's fits too. */
export const punchAnswer = createPunch.response
  .pick({ nsr: true, fiscalHash: true, counted: true, proof: true })
  .partial({ proof: true });
export type PunchAnswer = z.infer<typeof punchAnswer>;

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
