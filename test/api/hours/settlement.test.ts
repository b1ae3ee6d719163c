import { hoursJobs } from '@prumo/backend/services/hours/jobs';
import { addDays } from '@prumo/core/time/calendar';
import { timeOfMinute } from '@prumo/core/time/minutes';
import { HOUR_MS } from '@prumo/core/time/units';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { absence, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();

const storedDays = ({ id }) =>
  server.sql('select * from settled_days where employee_id = $1 order by date', [id]);

async function expectSameAsFresh({ admin }, person) {
  const read = async () => ({
    bank: await admin.get(`/employees/${person.id}/bank`),
    days: await storedDays(person),
  });
  const incremental = await read();
  for (const table of ['settled_days', 'bank_checkpoints', 'settlement_cursors']) {
    await server.sql(`delete from ${table} where employee_id = $1`, [person.id]);
  }
  expect(incremental).toEqual(await read());
  const { items, balanceMin } = incremental.bank;
  expect(items.reduce((total, { minutes }) => total + minutes, 0)).toBe(balanceMin);
}

/** Everything that can move a person's hours, each taking what it needs from one random draw. */
function changesFor({ admin, shift, sendLate, approve }, nights, person) {
  const path = `/employees/${person.id}`;
  const reason = 'Agreed with the manager';
  const punches = [];
  const punch = async ({ date, time }) => punches.push(await sendLate(`${date} ${time}`, person));
  return {
    punch,
    async night({ date }) {
      await punch({ date, time: '22:00' });
      await punch({ date: addDays(date, 1), time: '06:00' });
    },
    annul: ({ pick }) =>
      punches.length > 0 &&
      admin.post(`/punches/${punches[pick % punches.length].id}/annul`, { reason }),
    holiday: ({ date }) => admin.post('/holidays', { date, name: 'Feriado', scope: 'local' }),
    vacation: ({ date }) =>
      admin.post('/vacations', {
        employeeId: person.id,
        start: date,
        end: addDays(date, 4),
        status: 'approved',
      }),
    plan: ({ date, time, pick }) =>
      admin.request('PUT', `${path}/plans/${date}`, {
        times: pick % 3 ? { start: time, end: '04:10' } : null,
        reason,
      }),
    move: ({ date, pick }) =>
      admin.patch(path, { shiftId: [shift.id, nights.id, null][pick % 3], effectiveFrom: date }),
    retime: ({ date, pick }) =>
      admin.patch(`/shifts/${shift.id}`, { end: `${15 + (pick % 8)}:00`, effectiveFrom: date }),
    parameters: ({ date, pick }) =>
      admin.patch('/parameters', {
        bankEnabled: pick % 3 > 0,
        bankExpiryMonths: 1 + (pick % 6),
        effectiveFrom: date,
      }),
    async leave({ date, pick }) {
      const reasonCode = ['medical', 'bank_time_off', 'unpaid_leave'][pick % 3];
      await approve(
        await admin.post('/requests', absence(date, '', { employeeId: person.id, reasonCode })),
      );
    },
    track: ({ date, pick }) => admin.patch(path, { trackedFrom: pick % 3 ? date : null }),
    leaveOrReturn: ({ date, pick }) =>
      admin.patch(path, pick % 2 ? { active: true } : { active: false, terminatedOn: date }),
    adjust: ({ date, pick }) =>
      admin.post(`${path}/bank`, { origin: 'adjustment', date, minutes: 1 + pick, reason }),
    wait: ({ pick }) => server.clock.moveTo(server.clock.now() + (pick % 40) * HOUR_MS),
  };
}

describe('stored days', () => {
  it('equal a fresh recomputation after any sequence of changes', async () => {
    const team = await foundTeam(server);
    const nights = await team.company.addShift(NIGHT_SHIFT);
    const kinds = Object.keys(changesFor(team, nights, team.ana));
    const draw = fc.record({
      kind: fc.constantFrom(...kinds, 'punch', 'punch', 'night', 'night', 'wait'),
      date: fc.nat(20).map((days) => addDays('2027-03-16', days)),
      time: fc.nat(47).map((halfHours) => timeOfMinute(halfHours * 30)),
      pick: fc.nat(999),
    });
    const sequences = fc.noBias(fc.array(draw, { minLength: 20, maxLength: 20 }));
    const applied = new Set();

    for (const sequence of fc.sample(sequences, { seed: 33, numRuns: 6 })) {
      server.setTime('2027-04-05 10:00');
      const person = await team.company.addEmployee({ shiftId: team.shift.id });
      const changes = changesFor(team, nights, person);
      for (const step of sequence) {
        try {
          await changes[step.kind](step);
          applied.add(step.kind);
        } catch (error) {
          // A random change may break a rule, such as a second punch in the same minute.
          if (![409, 422].includes(error.status)) throw error;
        }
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

  it('are settled in the background, with nobody reading', async () => {
    const team = await foundTeam(server);
    await team.company.punch(team.ana, '2027-04-02', '08:00 12:00 13:00 17:30');
    for (const job of hoursJobs) await job.run(server.context, undefined);
    expect((await storedDays(team.ana)).map((day) => day.bank_min)).toEqual([30, 0, 0, 0]);
    expect(await server.sql('select from stale_marks')).toEqual([]);
  });
});
