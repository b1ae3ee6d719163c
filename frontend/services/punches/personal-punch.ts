import { punchDraft } from '@prumo/core/contracts/punches/punches';
import type { Today } from '@prumo/core/contracts/hours/today';
import { Refusal } from '@prumo/core/contracts/refusal';
import { admitPunch } from '@prumo/core/rules/punches/admission';
import { SECOND_MS } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { deviceClock } from '../clock/device-clock';
import type { Position } from '../devices/location';
import type { Outbox } from '../outbox/outbox';
import { orNullAfter } from '../timeout';
import type { FileContent } from '../storage/file-content';
import { circumstancesAt } from './own-day';

interface Attempt {
  outbox: Outbox;
  employeeId: string;
  today: Today | undefined;
  /** Each is null if the device gives none. */
  place: Promise<(Position & { address: string | null }) | null>;
  photo: Promise<FileContent | null>;
}

const CLOCK_CHECK_MS = 2 * SECOND_MS;

/** A punch is at the tap, though the devices answer later; but the wait earns no more than this. */
const LONGEST_WAIT_MS = 15 * SECOND_MS;

/** Stores a punch made now, and gives its id. Throws the `Refusal` that the server would give. */
export async function makePersonalPunch({ outbox, employeeId, today, ...devices }: Attempt) {
  const tappedAt = performance.now();
  const [place, photo] = await Promise.all([
    devices.place,
    devices.photo,
    deviceClock.isConfirmed() ? null : orNullAfter(CLOCK_CHECK_MS, deviceClock.synchronise()),
  ]);
  const stamp = await deviceClock.stamp();
  const at = stamp.at - Math.min(Math.round(performance.now() - tappedAt), LONGEST_WAIT_MS);

  const { address, accuracyM } = punchDraft.shape;
  const draft = {
    ...place,
    ...stamp,
    // An odd address or accuracy is left out, since it must not cost the punch.
    address: address.safeParse(place?.address).data,
    accuracyM: accuracyM.safeParse(place?.accuracyM).data,
    id: randomUUID(),
    at: isoOf(at),
    method: 'gps' as const,
    employeeId,
    photoFileId: photo && randomUUID(),
    fromBrowser: Platform.OS === 'web',
  };

  const circumstances = circumstancesAt(today, at);
  const admission = admitPunch(draft, circumstances);
  if (admission instanceof Refusal) throw admission;
  if (!photo && circumstances.parameters.photoRequired) throw new Refusal('photo_required');
  await outbox.addPunch(draft, photo);
  return draft.id;
}
