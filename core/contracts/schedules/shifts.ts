import * as z from 'zod';
import { isTwelveByThirtySix } from '../../rules/hours/plan/shift-times';
import { ROTATION_WEEKS } from '../../rules/schedules/rotation';
import { shiftFaults } from '../../rules/schedules/shift-checks';
import { breakModes } from '../../rules/schedules/shift-definition';
import type { Cycle, DayTimes, ShiftDefinition } from '../../rules/schedules/shift-definition';
import { formatDayTimes } from '../../rules/schedules/shift-text';
import { DAY_MIN } from '../../time/units';
import * as field from '../fields';
import type { MessageCode } from '../messages/index';
import { backDatingReason } from '../hours/plan-rewrites';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints, setupAccess } from '../records';
import { problem } from '../refusal';
import { DEFAULT_RADIUS_M, siteFields, siteIdsField } from '../sites/sites';

export const dayTimes = z.object({
  start: z.string(),
  end: z.string(),
  breakStart: z.string().nullable(),
  breakEnd: z.string().nullable(),
});

export const shiftDefinition = dayTimes.extend({
  /** Null on an hours-only shift, which has `dailyMin` instead. */
  start: z.string().nullable(),
  end: z.string().nullable(),
  dailyMin: z.number().nullable(),
  weekDays: z.array(z.number()),
  weekdayTimes: z.array(dayTimes.extend({ weekday: z.number() })),
  cycle: z
    .object({
      workDays: z.number(),
      restDays: z.number(),
      startsOn: z.string(),
      holidaysAreOrdinary: z.boolean(),
    })
    .nullable(),
  rotation: z.object({ startsOn: z.string(), daysOff: z.array(z.array(z.number())) }).nullish(),
  breakMode: z.enum(breakModes),
  siteIds: z.array(z.string()),
  radiusM: z.number(),
});

const shift = shiftDefinition.extend({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  active: z.boolean(),
  /** With `radiusM`, its first site. */
  siteLat: z.number().nullable(),
  siteLng: z.number().nullable(),
  /** Of a day with the shift's own times, night hours converted. */
  expectedMin: z.number(),
  headcount: z.number(),
  /** When a change that is already saved takes effect. */
  nextChangeOn: z.string().nullable(),
});
export type Shift = z.infer<typeof shift>;

export const dayTimesFields = z.object({
  start: field.time,
  end: field.time,
  breakStart: field.clearable(field.time),
  breakEnd: field.clearable(field.time),
});

export const dayTimesOf = (given: z.output<typeof dayTimesFields>): DayTimes => ({
  start: given.start,
  end: given.end,
  breakStart: given.breakStart ?? null,
  breakEnd: given.breakEnd ?? null,
});

const weekday = z.int().min(0).max(6);

const cycleDays = z.int().min(1, problem('empty_cycle')).max(60);

export const dailyMinField = z.int().min(1).max(DAY_MIN).nullish();

const shiftFields = dayTimesFields.extend({
  name: field.line(100),
  start: field.clearable(field.time),
  end: field.clearable(field.time),
  /** In place of the times, for a shift of hours only. */
  dailyMin: dailyMinField,
  weekDays: z.array(weekday).max(7).optional(),
  weekdayTimes: z.array(dayTimesFields.extend({ weekday })).max(7).optional(),
  cycle: z
    .object({
      workDays: cycleDays,
      restDays: cycleDays,
      startsOn: field.date,
      holidaysAreOrdinary: z.boolean().optional(),
    })
    .nullish(),
  rotation: z
    .object({
      startsOn: field.date,
      daysOff: z.array(z.array(weekday).max(7)).min(ROTATION_WEEKS.min).max(ROTATION_WEEKS.max),
    })
    .nullish(),
  breakMode: z.enum(breakModes).optional(),
  siteIds: siteIdsField,
  /** These three name the first site, which is created if the company has none just so. */
  siteLat: field.latitude.nullish(),
  siteLng: field.longitude.nullish(),
  radiusM: siteFields.shape.radiusM.nullish(),
});

export type GivenShift = Partial<z.output<typeof shiftFields>>;

/** On 12x36 the monthly pay already covers holidays (CLT art. 59-A). */
function cycleOf(given: NonNullable<GivenShift['cycle']>): Cycle {
  const cycle = { ...given, holidaysAreOrdinary: false };
  return {
    ...cycle,
    holidaysAreOrdinary: given.holidaysAreOrdinary ?? isTwelveByThirtySix({ cycle }),
  };
}

