import type { Context } from '@prumo/backend/services/context';
import type { Company } from '@prumo/core/contracts/company/companies';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { LocalDate } from '@prumo/core/time/units';
import type { ApiClient } from '../api-client';
import type { MovableClock } from '../movable-clock';
import type { CastKey, ShiftKey } from './cast';

export interface SamplePerson {
  employee: Employee;
  shift: ShiftKey;
  /** Their own session, or the gate terminal's for someone without a login. */
  client: ApiClient;
}

export interface Sample {
  context: Context;
  clock: MovableClock;
  company: Company;
  admin: ApiClient;
  terminal: { id: string; client: ApiClient };
  people: Record<CastKey, SamplePerson>;
  /** The first day of the month before last. */
  firstDay: LocalDate;
  today: LocalDate;
}

/** What one subject adds to the sample company, through the API. */
export interface SampleChapter {
  /** Runs with the clock on the eve of the first day. */
  beforePunches?(sample: Sample): Promise<void>;
  /** Runs with the clock at the present. */
  afterPunches?(sample: Sample): Promise<void>;
  /** Lines for the dev entry to print at every start. */
  logins?(context: Context, company: Pick<Company, 'id' | 'code'>): Promise<string[]>;
}
