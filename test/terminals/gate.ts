import { memoryKeyVault, startHeadlessTerminal } from '@prumo/dev/server/headless-terminal';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { Outbox } from '@prumo/frontend/services/outbox/outbox';
import { waitingIn } from '@prumo/frontend/services/outbox/status';
import * as patience from '@prumo/frontend/services/timeout';
import { openTestDatabase } from '@prumo/frontend/services/storage/database.fixtures';
import { expect, onTestFinished, vi } from 'vitest';
import { foundCompany } from '../support/company';
import { saoPaulo } from '../support/server';

export const TAG = '04A21B9C';

const portrait = { base64: (await drawPortrait(1)).toString('base64'), contentType: 'image/jpeg' };
const workingCamera = async () => portrait;

/** Longer than a test may run, so a wait that should not happen still fails it. */
const PATIENCE_MS = 600_000;

/** A terminal goes on without the server after a few seconds, which a busy machine can take. */
function waitLongerForTheServer() {
  const { orNullAfter } = patience;
  const { outcomeOf } = Outbox.prototype;
  vi.spyOn(patience, 'orNullAfter').mockImplementation((_, work) => orNullAfter(PATIENCE_MS, work));
  vi.spyOn(Outbox.prototype, 'outcomeOf').mockImplementation(function (id) {
    return outcomeOf.call(this, id, PATIENCE_MS);
  });
  onTestFinished(() => void vi.restoreAllMocks());
}

/** The app's terminal at a new company's gate, checked in once. Maria has a tag and the PIN 0042. */
export async function openGate(server) {
  waitLongerForTheServer();
  const company = await foundCompany(server);
  const maria = await company.addEmployee({ registration: '00017', pin: '0042', nfcTagId: TAG });
  const { id, client } = await company.addTerminal('Portaria');
  await company.admin.patch(`/terminals/${id}`, { adminPin: '7531' });

  let now = server.clock.now();
  const tablet = {
    client,
    clock: { now: () => now },
    database: await openTestDatabase(),
    keyVault: memoryKeyVault(),
    online: true,
  };
  const outbox = () => gate.runtime.dependencies.outbox;
  const gate = {
    id,
    company,
    maria,
    tablet,
    runtime: await startHeadlessTerminal(tablet),
    setTime(localTime) {
      now = Date.parse(saoPaulo(localTime));
      server.setTime(localTime);
    },
    tap: (value = TAG, camera = workingCamera) =>
      gate.runtime.punch({ method: 'nfc', value }, camera),
    scan: (value) => gate.runtime.punch({ method: 'qr', value }, workingCamera),
    type: (value, pin) => gate.runtime.punch({ method: 'registration', value, pin }, workingCamera),
    changeMaria: (change) => company.admin.patch(`/employees/${maria.id}`, change),
    qrTokenOf: async (employee) =>
      (await server.sql('select qr_token from employees where id = $1', [employee.id]))[0].qr_token,
    async restart() {
      outbox().stop();
      gate.runtime = await startHeadlessTerminal(tablet);
    },
    /** The company's punches, once the network is back and the queue is empty. */
    async ledger() {
      tablet.online = true;
      outbox().retryNow();
      await expect.poll(() => waitingIn(outbox().status.getState())).toBe(0);
      return (await company.admin.get('/punches?month=2027-04')).items;
    },
  };
  onTestFinished(() => outbox().stop());
  await gate.runtime.checkIn();
  return gate;
}
