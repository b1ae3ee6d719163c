import { openTestDatabase } from '@prumo/frontend/services/storage/database.fixtures';
import { migrate } from '@prumo/frontend/services/storage/migrate';
import { migrations } from '@prumo/frontend/services/storage/migrations/index';
import { expect, test } from 'vitest';
import { useServer } from '../support/use-server';
import { openGate } from './gate';

const server = await useServer({ now: '2027-04-05 07:50' });

const checkIn = ({ tablet }) =>
  tablet.client.post('/terminal/heartbeat', { queueLength: 0, nsrCounter: 0 });

test('a tablet on version 1.0 hears that its list has changed, and fetches it', async () => {
  const gate = await openGate(server);
  const { rosterVersion } = await checkIn(gate);
  await gate.changeMaria({ name: 'Maria Souza' });
  expect((await checkIn(gate)).rosterVersion).not.toBe(rosterVersion);
  expect((await gate.tablet.client.get('/terminal/roster')).items).toMatchObject([
    { name: 'Maria Souza' },
  ]);
});

test('updated while offline, it keeps its list and admin PIN, and names its queued punches', async () => {
  const gate = await openGate(server);
  const station = await checkIn(gate);
  const { items: people } = await gate.tablet.client.get('/terminal/roster');
  const roster = { version: station.rosterVersion, fetchedAt: server.clock.now(), people };
  const database = await openTestDatabase(':memory:', migrations.slice(0, 3));
  for (const [name, value] of Object.entries({ station, roster })) {
    await database.run(`insert into snapshots values ('terminal', ?, ?)`, [
      name,
      JSON.stringify(value),
    ]);
  }
  await database.run(
    `insert into outbox_items (id, owner, kind, state, employee_id, at, payload)
     values ('p1', 'terminal', 'punch', 'waiting', ?, 1, '{"method":"nfc"}'),
       ('p2', 'terminal', 'punch', 'waiting', 'gone', 2, '{"method":"qr"}')`,
    [gate.maria.id],
  );

  await migrate(database);
  Object.assign(gate.tablet, { database, online: false });
  await gate.restart();

  const queued = await gate.runtime.dependencies.outbox.list('punch', ['waiting']);
  expect(queued.map(({ payload }) => payload)).toEqual([
    { method: 'nfc', employeeName: 'Maria Conceição' },
    { method: 'qr' },
  ]);
  expect(await gate.tap()).toMatchObject({ kind: 'recorded' });
  expect(await gate.runtime.checkAdminPin('7531')).toMatchObject({ verdict: 'right' });
});
