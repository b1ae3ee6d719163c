import { delimited } from '@prumo/core/rules/payroll/payroll.fixtures';
import { reportKinds } from '@prumo/core/rules/reports/kinds';
import { datesIn } from '@prumo/core/time/calendar';
import { minuteOfDay, timeOfMinute } from '@prumo/core/time/minutes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';
import { CODES, MARCH, ON_TIME, openOffice, weekdaysIn } from './office';

const SEED = 2027;

const server = await useServer();
const office = await openOffice(server);
const { admin } = office;

const untidyDay = fc.record({
  marks: fc.constantFrom(0, 2, 3, 4, 4, 4, 4, 4, 4, 4),
  slips: fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 4, maxLength: 4 }),
  stayedMin: fc.constantFrom(0, 0, 0, 45, 170),
});

function untidy(dates, planned, seed) {
  const days = fc.sample(untidyDay, { seed: SEED + seed, numRuns: dates.length });
  const punchesOf = ({ marks, slips, stayedMin }) =>
    planned
      .split(' ')
      .map((time, i) => timeOfMinute(minuteOfDay(time) + slips[i] + (i === 3 ? stayedMin : 0)))
      .slice(0, marks)
      .join(' ');
  return Object.fromEntries(dates.map((date, i) => [date, punchesOf(days[i])]));
}

// The bank goes off in mid-month, so that both ways of settling a day are in the same totals.
await admin.patch('/parameters', { bankEnabled: false, effectiveFrom: '2027-03-15' });
await admin.post('/holidays', { date: '2027-03-26', name: 'Paixão', scope: 'national' });
const nightShift = await office.addShift(NIGHT_SHIFT);
const weekdays = weekdaysIn('2027-03-01', '2027-03-31');
const nights = datesIn({ from: '2027-03-01', to: '2027-03-31' }).filter((_, i) => i % 2 === 0);
const ana = await office.hire('Ana', {
  ...untidy(weekdays, ON_TIME, 1),
  '2027-03-09': null,
  '2027-03-20': '08:00 11:47',
  '2027-03-23': '08:00 12:00 13:00 23:10',
  '2027-03-24': ON_TIME,
  '2027-03-27': '21:00 23:00',
});
const bia = await office.hire('Bia', untidy(weekdays.slice(0, 13), ON_TIME, 2));
const caio = await office.hire('Caio', untidy(nights, '19:00 01:00 02:00 07:00', 3), {
  shiftId: nightShift.id,
});
await admin.request('PUT', `/employees/${ana.id}/plans/2027-03-27`, {
  times: null,
  onCall: { start: '18:00', end: '06:00' },
  reason: 'On call',
});
await office.approve(ana, { date: '2027-03-09', reasonCode: 'unpaid_leave' });
await office.approve(bia, { date: '2027-03-16', times: ['08:00', '10:00'], reasonCode: 'medical' });
await office.post(bia, 'opening', '2027-02-28', 6000);
await office.post(bia, 'payout', '2027-03-17', -611);
await office.dismiss(bia, '2027-03-17');
const layout = await admin.post('/payroll/layouts', {
  name: 'Minutes',
  definition: delimited(['cpf', 'itemCode', 'wholeMinutes']),
});

const sum = (values) => values.reduce((total, value) => total + value, 0);

async function inReports({ id }) {
  const reports = await Promise.all(reportKinds.map((kind) => office.report(kind)));
  const rows = reports.map(({ kind, rows }) => [kind, rows.find((row) => row.employeeId === id)]);
  return Object.fromEntries(rows);
}

async function inPayrollFile({ cpf }) {
  const { lines } = await office.download(`/exports/${layout.id}?${MARCH}`);
  const entries = lines.map((line) => line.split(';')).filter(([owner]) => owner === cpf);
  const totalOf = (code) => Number(entries.find((entry) => entry[1] === code)?.[2] ?? 0);
  return Object.fromEntries(Object.entries(CODES).map(([item, code]) => [item, totalOf(code)]));
}

