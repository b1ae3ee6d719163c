import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/calendar';
import { MINUTE_MS } from '../../time/units';
import { settleDays } from '../hours/settle-days';
import {
  at,
  guard,
  leave,
  MONDAY,
  punchesOn,
  shiftOf,
  standard,
  times,
  timesheetOf,
  zone,
} from '../hours/timesheet.fixtures';
import { outlookAt } from '../hours/today/outlook';
import { presenceOf } from './presence';

function presenceAt(timesheet, now) {
  const days = settleDays(timesheet, { from: addDays(MONDAY, -1), to: addDays(MONDAY, 2) }, now)
    .filter((day) => day.provisional)
    .map((day) => ({
      ...day,
      ...day.explanation,
      dueMin: day.expectedMin - day.unpaidMin - day.bankLeaveMin,
    }));
  return presenceOf(days, now, zone);
}

const stateAt = (now, shift, punched, more = {}) =>
  presenceAt(timesheetOf(shift, { punches: punchesOn(MONDAY, punched), ...more }), at(now)).state;

test.each([
  ['08:05', '', 'not_due'],
  ['08:06', '', 'absent'],
  ['22:00', '', 'absent'],
  ['09:00', '08:20', 'present'],
  ['12:30', '08:00 12:00', 'on_break'],
  ['12:05', '08:01 10:00 10:15 12:01', 'on_break'],
  ['12:05', '08:00 09:00 10:30 12:01', 'on_break'],
  ['16:00', '08:01 10:00 10:15 12:01 13:00 15:30', 'left'],
  ['16:00', '08:00 10:30 11:30 15:30', 'left'],
  ['17:30', '08:00 12:00', 'left'],
  ['16:00', '08:00 12:00 13:00 15:30', 'left'],
])('at %s with punches "%s", an office worker is %s', (time, punched, state) => {
  expect(stateAt(`${MONDAY} ${time}`, standard, punched)).toBe(state);
});

test.each([
  ['00:30', '19:00', 'present'],
  ['01:30', '19:00 01:00', 'on_break'],
  ['03:00', '', 'absent'],
  ['08:00', '19:00 01:00 02:00 07:00', 'left'],
  ['15:00', '19:00 01:00 02:00 07:00', 'off'],
])('at %s the morning after, with punches "%s", a night guard is %s', (time, punched, state) => {
  expect(stateAt(`2027-03-02 ${time}`, guard, punched)).toBe(state);
});

test('approved leave moves the time at which someone counts as absent', () => {
  const morningOff = { absences: [leave('medical', '08:00', '12:00')] };
  expect(stateAt(`${MONDAY} 11:00`, standard, '', morningOff)).toBe('not_due');
  expect(stateAt(`${MONDAY} 13:06`, standard, '', morningOff)).toBe('absent');
  expect(stateAt(`${MONDAY} 13:06`, standard, '', { absences: [leave('medical')] })).toBe(
    'on_leave',
  );
});

test('someone who arrives just before midnight for tomorrow’s shift is present', () => {
  const earlyHours = shiftOf('00:00 06:00', { weekDays: [2] });
  expect(stateAt(`${MONDAY} 23:58`, earlyHours, '23:55')).toBe('present');
});

test('a manager sees the state that the person’s own Home shows', () => {
  const onHome = { working: 'present', on_break: 'on_break', finished: 'left' };
  const shifts = fc.constantFrom(standard, guard, { ...standard, breakMode: 'preassigned' });
  const gaps = fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 2, maxLength: 5 });
  fc.assert(
    fc.property(shifts, gaps, (shift, minutes) => {
      let now = at(`${MONDAY} ${shift.start}`);
      const instants = minutes.map((gap) => (now += gap * MINUTE_MS)).slice(0, -1);
      const punches = instants.map((instant) => ({ id: String(instant), at: instant }));
      const timesheet = timesheetOf(shift, { punches });
      expect(presenceAt(timesheet, now).state).toBe(onHome[outlookAt(timesheet, now).state]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test.each([
  ['07:00', '', 'not_due', 'start'],
  ['08:06', '', 'absent', 'start'],
  ['09:00', '08:00', 'present', 'break_start'],
  ['12:30', '08:00 12:00', 'on_break', 'break_end'],
  ['14:00', '08:00 12:00 13:00', 'present', 'end'],
])(
  'at %s with punches "%s", someone covering on their day off is %s',
  (time, punched, state, kind) => {
    const timesheet = timesheetOf(standard, {
      punches: punchesOn(MONDAY, punched),
      planChanges: {
        [MONDAY]: { times: null, extra: { times: times('08:00 12:00 13:00 17:00') } },
      },
    });
    const now = at(`${MONDAY} ${time}`);
    expect(presenceAt(timesheet, now)).toMatchObject({ state, dueAt: at(`${MONDAY} 08:00`) });
    const outlook = outlookAt(timesheet, now);
    expect(outlook).toMatchObject({ nextPunch: { kind }, leaveAt: null, day: { expectedMin: 0 } });
    expect(outlook.nextPunch.at).toBeLessThanOrEqual(at(`${MONDAY} 17:00`));
  },
);

test('someone rostered on a holiday is on a break at lunch, on the dashboard and on Home', () => {
  const timesheet = timesheetOf(standard, {
    punches: punchesOn(MONDAY, '08:00 12:00'),
    holidays: { [MONDAY]: 'Feriado' },
    planChanges: { [MONDAY]: { times: times('08:00 12:00 13:00 17:00'), worksHoliday: true } },
  });
  const now = at(`${MONDAY} 12:30`);
  expect(presenceAt(timesheet, now).state).toBe('on_break');
  expect(outlookAt(timesheet, now)).toMatchObject({
    nextPunch: { at: at(`${MONDAY} 13:00`) },
    day: { expectedMin: 0 },
  });
});
