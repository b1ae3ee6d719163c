import { randomUUID } from 'node:crypto';
import { ApiClient } from '@prumo/dev/server/api-client';
import { startRelease } from '@prumo/dev/server/release-process';
import pg from 'pg';
import { expect, onTestFailed, onTestFinished } from 'vitest';
import { foundCompany } from '../support/company';
import { prepareServices } from '../support/server';

/** A database, a mail server and a folder, on which any number of real processes can be started. */
export async function install(databaseOptions = {}) {
  const {
    environment: { PORT, ...environment },
    inbox,
    clear,
  } = await prepareServices(databaseOptions);
  const started = [];
  onTestFailed(() => started.forEach((server) => console.log(server.output().slice(-3000))));
  onTestFinished(async () => {
    await Promise.all(started.map((server) => server.stop('SIGKILL')));
    await clear();
  });
  return {
    environment,
    inbox,
    async start(settings = {}, logDescriptor = undefined) {
      const server = await startRelease({ ...environment, ...settings }, logDescriptor);
      started.push(server);
      return server;
    },
    async connect() {
      const client = new pg.Client(environment.DATABASE_URL).on('error', () => {});
      await client.connect();
      onTestFinished(() => client.end());
      return client;
    },
  };
}

/** How many sessions wait for a lock that this client holds. */
export const countBlockedBy = async (client) =>
  (
    await client.query(
      'select distinct pid from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
    )
  ).rowCount;

/** The answer as it begins, with its body still unread. */
export const openAs = ({ origin, tokens }, path, signal = undefined) =>
  fetch(`${origin}/api${path}`, {
    headers: { authorization: `Bearer ${tokens.accessToken}` },
    signal,
  });

/** A terminal with `count` punches to send, which remembers each one that a server acknowledged. */
export async function busyGate(server, count, employeeDetails = () => ({})) {
  const company = await foundCompany(server);
  const people = await Promise.all(
    Array.from({ length: 10 }, () => company.addEmployee(employeeDetails())),
  );
  const { client } = await company.addTerminal();
  const drafts = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    at: new Date(Date.now() - (count - index) * 10_000).toISOString(),
    method: 'qr',
    employeeId: people[index % people.length].id,
  }));
  const acknowledged = new Map();
  const on = ({ origin }, { tokens }) => new ApiClient(origin, tokens);

  async function send(target, draft) {
    const reply = await on(target, client)
      .send('POST', '/punches', draft)
      .catch(() => null);
    if (reply?.status !== 201) return;
    expect(reply.body.nsr).toBe(acknowledged.get(draft.id) ?? reply.body.nsr);
    acknowledged.set(draft.id, reply.body.nsr);
  }

  return {
    company,
    people,
    client,
    drafts,
    acknowledged,
    send,

    /** Twenty at a time. `midway` runs once, when a third have been sent. */
    async burst(target, midway = () => {}) {
      const queue = drafts.entries();
      const sender = async () => {
        for (const [index, draft] of queue) {
          if (index === Math.floor(count / 3)) await midway();
          await send(target, draft);
        }
      };
      await Promise.all(Array.from({ length: 20 }, sender));
    },

    async expectNoneLost(database) {
      const { rows } = await database.query('select id, nsr from punches');
      expect(Object.fromEntries(rows.map(({ id, nsr }) => [id, nsr]))).toMatchObject(
        Object.fromEntries(acknowledged),
      );
      return rows.length;
    },

    /** Every punch is there once, numbered without a gap after the company's and people's records. */
    async expectWholeLedger(target) {
      const firstNsr = 2 + people.length;
      expect([...acknowledged.values()].sort((a, b) => a - b)).toEqual(
        drafts.map((_, index) => firstNsr + index),
      );
      expect(await on(target, company.admin).get('/reports/audit')).toMatchObject({ intact: true });
    },
  };
}
