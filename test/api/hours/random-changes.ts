import { anyAgreement } from '@prumo/core/rules/agreements/agreements.fixtures';
import { addDays } from '@prumo/core/time/calendar';
import { timeOfMinute } from '@prumo/core/time/minutes';
import { HOUR_MS } from '@prumo/core/time/units';
import fc from 'fast-check';
import { unique } from '../../support/company';
import { absence } from '../../support/requests';

const agreements = fc.sample(anyAgreement, { seed: 39, numRuns: 20 });

/** Everything that can move a person's hours, each taking what it needs from one random draw. */
export function changesFor(server, { admin, shift, sendLate, approve }, nights, person) {
  const path = `/employees/${person.id}`;
  const reason = 'Agreed with the manager';
  const punches = [];
  let agreement;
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
      const reasonCode = ['medical', 'bank_time_off', 'unpaid_leave', 'unexcused'][pick % 4];
      await approve(
        await admin.post('/requests', absence(date, '', { employeeId: person.id, reasonCode })),
      );
    },
    async agree({ date, pick }) {
      agreement = await admin.post('/agreements', {
        name: unique('Agreement '),
        ...agreements[pick % agreements.length],
      });
      await admin.patch(path, { agreementId: agreement.id, effectiveFrom: date });
    },
    amend: ({ date, pick }) =>
      agreement &&
      admin.patch(`/agreements/${agreement.id}`, {
        bankEnabled: true,
        bankCapMin: pick,
        bankTakesAbsences: false,
        overtime: [
          { days: ['work', 'rest'], per: 'month', afterMin: pick, percent: 70, to: 'bank' },
        ],
        effectiveFrom: date,
      }),
    movePunch({ pick }) {
      const moved = punches[pick % punches.length];
      const date = moved && addDays(moved.at.slice(0, 10), pick % 2 ? 1 : -1);
      return moved && admin.post(`/punches/${moved.id}/workday`, { date, reason });
    },
    track: ({ date, pick }) => admin.patch(path, { trackedFrom: pick % 3 ? date : null }),
    leaveOrReturn: ({ date, pick }) =>
      admin.patch(path, pick % 2 ? { active: true } : { active: false, terminatedOn: date }),
    adjust: ({ date, pick }) =>
      admin.post(`${path}/bank`, { origin: 'adjustment', date, minutes: 1 + pick, reason }),
    wait: ({ pick }) => server.clock.moveTo(server.clock.now() + (pick % 40) * HOUR_MS),
  };
}

export function drawSequences({ kinds, dates, length, ...seedAndRuns }) {
  const draw = fc.record({
    kind: fc.constantFrom(...kinds),
    date: fc.nat(dates.length - 1).map((index) => dates[index]),
    time: fc.nat(47).map((halfHours) => timeOfMinute(halfHours * 30)),
    pick: fc.nat(999),
  });
  return fc.sample(
    fc.noBias(fc.array(draw, { minLength: length, maxLength: length })),
    seedAndRuns,
  );
}

/** False when the change breaks a rule, such as a second punch in the same minute. */
export async function attempt(changes, step) {
  try {
    await changes[step.kind](step);
    return true;
  } catch (error) {
    if (![409, 422].includes(error.status)) throw error;
    return false;
  }
}