async function inAej({ cpf }) {
  const records = (await office.download(`/exports/aej?${MARCH}`)).lines.map((l) => l.split('|'));
  const [, employment] = records.find(([type, , owner]) => type === '03' && owner === cpf);
  const theirs = (wanted) => records.filter(([type, id]) => type === wanted && id === employment);
  const ofKind = (kind) => theirs('07').filter((record) => record[2] === kind);
  return {
    marks: theirs('05')
      .filter((record) => record[4] !== 'D')
      .map((record) => Date.parse(record[2])),
    unexcusedDays: ofKind('2').length,
    bankMin: sum(ofKind('3').map((record) => (record[5] === '1' ? 1 : -1) * record[4])),
  };
}

async function expectAgreement(person) {
  const { days, totals, ...mirror } = await admin.get(
    `/employees/${person.id}/mirror?month=2027-03`,
  );
  const { attendance, overtime, absences, bank, performance } = await inReports(person);
  const { deficitMin, payrollAbsenceMin, payrollNightMin, onCallMin, bankMin, ...reported } =
    totals;

  expect({ ...attendance, ...overtime, ...absences, ...performance }).toMatchObject(reported);
  expect(bank.creditMin - bank.debitMin).toBe(bankMin);
  expect(mirror).toMatchObject({
    bankOpeningMin: bank.openingMin,
    bankClosingMin: bank.balanceMin,
  });
  expect(await inPayrollFile(person)).toMatchObject({
    overtime50: totals.rates.find(({ percent }) => percent === 50)?.payrollDayMin ?? 0,
    overtime100: totals.rates.find(({ percent }) => percent === 100)?.payrollDayMin ?? 0,
    nightOvertime50: totals.rates.find(({ percent }) => percent === 50)?.payrollNightMin ?? 0,
    night: payrollNightMin,
    onCall: onCallMin,
    missingRest: totals.missingRestMin,
    absenceDays: days.filter((day) => day.payrollAbsenceMin > 0).length,
    lateness: totals.payrollDeficitMin,
    missingBreak: totals.missingBreakMin,
    bankPayout50: bank.paidMin,
  });
  expect(await inAej(person)).toEqual({
    marks: days.flatMap((day) => day.punches.map(({ at }) => Date.parse(at))),
    // Neither a no-show that the bank took, nor approved unpaid leave.
    unexcusedDays: days.filter((day) => day.absent && !day.bankMin && !day.unpaidMin).length,
    // The AEJ has no code for a payout.
    bankMin: bank.balanceMin - bank.openingMin + bank.paidMin,
  });
}

test('the seeded month has something in every pay item that a day can earn', async () => {
  const { people, incompleteDays } = await office.payroll();
  const unused = Object.keys(people[0].totals).filter((item) =>
    people.every(({ totals }) => !totals[item]),
  );
  expect(unused).toEqual(['bankPayout100', 'bankDeduction']);
  expect(incompleteDays).not.toEqual([]);
});

test('mirror, reports, AEJ and payroll file agree to the minute, open and closed', async () => {
  for (const person of [ana, bia, caio]) await expectAgreement(person);
  const { people } = await office.payroll();

  await office.close('2027-03');
  await office.punch(ana, '2027-03-27', '08:00 12:00');
  for (const person of [ana, bia, caio]) await expectAgreement(person);
  expect((await office.payroll()).people).toEqual(people);
});

test('a report is the same from kept sums as from the days', async () => {
  const read = () => Promise.all(reportKinds.map((kind) => office.report(kind)));
  const fromKept = await read();
  expect(
    await server.sql(
      `delete from period_sums where last_day = '2027-03-31' and worked_min > 0 returning 1`,
    ),
  ).toHaveLength(3);
  expect(await read()).toEqual(fromKept);
});
