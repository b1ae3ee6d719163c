import { hash } from 'node:crypto';
import { recordOf } from '@prumo/core/record-of';
import * as z from 'zod';
import type { SealBytes } from './format';

// Months that the first release closed, as a migration sealed them. People have signed these, so
// nothing here may change or follow today's code.

const signedFigures = [
  'workedMin',
  'expectedMin',
  'balanceMin',
  'overtimeMin',
  'deficitMin',
  'nightMin',
  'excusedMin',
  'missingBreakMin',
  'bankMin',
  'payrollOvertime50Min',
  'payrollOvertime100Min',
  'payrollDeficitMin',
  'payrollAbsenceMin',
] as const;

const numbers = <Name extends string>(...names: Name[]) => recordOf(names, () => z.number());
const texts = <Name extends string>(...names: Name[]) => recordOf(names, () => z.string());
const textOrNull = z.string().nullable();

// prettier-ignore
const reasonCodes = [
  'medical', 'work_accident', 'family_care', 'bereavement', 'marriage', 'parental_leave',
  'blood_donation', 'civic_duty', 'entrance_exam', 'external_work', 'employer_excused',
  'bank_time_off', 'unpaid_leave', 'forgot_punch', 'wrong_punch', 'device_problem', 'transport',
  'other',
] as const;

const explanation = z.object({
  ...numbers('toleranceMin', 'dailyToleranceMin', 'clockMin'),
  dueTimes: z.array(z.string()),
  verdict: z.enum([
    'within',
    'mark_too_far',
    'sum_too_far',
    'other_mark_count',
    'nothing_expected',
  ]),
  distances: z.array(z.number().nullable()),
  leaves: z.array(
    z.object({
      reasonCode: z.enum(reasonCodes),
      effect: z.enum(['excuse', 'debit_bank', 'unpaid', 'explain']),
      minutes: z.number(),
    }),
  ),
  bankLimitMin: z.number().nullable(),
});

const warning = z.object({
  code: z.enum([
    'overtime',
    'short_break',
    'short_rest',
    'few_rest_days',
    'days_in_a_row',
    'long_week',
  ]),
  ...numbers('actual', 'limit'),
});

const day = z.object({
  ...numbers(...signedFigures),
  ...numbers('endsAt', 'plannedMin', 'absenceMin', 'unpaidMin', 'bankLeaveMin', 'lateMin'),
  date: z.string(),
  kind: z.enum(['work', 'rest', 'holiday', 'vacation', 'no_shift', 'untracked']),
  shiftId: textOrNull,
  times: z
    .object({ ...texts('start', 'end'), breakStart: textOrNull, breakEnd: textOrNull })
    .nullable(),
  breakMode: z.enum(['fixed', 'flexible', 'preassigned']),
  planChanged: z.boolean(),
  holidayName: textOrNull,
  marks: z.array(z.object({ at: z.number(), punchId: textOrNull })),
  provisional: z.boolean(),
  incomplete: z.boolean(),
  absent: z.boolean(),
  losesRest: z.boolean(),
  latePunchId: textOrNull,
  bankExpiresOn: textOrNull,
  overtimeClass: z.literal([50, 100]),
  warnings: z.array(warning),
  explanation,
});
export type Day = z.infer<typeof day>;

const days = z.array(day);

const summary = z.object({
  ...texts('month', 'from', 'to', 'closedByName'),
  ...numbers('closedAt', 'bankOpeningMin'),
  employer: z.object(texts('name', 'cnpj', 'address')),
  person: z.object({
    ...texts('id', 'name', 'cpf', 'registration', 'hiredOn', 'teamName'),
    position: textOrNull,
  }),
  bankEntries: z.array(z.object({ ...texts('date', 'origin'), minutes: z.number() })),
  // In the order in which PostgreSQL prints jsonb, since that text was hashed.
  bank: z.object({
    ...numbers('dueMin', 'due50Min', 'due100Min', 'balanceMin', 'payableMin'),
    nextExpiryOn: textOrNull,
    expiringSoonMin: z.number(),
  }),
  pay: z.object({
    totals: z.record(z.string(), z.number()),
    inReducedHours: z.object(numbers('night')),
    dates: z.object({ absenceDays: z.array(z.string()), lostRest: z.array(z.string()) }),
    firstRestOpen: z.boolean(),
  }),
});
export type Summary = z.infer<typeof summary>;

export const readSummary = (text: string) => summary.parse(JSON.parse(text));

export const readDays = (text: string) => days.parse(JSON.parse(text));

const lineOf = (signed: Day) =>
  [
    signed.date,
    signed.kind,
    JSON.stringify(signed.marks),
    ...[signed.incomplete, signed.absent].map((holds) => (holds ? 't' : 'f')),
    ...signedFigures.map((figure) => signed[figure]),
  ].join('|');

/** Over the person's id, their bank and a line for each day. */
export function mirrorHashOf(bytes: SealBytes) {
  const { person, bankOpeningMin, bank } = readSummary(bytes.summary);
  const pairs = Object.entries(bank).map(([key, value]) => `"${key}": ${JSON.stringify(value)}`);
  const lines = [person.id, bankOpeningMin, `{${pairs.join(', ')}}`];
  return hash('sha256', [...lines, ...readDays(bytes.days).map(lineOf)].join('\n'));
}
