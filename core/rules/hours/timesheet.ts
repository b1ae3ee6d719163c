import type { DateRange, Instant, LocalDate, LocalTime, Zone } from '../../time/units';
import type { WorkParameters } from '../agreements/parameters';
import type { ReasonCode } from '../requests/reasons';
import type { DayTimes, ShiftDefinition } from '../schedules/shift-definition';
import type { Version } from '../versions';

/** What decides one person's plan for a date. */
export interface Schedule {
  zone: Zone;
  /** The id of the person's shift over time; null while they have none. Never empty. */
  assignments: Version<string | null>[];
  /** By shift id. */
  shifts: Record<string, Version<ShiftDefinition>[]>;
  /** By date: other times for that day alone, or null for a day off. */
  planChanges: Record<string, DayTimes | null>;
  /** Names, by date. */
  holidays: Record<string, string>;
  /** Approved ones only. */
  vacations: DateRange[];
}

/** A punch that counts: not annulled, and not waiting for a manager to accept it. */
export interface CountedPunch {
  id: string;
  at: Instant;
}

/** An approved request. The times apply to each workday of the range; null is the shift's own. */
export interface ApprovedAbsence extends DateRange {
  start: LocalTime | null;
  end: LocalTime | null;
  reasonCode: ReasonCode;
}

/** A workday whose punches are already decided. */
export interface PinnedWorkday {
  date: LocalDate;
  firstPunchAt: Instant;
  lastPunchAt: Instant;
}

/** A month that the person's team has closed. */
export interface ClosedMonth extends DateRange {
  /** They were registered after the closing, so it has no days of theirs. */
  leftOut: boolean;
}

/** Everything that one person's hours follow from. It is plain JSON, so a phone can keep it. */
export interface Timesheet extends Schedule {
  hiredOn: LocalDate;
  /** Null stands for the workday of the first punch. */
  trackedFrom: LocalDate | null;
  terminatedOn: LocalDate | null;
  /** The punch that starts tracking. It may be older than `punches`, or not the first of them. */
  firstPunchAt: Instant | null;
  parameters: Version<WorkParameters>[];
  absences: ApprovedAbsence[];
  /** In any order. */
  punches: CountedPunch[];
  /**
   * Closed days keep their punches. And as a punch's workday can depend on the punch before it,
   * the days at which `punches` is cut off from older history must be known too. In date order.
   */
  pinnedWorkdays: PinnedWorkday[];
  closedMonths: ClosedMonth[];
}
