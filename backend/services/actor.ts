import type { Language } from '@prumo/core/contracts/language';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { Reach, Role } from '@prumo/core/rules/access';
import type { Instant, LocalDate, Zone } from '@prumo/core/time/units';

/** Anyone who calls, signed in or not. */
export interface Visitor {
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

/** A member or a terminal that the access table has let through, as of the moment of the call. */
export interface Actor {
  companyId: string;
  role: Role;
  /** For the action of the route that was called. */
  reach: Reach;
  name: string;
  accountId: string | null;
  employeeId: string | null;
  terminalId: string | null;
  cpf: string | null;
  language: Language;
  zone: Zone;
  now: Instant;
  today: LocalDate;
}

export function accountOf({ accountId }: Actor): string {
  if (!accountId) throw new Refusal('access_denied');
  return accountId;
}
