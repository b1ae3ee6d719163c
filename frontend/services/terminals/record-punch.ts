import type { TerminalMethod, TerminalPerson } from '@prumo/core/contracts/terminals/device';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Instant } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { orNullAfter } from '../timeout';
import type { FileContent } from '../storage/file-content';
import type { Claim, Identification } from './identify';
import type { PunchCounter } from './punch-counter';
import type { TerminalDependencies } from './dependencies';

export interface RecordedPunch {
  id: string;
  at: Instant;
  name: string;
  registration: string;
  nsrCounter: number;
}

export type Outcome =
  | { kind: 'recorded'; punch: RecordedPunch; photo: FileContent | null }
  | { kind: 'repeated'; name: string }
  | { kind: 'not_recognised'; method: TerminalMethod }
  | { kind: 'locked'; waitMin: number }
  | { kind: 'queue_full' }
  | { kind: 'not_saved' };

export type TakePhoto = () => Promise<FileContent | null>;

const CAMERA_PATIENCE_MS = 4000;

interface Recorder extends TerminalDependencies {
  identify: (claim: Claim) => Promise<Identification>;
  counter: PunchCounter;
}

/** What the terminal went by, so that the server can tell whether its list was out of date. */
function groundsOf({ method, value }: Claim, holder: TerminalPerson) {
  if (method === 'registration')
    return { badgeHash: holder.pinHash, typedRegistration: value.trim() };
  return { badgeHash: method === 'nfc' ? holder.nfcHash : holder.qrHash };
}

export async function recordPunch(
  { clock, outbox, newId, identify, counter }: Recorder,
  claim: Claim,
  takePhoto: TakePhoto,
): Promise<Outcome> {
  const { method } = claim;
  // The punch is at the moment of the tap, however long the rest takes.
  const { at, ...clockDoubts } = await clock.stamp();
  const found = await identify(claim);
  if (found.verdict === 'wrong') return { kind: 'not_recognised', method };
  if (found.verdict === 'locked') return { kind: 'locked', waitMin: found.waitMin };

  const { id: employeeId, name, registration } = found.holder;
  const draft = {
    id: newId(),
    at: isoOf(at),
    method,
    employeeId,
    employeeName: name,
    ...groundsOf(claim, found.holder),
    ...clockDoubts,
  };

  async function store(photo: FileContent | null): Promise<Outcome> {
    try {
      const nsrCounter = await counter.withNext((next) =>
        outbox.addPunch({ ...draft, nsrCounter: next, photoFileId: photo && newId() }, photo),
      );
      const punch = { id: draft.id, at, name, registration, nsrCounter };
      return { kind: 'recorded', punch, photo };
    } catch (error) {
      if (error instanceof Refusal) {
        return error.code === 'outbox_full' ? { kind: 'queue_full' } : { kind: 'repeated', name };
      }
      // A disk too full for a photo may still have room for the punch.
      if (photo) return store(null);
      throw error;
    }
  }
  return store(await orNullAfter(CAMERA_PATIENCE_MS, takePhoto()));
}
