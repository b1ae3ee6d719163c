import { sendHeartbeat } from '@prumo/core/contracts/terminals/device';
import { orNullAfter } from '../timeout';
import { createIdentifier, LOOK_UP_TIMEOUT_MS, type Claim } from './identify';
import { checkPin } from './pin-guard';
import { openPunchCounter } from './punch-counter';
import { describeQueue } from './queue-report';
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

  async function reportAndUpdate() {
    const config = await call(sendHeartbeat, {
      body: { ...(await describeQueue(database, owner)), nsrCounter: counter.last() },
    });
    // The server is back, though the Wi-Fi may never have dropped to say so.
    if (outbox.status.getState().failure === 'unreachable') outbox.retryNow();
    await counter.raiseTo(config.nsrCounter);
    await cache.update(config);
  }

  const checkIn = () => (checkingIn ??= reportAndUpdate().finally(() => (checkingIn = undefined)));

  function admin() {
    const { config } = cache.status.getState();
    return config && { id: config.terminalId, pinHash: config.adminPinHash };
  }

  return {
    dependencies,
    status: cache.status,
    close: () => cache.close(),

    /** Tells the server how the terminal is doing, and brings the cache up to date. */
    checkIn,

    /** Light enough to run every few seconds, so that a withdrawn badge stops that soon. */
    async catchUp() {
      if (await cache.isOutdated()) await checkIn();
    },

    identify: recorder.identify,

    /** Always has something to tell the person, even when the device's storage fails. */
    punch: (claim: Claim, takePhoto: TakePhoto): Promise<Outcome> =>
      recordPunch(recorder, claim, takePhoto).catch(() => ({ kind: 'not_saved' })),

    async checkAdminPin(pin: string) {
      const holder = admin();
      if (!holder) return { verdict: 'wrong' } as const;
      const latest = () => orNullAfter(LOOK_UP_TIMEOUT_MS, checkIn().then(admin));
      return checkPin(dependencies, { pin, holder, hash: cache.hash, latest });
    },
  };
}

export type TerminalRuntime = Awaited<ReturnType<typeof openTerminalRuntime>>;
