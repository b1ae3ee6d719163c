import { MINUTE_MS } from '@prumo/core/time/units';
import { syncTexts } from '../locales/punches/sync';
import { notify } from '../stores/notices';
import { useRunningOutbox } from '../stores/outbox';
import { useSession } from '../stores/session';
import { onServerBack } from './api/server-state';
import { deviceClock } from './clock/device-clock';
import { onReconnect } from './connectivity';
import { keepAppOffline } from './offline-app/keep-app-offline';
import { apiTransportOf, missingOnServerOf } from './outbox/api-transport';
import { countOtherOwners } from './outbox/other-owners';
import { createOutbox, type Outbox } from './outbox/outbox';
import { createLossCheck, forgetOldSent } from './outbox/sent-items';
import { waitingIn } from './outbox/status';
import type { DeviceDatabase } from './storage/database';
import { deviceDatabase } from './storage/device-database';

function watchClock() {
  void deviceClock.synchronise();
  // Each stamp notes how far the clock has come, so that going back from there shows.
  const timer = setInterval(
    () => void (deviceClock.isConfirmed() ? deviceClock.stamp() : deviceClock.synchronise()),
    MINUTE_MS,
  );
  return () => clearInterval(timer);
}

const CHECK_FOR_LOSS_EVERY_MS = 5 * MINUTE_MS;

/** Sends what waits whenever that may work, and sends again what a restored server has lost. */
function keepSending(database: DeviceDatabase, owner: string, outbox: Outbox) {
  const requeueLost = createLossCheck(database, owner, missingOnServerOf(owner));
  async function lookForLoss() {
    // A server that cannot be asked now is asked next time, and until then nothing is forgotten.
    const foundLoss = await requeueLost().catch(() => null);
    if (foundLoss) outbox.retryNow();
    if (foundLoss !== null) await forgetOldSent(database, deviceClock.now()).catch(console.error);
  }
  void lookForLoss();
  const timer = setInterval(() => void lookForLoss(), CHECK_FOR_LOSS_EVERY_MS);
  return [
    () => clearInterval(timer),
    onServerBack(() => outbox.retryUnreachable()),
    onReconnect(() => {
      outbox.retryNow();
      void lookForLoss();
    }),
  ];
}

/** Whoever signs out has been asked, but a session that the server ends gives no warning. */
function tellOfLeftBehind(outbox: Outbox) {
  const count = waitingIn(outbox.status.getState());
  if (useSession.getState().expired && count > 0)
    notify(syncTexts.t('leftBehind', { count }), 'danger');
}

/** Runs a session's outbox and keeps the clock true. Returns the way to stop. */
export function startSync(sessionId: string, owner: string): () => void {
  const isPerson = useSession.getState().session?.kind === 'person';
  let stopped = false;
  const stops = [watchClock(), onReconnect(() => void deviceClock.synchronise())];

  async function startOutbox() {
    const database = await deviceDatabase();
    const others = await countOtherOwners(database, owner);
    if (stopped) return;
    const transport = apiTransportOf(owner, deviceClock);
    const outbox = createOutbox({ database, owner, clock: deviceClock, transport });
    useRunningOutbox.setState({ sessionId, outbox, others });
    stops.push(...keepSending(database, owner, outbox), () => {
      outbox.stop();
      if (isPerson) tellOfLeftBehind(outbox);
      useRunningOutbox.setState(null);
    });
  }
  startOutbox().catch((error: unknown) =>
    console.error('The device’s database could not be opened', error),
  );
  void keepAppOffline();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}
