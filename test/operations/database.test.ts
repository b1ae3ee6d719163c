import { chmodSync, writeFileSync } from 'node:fs';
import { freePort } from '@prumo/dev/server/free-port';
import pg from 'pg';
import { expect, test } from 'vitest';
import { busyGate, countBlockedBy, install } from '../drills/installation';
import { freshEmail } from '../support/company';
import { runUntilTestEnds, scratchFolder } from './programs';
import { relayTo } from './relay';

test('when open connections go silent, health says so, and punches, reports and jobs come back', async () => {
  const installation = await install();
  const relay = await relayTo(installation.environment.DATABASE_URL);
  const server = await installation.start({ DATABASE_URL: relay.url });
  const health = async () => (await fetch(`${server.origin}/api/health`)).status;
  const gate = await busyGate(server, 30);
  await gate.company.admin.get('/dashboard');

  // This transaction gets the ledger's head after the silence, and never hears of it.
  const database = await installation.connect();
  await database.query('begin; select from ledger_heads for update');
  const stranded = gate.company.addEmployee().catch(({ status }) => status);
  await expect.poll(() => countBlockedBy(database)).toBe(1);
  relay.silence();
  const silentSince = performance.now();
  await database.query('commit');

  expect(await health()).toBe(503);
  while (gate.acknowledged.size === 0) await gate.send(server, gate.drafts[0]);
  expect(performance.now() - silentSince).toBeLessThan(15_000);

  expect([await health(), await stranded]).toEqual([200, 500]);
  await gate.burst(server);
  await expect.poll(() => gate.expectWholeLedger(server)).toBeUndefined();
  const { email } = await gate.company.addEmployee({ email: freshEmail() });
  await expect.poll(() => installation.inbox.mailTo(email)).toHaveLength(1);
});

test('health fails on a database that answers but takes no writes', async () => {
  const installation = await install();
  const server = await installation.start();
  const database = await installation.connect();
  await database.query(
    `alter database ${database.database} set default_transaction_read_only = on`,
  );
  await database.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  for (let tries = 0; tries < 6; tries++) {
    expect((await fetch(`${server.origin}/api/health`)).status).toBe(503);
  }
});

async function startPgBouncer(databaseUrl) {
  const [url, port, folder] = [new URL(databaseUrl), await freePort(), scratchFolder()];
  const password = url.password && `password=${url.password}`;
  const settings = `[databases]
    * = host=${url.hostname} port=${url.port || 5432} user=${url.username} ${password}
    [pgbouncer]
    listen_addr = 127.0.0.1
    listen_port = ${port}
    unix_socket_dir =
    auth_type = any
    pool_mode = session
    default_pool_size = 50`;
  writeFileSync(`${folder}/pgbouncer.ini`, settings);
  chmodSync(folder, 0o755);
  // It does not run as root.
  const user = process.getuid() === 0 ? ['--user', 'nobody'] : [];
  runUntilTestEnds('pgbouncer', [...user, 'pgbouncer.ini'], folder);

  url.host = `127.0.0.1:${port}`;
  const probe = new pg.Pool({ connectionString: url.href });
  await expect.poll(() => probe.query('select')).toBeDefined();
  await probe.end();
  return url.href;
}

test('behind PgBouncer in session mode everything works, and punches commit synchronously', async () => {
  const installation = await install({ migrated: false });
  const database = await installation.connect();
  await database.query(`alter database ${database.database} set synchronous_commit = off`);
  const DATABASE_URL = await startPgBouncer(installation.environment.DATABASE_URL);
  const server = await installation.start({ DATABASE_URL });
  await database.query(
    `alter table punches add commits text default current_setting('synchronous_commit')`,
  );

  const gate = await busyGate(server, 30, () => ({ email: freshEmail() }));
  await gate.burst(server);
  await gate.expectWholeLedger(server);
  expect((await database.query('select distinct commits from punches')).rows).toEqual([
    { commits: 'on' },
  ]);
  await expect.poll(() => installation.inbox.mailTo(gate.people[0].email)).toHaveLength(1 + 3);
});
