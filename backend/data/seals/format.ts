import { hash } from 'node:crypto';
import { employer } from '@prumo/core/contracts/company/employer';
import { bankSummary } from '@prumo/core/contracts/hours/bank';
import { planRewrite } from '@prumo/core/contracts/hours/plan-rewrites';
import { settledDay } from '@prumo/core/contracts/hours/settled-day';
import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import * as z from 'zod';

/** Once a version is released, changing any of these shapes needs a new one. See `versions.ts`. */
export const SEAL_VERSION = 2;

const sealedPerson = z.object({
  id: z.string(),
  name: z.string(),
  cpf: z.string(),
  registration: z.string(),
  hiredOn: z.string(),
  position: z.string().nullable(),
  teamName: z.string(),
});
export type SealedPerson = z.infer<typeof sealedPerson>;

const byPayItem = z.record(z.string(), z.number());

const sealedPay = z.object({
  totals: byPayItem,
  /** The items that differ for a payroll that takes night hours of 52 min 30 s. */
  inReducedHours: byPayItem,
  dates: z.object({ absenceDays: z.array(z.string()), lostRest: z.array(z.string()) }),
  /** The first week began in a month that was still open, which has its say on that week's rest. */
  firstRestOpen: z.boolean(),
});
export type SealedPay = z.infer<typeof sealedPay>;

export const sealSummary = z.object({
  employer,
  person: sealedPerson,
  month: z.string(),
  from: z.string(),
  to: z.string(),
  closedAt: z.number(),
  closedByName: z.string(),
  bankOpeningMin: z.number(),
  bankEntries: z.array(z.object({ date: z.string(), origin: z.string(), minutes: z.number() })),
  /** After the last day. */
  bank: bankSummary,
  pay: sealedPay,
  /** A seal of version 1 does not hold them. */
  planRewrites: z.array(planRewrite).optional(),
});
export type SealSummary = z.infer<typeof sealSummary>;

/** Compiled, since a closing puts every day of every person through it. */
export const sealedDays = z.compile(z.array(settledDay));

export type SealBytes = Record<'summary' | 'days', string>;

export const hashOfSeal = ({ summary, days }: SealBytes) => hash('sha256', `${summary}\n${days}`);

/** Parsing puts the keys in the schemas' order, so the same month always gives the same bytes. */
export function writeSeal(summary: SealSummary, days: SettledDay[]) {
  const bytes = {
    summary: JSON.stringify(sealSummary.parse(summary)),
    days: JSON.stringify(sealedDays.parse(days)),
  };
  return { ...bytes, version: SEAL_VERSION, hash: hashOfSeal(bytes) };
}
