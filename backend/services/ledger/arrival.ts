import type { PunchDraft } from '@prumo/core/contracts/punches/punches';
import type { Instant } from '@prumo/core/time/units';
import type { LostReceipt } from '../../models/ledger';
import type { Caller } from '../actor';
import type { DeviceOrigin } from './origin';

/** A punch on its way into the ledger. */
export interface Arrival {
  actor: Caller;
  origin: DeviceOrigin;
  draft: PunchDraft;
  employeeId: string;
  at: Instant;
  /** What this server answered for it before the database was restored, oldest first. */
  lostReceipts: LostReceipt[];
}
