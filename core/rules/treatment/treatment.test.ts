import { expect, test } from 'vitest';
import { dayOf, guard, MONDAY, standard, zone } from '../hours/timesheet.fixtures';
import { suggestFix } from './suggestion';
import { readTypedTimes } from './typed-times';

const adding = (text) => ({ kind: 'add', times: text.split(' ') });

test.each([
  ['incomplete', '08:02 12:00 13:01', adding('17:00')],
  ['incomplete', '12:00 13:01 17:20', adding('08:00')],
  ['incomplete', '08:00 08:03 12:00 13:00 17:00', { kind: 'annul', time: '08:03' }],
  ['missing_pair', '08:00 17:00', adding('12:00 13:00')],
  ['missing_pair', '08:00 12:00', { kind: 'check' }],
  ['absence', '', { kind: 'check' }],
])('%s: %s', (problem, punches, suggestion) => {
  expect(suggestFix([problem], { day: dayOf(standard, punches) }, zone)).toMatchObject(suggestion);
});

test('nothing is suggested where the plan gives no clue, or a punch awaits acceptance', () => {
  const day = dayOf(standard, '08:00 12:00 13:00 15:00 17:00');
  expect(suggestFix(['incomplete'], { day }, zone)).toBeNull();
  const lacking = dayOf(standard, '08:00 12:00 13:00');
  expect(suggestFix(['incomplete', 'unaccepted'], { day: lacking }, zone)).toBeNull();
});

test.each([standard, guard])(
  'whichever punch is forgotten, the suggestion restores it',
  (shift) => {
    const due = [shift.start, shift.breakStart, shift.breakEnd, shift.end];
    for (const forgotten of due.slice(1)) {
      const day = dayOf(shift, due.filter((time) => time !== forgotten).join(' '));
      expect(suggestFix(['incomplete'], { day }, zone)).toEqual(adding(forgotten));
    }
  },
);

const times = { start: '07:00', breakStart: '11:00', breakEnd: '12:00', end: '15:00' };

test.each([
  ['a holiday', { times, worksHoliday: true }, { [MONDAY]: 'Padroeira' }],
  ['a day off', { times: null, extra: { times } }, {}],
])('work agreed for %s has its forgotten punch suggested', (_, plan, holidays) => {
  const day = dayOf(standard, '11:01 11:59 14:59', { planChanges: { [MONDAY]: plan }, holidays });
  expect(suggestFix(['incomplete'], { day }, zone)).toEqual(adding('07:00'));
});

test.each([
  ['17', ['17:00']],
  ['830', ['08:30']],
  ['130', ['01:30']],
  ['1705', ['17:05']],
  ['7h05', ['07:05']],
  ['12 13:10 ', ['12:00', '13:10']],
  ['24', null],
  ['1760', null],
  ['17:5', null],
  [' ', null],
])('typing "%s"', (text, times) => expect(readTypedTimes(text)).toEqual(times));
