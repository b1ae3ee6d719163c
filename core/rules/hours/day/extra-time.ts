import type { Instant, Minutes } from '../../../time/units';
import type { OvertimeDay } from '../../agreements/overtime-bands';
import { nightBonusOf } from '../night';
import type { DayPlan } from '../plan/day-plan';
import { lengthOf, within, without, type Span } from '../spans';
import type { MeasuredDay } from './measure-day';

/** Worked time that is all of one kind, in counted minutes. */
export interface Stretch {
  start: Instant;
  minutes: Minutes;
  atNight: boolean;
  day: OvertimeDay;
}

function lastMinutesOf(stretches: readonly Stretch[], wantedMin: Minutes): Stretch[] {
  const last: Stretch[] = [];
  let leftMin = wantedMin;
  for (const stretch of [...stretches].sort((a, b) => b.start - a.start)) {
    if (leftMin <= 0) break;
    last.push({ ...stretch, minutes: Math.min(leftMin, stretch.minutes) });
    leftMin -= stretch.minutes;
  }
  return last;
}

/** A day's overtime in the order worked: all work on a holiday, and the last `overMin` of the rest. */
export function extraTimeOf(plan: DayPlan, measured: MeasuredDay, overMin: Minutes): Stretch[] {
  if (overMin === 0 && plan.holiday.length === 0) return [];
  const { workedSpans, worked, nightRule } = measured;
  let nightSoFarMin = 0;
  // The night's bonus is rounded once a day, so each stretch takes what it adds to the total.
  const countNight = (clockMin: Minutes) => {
    const bonusBefore = nightBonusOf(nightSoFarMin, nightRule.rules);
    nightSoFarMin += clockMin;
    return clockMin + nightBonusOf(nightSoFarMin, nightRule.rules) - bonusBefore;
  };
  const stretchesOf = (spans: readonly Span[], day: OvertimeDay): Stretch[] => [
    ...without(spans, worked.night).map((span) => ({
      start: span.start,
      minutes: lengthOf([span]),
      atNight: false,
      day,
    })),
    ...within(spans, worked.night).map((span) => ({
      start: span.start,
      minutes: countNight(lengthOf([span])),
      atNight: true,
      day,
    })),
  ];
  return [
    ...lastMinutesOf(stretchesOf(without(workedSpans, plan.holiday), plan.ordinaryKind), overMin),
    ...stretchesOf(within(workedSpans, plan.holiday), 'holiday'),
  ].sort((a, b) => a.start - b.start);
}
