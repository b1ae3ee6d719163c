import type { FieldChanges } from '@prumo/core/contracts/change-log/change-log';
import type { HoursRequest } from '@prumo/core/contracts/requests/requests';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { localTimeOf } from '@prumo/core/time/zone';
import type { Actor } from '../actor';

export interface PlacedPunch {
  id: string;
  employeeId: string;
  at: Instant;
  workday: LocalDate;
}

/** Values for the log that replace nothing. Empty ones are left out. */
export const factsOf = (values: Record<string, string | number | null>): FieldChanges =>
  Object.fromEntries(
    Object.entries(values).flatMap(([name, to]) => (to ? [[name, { from: null, to }]] : [])),
  );

export const punchEntry = ({ zone }: Actor, { id, employeeId, at, workday }: PlacedPunch) => ({
  subject: 'punch' as const,
  subjectId: id,
  subjectName: localTimeOf(at, zone),
  employeeId,
  from: workday,
  to: workday,
});

export function requestEntry(request: HoursRequest) {
  const { type, reasonCode, companyReason, times, annulTimes } = request;
  const reason = companyReason
    ? factsOf({ reasonName: companyReason.name })
    : factsOf({ reasonCode });
  const [start = null, end = null] = times;
  const details =
    type === 'correction'
      ? factsOf({ addedTimes: times.join(', '), annulledTimes: annulTimes.join(', ') })
      : factsOf({ start, end });
  return {
    subject: 'request' as const,
    subjectId: request.id,
    employeeId: request.employeeId,
    from: request.date,
    to: request.endDate,
    changes: { ...factsOf({ requestType: type }), ...reason, ...details },
  };
}
