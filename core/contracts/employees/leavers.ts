import * as z from 'zod';
import { endpoint } from '../endpoint';
import { minutesAtRate } from '../hours/bank';
import { dayTotals } from '../hours/mirror';
import { payItem } from '../payroll/pay-item';

export const finalStatement = z.object({
  employee: z.object({
    id: z.string(),
    name: z.string(),
    cpf: z.string(),
    registration: z.string(),
    hiredOn: z.string(),
  }),
  /** The pay period that holds their last day, and their part of it. */
  month: z.string(),
  from: z.string(),
  to: z.string(),
  /** The last day is not over, so the figures can still grow. */
  provisional: z.boolean(),
  hours: dayTotals,
  /** What makes the balance differ from worked less expected. */
  setAside: z.object({ tolerance: z.number(), incomplete: z.number(), noBalance: z.number() }),
  /** The period's pay items, with what the bank has paid or deducted since. */
  pay: z.partialRecord(payItem, z.number()),
  pendingRequests: z.number(),
  /** What is left of it today. Credit is owed to a leaver as overtime, by CLT art. 59 §3. */
  bank: z.object({
    openingMin: z.number(),
    balanceMin: z.number(),
    debtMin: z.number(),
    payable: z.array(minutesAtRate),
  }),
});
export type FinalStatement = z.infer<typeof finalStatement>;

export const getFinalStatement = endpoint({
  method: 'GET',
  path: '/employees/:id/final-statement',
  summary: 'A leaver’s last hours, and what is left in their time bank',
  access: 'hours:read',
  response: finalStatement,
});

export const downloadFinalStatement = endpoint({
  method: 'GET',
  path: '/employees/:id/final-statement/pdf',
  summary: 'A leaver’s final statement, to print and sign',
  access: 'hours:read',
  download: true,
});
