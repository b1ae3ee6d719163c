import { addDays, datesIn, EARLIEST_DATE } from '../../time/calendar';
import { instantOf } from '../../time/zone';
import { defaultParameters } from '../agreements/parameters';
import { ruleBookOf } from '../agreements/terms';
import { planDay } from './plan/day-plan';
import { settleDays } from './settle-days';
import { edgesOf } from './spans';

export const zone = 'America/Sao_Paulo';
export const MONDAY = '2027-03-01';
const LONG_AFTER = Date.parse('2030-01-01');

/** `at('2027-03-01 08:00')` */
export const at = (text) => instantOf(text.slice(0, 10), text.slice(11), zone);

/** `times('08:00 12:00 13:00 17:00')`, or `times('09:00 13:00')` with no break. */
export function times(text) {
  const [start, ...rest] = text.split(' ');
  const end = rest.pop();
  return { start, end, breakStart: rest[0] ?? null, breakEnd: rest[1] ?? null };
}

export const shiftOf = (text, more = {}) => ({
  ...times(text),
  dailyMin: null,
  weekDays: [1, 2, 3, 4, 5],
  weekdayTimes: [],
  cycle: null,
  breakMode: 'fixed',
  siteIds: [],
  radiusM: 100,
  ...more,
});

export const everyOtherDay = (startsOn) => ({
  cycle: { workDays: 1, restDays: 1, startsOn, holidaysAreOrdinary: true },
});

export const standard = shiftOf('08:00 12:00 13:00 17:00');
export const office = shiftOf('08:00 12:00 13:00 17:24');
export const guard = shiftOf('19:00 01:00 02:00 07:00', everyOtherDay(MONDAY));
export const shop = shiftOf('09:00 13:00 14:00 18:00', {
  weekDays: [2, 3, 4, 5, 6],
  weekdayTimes: [{ weekday: 6, ...times('09:00 13:00') }],
});

export const hoursOnly = (dailyMin) => ({
  ...standard,
  start: null,
  breakStart: null,
  breakEnd: null,
  end: null,
  dailyMin,
});

export const always = (value) => [{ effectiveFrom: EARLIEST_DATE, value }];
export const parametersWith = (changes) => ({
  parameters: always({ ...defaultParameters, ...changes }),
});

export const under = (rules) => ({
  agreementIds: always('agreement'),
  agreements: { agreement: always(rules) },
});

/** Paid from the first minute of a working day, unless `more` says otherwise. */
export const band = (percent, more = {}) => ({
  days: ['work'],
  per: 'day',
  afterMin: 0,
  percent,
  to: 'payroll',
  ...more,
});

/** A time earlier than the one before it is on the next date. */
export function punchesOn(date, text) {
  let previous = '';
  return (text ? text.split(' ') : []).map((time) => {
    if (time < previous) date = addDays(date, 1);
    previous = time;
    return { id: `${date} ${time}`, at: at(`${date} ${time}`) };
  });
}

export const timesheetOf = (shift, more = {}) => ({
  zone,
  assignments: always(shift && 'shift'),
  shifts: shift ? { shift: always(shift) } : {},
  planChanges: {},
  holidays: {},
  vacations: [],
  hiredOn: '2019-05-02',
  trackedFrom: '2026-01-01',
  terminatedOn: null,
  firstPunchAt: null,
  ...ruleBookOf(defaultParameters),
  birthDate: null,
  sex: null,
  sundaysWorked: [],
  carried: null,
  siteIds: always([]),
  sites: {},
  absences: [],
  punches: [],
  pinnedWorkdays: [],
  closedMonths: [],
  ...more,
});

export const workedExactly = (timesheet, range) => ({
  ...timesheet,
  punches: datesIn(range)
    .flatMap((date) => edgesOf(planDay(timesheet, date).spans))
    .map((instant) => ({ id: String(instant), at: instant })),
});

export const daysOf = (timesheet, from, to = from) =>
  settleDays(timesheet, { from, to }, LONG_AFTER);

/** One finished day, Monday 1 March 2027 unless `date` says otherwise. */
export const dayOf = (shift, text, { date = MONDAY, ...more } = {}) =>
  daysOf(timesheetOf(shift, { punches: punchesOn(date, text), ...more }), date)[0];

export const leave = (reasonCode, start = null, end = null) => ({
  from: MONDAY,
  to: MONDAY,
  start,
  end,
  reasonCode,
});

export const warningsOn = (day) => day.warnings.map(({ code }) => code);

/** `['120 at 50 to bank', '30 at 100 to payroll']` */
export const overtimeOn = (day) =>
  day.overtime.map(({ minutes, percent, to }) => `${minutes} at ${percent} to ${to}`);
