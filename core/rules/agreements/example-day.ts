import { addDays } from '../../time/calendar';
import type { LocalDate, LocalTime } from '../../time/units';
import { instantOf } from '../../time/zone';
import { settleDays } from '../hours/settle-days';
import type { Timesheet } from '../hours/timesheet';
import type { DayTimes, ShiftDefinition } from '../schedules/shift-definition';
import type { AgreementRules, WorkParameters } from './parameters';
import { always, ruleBookOf } from './terms';

const zone = '+00:00';
const WEDNESDAY = '2029-01-03';
const ID = 'example';

const byDay = { start: '08:00', breakStart: '12:00', breakEnd: '13:00', end: '17:00' };
const byNight = { start: '22:00', breakStart: '02:00', breakEnd: '03:00', end: '06:00' };

export const exampleNames = ['overtime', 'late', 'night', 'saturday', 'sunday', 'holiday'] as const;
export type ExampleName = (typeof exampleNames)[number];

/** Days of someone who works from Monday to Friday. */
export const examples: Record<ExampleName, { date: LocalDate; plan: DayTimes; worked: DayTimes }> =
  {
    overtime: { date: WEDNESDAY, plan: byDay, worked: { ...byDay, end: '20:00' } },
    late: { date: WEDNESDAY, plan: byDay, worked: { ...byDay, start: '08:08' } },
    night: { date: WEDNESDAY, plan: byNight, worked: { ...byNight, end: '07:00' } },
    saturday: { date: addDays(WEDNESDAY, 3), plan: byDay, worked: byDay },
    sunday: { date: addDays(WEDNESDAY, 4), plan: byDay, worked: byDay },
    holiday: { date: WEDNESDAY, plan: byDay, worked: byDay },
  };

const shiftOf = (times: DayTimes): ShiftDefinition => ({
  ...times,
  dailyMin: null,
  weekDays: [1, 2, 3, 4, 5],
  weekdayTimes: [],
  cycle: null,
  breakMode: 'fixed',
  siteIds: [],
  radiusM: 0,
});

/** A time before the first is on the next date. */
const punchesOf = (date: LocalDate, times: LocalTime[]) =>
  times.map((time, index) => ({
    id: String(index),
    at: instantOf(addDays(date, time < (times[0] ?? time) ? 1 : 0), time, zone),
  }));

/** Settles an example with these punches, under the parameters and any agreement. */
export function settleExample(
  name: ExampleName,
  times: LocalTime[],
  defaults: WorkParameters,
  own?: AgreementRules,
) {
  const { date, plan } = examples[name];
  const timesheet: Timesheet = {
    ...ruleBookOf(defaults),
    ...(own && { agreementIds: always(ID), agreements: { [ID]: always(own) } }),
    zone,
    assignments: always(ID),
    shifts: { [ID]: always(shiftOf(plan)) },
    holidays: name === 'holiday' ? { [date]: name } : {},
    punches: punchesOf(date, times),
    hiredOn: date,
    trackedFrom: date,
    terminatedOn: null,
    firstPunchAt: null,
    birthDate: null,
    sex: null,
    planChanges: {},
    vacations: [],
    siteIds: always([]),
    sites: {},
    absences: [],
    pinnedWorkdays: [],
    closedMonths: [],
    sundaysWorked: [],
    carried: null,
  };
  return settleDays(
    timesheet,
    { from: date, to: date },
    instantOf(addDays(date, 7), '00:00', zone),
  )[0];
}
