/**
 * What an approved request does to the time that it covers, kindest to the employee first:
 * - `excuse`: the time is no longer expected;
 * - `debit_bank`: it is taken from the time bank;
 * - `unpaid`: it is deducted from pay;
 * - `unexcused`: it is deducted from pay, and can cost the week's paid rest;
 * - `explain`: the figures stay as they are.
 */
export const reasonEffects = ['excuse', 'debit_bank', 'unpaid', 'unexcused', 'explain'] as const;
export type ReasonEffect = (typeof reasonEffects)[number];

const builtInEffects = {
  medical: 'excuse',
  work_accident: 'excuse',
  // Payroll stops the pay from the leave's dates, so deducted days would take it twice.
  social_security_leave: 'excuse',
  family_care: 'excuse',
  child_appointment: 'excuse',
  prenatal_appointment: 'excuse',
  cancer_screening: 'excuse',
  bereavement: 'excuse',
  marriage: 'excuse',
  maternity_leave: 'excuse',
  paternity_leave: 'excuse',
  parental_leave: 'excuse',
  blood_donation: 'excuse',
  voter_registration: 'excuse',
  civic_duty: 'excuse',
  entrance_exam: 'excuse',
  external_work: 'excuse',
  employer_excused: 'excuse',
  notice_reduction: 'excuse',
  bank_time_off: 'debit_bank',
  unpaid_leave: 'unpaid',
  unexcused: 'unexcused',
  suspension: 'unexcused',
  forgot_punch: 'explain',
  wrong_punch: 'explain',
  device_problem: 'explain',
  transport: 'explain',
  other: 'explain',
} as const satisfies Record<string, ReasonEffect>;

export type BuiltInReason = keyof typeof builtInEffects;

export const builtInReasons = Object.keys(builtInEffects) as [BuiltInReason, ...BuiltInReason[]];

export const isBuiltIn = (code: string): code is BuiltInReason =>
  Object.hasOwn(builtInEffects, code);

/** A company's own reason as it stood when a request was filed, so that editing it rewrites nothing. */
export interface CompanyReason {
  name: string;
  effect: ReasonEffect;
}

/** The reason that a request gives. */
export interface GivenReason {
  /** A built-in reason's code, or the id of one of the company's own. */
  reasonCode: string;
  companyReason?: CompanyReason | null;
}

export const effectOf = ({ reasonCode, companyReason }: GivenReason): ReasonEffect =>
  isBuiltIn(reasonCode) ? builtInEffects[reasonCode] : (companyReason?.effect ?? 'explain');
