import type { Language } from '../../contracts/language';
import type { LocalDate } from '../../time/units';
import { reasonNames } from './reason-names';
import { effectOf, isBuiltIn, type BuiltInReason, type CompanyReason } from './reasons';

/** A limit counts the days in a row of one `occasion`, or all the days in twelve months. */
export const limitPeriods = ['occasion', 'year'] as const;
export type LimitPeriod = (typeof limitPeriods)[number];

export interface DayLimit {
  days: number;
  per: LimitPeriod;
}

/** A reason as a company has set it up. */
export interface Reason extends CompanyReason {
  id: string;
  payrollCode: string | null;
  /** The company's own limit. Without one, the law's applies. */
  limitDays: number | null;
  limitPer: LimitPeriod;
  needsDocument: boolean;
  active: boolean;
}

/** CLT arts. 392, 473, 474 and 488. */
const legalLimits: Partial<Record<BuiltInReason, DayLimit>> = {
  bereavement: { days: 2, per: 'occasion' },
  marriage: { days: 3, per: 'occasion' },
  paternity_leave: { days: 10, per: 'occasion' },
  maternity_leave: { days: 120, per: 'occasion' },
  parental_leave: { days: 120, per: 'occasion' },
  blood_donation: { days: 1, per: 'year' },
  voter_registration: { days: 2, per: 'year' },
  prenatal_appointment: { days: 6, per: 'year' },
  child_appointment: { days: 1, per: 'year' },
  cancer_screening: { days: 3, per: 'year' },
  suspension: { days: 30, per: 'occasion' },
  notice_reduction: { days: 7, per: 'occasion' },
};

const LONGER_PATERNITY_FROM = '2027-01-01';

export function legalLimitOn(code: string, date: LocalDate): DayLimit | null {
  if (code === 'paternity_leave' && date < LONGER_PATERNITY_FROM)
    return { days: 5, per: 'occasion' };
  return (isBuiltIn(code) && legalLimits[code]) || null;
}

export const defaultReason = (id: BuiltInReason, language: Language): Reason => ({
  id,
  name: reasonNames[id][language],
  effect: effectOf({ reasonCode: id }),
  payrollCode: null,
  limitDays: null,
  limitPer: legalLimits[id]?.per ?? 'occasion',
  needsDocument: false,
  active: true,
});

export type LimitedReason = Pick<Reason, 'id' | 'limitDays' | 'limitPer'>;

export const limitOn = ({ id, limitDays, limitPer }: LimitedReason, date: LocalDate) =>
  limitDays === null ? legalLimitOn(id, date) : { days: limitDays, per: limitPer };

/** What a request keeps of its reason. */
export const companyReasonOf = ({ id, name, effect }: Reason): CompanyReason | null =>
  isBuiltIn(id) ? null : { name, effect };

/** Those that a correction can give. Every company keeps them, so that a punch can always be fixed. */
export const correctionReasons: readonly string[] = [
  'forgot_punch',
  'wrong_punch',
  'device_problem',
  'external_work',
  'other',
] satisfies BuiltInReason[];

/** The last is still accepted, but maternity and paternity leave have a reason and a limit each. */
const notListed: readonly string[] = [
  'forgot_punch',
  'wrong_punch',
  'parental_leave',
] satisfies BuiltInReason[];

export const isOfferedForLeave = ({ id }: Pick<Reason, 'id'>) => !notListed.includes(id);
