import { sumBy } from 'es-toolkit/math/sumBy';
import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';

export const periodStatuses = ['open', 'closed', 'signed'] as const;

/** One person's place in a closed period. */
const periodMember = z.object({
  employeeId: z.string(),
  /** SHA-256 of their frozen days. */
  mirrorHash: z.string(),
  signedAt: z.string().nullable(),
  objection: z.string().nullable(),
});

const period = z.object({
  id: z.string(),
  companyId: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  month: z.string(),
  from: z.string(),
  to: z.string(),
  status: z.enum(periodStatuses),
  closedBy: z.string().nullable(),
  /** Who closed it, and so accepted any day that is still incomplete. */
  closedByName: z.string().nullable(),
  closedAt: z.string().nullable(),
  /** Null unless the caller leads the team. `unsigned` leaves out those who have left. */
  people: z
    .object({ total: z.number(), signed: z.number(), objected: z.number(), unsigned: z.number() })
    .nullable(),
  /** The person asked about, or else the caller, once the period is closed and holds them. */
  member: periodMember.nullable(),
});
export type Period = z.infer<typeof period>;

/** Without `teamId`, every team that the caller leads. */
const closingScope = z.object({ month: field.month, teamId: field.id.optional() });
export type ClosingScope = z.output<typeof closingScope>;

export const listPeriods = endpoint({
  method: 'GET',
  path: '/periods',
  summary: 'A month’s periods, open ones too: the caller’s own and those of the teams they lead',
  access: 'periods:read',
  query: pageQuery.extend({ ...closingScope.partial().shape, employeeId: field.id.optional() }),
  response: pageOf(period),
});

/** What closing needs acknowledged. */
export const acknowledgedKinds = [
  'incomplete_day',
  'drifted_punch',
  'offline_punch',
  'silent_terminal',
] as const;

/** A pending request blocks closing. A late punch arrived after it, and is not in the figures. */
export const exceptionKinds = ['pending_request', ...acknowledgedKinds, 'late_punch'] as const;
export type ExceptionKind = (typeof exceptionKinds)[number];
export type ExceptionCounts = Record<ExceptionKind, number>;

export const countToAcknowledge = (counts: ExceptionCounts): number =>
  sumBy(acknowledgedKinds, (kind) => counts[kind]);

export const countPeriodExceptions = endpoint({
  method: 'GET',
  path: '/periods/exceptions/count',
  summary: 'How many exceptions of each kind a month has',
  access: 'periods:close',
  query: closingScope,
  response: z.record(z.enum(exceptionKinds), z.number()),
});

const periodException = z.object({
  /** Of the request, punch or terminal; for an incomplete day, of its employee. */
  id: z.string(),
  employeeId: z.string().nullable(),
  /** The employee's or the terminal's. */
  name: z.string(),
  date: z.string(),
  /** When the punch was made, the request filed, or the terminal last heard from. */
  at: z.string().nullable(),
});
export type PeriodException = z.infer<typeof periodException>;

export const listPeriodExceptions = endpoint({
  method: 'GET',
  path: '/periods/exceptions',
  summary: 'A month’s exceptions of one kind, by name and date',
  access: 'periods:close',
  query: pageQuery.extend({ ...closingScope.shape, kind: z.enum(exceptionKinds) }),
  response: pageOf(periodException),
});

const acknowledgement = z.object({
  acknowledged: z.boolean().optional(),
  /** How many exceptions the caller saw. If more have come since, closing is refused. */
  exceptionsSeen: z.int().min(0).optional(),
});
export type Acknowledgement = z.output<typeof acknowledgement>;

export const closePeriod = endpoint({
  method: 'POST',
  path: '/periods/:id/close',
  summary: 'Freeze a team’s month',
  access: 'periods:close',
  slow: true,
  body: acknowledgement,
  response: period,
});

export const closePeriods = endpoint({
  method: 'POST',
  path: '/periods/close',
  summary: 'Freeze the month of every team that the caller leads, or of none',
  access: 'periods:close',
  slow: true,
  body: acknowledgement.extend(closingScope.shape),
  response: z.object({ teams: z.number(), people: z.number() }),
});

export const reopenPeriod = endpoint({
  method: 'POST',
  path: '/periods/:id/reopen',
  summary: 'Reopen a team’s latest closed month, which voids its signatures',
  access: 'periods:reopen',
  slow: true,
  body: z.object({ reason: field.paragraph(3, 500) }),
  response: period,
});

export const objectionText = field.paragraph(1, 1000);

export const signPeriod = endpoint({
  method: 'POST',
  path: '/periods/:id/sign',
  summary: 'Sign one’s own frozen mirror, with or without an objection',
  access: 'periods:sign',
  body: z.object({
    objection: field.clearable(objectionText),
    /** The mirror that the caller read. If it is no longer the frozen one, signing is refused. */
    mirrorHash: z.string().max(64).optional(),
  }),
  response: periodMember.extend({ id: z.string(), periodId: z.string(), signedAt: z.string() }),
});

export const signerStates = ['unsigned', 'objected', 'signed', 'left'] as const;
export type SignerState = (typeof signerStates)[number];

const signer = periodMember.extend({
  name: z.string(),
  /** `left` is someone who left without signing, and is not waited for. */
  state: z.enum(signerStates),
  remindedAt: z.string().nullable(),
});
export type Signer = z.infer<typeof signer>;

export const listSigners = endpoint({
  method: 'GET',
  path: '/periods/signers',
  summary: 'The people of a month’s closed periods, and whether each has signed',
  access: 'periods:close',
  query: pageQuery.extend({ ...closingScope.shape, state: z.enum(signerStates).optional() }),
  response: pageOf(signer),
});

export const remindSigners = endpoint({
  method: 'POST',
  path: '/periods/remind',
  summary: 'E-mail those who have not signed, at most once a day each',
  access: 'periods:close',
  slow: true,
  body: closingScope,
  response: z.object({ reminded: z.number(), withoutEmail: z.number() }),
});
