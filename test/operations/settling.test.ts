import { writeFileSync } from 'node:fs';
import { addDays, addMonthsToDate, monthOf } from '@prumo/core/time/calendar';
import { DAY_MS } from '@prumo/core/time/units';
import { localDateOf } from '@prumo/core/time/zone';
import { formWith } from '@prumo/dev/server/api-client';
import { drawPortrait } from '@prumo/dev/server/sample/portraits';
import { expect, test } from 'vitest';
import { install } from '../drills/installation';
import { foundCompany, STANDARD_SHIFT } from '../support/company';
import { csvOf, importInto, staffRows, withColumn } from '../support/staff-sheets';
import { scratchFolder } from './programs';

const today = localDateOf(Date.now(), 'America/Sao_Paulo');

const countIn = async (database, rows) =>
  (await database.query(`select count(*)::int from ${rows}`)).rows[0].count;

/** A new server can answer calls before it has written its schedule. */
async function makeAllJobsDue(database) {
  await expect.poll(() => countIn(database, 'job_schedule')).toBeGreaterThan(0);
  await database.query(`update job_schedule set due_at = due_at - interval '1 day'`);
}

test('on a clock that is ahead nothing is erased or closed, and afterwards the figures heal', async () => {
  const CLOCK_SHIFT_FILE = `${scratchFolder()}/shift`;
  const putClockAhead = (days) => writeFileSync(CLOCK_SHIFT_FILE, String(days * DAY_MS));
  putClockAhead(0);
  const installation = await install();
  const NODE_OPTIONS = `--import=${new URL('./shift-clock.mjs', import.meta.url)}`;
  const server = await installation.start({ NODE_OPTIONS, CLOCK_SHIFT_FILE });
  const database = await installation.connect();
  const company = await foundCompany(server);
  const { admin } = company;
  const shift = await company.addShift(STANDARD_SHIFT);
  const { id } = await company.addEmployee({ shiftId: shift.id, trackedFrom: addDays(today, 1) });
  const balance = async () => (await admin.get(`/employees/${id}/bank`)).balanceMin;
  await admin.patch('/parameters', { retentionMonths: 1 });
  await admin.post('/files', formWith(await drawPortrait(1)));

  putClockAhead(45);
  expect(await balance()).toBeLessThan(0);
  const [period] = (await admin.get(`/periods?month=${monthOf(addDays(today, 1))}`)).items;
  await expect(
    admin.post(`/periods/${period.id}/close`, { acknowledged: true }),
  ).rejects.toMatchObject({ code: 'clocks_disagree' });
  await makeAllJobsDue(database);
  await expect.poll(server.output).toMatch(/clocks_disagree.*"job":"apply-retention"/);

  putClockAhead(0);
  await expect
    .poll(() => countIn(database, 'graphile_worker.jobs where key is not null'), {
      timeout: 60_000,
    })
    .toBe(0);
  expect(await countIn(database, `settled_days where not provisional`), 'with no read').toBe(0);
  expect([await balance(), await countIn(database, 'files')]).toEqual([0, 1]);
});

test('tracking from 2000 is refused, and a neighbour overtakes the settling of five years', async () => {
  const installation = await install();
  const server = await installation.start();
  const database = await installation.connect();
  const [company, neighbour] = [await foundCompany(server), await foundCompany(server)];
  await neighbour.addEmployee({ shiftId: (await neighbour.addShift()).id, trackedFrom: today });
  const { name } = await company.addShift();
  const staff = withColumn(staffRows(1000), 'Shift', () => name);
  const trackedFrom = (date) =>
    importInto(
      company,
      csvOf(withColumn(staff, 'Tracked from', () => date)).replaceAll('01/03/2021', '20/03/1999'),
    );

  expect(JSON.stringify(await trackedFrom('2000-01-03'))).toContain('goes back 6 years at most');
  expect(await countIn(database, 'employees')).toBe(1);
  await trackedFrom(addMonthsToDate(today, -61));

  // More readers than the back office has connections, beside the job.
  await makeAllJobsDue(database);
  for (let reader = 0; reader < 15; reader++) company.admin.get('/dashboard').catch(() => {});
  const countSettled = () => countIn(database, 'settlement_cursors');
  await expect.poll(countSettled).toBeGreaterThan(3);
  const before = await countSettled();
  for (let look = 0; look < 10; look++) await neighbour.admin.get('/dashboard');
  expect((await countSettled()) - before, 'people settled during ten dashboards').toBeLessThan(60);
});
