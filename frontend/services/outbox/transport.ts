import type { RefusalBody } from '@prumo/core/contracts/refusal';
import type { FileContent } from '../storage/file-content';
import type { OutboxItem, PunchAnswer } from './items';

/** Why a try came to nothing. Only `server_error` may be the fault of that one item. */
export type SendFailure =
  'unreachable' | 'signed_out' | 'server_busy' | 'server_error' | 'device_error';

export type Delivery =
  | { outcome: 'accepted'; answer: PunchAnswer | null }
  | { outcome: 'refused'; refusal: RefusalBody }
  | { outcome: 'failed'; failure: SendFailure; detail: string };

/** Makes one try, as the outbox's owner and nobody else. A file comes with its content. */
export type Transport = (item: OutboxItem, content: FileContent | null) => Promise<Delivery>;

/** Asks the server which of these punches and photos it lacks. */
export type FindMissing = (ids: string[]) => Promise<string[]>;
