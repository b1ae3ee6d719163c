import type { Timesheet } from '@prumo/core/rules/hours/timesheet';
import { earlierOf, laterOf } from '@prumo/core/time/calendar';
import { isoOf, localDateOf } from '@prumo/core/time/zone';
import { workdaysReaching } from '@prumo/core/rules/hours/plan/workday-reach';
import type { Queryable } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { uploaderOf } from '../files/ownership';
import type { CompanyNow } from '../company-now';
import { loadTimesheets, type EmployeeRange } from '../hours/timesheets';
import type { Arrival } from './arrival';
import { findOlderThanFence, readLedger, type PunchFacts } from './batch-statements';

/** What a batch is decided by. */
export interface Findings {
  /** By the arrival's place in the batch. */
  facts: Map<number, PunchFacts>;
  /** By employee, and only for those whose rules depend on which workday a punch belongs to. */
  timesheets: Map<string, Timesheet>;
  /** Punch ids. It is filled only once the fence would refuse one. */
  olderThanFence: Set<string>;
}

const questionsOf = (arrivals: Arrival[]) =>
  JSON.stringify(
    arrivals.map(({ actor, draft, employeeId, at }, index) => ({
      index,
      id: draft.id,
      employeeId,
      accountId: uploaderOf(actor),
      photoFileId: draft.photoFileId,
      badgeHash: draft.badgeHash,
      typedRegistration: draft.typedRegistration,
      at: isoOf(at),
      date: localDateOf(at, actor.zone),
    })),
  );

function rangesOf(arrivals: Arrival[]): EmployeeRange[] {
  const ranges = new Map<string, EmployeeRange>();
  for (const { actor, employeeId, at } of arrivals) {
    const to = localDateOf(at, actor.zone);
    const { from } = workdaysReaching({ from: to, to });
    const known = ranges.get(employeeId) ?? { from, to };
    ranges.set(employeeId, {
      employeeId,
      from: earlierOf(known.from, from),
      to: laterOf(known.to, to),
    });
  }
  return [...ranges.values()];
}

/** One statement for an ordinary batch, where timesheets would cost more than all the rest. */
export async function readFindings(db: Queryable, company: CompanyNow, arrivals: Arrival[]) {
  const { facts: found, ...head } = onlyRow(
    await readLedger(db, { companyId: company.companyId, arrivals: questionsOf(arrivals) }),
  );
  const facts = new Map(found.map((one) => [one.index, one]));
  const nearChange = arrivals.filter((_, index) => facts.get(index)?.rulesChangeNear);
  const timesheets = await loadTimesheets(db, company, rangesOf(nearChange));
  const findings: Findings = { facts, timesheets, olderThanFence: new Set() };
  return { head, findings };
}

export async function readOlderThanFence(db: Queryable, arrivals: Arrival[]) {
  if (arrivals.length === 0) return new Set<string>();
  const rows = await findOlderThanFence(db, { arrivals: questionsOf(arrivals) });
  return new Set(rows.map(({ id }) => id));
}
