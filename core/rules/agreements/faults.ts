import { nightLengthOf } from '../hours/night';
import { overtimeDays, type BandDay, type OvertimeBand } from './overtime-bands';
import type { AgreementRules, HourRules } from './parameters';

export interface RuleFault {
  code:
    | 'band_never_applies'
    | 'bands_leave_hole'
    | 'band_banks_without_bank'
    | 'factor_without_bank'
    | 'invalid_night_length'
    | 'break_limits_cross'
    | 'tolerances_cross'
    | 'cycle_in_days';
  field: string;
}

const LONGEST_NIGHT_MIN = 12 * 60;

const faultIf = (holds: boolean, code: RuleFault['code'], field: string): RuleFault[] =>
  holds ? [{ code, field }] : [];

/** Later rows take every minute that this one could match. */
export function isHidden(band: OvertimeBand, later: readonly OvertimeBand[]) {
  const startingNoLater = later.filter(
    ({ per, afterMin }) =>
      afterMin === 0 || (afterMin <= band.afterMin && (per === band.per || per === 'month')),
  );
  const isTaken = (day: BandDay) => startingNoLater.some(({ days }) => days.includes(day));
  return band.days.every(
    (day) => isTaken(day) || (day === 'sunday' && overtimeDays.every(isTaken)),
  );
}

const bandFaults = (bands: readonly OvertimeBand[] = []) =>
  bands.flatMap((band, index) => [
    ...faultIf(
      isHidden(band, bands.slice(index + 1)),
      'band_never_applies',
      `overtime.${index}.afterMin`,
    ),
    ...faultIf(
      band.to === 'payroll' && band.bankFactor !== undefined,
      'factor_without_bank',
      `overtime.${index}.bankFactor`,
    ),
  ]);

/** Of two rules that clash, the fault is at one that `own` sets. */
function contradictions(own: AgreementRules, defaults: HourRules): RuleFault[] {
  const rules = { ...defaults, ...own };
  const nightMin = nightLengthOf(rules);
  return [
    ...bandFaults(own.overtime),
    ...faultIf(
      nightMin === 0 || nightMin > LONGEST_NIGHT_MIN,
      'invalid_night_length',
      own.nightEnd === undefined ? 'nightStart' : 'nightEnd',
    ),
    ...faultIf(
      rules.minBreakMin > rules.maxBreakMin,
      'break_limits_cross',
      own.minBreakMin === undefined ? 'maxBreakMin' : 'minBreakMin',
    ),
    ...faultIf(
      own.bankCycleStart != null && own.bankExpiryDays != null,
      'cycle_in_days',
      'bankExpiryDays',
    ),
  ];
}

export const agreementFaults = (own: AgreementRules, defaults: HourRules): RuleFault[] => [
  ...contradictions(own, defaults),
  ...faultIf(
    (own.toleranceMin ?? 0) > (own.dailyToleranceMin ?? Infinity),
    'tolerances_cross',
    'dailyToleranceMin',
  ),
  ...(own.overtime ?? []).flatMap(({ to }, index) =>
    faultIf(
      to === 'bank' && own.bankEnabled === false,
      'band_banks_without_bank',
      `overtime.${index}.to`,
    ),
  ),
];

/** The parameters have nothing to fall back on, so their bands must price every minute. */
export function parameterFaults(rules: HourRules): RuleFault[] {
  const isPriced = (day: BandDay) =>
    rules.overtime.some(({ days, afterMin }) => afterMin === 0 && days.includes(day));
  return [
    ...faultIf(!overtimeDays.every(isPriced), 'bands_leave_hole', 'overtime'),
    ...contradictions(rules, rules),
  ];
}
