import { expect, it } from 'vitest';
import { localDateOf, localTimeOf } from '../../time/zone';
import {
  at,
  guard,
  hoursOnly,
  leave,
  MONDAY,
  punchesOn,
  standard,
  times,
  timesheetOf,
  zone,
} from '../hours/timesheet.fixtures';
import { punchesDue } from './punch-reminders';

const dueAt = (time, made, { shift = standard, through = MONDAY, ...more } = {}) =>
  punchesDue(
    timesheetOf(shift, { punches: punchesOn(MONDAY, made), ...more }),
    at(`${MONDAY} ${time}`),
    through,
  );

const timesOf = (due) => due.map((punch) => localTimeOf(punch.at, zone)).join(' ');

it.each([
  ['06:00', '', '08:00 12:00 13:00 17:00'],
  ['07:45', '07:45', '12:00 13:00 17:00'],
  ['11:40', '08:00 11:40', '12:40 17:00'],
  ['12:20', '08:00 12:20', '13:20 17:00'],
  ['12:50', '08:00 12:00 12:50', '17:00'],
  ['16:30', '08:00 12:00 13:00 16:30', ''],
])('at %s, after “%s”, expects “%s”', (time, made, expected) => {
  expect(timesOf(dueAt(time, made))).toBe(expected);
});

const cover = {
  planChanges: { [MONDAY]: { times: null, extra: { times: times('09:00 13:00') } } },
};

it.each([
  ['extra work on a day off', cover, '09:00 13:00'],
  ['a leave over extra work', { ...cover, absences: [leave('medical')] }, ''],
  ['a changed plan', { planChanges: { [MONDAY]: { times: times('09:00 13:00') } } }, '09:00 13:00'],
  ['an excused afternoon', { absences: [leave('medical', '13:00')] }, '08:00 12:00'],
  ['a pre-assigned break', { shift: { ...standard, breakMode: 'preassigned' } }, '08:00 17:00'],
  ['a night shift', { shift: guard }, '19:00 01:00 02:00 07:00'],
  ['a shift with no times', { shift: hoursOnly(360) }, ''],
])('follows %s', (_, more, expected) => {
  expect(timesOf(dueAt('06:00', '', more))).toBe(expected);
});

it('passes over holidays, vacations, days off and the days after the last one', () => {
  const due = dueAt('06:00', '', {
    through: '2027-03-12',
    holidays: { '2027-03-02': 'Padroeira' },
    vacations: [{ from: '2027-03-03', to: '2027-03-04' }],
    terminatedOn: '2027-03-08',
  });
  const dates = new Set(due.map((punch) => localDateOf(punch.at, zone)));
  expect([...dates]).toEqual([MONDAY, '2027-03-05', '2027-03-08']);
});
