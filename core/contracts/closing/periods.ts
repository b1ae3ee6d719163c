import { sumBy } from 'es-toolkit/math/sumBy';
import * as z from 'zod';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { pageOf, pageQuery } from '../paging';
import { periodMember } from './signatures';

/** A period is `open` while any of its people is. */
export const periodStatuses = ['open', 'closed', 'signed'] as const;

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
  closedByName: z.string().nullable(),
  closedAt: z.string().nullable(),
  /** Null unless the caller leads the team. `unsigned` leaves out those who have left. */
  people: z
    .object({
      total: z.number(),
      closed: z.number(),
      /** Still open, with the period's last day or their own behind them. */
      closable: z.number(),
      signed: z.number(),
      objected: z.number(),
      unsigned: z.number(),
    })
    .nullable(),
  /** The person asked about, or else the caller, once their own month is closed. */
  member: periodMember.nullable(),
});
export type Period = z.infer<typeof period>;

export const countPeople = (periods: Period[], which: keyof NonNullable<Period['people']>) =>
  sumBy(periods, ({ people }) => people?.[which] ?? 0);

/** Those who have signed, and those whose signature is still awaited. */
export const countSigners = (periods: Period[]) =>
  countPeople(periods, 'signed') + countPeople(periods, 'unsigned');

/** Without `teamId`, every team that the caller leads. */
const closingScope = z.object({ month: field.month, teamId: field.id.optional() });
export type ClosingScope = z.output<typeof closingScope>;

const exceptionScope = closingScope.extend({ employeeId: field.id.optional() });
export type ExceptionScope = z.output<typeof exceptionScope>;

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
  'inverted_day',
  'absence',
  'drifted_punch',
  'mocked_punch',
  'offline_punch',
  'silent_terminal',
  'unread_clock',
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
  query: exceptionScope,
  response: z.record(z.enum(exceptionKinds), z.number()),
});

const periodException = z.object({
  /** Of the request, punch or terminal; for a day, of its employee. */
  id: z.string(),
  employeeId: z.string().nullable(),
  /** The employee's or the terminal's. */
  name: z.string(),
  date: z.string(),
  /** When the punch was made, the request filed, the terminal last heard from or the clock last read. */
  at: z.string().nullable(),
});
export type PeriodException = z.infer<typeof periodException>;

export const listPeriodExceptions = endpoint({
  method: 'GET',
  path: '/periods/exceptions',
  summary: 'A month’s exceptions of one kind, by name and date',
  access: 'periods:close',
  query: pageQuery.extend({ ...exceptionScope.shape, kind: z.enum(exceptionKinds) }),
  response: pageOf(periodException),
});

const closablePerson = z.object({
  employeeId: z.string(),
  name: z.string(),
  terminatedOn: z.string().nullable(),
});
export type ClosablePerson = z.infer<typeof closablePerson>;

export const listClosablePeople = endpoint({
  method: 'GET',
  path: '/periods/closable',
  summary: 'Who is still open in a month that has ended, or has left in one that is under way',
  access: 'periods:close',
  query: pageQuery.extend(exceptionScope.shape),
  response: pageOf(closablePerson),
});

const MOST_PEOPLE_NAMED = 500;

/** Without it, everyone. */
const employeeIds = z.array(field.id).min(1).max(MOST_PEOPLE_NAMED).optional();

const closingChoices = z.object({
  employeeIds,
  /** Leaves the caller's own month for someone else to close. */
  leaveOwnOpen: z.boolean().optional(),
  acknowledged: z.boolean().optional(),
  /** How many exceptions the caller saw. If more have come since, closing is refused. */
  exceptionsSeen: z.int().min(0).optional(),
});
export type ClosingChoices = z.output<typeof closingChoices>;

export const closePeriod = endpoint({
  method: 'POST',
  path: '/periods/:id/close',
  summary: 'Seal a team’s month, or that of some of its people',
  access: 'periods:close',
  slow: true,
  body: closingChoices,
  response: period,
});

export const closePeriods = endpoint({
  method: 'POST',
  path: '/periods/close',
  summary: 'Seal the month of every team that the caller leads, or of none',
  access: 'periods:close',
  slow: true,
  body: closingChoices.extend(closingScope.shape),
  response: z.object({ teams: z.number(), people: z.number() }),
});

export const reopenPeriod = endpoint({
  method: 'POST',
  path: '/periods/:id/reopen',
  summary:
    'Reopen the latest closed month of a team or some of its people, voiding their signatures',
  access: 'periods:reopen',
  slow: true,
  body: z.object({ reason: field.paragraph(3, 500), employeeIds }),
  response: period,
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
