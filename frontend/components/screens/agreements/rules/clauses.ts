import type { RuleName } from '@prumo/core/rules/agreements/drafts';

/** Each clause is one sentence, and these are the rules that it states. */
export const clauseRules = {
  tolerance: ['toleranceMin', 'dailyToleranceMin'],
  bank: ['bankEnabled', 'bankExpiryMonths', 'bankExpiryDays', 'bankCycleStart'],
  bankCredit: ['bankFactor', 'bankCapMin'],
  bankDebit: ['bankTakesAbsences', 'bankTakesLateness'],
  night: ['nightStart', 'nightEnd', 'nightReduced'],
  nightRunsOn: ['nightRunsOn'],
  breakLength: ['minBreakMin', 'maxBreakMin'],
  pauses: ['pausesAddUp', 'paidPauseMin'],
  restLostBy: ['restLostBy'],
  holiday: ['holidaySplitsAtMidnight'],
  sundays: ['maxSundaysInARow'],
  punching: ['photoRequired', 'geofenceRequired'],
} as const satisfies Record<string, RuleName[]>;

export type ClauseName = keyof typeof clauseRules;

export type ClauseRule = (typeof clauseRules)[ClauseName][number];

export const sections = [
  { name: 'tolerance', clauses: ['tolerance'] },
  { name: 'bank', clauses: ['bank', 'bankCredit', 'bankDebit'] },
  { name: 'night', clauses: ['night', 'nightRunsOn'] },
  { name: 'breaks', clauses: ['breakLength', 'pauses'] },
  { name: 'rest', clauses: ['restLostBy', 'holiday', 'sundays'] },
  { name: 'punching', clauses: ['punching'] },
] as const;

/** What a small firm sets. The parameters always show these fields, and the rest on request. */
const basicRules: RuleName[] = [
  'toleranceMin',
  'dailyToleranceMin',
  'bankEnabled',
  'bankExpiryMonths',
  'restLostBy',
  'photoRequired',
  'geofenceRequired',
];

export const isBasic = (rule: RuleName) => basicRules.includes(rule);
