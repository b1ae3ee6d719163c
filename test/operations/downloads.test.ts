import { localDateOf } from '@prumo/core/time/zone';
import { expect, test } from 'vitest';
import { install, openAs } from '../drills/installation';
import { foundCompany } from '../support/company';
import { csvOf, importInto, staffRows, withColumn } from '../support/staff-sheets';

const today = localDateOf(Date.now(), 'America/Sao_Paulo');

/** A thousand mirrors, many times what the sockets between server and reader can hold. */
const PACK = `/exports/inspection-pack?from=${today}&to=${today}`;

test('stalled downloads hold up no report, and on SIGTERM they fail and the process exits in 10 s', async () => {
  const server = await (await install()).start();
  const company = await foundCompany(server);
  await importInto(company, csvOf(withColumn(staffRows(1000), 'Tracked from', () => today)));
  const { admin } = company;

  const stalled = await Promise.all([openAs(admin, PACK), openAs(admin, PACK)]);
  expect(await admin.get('/reports/attendance?month=2026-01')).toHaveProperty('rows');

  // It begins only when one of the two has given its turn back.
  const downloads = [...stalled, await openAs(admin, PACK)];
  expect(downloads.map(({ status }) => status)).toEqual([200, 200, 200]);
  const signalledAt = performance.now();
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(performance.now() - signalledAt).toBeLessThan(10_000);
  for (const download of downloads) await expect(download.arrayBuffer()).rejects.toThrow();
});
