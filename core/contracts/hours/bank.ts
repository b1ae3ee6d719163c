import * as z from 'zod';
import { bankOrigins, postedOrigins } from '../../rules/hours/bank/movements';
import type { BankSummary } from '../../rules/hours/bank/summary';
import { percent } from '../agreements/hour-rules';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { problem } from '../refusal';

/** Whose hours an answer is about. */
export const hoursOwner = z.object({ id: z.string(), name: z.string(), registration: z.string() });

export const minutesAtRate = z.object({ percent: z.number(), minutes: z.number() });

const ratedCredit = minutesAtRate.extend({ factor: z.number(), restDay: z.boolean() });

export const bankSummary = z.object({
  balanceMin: z.number(),
  dueMin: z.number(),
  due: z.array(minutesAtRate),
  debtMin: z.number(),
  payableMin: z.number(),
  expiringSoonMin: z.number(),
  nextExpiryOn: z.string().nullable(),
}) satisfies z.ZodType<BankSummary>;

const bankEntry = z.object({
  /** A day's own movement is named by its date. */
  id: z.string(),
  employeeId: z.string(),
  date: z.string(),
  origin: z.enum(bankOrigins),
  minutes: z.number(),
  /** The credit that it brings or, for a payout, that it pays. */
  rates: z.array(ratedCredit),
  expiresOn: z.string().nullable(),
  reason: z.string().nullable(),
  authorName: z.string().nullable(),
});
export type BankEntry = z.infer<typeof bankEntry>;

const statementLine = bankEntry.extend({
  balanceAfterMin: z.number(),
  /** On a closed period's last line, when a change to an earlier month has moved its balance. */
  closedWith: z.object({ to: z.string(), balanceMin: z.number() }).optional(),
});
export type StatementLine = z.infer<typeof statementLine>;

const bank = pageOf(statementLine).extend({
  ...bankSummary.shape,
  employee: hoursOwner,
  today: z.string(),
  enabled: z.boolean(),
  capMin: z.number().nullable(),
  /** The rate of a working day's first minute of overtime. */
  usualPercent: z.number(),
  /** What is left of each credit that has not expired, soonest first. */
  expiries: z.array(ratedCredit.extend({ expiresOn: z.string() })),
});
export type Bank = z.infer<typeof bank>;

export const getBank = endpoint({
  method: 'GET',
  path: '/employees/:id/bank',
  summary: 'A time bank’s balance and expiries, with its entries, newest first',
  access: 'hours:read',
  query: pageQuery,
  response: bank,
});

/** 9,999 hours and 59 minutes. */
const LARGEST_ENTRY_MIN = 599_999;

export const bankEntryFields = z.object({
  /** Made by the caller, so that sending an entry twice posts it once. */
  id: field.id.optional(),
  origin: z.enum(postedOrigins),
  /** Today, unless given. */
  date: field.date.optional(),
  /** A credit is positive and a debit negative. A payout always lowers the balance, and clearing a debt raises it. */
  minutes: z
    .int()
    .refine((minutes) => minutes !== 0, problem('empty_bank_entry'))
    .refine((minutes) => Math.abs(minutes) <= LARGEST_ENTRY_MIN, problem('bank_entry_too_large')),
  /** A credit's rate in percent; the person's usual one unless given. A payout takes those of the credit that it uses. */
  overtimeClass: percent.optional(),
  /** A credit is for holiday or rest-day work; a debit may use such credit. */
  restDay: z.boolean().optional(),
  /** Of a credit; by the company's term unless given. */
  expiresOn: field.clearable(field.date),
  reason: field.paragraph(3, 500),
});
export type BankEntryDraft = z.output<typeof bankEntryFields>;

export const postBankEntry = endpoint({
  method: 'POST',
  path: '/employees/:id/bank',
  summary: 'Post an adjustment, an opening balance or a payout, or deduct or forgive a debt',
  access: 'bank:post',
  body: bankEntryFields,
  response: bankEntry,
  status: 201,
  previewable: true,
});
