import { randomUUID } from 'node:crypto';
import { ApiClient } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { install } from '../drills/installation';
import { foundCompany, freshEmail, PASSWORD, SITE } from '../support/company';
import { tokenIn } from '../support/inbox';
import { audit } from '../sync/audit';
import { deviceOn } from '../sync/device';
import { backupCommands } from './backup-page';

const ALL_SENT = { waitingPunches: 0, waitingFiles: 0, refused: 0 };

/** A release on which Ana's phone and a gate are signed in, each running the app's own code. */
async function workplace() {
  const installation = await install();
  const { PUBLIC_URL, FILES_DIR } = installation.environment;
  const place = { PUBLIC_URL, FILES_DIR, PORT: new URL(PUBLIC_URL).port };
  const release = await installation.start(place);
  const server = { origin: release.origin, clock: Date, anonymous: new ApiClient(release.origin) };
  const company = await foundCompany(server);
  const ana = await company.addEmployee({ name: 'Ana Souza', email: freshEmail() });
  const crew = await Promise.all(Array.from({ length: 6 }, () => company.addEmployee()));

  const [phone, gate] = [await deviceOn(server), await deviceOn(server)];
  await expect.poll(() => installation.inbox.mailTo(ana.email)).toHaveLength(1);
  const token = tokenIn((await installation.inbox.mailTo(ana.email))[0]);
  await phone.signIn('/auth/accept-invite', { token, password: PASSWORD });
  const { credential } = await company.admin.post('/terminals', { name: 'Gate' });
  await gate.signIn('/auth/terminal', { credential });

  const confirmed = [];
  async function punch(device, { id: employeeId }) {
    const how = device === phone ? { method: 'gps', ...SITE } : { method: 'qr' };
    const at = new Date().toISOString();
    // A cold start refreshes, so each punch also rotates the device's token.
    await device.restart();
    const draft = await device.punch({ id: randomUUID(), at, employeeId, ...how });
    confirmed.push(draft);
    await expect.poll(device.retry).toMatchObject(ALL_SENT);
    return draft;
  }

  const { backUp, restore } = backupCommands();
  async function loseDatabase() {
    const database = await installation.connect();
    const waitingNotes = `select from graphile_worker.jobs where task_identifier = 'note-revoked-sessions'`;
    await expect.poll(async () => (await database.query(waitingNotes)).rowCount).toBe(0);
    await release.stop();
    const copy = await install({ migrated: false });
    restore({ environment: { ...copy.environment, FILES_DIR } });
    await copy.start(place);
    const restored = await copy.connect();
    return { sql: async (text, values) => (await restored.query(text, values)).rows };
  }
  const dump = () => backUp(installation);
  return { server, company, ana, crew, phone, gate, confirmed, punch, dump, loseDatabase };
}

test('after last night’s dump is restored, devices stay signed in and send what it lacks', async () => {
  const { server, company, ana, crew, phone, gate, confirmed, punch, dump, loseDatabase } =
    await workplace();
  await punch(gate, crew[0]);
  dump();
  const anas = await punch(phone, ana);
  for (const person of crew.slice(1, 5)) await punch(gate, person);
  const printed = await company.admin.get(`/punches/${anas.id}/receipt`);

  const restored = await loseDatabase();
  // This one takes the NSR that is on Ana's receipt.
  await punch(gate, crew[5]);
  for (const device of [gate, phone]) {
    await device.restart();
    expect(await device.lookForLoss()).toBe(true);
    await expect.poll(device.retry).toMatchObject(ALL_SENT);
    expect(await device.lookForLoss()).toBe(false);
  }
  expect(await audit(restored, company.id, [phone, gate], confirmed)).toEqual([]);
  expect(await company.admin.get('/reports/audit')).toMatchObject({ intact: true });

  const renumbered = { nsr: printed.nsr + 5, lostNsrs: [printed.nsr] };
  expect(await company.admin.get(`/punches/${anas.id}/receipt`)).toMatchObject(renumbered);
  const printedCode = printed.checkUrl.split('/').at(-1);
  expect(await server.anonymous.get(`/receipt-checks/${printedCode}`)).toMatchObject(renumbered);

  const logged = async () => (await company.admin.get('/change-log?subject=punch')).items;
  await expect.poll(logged).toHaveLength(5);
  expect((await logged()).find(({ subjectId }) => subjectId === anas.id)).toMatchObject({
    action: 'restored',
    changes: { nsr: { from: String(printed.nsr), to: String(renumbered.nsr) } },
  });
});

test('a restore brings back no session that was ended, and a copied token still ends its own', async () => {
  const { server, company, dump, loseDatabase } = await workplace();
  const signIn = () =>
    server.anonymous.post('/auth/login', { email: company.adminEmail, password: PASSWORD });
  const refresh = (tokens) => server.anonymous.post('/auth/refresh', tokens);
  const SIGNED_OUT = { status: 401 };
  const [laptop, desktop] = [await signIn(), await signIn()];
  const stolen = await company.addTerminal();
  dump();

  const signedOut = await refresh(laptop);
  await server.anonymous.post('/auth/logout', signedOut);
  await stolen.client.renew();
  await company.admin.patch(`/terminals/${stolen.id}`, { active: false });
  const copied = await refresh(desktop);
  const latest = await refresh(await refresh(await refresh(copied)));

  await loseDatabase();
  await expect(refresh(signedOut)).rejects.toMatchObject(SIGNED_OUT);
  await expect(refresh(stolen.client.tokens)).rejects.toMatchObject(SIGNED_OUT);
  const forged = { refreshToken: latest.refreshToken.replace('.4.', '.9.') };
  await expect(refresh(forged)).rejects.toMatchObject(SIGNED_OUT);

  const current = await refresh(latest);
  await expect(refresh(copied)).rejects.toMatchObject(SIGNED_OUT);
  await expect(refresh(current)).rejects.toMatchObject(SIGNED_OUT);
});
