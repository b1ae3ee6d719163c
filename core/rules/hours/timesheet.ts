import type { DateRange, Instant, LocalDate, LocalTime, Zone } from '../../time/units';
import type { RuleBook } from '../agreements/terms';
import type { Sex } from '../employees/person';
import type { Site } from '../punches/geofence';
import type { GivenReason } from '../requests/reasons';
import type { DatedPlan, ShiftDefinition } from '../schedules/shift-definition';
import type { Version } from '../versions';
import type { CarriedTotals } from './running-totals';

/** What decides one person's plan for a date. */
export interface Schedule extends RuleBook {
  zone: Zone;
  /** The id of the person's shift over time; null while they have none. Never empty. */
  assignments: Version<string | null>[];
  /** The week of their shift's rotation at which they start it. The first, if absent. */
  startingWeeks?: Version<number>[];
  /** By shift id. */
  shifts: Record<string, Version<ShiftDefinition>[]>;
  /** By date. */
  planChanges: Record<string, DatedPlan>;
  /** Names, by date. */
  holidays: Record<string, string>;
  /** Approved ones only. */
  vacations: DateRange[];
}

/** A punch that counts: not annulled, and not waiting for a manager to accept it. */
export interface CountedPunch {
  id: string;
  at: Instant;
  /** The workday that a manager gave it to. */
  movedTo?: LocalDate | null;
}

/** An approved request. The times apply to each workday of the range; null is the shift's own. */
export interface ApprovedAbsence extends DateRange, GivenReason {
  start: LocalTime | null;
  end: LocalTime | null;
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
  /** Or the date of arrival, for someone who came from another branch. */
  hiredOn: LocalDate;
  /** Null stands for the workday of the first punch. */
  trackedFrom: LocalDate | null;
  terminatedOn: LocalDate | null;
  /** What starts tracking with no `trackedFrom`. It may be older than `punches`, or not their first. */
  firstPunchAt: Instant | null;
  birthDate: LocalDate | null;
  sex: Sex | null;
  /** The person's own sites over time, beside those of their shift. Never empty. */
  siteIds: Version<string[]>[];
  /** By id. */
  sites: Record<string, Site>;
  absences: ApprovedAbsence[];
  /** In any order. */
  punches: CountedPunch[];
  /**
   * Closed days keep their punches. And as a punch's workday can depend on the punch before it,
   * the days at which `punches` is cut off from older history must be known too. In date order.
   */
  pinnedWorkdays: PinnedWorkday[];
  closedMonths: ClosedMonth[];
  /** Those of the weeks before `punches`. */
  sundaysWorked: LocalDate[];
  /** Null when none of the person's rules looks at the month's overtime or the bank's balance. */
  carried: CarriedTotals | null;
}
