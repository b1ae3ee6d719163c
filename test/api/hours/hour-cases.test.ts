import { times, warningsOn } from '@prumo/core/rules/hours/timesheet.fixtures';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { ON_TIME } from '../reports/office';
import { alternating, dateOf, openCases, STANDARD, weekdays } from './worked-cases';

const server = await useServer();
const { admin, work, move, approve, addShift, ...office } = await openCases(server);

const NIGHT = '19:00 01:00 02:00 07:00';
const GUARD = alternating(NIGHT);
const OFFICE_DAY = '08:00 12:00 13:00 17:24';
const SHOP = weekdays('09:00 13:00 14:00 18:00', {
  weekDays: [2, 3, 4, 5, 6],
  weekdayTimes: [{ weekday: 6, ...times('09:00 13:00') }],
});
const THREE_PAUSES = '08:00 10:00 10:20 12:00 12:20 15:00 15:20 17:00';

describe('one day', () => {
  test.each([
    ['08:05 12:00 13:00 16:55', STANDARD, { balanceMin: 0 }, {}],
    ['08:06 12:00 13:00 17:00', STANDARD, { balanceMin: -6, lateMin: 6 }, {}],
    ['08:00 12:00', STANDARD, { balanceMin: -240 }, {}],
    ['07:56 12:03 13:00 17:04', STANDARD, { balanceMin: 11 }, {}],
    ['08:00 12:20 13:20 17:03', STANDARD, { balanceMin: 3 }, {}],
    ['08:00 12:20 13:20 17:03', { ...STANDARD, breakMode: 'flexible' }, { balanceMin: 0 }, {}],
    [
      '23:00 03:00 04:00 07:00',
      weekdays('23:00 03:00 04:00 07:00'),
      { nightMin: 420, workedMin: 480, balanceMin: 0 },
      { night: 420 },
    ],
    [
      '22:06 02:00 03:00 06:00',
      weekdays('22:00 02:00 03:00 06:00'),
      { nightMin: 414, balanceMin: -7 },
      { night: 414 },
    ],
    [
      '22:30 01:30 01:45 04:45',
      weekdays('22:30 01:30 01:45 04:45'),
      { workedMin: 411 },
      { night: 360, missingBreak: 45 },
    ],
    [THREE_PAUSES, STANDARD, { balanceMin: 0 }, { missingBreak: 40 }],
    [
      '10:00 13:00 13:30 16:35',
      { weekDays: [1], dailyMin: 360 },
      { expectedMin: 360, balanceMin: 0, lateMin: 0 },
      {},
    ],
  ])('%s (case %#)', async (punches, shift, figures, pay) => {
    const person = await work(shift, { 1: punches });
    expect(await person.day(1)).toMatchObject(figures);
    expect(await person.pay()).toEqual(pay);
  });

  test('three pauses are a whole break where the agreement adds them up', async () => {
    const person = await work(STANDARD, { 1: THREE_PAUSES }, { agreement: { pausesAddUp: true } });
    expect(await person.pay()).toEqual({});
  });

  test('a short Saturday needs no break', async () => {
    const person = await work(SHOP, { 6: '09:00 13:00' });
    expect(await person.day(6)).toMatchObject({ expectedMin: 240, balanceMin: 0, warnings: [] });
  });

  test('an excused morning is neither a deficit nor lateness', async () => {
    const person = await work(weekdays(OFFICE_DAY), { 1: '13:00 17:24' });
    await approve(person, { date: dateOf(1), times: ['08:00', '12:00'], reasonCode: 'medical' });
    expect(await person.day(1)).toMatchObject({ workedMin: 264, balanceMin: 0, lateMin: 0 });
  });
});

describe('days in a row', () => {
  test('staying until 01:10 is banked, paid, and paid as night overtime', async () => {
    const person = await work(STANDARD, { 1: '08:00 12:00 13:00 01:10', 2: ON_TIME });
    const [long, next] = (await person.mirror()).days;
    expect([long, next]).toMatchObject([
      { balanceMin: 517, nightMin: 190, bankMin: 120 },
      { balanceMin: 0 },
    ]);
    expect([long, next].map(warningsOn)).toEqual([['overtime', 'unbroken_work'], ['short_rest']]);
    expect(await person.pay()).toEqual({ overtime50: 180, nightOvertime50: 217, missingRest: 250 });
  });

  test('an early day after a late one is two complete days', async () => {
    const person = await work(weekdays('14:00 22:00'), { 1: '14:00 22:00', 2: '08:00 16:00' });
    expect((await person.mirror()).totals).toMatchObject({
      overtimeMin: 0,
      deficitMin: 0,
      incompleteDays: 0,
    });
  });

  test('out at 23:00 and in at 08:00 leaves two hours of rest to pay', async () => {
    const person = await work(STANDARD, { 1: '08:00 12:00 13:00 23:00', 2: ON_TIME });
    expect(await person.pay()).toMatchObject({ missingRest: 120 });
  });

  test('a change of shift leaves earlier days, and their excuses, alone', async () => {
    const person = await work(weekdays(OFFICE_DAY), { 12: null, 15: OFFICE_DAY, 16: ON_TIME });
    await approve(person, { date: dateOf(12), reasonCode: 'medical' });
    await admin.patch(`/employees/${person.id}`, {
      shiftId: (await addShift()).id,
      effectiveFrom: dateOf(16),
    });
    await admin.patch(`/shifts/${person.shiftId}`, {
      start: '09:00',
      end: '18:00',
      effectiveFrom: dateOf(16),
    });
    expect((await person.mirror()).totals).toMatchObject({
      overtimeMin: 0,
      deficitMin: 0,
      excusedMin: 504,
    });
  });

  test('nothing is expected of someone hired years ago before their first punch', async () => {
    const person = await work(
      STANDARD,
      { 8: ON_TIME },
      { hiredOn: '2019-05-02', trackedFrom: null },
    );
    expect((await person.mirror()).totals).toMatchObject({ expectedMin: 480, absentDays: 0 });
    expect((await person.bank()).items).toEqual([]);
  });

  test('an apprentice banks nothing', async () => {
    const person = await work(
      weekdays('08:00 12:00'),
      { 1: '08:00 13:00', 2: '08:00 11:00' },
      { regime: 'apprentice' },
    );
    expect(await person.pay()).toMatchObject({ overtime50: 60, lateness: 60 });
    expect(warningsOn(await person.day(1))).toContain('barred_overtime');
    expect(await person.bank()).toMatchObject({ enabled: false, items: [] });
  });

  test('a woman’s second Sunday is flagged once her record says so', async () => {
    const person = await work(weekdays('08:00 12:00', { weekDays: [0] }), {
      7: '08:00 12:00',
      14: '08:00 12:00',
      21: '08:00 12:00',
      28: null,
    });
    expect((await person.mirror()).totals.warnings).toBe(0);
    await office.punch(person, dateOf(28), '08:00 12:00');
    expect(warningsOn(await person.day(28))).toEqual(['sundays_in_a_row']);
    await admin.patch(`/employees/${person.id}`, { sex: 'female' });
    expect(warningsOn(await person.day(14))).toEqual(['sundays_in_a_row']);
  });
});

