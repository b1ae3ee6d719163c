import { DAY_MS, HOUR_MS, MINUTE_MS, type Minutes, type Zone } from '../../time/units';
import { offsetAt } from '../../time/zone';
import { MAX_BREAK_MIN } from './legal-limits';
import { extentOf, gapsIn, lengthOf, overlapOf, without, type Span } from './spans';

const NIGHT_STARTS_MS = 22 * HOUR_MS;
const NIGHT_LASTS_MS = 7 * HOUR_MS;

interface NightRule {
  zone: Zone;
  /** Whether a night worked in full carries on past 05:00. It does not on 12x36. */
  runsOn: boolean;
  /** How long after 22:00 work may start and still be the whole night. */
  graceMin: Minutes;
}

export interface CountedTime {
  clockMin: Minutes;
  /** The clock minutes that fall at night. */
  nightMin: Minutes;
  /** With each 52 min 30 s of night as an hour (CLT art. 73). */
  countedMin: Minutes;
}

function nightsTouching({ start, end }: Span, zone: Zone): Span[] {
  const firstNightEnd = NIGHT_STARTS_MS + NIGHT_LASTS_MS - offsetAt(start, zone) * MINUTE_MS;
  const nights: Span[] = [];
  let nightEnd = firstNightEnd + Math.ceil((start - firstNightEnd) / DAY_MS) * DAY_MS;
  for (; nightEnd - NIGHT_LASTS_MS < end; nightEnd += DAY_MS) {
    nights.push({ start: nightEnd - NIGHT_LASTS_MS, end: nightEnd });
  }
  return nights;
}

function nightMinutes(spans: readonly Span[], { zone, runsOn, graceMin }: NightRule): Minutes {
  const extent = extentOf(spans);
  if (!extent) return 0;
  const nights = nightsTouching(extent, zone);
  if (!runsOn || nights.length === 0) return overlapOf(spans, nights);

  const interruptions = gapsIn(spans).filter((gap) => lengthOf([gap]) > MAX_BREAK_MIN);
  const stretches = without([extent], interruptions);
  const prolonged = nights.map((night) => {
    const throughout = stretches.find(
      ({ start, end }) => start <= night.start + graceMin * MINUTE_MS && end > night.end,
    );
    return { start: night.start, end: throughout?.end ?? night.end };
  });
  return lengthOf(spans) - lengthOf(without(spans, prolonged));
}

/** Worked and expected time are both counted here, so that a shift worked exactly balances. */
export function countTime(spans: readonly Span[], rule: NightRule): CountedTime {
  const clockMin = lengthOf(spans);
  const nightMin = nightMinutes(spans, rule);
  return { clockMin, nightMin, countedMin: clockMin + Math.round(nightMin / 7) };
}