/** A cycle replaces the weekdays, and weekdays replace a cycle. */
function workDaysOf(base: ShiftDefinition, given: GivenShift) {
  const keepsCycle = given.cycle === undefined && !given.weekDays?.length;
  const cycle = given.cycle ? cycleOf(given.cycle) : keepsCycle ? base.cycle : null;
  const weekDays = cycle ? [] : [...new Set(given.weekDays ?? base.weekDays)].sort((a, b) => a - b);
  const weekdayTimes =
    given.weekdayTimes?.map((times) => ({ ...dayTimesOf(times), weekday: times.weekday })) ??
    base.weekdayTimes.filter((times) => weekDays.includes(times.weekday));
  // A shift that never had a rotation does not gain a null one, which would count as a change.
  const ended = base.rotation && null;
  const rotation = cycle ? ended : (unlessOmitted(given.rotation, base.rotation) ?? ended);
  return { cycle, weekDays, weekdayTimes, ...(rotation !== undefined && { rotation }) };
}

const unlessOmitted = <Value>(given: Value | undefined, kept: Value) =>
  given === undefined ? kept : given;

/** When every working day has its own times, the commonest become the shift's. */
function withUsualTimes(shift: ShiftDefinition): ShiftDefinition {
  const { weekDays, weekdayTimes } = shift;
  const alike = (times: DayTimes) =>
    weekdayTimes.filter((other) => formatDayTimes(other) === formatDayTimes(times));
  const [usual] = [...weekdayTimes].sort((a, b) => alike(b).length - alike(a).length);
  if (!usual || weekdayTimes.length < weekDays.length) return shift;
  // A fault stays where it was typed, so that its message can name the field.
  if (shiftFaults(shift).length > 0) return shift;
  const others = weekdayTimes.filter((times) => !alike(usual).includes(times));
  return { ...shift, ...dayTimesOf(usual), weekdayTimes: others };
}

const NO_TIMES = { start: null, end: null, breakStart: null, breakEnd: null, weekdayTimes: [] };

/** Hours replace the times, and times replace the hours. */
function withoutReplaced(shift: ShiftDefinition, given: GivenShift): ShiftDefinition {
  if (given.dailyMin) return { ...shift, ...NO_TIMES };
  return given.start || given.end ? { ...shift, dailyMin: null } : shift;
}

export function changedShift(before: ShiftDefinition, given: GivenShift) {
  const base = withoutReplaced(before, given);
  return withUsualTimes({
    ...workDaysOf(base, given),
    start: unlessOmitted(given.start, base.start),
    end: unlessOmitted(given.end, base.end),
    dailyMin: unlessOmitted(given.dailyMin, base.dailyMin),
    breakStart: unlessOmitted(given.breakStart, base.breakStart),
    breakEnd: unlessOmitted(given.breakEnd, base.breakEnd),
    breakMode: given.breakMode ?? base.breakMode,
    siteIds: given.siteIds ?? base.siteIds,
    radiusM: given.radiusM ?? base.radiusM,
  });
}

export const newShift = (given: GivenShift) =>
  changedShift(
    {
      ...NO_TIMES,
      dailyMin: null,
      weekDays: [],
      cycle: null,
      breakMode: 'fixed',
      siteIds: [],
      radiusM: DEFAULT_RADIUS_M,
    },
    given,
  );

/** For `superRefine`. It waits until every field is well-formed, since the rules compare them. */
export const reportFaults =
  <Given>(faultsOf: (given: Given) => { code: MessageCode; field: string }[]) =>
  (given: Given, context: z.RefinementCtx<Given>) => {
    if (context.issues.length > 0) return;
    for (const { code, field: path } of faultsOf(given)) {
      context.addIssue({ code: 'custom', message: code, path: path.split('.') });
    }
  };

export const shiftDraft = shiftFields
  .extend({ effectiveFrom: field.date.optional(), reason: backDatingReason })
  .superRefine(reportFaults((given) => shiftFaults(newShift(given))));

export const shiftEndpoints = recordEndpoints({
  path: '/shifts',
  noun: 'a shift',
  access: setupAccess,
  record: shift,
  query: sortableQuery(['name', 'start', 'headcount']),
  create: shiftDraft,
  change: changeOf(shiftFields.extend({ effectiveFrom: field.date, reason: backDatingReason })),
  previewable: true,
});