describe('a guard', () => {
  test('works the night of 31 March in March', async () => {
    const person = await work(GUARD, { 31: NIGHT, '2027-04-01': null });
    expect(await person.day(31)).toMatchObject({ workedMin: 711, expectedMin: 711, nightMin: 360 });
    expect(await person.day('2027-04-01')).toMatchObject({ kind: 'rest', punches: [] });
  });

  test('who works his rest night has one more complete day', async () => {
    const { days } = await (await work(GUARD, { 1: NIGHT, 2: NIGHT, 3: NIGHT })).mirror();
    expect(days.slice(0, 3).map((day) => day.balanceMin)).toEqual([0, 711, 0]);
  });

  test('swaps a night, and both cycles carry on', async () => {
    const one = await work(GUARD, { 5: null, 6: NIGHT, 7: NIGHT });
    const other = await work(alternating(NIGHT, dateOf(2)), { 5: NIGHT, 8: NIGHT });
    await admin.post('/swaps', {
      employeeId: one.id,
      otherEmployeeId: other.id,
      date: dateOf(5),
      otherDate: dateOf(6),
      reason: 'A wedding',
    });
    for (const person of [one, other]) {
      expect((await person.mirror()).totals).toMatchObject({ overtimeMin: 0, deficitMin: 0 });
    }
  });

  test('who forgets to punch in is neither late nor paid his break as night', async () => {
    const person = await work(GUARD, { 1: null, 2: '01:00 02:00 07:00' });
    expect(await person.day(1)).toMatchObject({ incomplete: true, lateMin: 0, nightMin: 0 });
    expect(await person.pay()).toEqual({});
  });
});

describe('moving a punch', () => {
  test('repairs a double shift, and can be repeated and undone', async () => {
    const person = await work(alternating('07:00 12:00 13:00 19:00'), {
      1: '07:00 12:00 13:00 00:00 01:00 07:00',
      2: null,
    });
    const last = person.punches.at(-1);
    await move(last, 1);
    await move(last, 1);
    expect(await person.day(1)).toMatchObject({ balanceMin: 711, incomplete: false });
    await expect(move(last, 3)).rejects.toMatchObject({ fields: { date: expect.any(String) } });

    await move(last, 2);
    expect((await person.mirror()).totals).toMatchObject({ incompleteDays: 2, balanceMin: 0 });
    expect(await server.sql('select from punch_moves where punch_id = $1', [last.id])).toHaveLength(
      2,
    );
    await expect(server.sql('delete from punch_moves')).rejects.toThrow('append-only');
  });

  test('repairs two call-outs, between which a day looks inverted', async () => {
    const calledOut = `${ON_TIME} 22:00 04:30`;
    const person = await work(STANDARD, { 1: calledOut, 2: calledOut, 3: ON_TIME });
    const firstDays = async () => (await person.mirror()).days.slice(0, 3);
    expect(await firstDays()).toMatchObject([
      { incomplete: true },
      { inverted: true },
      { incomplete: true },
    ]);
    await move(person.punches[5], 1);
    await move(person.punches[11], 2);
    expect(await firstDays()).toMatchObject([
      { balanceMin: 446 },
      { balanceMin: 446, inverted: false },
      { balanceMin: 0, incomplete: false },
    ]);
  });

  test('takes along the punches between it and that workday', async () => {
    const person = await work(STANDARD, { 1: ON_TIME, 2: `05:00 06:00 ${ON_TIME}` });
    await move(person.punches[5], 1);
    expect([await person.day(1), await person.day(2)]).toMatchObject([
      { balanceMin: 60 },
      { balanceMin: 0 },
    ]);
  });

  test('is refused into a closed month', async () => {
    const person = await work(STANDARD, { 31: `${ON_TIME} 22:00 04:30`, '2027-04-01': ON_TIME });
    await office.close('2027-03');
    await expect(move(person.punches[5], 31)).rejects.toMatchObject({ code: 'period_closed' });
  });
});
