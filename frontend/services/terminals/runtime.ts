import { sendHeartbeat } from '@prumo/core/contracts/terminals/device';
import { badgeHashInput } from '@prumo/core/rules/employees/badges';
import { countItems } from '../outbox/read-items';
import { createIdentifier, type Claim } from './identify';
import { guardPin } from './pin-guard';
import { openPunchCounter } from './punch-counter';
import { recordPunch, type Outcome, type TakePhoto } from './record-punch';
import { PeopleCache } from './people/people-cache';
import type { TerminalDependencies } from './dependencies';

/** A terminal without its screen. It starts from what the device has stored, and needs no network. */
export async function openTerminalRuntime(dependencies: TerminalDependencies) {
  const { call, outbox, database, owner } = dependencies;
  const cache = new PeopleCache(dependencies);
  await cache.restore();
  const counter = await openPunchCounter(dependencies);
  const recorder = { ...dependencies, counter, identify: createIdentifier(dependencies, cache) };
  let checkingIn: Promise<void> | undefined;

  async function checkIn() {
    const { waitingPunches: queueLength } = await countItems(database, owner);
    const config = await call(sendHeartbeat, {
      body: { queueLength, nsrCounter: counter.last() },
    });
    // The server is back, though the Wi-Fi may never have dropped to say so.
    if (outbox.status.getState().failure === 'unreachable') outbox.retryNow();
    await counter.raiseTo(config.nsrCounter);
    await cache.update(config);
  }

  return {
    dependencies,
    status: cache.status,
    close: () => cache.close(),
    nameOf: (employeeId: string) => cache.index.find('id', employeeId)?.name,

    /** Tells the server how the terminal is doing, and brings the cache up to date. */
    checkIn: () => (checkingIn ??= checkIn().finally(() => (checkingIn = undefined))),

    /** Always has something to tell the person, even when the device's storage fails. */
    punch: (claim: Claim, takePhoto: TakePhoto): Promise<Outcome> =>
      recordPunch(recorder, claim, takePhoto).catch(() => ({ kind: 'not_saved' })),

    checkAdminPin: (pin: string) =>
      guardPin(dependencies, 'admin', async () => {
        const { config } = cache.status.getState();
        if (!config) return null;
        const hash = await cache.hash(badgeHashInput.pin(config.terminalId, pin));
        return hash === config.adminPinHash ? config : null;
      }),
  };
}

export type TerminalRuntime = Awaited<ReturnType<typeof openTerminalRuntime>>;
