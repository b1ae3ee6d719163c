import { datesIn } from '@prumo/core/time/calendar';
import { expect, test } from 'vitest';
import { dropWaitingJobs, foundTeam, NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { attempt, changesFor, drawSequences } from '../hours/random-changes';

const server = await useServer();

const MONTHS = ['2027-02', '2027-03', '2027-04'];
const FREQUENT = ['punch', 'night', 'plan', 'move', 'close'];
const OTHERS = [
  'annul',
  'holiday',
  'vacation',
  'leave',
  'track',
  'leaveOrReturn',
  'adjust',
  'hire',
];

const sequences = drawSequences({
  kinds: [...FREQUENT, ...FREQUENT, 'punch', 'punch', ...OTHERS, 'reopen'],
  dates: [
    ...datesIn({ from: '2027-02-27', to: '2027-03-01' }),
    ...datesIn({ from: '2027-03-31', to: '2027-04-01' }),
  ],
  length: 30,
  seed: 35,
  numRuns: 4,
});

/** A lost rest rests on the end of the month before, so it is not the closed month's alone. */
async function figuresOf({ admin }, month) {
  const { people } = await admin.get(`/payroll/totals?month=${month}`);
  const figures = [people.map(({ totals: { lostRest, ...totals } }) => totals)];
  for (const kind of ['attendance', 'bank']) {
    const { rows, ...report } = await admin.get(`/reports/${kind}?month=${month}`);
    figures.push({ ...report, rows: rows.map(({ terminatedOn, ...row }) => row) });
  }
  return figures;
}

async function expectEveryPunchPlaced({ admin }, person, mirrors) {
  await server.runJobs();
  const marks = mirrors.flatMap(({ days }) => days).flatMap((day) => day.marks);
  for (const month of MONTHS) {
    const { items } = await admin.get(`/punches?month=${month}&employeeId=${person.id}`);
    for (const { id, at, events } of items.filter(({ counted }) => counted)) {
      const flags = events.filter((event) => event === 'closed_period');
      expect([...marks.filter(({ punchId }) => punchId === id), ...flags], at).toHaveLength(1);
    }
  }
}

async function expectBankToAddUp({ admin }, person, mirrors) {
  const { items, balanceMin } = await admin.get(`/employees/${person.id}/bank?limit=500`);
  let runningMin = 0;
  for (const { from, to, bankOpeningMin, bankRevisedMin, ...closing } of mirrors) {
    const movedMin = items
      .filter(({ date }) => date >= from && date <= to)
      .reduce((total, { minutes }) => total + minutes, 0);
    runningMin += movedMin;
    expect(bankOpeningMin + bankRevisedMin + movedMin).toBe(closing.bankClosingMin);
    expect(closing.bankClosingMin + closing.bankRevisedSinceMin).toBe(runningMin);
  }
  expect(runningMin).toBe(balanceMin);
}

test.each(sequences.map((sequence) => [sequence]))(
  'closings in any order, among random changes at the months’ ends, lose nothing (%#)',
  async (sequence) => {
    const team = await foundTeam(server);
    const { company, admin, shift } = team;
    const nights = await company.addShift(NIGHT_SHIFT);
    const closed = new Map();
    async function close({ pick }) {
      const { month } = await team.close(MONTHS[pick % 2]);
      closed.set(month, await figuresOf(team, month));
    }
    async function reopen({ pick }) {
      const { id, month } = await team.period(MONTHS[pick % 2]);
      await admin.post(`/periods/${id}/reopen`, { reason: 'To take in what came late' });
      closed.delete(month);
    }
    if (sequence[0].pick % 3 === 0) await close(sequence[0]);
    const person = await company.addEmployee({ shiftId: shift.id });
    await dropWaitingJobs(server);
    const hire = ({ date }) => admin.patch(`/employees/${person.id}`, { hiredOn: date });
    const changes = { ...changesFor(server, team, nights, person), close, reopen, hire };
    for (const step of sequence) {
      await attempt(changes, step);
      if (step.pick % 2) await admin.get(`/employees/${person.id}/bank`);
    }

    expect(closed.size).toBeGreaterThan(0);
    for (const [month, figures] of closed) expect(await figuresOf(team, month)).toEqual(figures);
    const mirrors = await Promise.all(MONTHS.map((month) => team.mirror(month, person)));
    await expectEveryPunchPlaced(team, person, mirrors);
    await expectBankToAddUp(team, person, mirrors);
  },
);
