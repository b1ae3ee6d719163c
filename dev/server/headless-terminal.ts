import { randomUUID } from 'node:crypto';
import { uploadFile } from '@prumo/core/contracts/files/files';
import { createPunch } from '@prumo/core/contracts/punches/punches';
import { urlOf } from '@prumo/core/contracts/endpoint';
import type { RefusalBody } from '@prumo/core/contracts/refusal';
import type { Clock } from '@prumo/core/time/units';
import type { PunchAnswer } from '@prumo/frontend/services/outbox/items';
import { createOutbox } from '@prumo/frontend/services/outbox/outbox';
import type { Transport } from '@prumo/frontend/services/outbox/transport';
import type { DeviceDatabase } from '@prumo/frontend/services/storage/database';
import { openTerminalRuntime } from '@prumo/frontend/services/terminals/runtime';
import type { Hasher, KeyVault } from '@prumo/frontend/services/terminals/people/badge-key';
import { hasherFor } from '@prumo/frontend/services/terminals/people/hasher';
import { formWith, type ApiClient } from './api-client';

interface Tablet {
  client: ApiClient;
  clock: Clock;
  database: DeviceDatabase;
  keyVault: KeyVault;
  /** Read at every call, so it can be switched while the terminal runs. */
  online: boolean;
}

export function memoryKeyVault(): KeyVault {
  let hasher: Hasher | null = null;
  return {
    load: () => Promise.resolve(hasher),
    save: (key) => Promise.resolve((hasher = hasherFor(key))),
    clear: () => Promise.resolve(void (hasher = null)),
  };
}

const transportOf =
  (tablet: Tablet): Transport =>
  async (item, photo) => {
    const path = photo ? urlOf(uploadFile, { query: { id: item.id } }) : createPunch.path;
    const content = photo ? formWith(Buffer.from(photo.base64, 'base64')) : item.payload;
    const reply =
      tablet.online && (await tablet.client.attempt('POST', path, content).catch(() => null));
    if (!reply) return { outcome: 'failed', failure: 'unreachable', detail: 'No answer' };
    const { status, body } = reply;
    return status < 300
      ? { outcome: 'accepted', answer: photo ? null : (body as PunchAnswer) }
      : { outcome: 'refused', refusal: body as RefusalBody };
  };

/** The app's own terminal and outbox, run in Node for the tests and the benchmark. */
export function startHeadlessTerminal(tablet: Tablet) {
  const { database, keyVault } = tablet;
  const owner = 'terminal';
  const now = () => tablet.clock.now();
  const clock = { now, stamp: () => Promise.resolve({ at: now(), clockWentBack: false }) };
  return openTerminalRuntime({
    database,
    owner,
    keyVault,
    clock,
    outbox: createOutbox({ database, owner, clock, transport: transportOf(tablet) }),
    newId: randomUUID,
    call: (endpoint, input) =>
      tablet.online ? tablet.client.call(endpoint, input) : Promise.reject(new Error('Offline')),
  });
}
