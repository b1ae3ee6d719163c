import { sendHeartbeat } from '@prumo/core/contracts/clock/station';
import { badgeHashInput } from '@prumo/core/rules/badges';
import { countItems } from '../outbox/read-items';
import { createIdentifier, type Claim } from './identify';
import { guardPin } from './pin-guard';
import { openPunchCounter } from './punch-counter';
import { recordPunch, type Outcome, type TakePhoto } from './record-punch';
import { RosterCache } from './roster/roster-cache';
import type { Surroundings } from './surroundings';

/** A terminal without its screen. It starts from what the device has stored, and needs no network. */
export async function openKiosk(surroundings: Surroundings) {
  const { call, outbox, database, owner } = surroundings;
  const cache = new RosterCache(surroundings);
  await cache.restore();
  const counter = await openPunchCounter(surroundings);
  const recorder = { ...surroundings, counter, identify: createIdentifier(surroundings, cache) };
  let checkingIn: Promise<void> | undefined;

  async function checkIn() {
    const { waitingPunches: queueLength } = await countItems(database, owner);
    const station = await call(sendHeartbeat, {
      body: { queueLength, nsrCounter: counter.last() },
    });
    // The server is back, though the Wi-Fi may never have dropped to say so.
    if (outbox.status.getState().trouble === 'unreachable') outbox.retryNow();
    await counter.raiseTo(station.nsrCounter);
    await cache.update(station);
  }

  return {
    surroundings,
    status: cache.status,
    close: () => cache.close(),
    nameOf: (employeeId: string) => cache.index.find('id', employeeId)?.name,

    /** Tells the server how the terminal is doing, and brings the cache up to date. */
    checkIn: () => (checkingIn ??= checkIn().finally(() => (checkingIn = undefined))),

    /** Always has something to tell the person, even when the device's storage fails. */
    punch: (claim: Claim, takePhoto: TakePhoto): Promise<Outcome> =>
      recordPunch(recorder, claim, takePhoto).catch(() => ({ kind: 'not_saved' })),

    checkAdminPin: (pin: string) =>
      guardPin(surroundings, 'admin', async () => {
        const { station } = cache.status.getState();
        if (!station) return null;
        const hash = await cache.hash(badgeHashInput.pin(station.terminalId, pin));
        return hash === station.adminPinHash ? station : null;
      }),
  };
}

export type Kiosk = Awaited<ReturnType<typeof openKiosk>>;
