import type { shiftDraft } from '@prumo/core/contracts/schedules/shifts';
import { dayTimesOf } from '@prumo/core/contracts/schedules/shifts';
import { shiftTimesOnWeekday, type ShiftPattern } from '@prumo/core/rules/hours/plan/shift-times';
import type { DayTimes } from '@prumo/core/rules/schedules/shift-definition';
import type { LocalDate } from '@prumo/core/time/units';
import { MONDAY_FIRST } from '@prumo/core/rules/schedules/shift-shape';
import type * as z from 'zod';
import type { SchemaForm } from '../../../../hooks/useSchemaForm';

export type ShiftValues = z.input<typeof shiftDraft>;

export type ShiftForm = SchemaForm<ShiftValues, z.output<typeof shiftDraft>>;

/** An hours-only shift has no times, so its fields start empty. */
export const typedTimesOf = (given: Pick<ShiftValues, keyof DayTimes>) =>
  dayTimesOf({ ...given, start: given.start ?? '', end: given.end ?? '' });

/** The form gives every working day its own times. Saving makes the commonest the shift's. */
export const patternValuesOf = (pattern: ShiftPattern) => ({
  ...typedTimesOf(pattern),
  dailyMin: pattern.dailyMin,
  cycle: pattern.cycle,
  rotation: pattern.rotation ?? null,
  weekDays: pattern.weekDays,
  weekdayTimes: MONDAY_FIRST.flatMap((weekday) => {
    const times = shiftTimesOnWeekday(pattern, weekday);
    return times ? { ...times, weekday } : [];
  }),
});

const onWeekdays = (times: DayTimes): ShiftPattern => ({
  ...times,
  dailyMin: null,
  weekDays: [1, 2, 3, 4, 5],
  weekdayTimes: [],
  cycle: null,
});

const everyOtherDay = (times: DayTimes, startsOn: LocalDate): ShiftPattern => ({
  ...times,
  dailyMin: null,
  weekDays: [],
  weekdayTimes: [],
  cycle: { workDays: 1, restDays: 1, startsOn, holidaysAreOrdinary: true },
});

const lunch = { breakStart: '12:00', breakEnd: '13:00' };
const supper = { breakStart: '01:00', breakEnd: '02:00' };

export const presetNames = ['eightHours', 'fullWeek', 'twelveByDay', 'twelveByNight'] as const;

export const presetsFrom = (today: LocalDate) => ({
  eightHours: onWeekdays({ start: '08:00', ...lunch, end: '17:00' }),
  fullWeek: onWeekdays({ start: '08:00', ...lunch, end: '17:24' }),
  twelveByDay: everyOtherDay({ start: '07:00', ...lunch, end: '19:00' }, today),
  twelveByNight: everyOtherDay({ start: '19:00', ...supper, end: '07:00' }, today),
});

/** The same days, with hours in place of their times. */
export const withHoursOnly = (values: Omit<ShiftValues, 'name'>, dailyMin: number) => ({
  ...values,
  ...typedTimesOf({}),
  weekdayTimes: [],
  dailyMin,
});

/** The same days, each with these times. */
export const withTimes = (values: ShiftValues, times: DayTimes) => ({
  ...values,
  ...times,
  weekdayTimes: MONDAY_FIRST.filter((day) => values.weekDays?.includes(day)).map((weekday) => ({
    ...times,
    weekday,
  })),
  dailyMin: null,
});

/** Swaps the days and times in one step, and keeps the rest of what was typed. */
export function replacePattern(form: ShiftForm, values: Omit<ShiftValues, 'name'>): void {
  const { dailyMin, cycle, rotation, weekDays, weekdayTimes } = values;
  form.reset(
    {
      ...form.getValues(),
      ...typedTimesOf(values),
      dailyMin,
      cycle,
      rotation,
      weekDays,
      weekdayTimes,
    },
    { keepDefaultValues: true },
  );
}
