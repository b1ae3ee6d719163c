import * as z from 'zod';
import { endpoint, type Answer } from '../endpoint';
import { progressQuery } from './inspection';

export const auditChecks = [
  'nsr_run',
  'hash_chain',
  'fiscal_chain',
  'fiscal_records',
  'clock_punches',
  'annulments',
  'corrections',
  'bank_entries',
  'seals',
  'signatures',
] as const;
export type AuditCheck = (typeof auditChecks)[number];

const ledgerFaults = [
  'missing',
  'repeated',
  'altered',
  'tail_cut',
  'past_head',
  // Stored, but not by the app, which logs whatever it stores.
  'unlogged',
  // A closed month is open with no reopening.
  'unsealed',
  // A closed month's stored day, bank entries or closing differ from its seal.
  'differs_from_seal',
] as const;

export const MOST_BREAKS = 5000;

const ledgerBreak = z.object({
  check: z.enum(auditChecks),
  fault: z.enum(ledgerFaults),
  /** Null for a correction, and for a removed punch whose number is not known. */
  nsr: z.number().nullable(),
  /** The place in the hash chain. */
  sequence: z.number().nullable(),
  /** These three are null when the record is gone. */
  punchId: z.string().nullable(),
  employeeName: z.string().nullable(),
  at: z.string().nullable(),
  /** Of a seal or a signature. */
  month: z.string().nullable(),
  /** The workday, where it is known. */
  date: z.string().nullable(),
});
export type LedgerBreak = z.infer<typeof ledgerBreak>;

export const getAudit = endpoint({
  method: 'GET',
  path: '/reports/audit',
  summary: 'Check the whole ledger, its annulments and corrections, and every seal and signature',
  access: 'exports:company',
  slow: true,
  query: z.object(progressQuery),
  response: z.object({
    intact: z.boolean(),
    checkedAt: z.string(),
    punchCount: z.number(),
    correctionCount: z.number(),
    /** Company and employee changes, and the records of outages. */
    changeCount: z.number(),
    /** People's closed months, those since reopened included. */
    sealCount: z.number(),
    lastNsr: z.number(),
    /** Where the fiscal chain ends. Kept elsewhere, it shows later that nothing was rewritten. */
    lastFiscalHash: z.string(),
    firstBreak: ledgerBreak.nullable(),
    /** Every broken record, the ledger's first and in its order. */
    breaks: z.array(ledgerBreak),
    /** There are more than the `MOST_BREAKS` that are listed. */
    moreBreaks: z.boolean(),
  }),
});

export type Audit = Answer<typeof getAudit>;

const certificate = z.object({
  subject: z.string(),
  issuer: z.string(),
  validFrom: z.string(),
  expiresAt: z.string(),
  /** Whether its issuer names itself as ICP-Brasil. The chain of trust is not checked here. */
  icpBrasil: z.boolean(),
});
export type CertificateFacts = z.infer<typeof certificate>;

export const complianceGaps = [
  'unsigned',
  'untrusted_certificate',
  'unregistered',
  'no_developer',
] as const;

export const getCompliance = endpoint({
  method: 'GET',
  path: '/compliance',
  summary: 'What the operator has set for Portaria 671',
  access: 'exports:team',
  response: z.object({
    /** What keeps receipts and files from meeting it. */
    gaps: z.array(z.enum(complianceGaps)),
    programVersion: z.string(),
    inpiNumber: z.string().nullable(),
    developer: z.object({ name: z.string(), taxId: z.string(), email: z.string() }).nullable(),
    certificate: certificate
      .extend({ status: z.enum(['valid', 'expiring', 'out_of_date']), daysLeft: z.number() })
      .nullable(),
  }),
});

export type Compliance = Answer<typeof getCompliance>;
