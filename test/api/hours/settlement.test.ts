import { hoursJobs } from '@prumo/backend/services/hours/jobs';
import { addDays, datesIn } from '@prumo/core/time/calendar';
import { describe, expect, it } from 'vitest';
import { foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { attempt, changesFor, drawSequences } from './random-changes';

const server = await useServer();

const storedDays = ({ id }) =>
  server.sql('select * from settled_days where employee_id = $1 order by date', [id]);

async function expectSameAsFresh({ admin }, person) {
  const read = async () => ({
    bank: await admin.get(`/employees/${person.id}/bank`),
    days: await storedDays(person),
    sums: await server.sql(
      'select * from period_sums where employee_id = $1 and worked_days + planned_days > 0 order by last_day',
      [person.id],
    ),
  });
  const incremental = await read();
  for (const table of ['settled_days', 'period_sums', 'bank_checkpoints', 'settlement_cursors']) {
    await server.sql(`delete from ${table} where employee_id = $1`, [person.id]);
  }
  expect(incremental).toEqual(await read());
  const { items, balanceMin } = incremental.bank;
  expect(items.reduce((total, { minutes }) => total + minutes, 0)).toBe(balanceMin);
}

describe('stored days', () => {
  it('equal a fresh recomputation after any sequence of changes', async () => {
    const team = await foundTeam(server);
    const nights = await team.company.addShift(NIGHT_SHIFT);
    const kinds = Object.keys(changesFor(server, team, nights, team.ana));
    const sequences = drawSequences({
      kinds: [...kinds, 'punch', 'punch', 'night', 'night', 'wait'],
      dates: datesIn({ from: '2027-03-16', to: '2027-04-05' }),
      length: 20,
      seed: 33,
      numRuns: 6,
    });
    const applied = new Set();

    for (const sequence of sequences) {
      server.setTime('2027-04-05 10:00');
      const person = await team.company.addEmployee({ shiftId: team.shift.id });
      const changes = changesFor(server, team, nights, person);
      for (const step of sequence) {
        if (await attempt(changes, step)) applied.add(step.kind);
        if (step.pick % 4 > 0) await team.admin.get(`/employees/${person.id}/bank`);
      }
      await expectSameAsFresh(team, person);
    }
    expect([...applied].sort()).toEqual(kinds.sort());
  });

  it('keep pairing unplanned nights rightly when only the last days are settled again', async () => {
    const team = await foundTeam(server);
    const director = await team.company.addEmployee();
    for (let day = 0; day < 14; day++) {
      await team.company.punch(director, addDays('2027-03-01', day), '22:00 06:00');
      if (day > 11) await team.mirror('2027-03', director);
    }
    expect((await team.mirror('2027-03', director)).totals).toMatchObject({
      workedMin: 14 * 549,
      incompleteDays: 0,
    });
  });

  it('miss no punch that arrives while others are reading', async () => {
    const team = await foundTeam(server);
    await team.sendLate('2027-03-01 08:00');
    await Promise.all(
      Array.from({ length: 24 }, async (_, index) => {
        const punch = await team.sendLate(`${addDays('2027-03-02', index)} 08:00`);
        const { days } = await team.mirror();
        expect(days.flatMap((day) => day.punches.map(({ id }) => id))).toContain(punch.id);
      }),
    );
    await expectSameAsFresh(team, team.ana);
  });

  it('stay as they were closed, and take in a late punch once reopened', async () => {
    const team = await foundTeam(server);
    await team.company.punch(team.ana, '2027-03-31', '08:00 12:00 13:00 17:30');
    const { id } = await team.close();
    const closed = await team.mirror();

    const late = await team.sendLate('2027-03-29 08:00');
    const after = await team.mirror();
    expect(after.days[28]).toMatchObject({ kind: 'untracked', disregarded: [{ id: late.id }] });
    expect(after).toMatchObject({ totals: closed.totals, bankClosingMin: 30 });

    await team.admin.post(`/periods/${id}/reopen`, { reason: 'A punch arrived late' });
    expect(await team.mirror()).toMatchObject({
      totals: { incompleteDays: 1, absentDays: 1 },
      bankClosingMin: -450,
    });
  });

  it('that a later start of tracking takes away leave no room under the bank’s cap', async () => {
    const { company, admin, ana } = await foundTeam(server);
    const path = `/employees/${ana.id}`;
    const { id: agreementId } = await admin.post('/agreements', { name: 'Cap', bankCapMin: 60 });
    await admin.patch(path, {
      agreementId,
      effectiveFrom: '2027-03-01',
      trackedFrom: '2027-03-22',
    });
    await company.punch(ana, '2027-04-02', '08:00 12:00 13:00 19:00');
    const before = await admin.get(`${path}/bank`);

    const { effect } = await admin.patch(`${path}?dryRun=true`, { trackedFrom: '2027-04-02' });
    await admin.patch(path, { trackedFrom: '2027-04-02' });
    expect(await admin.get(`${path}/bank`)).toMatchObject({ balanceMin: 60 });
    expect(effect.people).toMatchObject([
      { bankMin: 60 - before.balanceMin, payItems: { overtime50: 60 } },
    ]);
  });

  it('are written again only when they come out different, or are settled from the start', async () => {
    const team = await foundTeam(server);
    const sql = (text) => server.sql(text, [team.ana.id]);
    const versions = () =>
      sql('select date::text, xmin from settled_days where employee_id = $1 order by date');
    await team.company.punch(team.ana, '2027-03-29', '08:00 12:00 13:00 17:30');
    await team.sendLate('2027-04-01 08:00');
    await team.mirror('2027-04');
    const before = await versions();

    await team.sendLate('2027-04-01 12:00');
    await team.mirror('2027-04');
    const written = (await versions()).filter(({ xmin }, index) => xmin !== before[index].xmin);
    expect(written.map(({ date }) => date)).toEqual(['2027-04-01']);

    await sql('update settled_days set worked_min = 9999 where employee_id = $1');
    await sql('delete from settlement_cursors where employee_id = $1');
    await expectSameAsFresh(team, team.ana);
  });

  it('keep the bank as of today, and no earlier day’s within the period', async () => {
    const team = await foundTeam(server);
    for (const date of ['2027-03-31', '2027-04-01', '2027-04-02']) {
      server.setTime(`${date} 18:00`);
      await team.company.punch(team.ana, date, '08:00 12:00 13:00 17:30');
      await team.mirror();
    }
    const kept = await server.sql(
      `select date::text, summary -> 'balanceMin' as minutes from bank_checkpoints
        where employee_id = $1 order by date`,
      [team.ana.id],
    );
    expect(kept).toEqual([
      { date: '2027-02-28', minutes: 0 },
      { date: '2027-03-31', minutes: 30 },
      { date: '2027-04-02', minutes: 60 },
    ]);
  });

  it('are settled in the background, with nobody reading', async () => {
    const team = await foundTeam(server);
    await team.company.punch(team.ana, '2027-04-02', '08:00 12:00 13:00 17:30');
    for (const job of hoursJobs) await job.run(server.context, undefined);
    expect((await storedDays(team.ana)).map((day) => day.bank_min)).toEqual([30, 0, 0, 0]);
    expect(await server.sql('select from stale_marks')).toEqual([]);
  });
});
