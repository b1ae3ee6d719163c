import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate, Minutes } from '../../../time/units';
import { legalRules } from '../../agreements/parameters';
import { MAX_WORKDAYS_IN_A_ROW, weeklyLimitsOn } from '../legal-limits';
import { countTime, nightRuleOf } from '../night';
import { shiftTimesOnWeekday, spansOf, timesOf } from './shift-times';
import type { ShiftPattern } from './shift-times';

/** A shift is as long on one date, and in one zone, as in any other. */
const ANY_DATE = '2001-01-01';
const ANY_ZONE = '-03:00';

/** The minutes that a day of the shift expects, night hours converted. */
export function expectedMinOf(
  shift: ShiftPattern,
  times = timesOf(shift),
  rules = legalRules,
): Minutes {
  if (!times) return shift.dailyMin ?? 0;
  const spans = spansOf(times, ANY_DATE, ANY_ZONE);
  return countTime(spans, nightRuleOf(rules, shift, ANY_ZONE)).countedMin;
}

/** The weekdays worked in each of its weeks. */
const weeksOf = ({ weekDays, rotation }: ShiftPattern) =>
  rotation?.daysOff.map((off) => weekDays.filter((day) => !off.includes(day))) ?? [weekDays];

/** Where weeks differ: a cycle's average, or a rotation's longest. */
export function plannedWeekMinOf(shift: ShiftPattern, rules = legalRules): Minutes {
  if (shift.cycle) {
    const { workDays, restDays } = shift.cycle;
    const dayMin = expectedMinOf(shift, timesOf(shift), rules);
    return Math.round((dayMin * workDays * 7) / (workDays + restDays));
  }
  const minutesOn = (day: number) => expectedMinOf(shift, shiftTimesOnWeekday(shift, day), rules);
  return Math.max(...weeksOf(shift).map((days) => sumBy(days, minutesOn)));
}

interface WeekLoad {
  plannedMin: Minutes;
  limitMin: Minutes;
  overLimit: boolean;
  requiredRestDays: number;
  tooFewRestDays: boolean;
}

/** A shift's week beside the limits in force on a date. */
export function weekLoadOf(shift: ShiftPattern, date: LocalDate): WeekLoad {
  const limits = weeklyLimitsOn(date);
  const plannedMin = plannedWeekMinOf(shift);
  const workDays = shift.cycle?.workDays ?? Math.max(...weeksOf(shift).map(({ length }) => length));
  const restDays = shift.cycle?.restDays ?? 7 - workDays;
  return {
    plannedMin,
    limitMin: limits.weekMin,
    overLimit: plannedMin > limits.weekMin,
    requiredRestDays: limits.restDays,
    tooFewRestDays:
      workDays > MAX_WORKDAYS_IN_A_ROW || restDays * 7 < limits.restDays * (workDays + restDays),
  };
}
