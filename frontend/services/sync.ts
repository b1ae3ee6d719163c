import { MINUTE_MS } from '@prumo/core/time/units';
import { syncTexts } from '../locales/punches/sync';
import { notify } from '../stores/notices';
import { useRunningOutbox } from '../stores/outbox';
import { deviceClock } from './clock/device-clock';
import { onReconnect } from './connectivity';
import { keepAppOffline } from './offline-app/keep-app-offline';
import { apiTransportOf } from './outbox/api-transport';
import { createOutbox, type Outbox } from './outbox/outbox';
import { waitingIn } from './outbox/status';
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

/** Runs a session's outbox and keeps the clock true. Returns the way to stop. */
export function startSync(sessionId: string, owner: string): () => void {
  let outbox: Outbox | undefined;
  let stopped = false;

  deviceDatabase().then(
    (database) => {
      if (stopped) return;
      outbox = createOutbox({
        database,
        owner,
        clock: deviceClock,
        transport: apiTransportOf(owner),
      });
      useRunningOutbox.setState({ sessionId, outbox });
    },
    (error: unknown) => console.error('The device’s database could not be opened', error),
  );
  void keepAppOffline();
  const stopWatchingClock = watchClock();
  const stopListening = onReconnect(() => {
    outbox?.retryNow();
    void deviceClock.synchronise();
  });

  return () => {
    stopped = true;
    stopListening();
    stopWatchingClock();
    outbox?.stop();
    const count = outbox ? waitingIn(outbox.status.getState()) : 0;
    if (count > 0) notify(syncTexts.t('leftBehind', { count }), 'danger');
    useRunningOutbox.setState(null);
  };
}
