import * as z from 'zod';
import { debtChoices, payChoices, type BankStanding } from '../../rules/hours/bank/settlement';
import { endpoint } from '../endpoint';
import * as field from '../fields';

const MOST_PEOPLE = 20_000;

const personStanding = z.object({
  employeeId: z.string(),
  name: z.string(),
  registration: z.string(),
  hasLeft: z.boolean(),
  balanceMin: z.number(),
  payableMin: z.number(),
  debtMin: z.number(),
  dueMin: z.number(),
  overCapMin: z.number(),
  onLeavingMin: z.number(),
  /** Why the caller cannot settle this bank in this month. */
  obstacle: z.enum(['settled_later', 'period_closed', 'own_hours']).nullable(),
}) satisfies z.ZodType<BankStanding>;
export type PersonStanding = z.infer<typeof personStanding>;

const settledTotals = z.object({
  people: z.number(),
  paidMin: z.number(),
  forgivenMin: z.number(),
  deductedMin: z.number(),
});
export type SettledTotals = z.infer<typeof settledTotals>;

const bankSettlement = settledTotals.extend({
  id: z.string(),
  reason: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
  /** It is in someone's closed month, and cannot be undone. */
  closed: z.boolean(),
});
export type BankSettlement = z.infer<typeof bankSettlement>;

export const getBankStandings = endpoint({
  method: 'GET',
  path: '/bank/standings',
  summary: 'Every time bank that holds credit or debt at the end of a month, with what is owed',
  access: 'reports:read',
  slow: true,
  query: z.object({
    month: field.month,
    teamId: field.id.optional(),
    employeeId: field.id.optional(),
    /** Only banks that time will not mend: credit that is owed in money, and leavers' debts. */
    overdue: field.flag.optional(),
  }),
  /** `date` is the month's last day, or today if that is sooner. */
  response: z.object({ date: z.string(), people: z.array(personStanding) }),
});

export const listBankSettlements = endpoint({
  method: 'GET',
  path: '/bank/settlements',
  summary: 'A month’s settlements that have not been undone, newest first',
  access: 'bank:post',
  query: z.object({ month: field.month }),
  response: z.object({ items: z.array(bankSettlement), nextCursor: z.null() }),
});

const reason = field.paragraph(3, 500);

export const settleBanks = endpoint({
  method: 'POST',
  path: '/bank/settlements',
  summary: 'Pay out time banks, and carry, forgive or deduct their debts, in a month’s payroll',
  access: 'bank:post',
  slow: true,
  previewable: true,
  body: z.object({
    month: field.month,
    /** `due` is what has expired, is over the cap or belongs to a leaver. */
    pay: z.enum(payChoices),
    debts: z.enum(debtChoices),
    reason,
    teamId: field.id.optional(),
    employeeIds: z.array(field.id).min(1).max(MOST_PEOPLE).optional(),
  }),
  response: settledTotals.extend({
    /** Null when there was nothing to settle. */
    id: z.string().nullable(),
    /** Those with an obstacle. Naming one in `employeeIds` refuses the whole call instead. */
    skipped: z.array(personStanding),
  }),
});

export const undoBankSettlement = endpoint({
  method: 'POST',
  path: '/bank/settlements/:id/undo',
  summary: 'Take a settlement back while its month is open',
  access: 'bank:post',
  slow: true,
  previewable: true,
  body: z.object({ reason }),
  response: settledTotals,
});
