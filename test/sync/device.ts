import { randomUUID } from 'node:crypto';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { createOutbox } from '@prumo/frontend/services/outbox/outbox';
import { createLossCheck } from '@prumo/frontend/services/outbox/sent-items';
import { openTestDatabase } from '@prumo/frontend/services/storage/database.fixtures';
import { onTestFinished, vi } from 'vitest';
import { faultyNetwork } from '../memory-server/faults';
import { forwardTo, listen } from '../memory-server/listen';

const photo = { base64: (await drawPortrait(1)).toString('base64'), contentType: 'image/jpeg' };

/** A fresh copy of the app's own session, API client and transport, as after a cold start. */
async function loadApp(origin, { get, set }) {
  const platform = {
    'expo-secure-store': () => ({
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 0,
      getItemAsync: get,
      setItemAsync: set,
      deleteItemAsync: (key) => set(key, null),
    }),
    '@react-native-async-storage/async-storage': () => ({
      default: { getItem: get, setItem: set },
    }),
    'expo-localization': () => ({ getLocales: () => [{ languageTag: 'en' }] }),
    '@prumo/frontend/services/api/server-url': () => ({ serverUrl: () => origin }),
    '@prumo/frontend/services/files/local-files': () =>
      import('@prumo/frontend/services/files/local-files.web'),
  };
  vi.resetModules();
  for (const [name, factory] of Object.entries(platform)) vi.doMock(name, factory);
  const app = {
    ...(await import('@prumo/frontend/stores/session')),
    ...(await import('@prumo/frontend/services/api/session-keeper')),
    ...(await import('@prumo/frontend/services/outbox/api-transport')),
    ...(await import('@prumo/frontend/services/api/server-state')),
  };
  for (const name of Object.keys(platform)) vi.doUnmock(name);
  await app.useSession.persist.rehydrate();
  return app;
}

/** A phone or tablet that reaches `server` over a network whose faults the test decides. */
export async function deviceOn(server, answer = forwardTo(server.origin), stored?) {
  const network = faultyNetwork(answer);
  const { origin, stop } = await listen(network.answer);
  const database = stored ?? (await openTestDatabase());
  let settings = new Map();
  let app;

  function startOutbox() {
    const owner = app.ownerKeyOf(app.useSession.getState().session);
    device.outbox = createOutbox({
      database,
      owner,
      clock: server.clock,
      transport: app.apiTransportOf(owner),
    });
    device.lookForLoss = createLossCheck(database, owner, app.missingOnServerOf(owner));
  }

  const device = {
    network,
    database,
    outbox: null,
    lookForLoss: null,
    session: () => app.useSession.getState().session,
    serverState: () => app.useServerState.getState(),

    /** Kills the app, in the middle of whatever it is sending, and opens it again. */
    async restart() {
      device.outbox?.stop();
      // The killed app keeps the old copy, so what it still writes is lost.
      const own = (settings = new Map(settings));
      app = await loadApp(origin, {
        get: async (key) => own.get(key) ?? null,
        set: async (key, value) => void own.set(key, value),
      });
      if (app.useSession.getState().session) startOutbox();
    },

    /** Somebody signs in during a moment of good network. */
    async signIn(path, credentials) {
      const tokens = await server.anonymous.post(path, credentials);
      if (credentials.email) network.plan('GET /api/me', 'none');
      await app.startSession(tokens);
      device.outbox?.stop();
      startOutbox();
    },

    /** Resolves when the screen would confirm the punch. */
    async punch(details) {
      const draft = { ...details, photoFileId: randomUUID() };
      await device.outbox.addPunch(draft, photo);
      return draft;
    },

    /** One more round of tries, as on a reconnection. Gives the status that it ends in. */
    retry: () =>
      new Promise((resolve) => {
        device.outbox.retryNow();
        const stopListening = device.outbox.status.subscribe((status) => {
          if (status.sending) return;
          stopListening();
          resolve(status);
        });
      }),
  };

  onTestFinished(() => {
    device.outbox?.stop();
    stop();
    vi.resetModules();
  });
  await device.restart();
  return device;
}
