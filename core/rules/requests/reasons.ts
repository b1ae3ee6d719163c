/**
 * What an approved request does to the time that it covers:
 * - `excuse`: the time is no longer expected;
 * - `debit_bank`: it is taken from the time bank;
 * - `unpaid`: it is deducted from pay;
 * - `unexcused`: it is deducted from pay, and can cost the week's paid rest;
 * - `explain`: the figures stay as they are.
 */
export type ReasonEffect = 'excuse' | 'debit_bank' | 'unpaid' | 'unexcused' | 'explain';

export const reasonEffects = {
  medical: 'excuse',
  work_accident: 'excuse',
  family_care: 'excuse',
  bereavement: 'excuse',
  marriage: 'excuse',
  parental_leave: 'excuse',
  blood_donation: 'excuse',
  civic_duty: 'excuse',
  entrance_exam: 'excuse',
  external_work: 'excuse',
  employer_excused: 'excuse',
  bank_time_off: 'debit_bank',
  unpaid_leave: 'unpaid',
  unexcused: 'unexcused',
  forgot_punch: 'explain',
  wrong_punch: 'explain',
  device_problem: 'explain',
  transport: 'explain',
  other: 'explain',
} as const satisfies Record<string, ReasonEffect>;

export type ReasonCode = keyof typeof reasonEffects;

export const reasonCodes = Object.keys(reasonEffects) as [ReasonCode, ...ReasonCode[]];
