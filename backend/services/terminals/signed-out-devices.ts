import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { reportStopped } from '@prumo/core/contracts/terminals/device';
import type { Terminal } from '@prumo/core/contracts/terminals/terminals';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { isStrandedDevice } from '../../data/stranded-punches';
import { subquery } from '../../data/subquery';
import { signedOutDevices, terminals } from '../../models/terminals';

export const stranded = subquery<Terminal['stranded']>`select json_build_object(
    'since', min(${signedOutDevices.lastSeenAt}), 'knownPunches', sum(${signedOutDevices.queueLength}))
  from ${signedOutDevices} where ${isStrandedDevice} having count(*) > 0`;

/** Keeps what is known of the terminal's device, which the next one's reports would overwrite. */
export async function setDeviceAside(tx: Transaction, terminalId: string) {
  const isIt = eq(terminals.id, terminalId);
  const { deviceId, lastSeenAt, queueLength } = onlyRow(
    await tx.select().from(terminals).where(isIt).for('no key update'),
  );
  if (!deviceId || !lastSeenAt) return;
  const lastWord = { lastSeenAt, queueLength, stopped: false };
  await tx
    .insert(signedOutDevices)
    .values({ terminalId, deviceId, ...lastWord })
    .onConflictDoUpdate({
      target: [signedOutDevices.terminalId, signedOutDevices.deviceId],
      set: lastWord,
    });
  await tx.update(terminals).set({ deviceId: null, queueLength: 0 }).where(isIt);
}

/** The device has no session left, so its id, which only it knows, is its proof. */
export async function noteStopped(
  db: Queryable,
  { terminalId, deviceId, queueLength }: BodyOf<typeof reportStopped>,
) {
  await db
    .update(signedOutDevices)
    .set({ stopped: true, queueLength })
    .where(
      and(eq(signedOutDevices.terminalId, terminalId), eq(signedOutDevices.deviceId, deviceId)),
    );
}

/** Enrolled again, as any of the company's terminals, a device reports its queue as that terminal. */
export async function noteReturned(db: Queryable, companyId: string, deviceId: string) {
  const ofCompany = db
    .select({ id: terminals.id })
    .from(terminals)
    .where(eq(terminals.companyId, companyId));
  await db
    .delete(signedOutDevices)
    .where(
      and(inArray(signedOutDevices.terminalId, ofCompany), eq(signedOutDevices.deviceId, deviceId)),
    );
}

/** False when there was none. */
export async function forgetSignedOutDevices(tx: Transaction, terminalId: string) {
  const forgotten = await tx
    .delete(signedOutDevices)
    .where(eq(signedOutDevices.terminalId, terminalId))
    .returning();
  return forgotten.length > 0;
}
