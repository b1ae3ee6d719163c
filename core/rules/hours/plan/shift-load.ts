import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate, Minutes } from '../../../time/units';
import type { DayTimes } from '../../schedules/shift-definition';
import { MAX_WORKDAYS_IN_A_ROW, weeklyLimitsOn } from '../legal-limits';
import { countTime } from '../night';
import { isTwelveByThirtySix, shiftTimesOnWeekday, spansOf } from './shift-times';
import type { ShiftPattern } from './shift-times';

/** A shift is as long on one date, and in one zone, as in any other. */
const ANY_DATE = '2001-01-01';
const ANY_ZONE = '-03:00';

/** The minutes that a day of the shift expects, night hours converted. */
export function expectedMinOf(shift: ShiftPattern, times: DayTimes = shift): Minutes {
  const rule = { zone: ANY_ZONE, runsOn: !isTwelveByThirtySix(shift), graceMin: 0 };
  return countTime(spansOf(times, ANY_DATE, ANY_ZONE), rule).countedMin;
}

/** A cycle's weeks differ, so it gives their average. */
export function plannedWeekMinOf(shift: ShiftPattern): Minutes {
  if (shift.cycle) {
    const { workDays, restDays } = shift.cycle;
    return Math.round((expectedMinOf(shift) * workDays * 7) / (workDays + restDays));
  }
  return sumBy(shift.weekDays, (weekday) => {
    const times = shiftTimesOnWeekday(shift, weekday);
    return times ? expectedMinOf(shift, times) : 0;
  });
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
  const workDays = shift.cycle?.workDays ?? shift.weekDays.length;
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
