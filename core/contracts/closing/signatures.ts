import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { documentLink } from '../files/files';

export const signingMethods = ['app', 'terminal', 'paper'] as const;

/** One person's closed month. */
export const periodMember = z.object({
  periodId: z.string(),
  employeeId: z.string(),
  closedAt: z.string(),
  /** Who closed it, and so accepted any day that is still incomplete. */
  closedByName: z.string(),
  /** SHA-256 of their sealed month. */
  mirrorHash: z.string(),
  signedAt: z.string().nullable(),
  method: z.enum(signingMethods).nullable(),
  /** The terminal that took the signature, or the person who attached the paper. */
  recordedByName: z.string().nullable(),
  objection: z.string().nullable(),
});
export type PeriodMember = z.infer<typeof periodMember>;

export const objectionText = field.paragraph(1, 1000);

export const signatureFields = z.object({
  objection: field.clearable(objectionText),
  /** The mirror that was read. If it is no longer the sealed one, signing is refused. */
  mirrorHash: z.string().max(64).optional(),
});

export const signature = periodMember.extend({ id: z.string(), signedAt: z.string() });

export const signPeriod = endpoint({
  method: 'POST',
  path: '/periods/:id/sign',
  summary: 'Sign one’s own sealed mirror, with or without an objection',
  access: 'periods:sign',
  body: signatureFields,
  response: signature,
});

export const attachPaperSignature = endpoint({
  method: 'POST',
  path: '/periods/:id/paper-signatures',
  summary: 'Record that someone signed their printed mirror, with its scan',
  access: 'periods:close',
  body: signatureFields.extend({
    employeeId: field.id,
    /** A document that the caller has uploaded. */
    scanFileId: field.id,
  }),
  response: signature,
});

export const getSignatureScan = endpoint({
  method: 'GET',
  path: '/periods/:id/paper-signatures/:employeeId',
  summary: 'A short-lived link to the scan of a mirror that was signed on paper',
  access: 'records:read',
  params: z.object({ id: field.id, employeeId: field.id }),
  response: documentLink,
});
