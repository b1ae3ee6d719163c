import { agreementPresets } from '@prumo/core/rules/agreements/presets';
import { band, times } from '@prumo/core/rules/hours/timesheet.fixtures';
import { afterEach, describe, expect, test } from 'vitest';
import { download, pagesOf } from '../../support/documents';
import { useServer } from '../../support/use-server';
import { MARCH, weekdaysIn } from '../reports/office';
import { dateOf, openCases, STANDARD, weekdays } from './worked-cases';

const server = await useServer();
const { admin, work, post, approve } = await openCases(server);
await admin.post('/holidays', { date: dateOf(22), name: 'Padroeira', scope: 'local' });

const until = (time) => `08:00 12:00 13:00 ${time}`;
const BANK_OFF = { agreement: { bankEnabled: false } };

afterEach(() => server.setTime('2027-04-05 10:00'));

describe('the bank', () => {
  test('keeps holiday credit from short days, and it falls due', async () => {
    const short = until('16:00');
    const person = await work(STANDARD, {
      22: '08:00 12:00',
      23: short,
      24: short,
      25: short,
      26: short,
    });
    expect(await person.bank()).toMatchObject({ balanceMin: 0, dueMin: 0, debtMin: 240 });
    server.setTime('2027-09-22 10:00');
    expect(await person.bank()).toMatchObject({
      balanceMin: 0,
      dueMin: 240,
      due: [{ percent: 100, minutes: 240 }],
    });
  });

  test('spends holiday credit on an approved whole day off', async () => {
    const person = await work(STANDARD, { 22: until('17:00'), 23: null });
    await approve(person, { date: dateOf(23), reasonCode: 'bank_time_off' });
    expect(await person.bank()).toMatchObject({ balanceMin: 0, payableMin: 0, debtMin: 0 });
  });

  test('fills to its cap, pays what passes it, and has room again after a payout', async () => {
    const person = await work(
      STANDARD,
      { 1: until('19:00'), 2: until('19:00'), 3: until('19:00') },
      { agreement: { bankCapMin: 2400 } },
    );
    await post(person, 'opening', '2027-02-28', 38 * 60);
    expect((await person.bank()).balanceMin).toBe(2400);
    expect(await person.pay()).toEqual({ overtime50: 240 });
    await post(person, 'payout', dateOf(2), 60);
    expect(await person.pay()).toEqual({ overtime50: 180, bankPayout50: 60 });
  });

  test('pays multiplied credit at its own rate, as the minutes worked', async () => {
    const agreement = { bankFactor: 1.5, overtime: [band(62.5, { to: 'bank' })] };
    const person = await work(STANDARD, { 1: until('19:00') }, { agreement });
    expect((await admin.get(`/employees/${person.id}/final-statement`)).bank).toMatchObject({
      balanceMin: 180,
      payable: [{ percent: 62.5, minutes: 120 }],
    });
    await post(person, 'payout', dateOf(31), 180);
    expect(await person.pay()).toEqual({ 'bankPayout62.5': 120 });
  });

  test.each([
    ['deduction', { bankDeduction: 300 }],
    ['forgiveness', {}],
  ])('of a leaver who owes 300 is cleared by %s', async (origin, pay) => {
    const person = await work(STANDARD, { 1: '08:00 11:00' });
    await post(person, origin, dateOf(31), 300);
    await expect(post(person, origin, dateOf(31), 1)).rejects.toMatchObject({
      code: 'entry_over_debt',
    });
    expect(await person.bank()).toMatchObject({ balanceMin: 0, payableMin: 0 });
    expect(await person.pay()).toEqual(pay);
  });
});

