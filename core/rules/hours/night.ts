import { minuteOfDay } from '../../time/minutes';
import { DAY_MIN, DAY_MS, MINUTE_MS, type Minutes, type Zone } from '../../time/units';
import { offsetAt } from '../../time/zone';
import type { HourRules } from '../agreements/parameters';
import { isTwelveByThirtySix, type ShiftPattern } from './plan/shift-times';
import { extentOf, gapsIn, lengthOf, overlapOf, within, without, type Span } from './spans';

export interface NightRule {
  zone: Zone;
  rules: HourRules;
  runsOn: HourRules['nightRunsOn'];
}

export interface CountedTime {
  clockMin: Minutes;
  /** The part that is night work, and its length by the clock. */
  night: readonly Span[];
  nightMin: Minutes;
  /** With night hours converted. */
  countedMin: Minutes;
}

/** On 12x36 the monthly pay already covers the hours after the night (CLT art. 59-A). */
export const nightRuleOf = (
  rules: HourRules,
  shift: ShiftPattern | null,
  zone: Zone,
): NightRule => ({
  zone,
  rules,
  runsOn: shift && isTwelveByThirtySix(shift) ? 'never' : rules.nightRunsOn,
});

export const nightLengthOf = ({ nightStart, nightEnd }: HourRules): Minutes =>
  (minuteOfDay(nightEnd) - minuteOfDay(nightStart) + DAY_MIN) % DAY_MIN;

/** What night minutes gain when each 52 min 30 s count as an hour (CLT art. 73). */
export const nightBonusOf = (nightMin: Minutes, { nightReduced }: HourRules): Minutes =>
  nightReduced ? Math.round(nightMin / 7) : 0;

function nightsTouching({ start, end }: Span, { zone, rules }: NightRule): Span[] {
  const lastsMs = nightLengthOf(rules) * MINUTE_MS;
  const firstNightEnd = (minuteOfDay(rules.nightEnd) - offsetAt(start, zone)) * MINUTE_MS;
  const nights: Span[] = [];
  let nightEnd = firstNightEnd + Math.ceil((start - firstNightEnd) / DAY_MS) * DAY_MS;
  for (; nightEnd - lastsMs < end; nightEnd += DAY_MS) {
    nights.push({ start: nightEnd - lastsMs, end: nightEnd });
  }
  return nights;
}

function nightWorkIn(spans: readonly Span[], rule: NightRule): readonly Span[] {
  const { rules, runsOn } = rule;
  const extent = extentOf(spans);
  if (!extent) return [];
  const nights = nightsTouching(extent, rule);
  if (runsOn === 'never' || nights.length === 0) return within(spans, nights);

  const interruptions = gapsIn(spans).filter((gap) => lengthOf([gap]) > rules.maxBreakMin);
  const stretches = without([extent], interruptions);
  const prolonged = nights.map((night) => {
    const past = stretches.find(({ start, end }) => start < night.end && end > night.end);
    if (!past) return night;
    const isEnough =
      runsOn === 'whole'
        ? past.start <= night.start + rules.toleranceMin * MINUTE_MS
        : overlapOf(spans, [night]) * 2 > lengthOf([night]);
    return isEnough ? { start: night.start, end: past.end } : night;
  });
  return within(spans, prolonged);
}

/** Worked and expected time are both counted here, so that a shift worked exactly balances. */
export function countTime(spans: readonly Span[], rule: NightRule): CountedTime {
  const clockMin = lengthOf(spans);
  const night = nightWorkIn(spans, rule);
  const nightMin = lengthOf(night);
  return { clockMin, night, nightMin, countedMin: clockMin + nightBonusOf(nightMin, rule.rules) };
}

/** The share of the counted time that falls inside `bounds`. The rest keeps its own rounding. */
export function countWithin(
  spans: readonly Span[],
  bounds: readonly Span[],
  rule: NightRule,
): Minutes {
  if (bounds.length === 0) return 0;
  const { night, countedMin } = countTime(spans, rule);
  const bonusOutside = nightBonusOf(lengthOf(without(night, bounds)), rule.rules);
  return countedMin - lengthOf(without(spans, bounds)) - bonusOutside;
}
