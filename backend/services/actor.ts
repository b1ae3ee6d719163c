import type { Language } from '@prumo/core/contracts/language';
import type { Action, MemberRole, Reach, RolesAllowed } from '@prumo/core/rules/access';
import type { Instant, LocalDate, Zone } from '@prumo/core/time/units';

/** Anyone who calls, signed in or not. */
export interface ClientInfo {
  language: Language;
  address: string;
  userAgent: string | undefined;
}

/** A signed-in person, with or without a company. */
export interface SignedIn {
  sessionId: string;
  accountId: string;
  companyId: string | null;
}

/** What holds for any call that the access table has let through, as of its moment. */
interface CompanyCall {
  companyId: string;
  /** For the action of the route that was called. */
  reach: Reach;
  name: string;
  language: Language;
  zone: Zone;
  now: Instant;
  today: LocalDate;
}

/** The caller who reads and changes a company's records, and whom its log names. */
export interface Actor extends CompanyCall {
  kind: 'member';
  role: MemberRole;
  /** An API key has an account of its own, and the CPF of the admin who made it. */
  isKey?: boolean;
  accountId: string;
  cpf: string;
  /** Null for a member whom the company does not employ. */
  employeeId: string | null;
}

export interface TerminalCaller extends CompanyCall {
  kind: 'terminal';
  role: 'terminal';
  terminalId: string;
}

/** Someone whose employment has ended. Their device may deliver what it recorded until then. */
interface Leaver extends CompanyCall {
  kind: 'leaver';
  role: 'leaver';
  accountId: string;
  employeeId: string;
}

export type Caller = Actor | TerminalCaller | Leaver;

type WithRoleAmong<Kind extends Caller, Roles> = Kind extends unknown
  ? [Kind['role'] & Roles] extends [never]
    ? never
    : Kind
  : never;

/** The kinds of caller that the access table lets do an action. Its routes must handle them all. */
export type CallerOf<A extends Action> = WithRoleAmong<Caller, RolesAllowed<A>>;

export const callerIdOf = (caller: Caller) =>
  caller.kind === 'terminal' ? caller.terminalId : caller.accountId;