describe('payroll', () => {
  test.each([
    ['2026-03-07', { overtime50: 180 }],
    ['2027-03-06', { overtime100: 180 }],
  ])('prices Saturday %s by the rest days in force', async (date, pay) => {
    expect(await (await work(STANDARD, { [date]: '09:00 12:00' }, BANK_OFF)).pay()).toEqual(pay);
  });

  test('prices a Wednesday off as a rest day once Sunday is planned', async () => {
    const person = await work(weekdays('08:00 12:00', { weekDays: [1, 2, 4, 5] }), {
      3: '09:00 12:00',
      7: null,
    });
    expect(await person.day(3)).toMatchObject({ kind: 'free', overtime: [{ percent: 50 }] });
    await person.plan(7, { times: times('08:00 12:00'), dayOffMovedTo: '2027-03-01' });
    expect(await person.day(3)).toMatchObject({ kind: 'rest', overtime: [{ percent: 100 }] });
  });

  test('gets overtime at night as one item', async () => {
    const person = await work(
      weekdays('13:00 17:00 18:00 22:00'),
      { 1: '13:00 17:00 18:00 23:45' },
      BANK_OFF,
    );
    expect(await person.pay()).toEqual({ nightOvertime50: 120 });
  });

  test('counts monthly bands, so correcting an early day moves the later ones', async () => {
    const overtime = [
      band(60),
      band(65, { per: 'month', afterMin: 1200 }),
      band(85, { per: 'month', afterMin: 2400 }),
    ];
    const days = Object.fromEntries(
      weekdaysIn(dateOf(1), dateOf(19)).map((date) => [date, until('20:00')]),
    );
    const person = await work(STANDARD, days, { agreement: { overtime } });
    expect(await person.pay()).toEqual({ overtime60: 1200, overtime65: 1200, overtime85: 300 });

    const correct = (day, index, time) =>
      approve(person, {
        type: 'correction',
        date: dateOf(day),
        times: [time],
        annulPunchIds: [person.punches[index].id],
        reasonCode: 'wrong_punch',
      });
    await correct(1, 3, '17:00');
    expect(await person.pay()).toEqual({ overtime60: 1200, overtime65: 1200, overtime85: 120 });
    await correct(19, 59, '20:30');
    expect(await person.pay()).toEqual({ overtime60: 1200, overtime65: 1200, overtime85: 150 });
  });

  test.each([
    ['unpaid_leave', { absenceDays: 1 }],
    ['unexcused', { absenceDays: 1, lostRest: 1 }],
  ])('gets a day of %s as %j', async (reasonCode, pay) => {
    const person = await work(STANDARD, { 5: null, 7: null });
    await approve(person, { date: dateOf(5), reasonCode });
    expect(await person.pay()).toEqual(pay);
    expect((await person.bank()).balanceMin).toBe(0);
  });

  test.each([
    [6, times('08:00 20:00'), '14:00 16:00', { onCall: 600, overtime100: 120 }],
    [
      1,
      times('18:00 06:00'),
      `${until('17:00')} 03:30 04:40`,
      { onCall: 650, nightOvertime50: 80 },
    ],
  ])('gets time on call on day %i, less the call-out', async (day, onCall, punches, pay) => {
    const person = await work(STANDARD, { [day]: punches }, BANK_OFF);
    await person.plan(day, { times: day === 1 ? times(until('17:00')) : null, onCall });
    expect(await person.pay()).toEqual(pay);
  });

  test.each([
    ['08:00 12:00', { overtime100: 240 }],
    [null, { absenceDays: 1 }],
  ])('gets %s on a rostered holiday as %j', async (punches, pay) => {
    const person = await work(STANDARD, { 22: punches }, BANK_OFF);
    await person.plan(22, { times: times('08:00 12:00'), worksHoliday: true });
    expect(await person.pay()).toEqual(pay);
  });
});

test('an agreement’s rate reaches the explanation, mirror, report and payroll file by itself', async () => {
  const office = await openCases(server);
  const agreement = { name: 'Metalúrgicos', ...agreementPresets.tiered.rules };
  const person = await office.work(
    STANDARD,
    { 1: until('20:00') },
    { agreement, registration: '7' },
  );
  const rates = [
    { percent: 60, payrollDayMin: 120 },
    { percent: 100, payrollDayMin: 60 },
  ];
  await office.close('2027-03');

  expect(await person.pay()).toEqual({ overtime60: 120, overtime100: 60 });
  expect(await office.admin.get(`/employees/${person.id}/days/${dateOf(1)}`)).toMatchObject({
    agreementName: 'Metalúrgicos',
    overtime: [{ band: { afterMin: 0, inherited: false } }, { band: { afterMin: 120 } }],
  });
  expect((await person.mirror()).totals).toMatchObject({ rates });
  expect(await office.report('overtime')).toMatchObject({ rows: [{ rates }], totals: { rates } });
  expect(
    (await office.download('/reports/overtime/file?month=2027-03&format=csv')).lines[0],
  ).toContain('To payroll 60%');
  const pdf = await download(office.admin, `/employees/${person.id}/mirror/pdf?month=2027-03`);
  expect((await pagesOf(pdf.bytes)).join()).toContain('Horas extras 60%');

  const file = () => office.download(`/exports/sage?${MARCH}`);
  expect((await file()).body.message).toContain('Overtime 60%');
  await office.admin.patch('/payroll/settings', {
    items: { overtime60: { code: '160', sent: true } },
  });
  expect((await file()).lines.map((line) => line.slice(6, 18))).toEqual([
    '016000000002',
    '020000000001',
  ]);
});
