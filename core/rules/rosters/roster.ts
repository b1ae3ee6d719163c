import type { DateRange, LocalDate } from '../../time/units';
import type { Timesheet } from '../hours/timesheet';
import type { DatedPlan } from '../schedules/shift-definition';

export interface Need {
  /** Null stands for everyone whose position has no need of its own. */
  positionId: string | null;
  /** Seven headcounts, from Sunday. */
  byWeekday: number[];
}

export interface RosterSettings {
  needs: Need[];
  sundayOffEveryWeeks: number;
  /** A holiday needs as many people as its weekday does. */
  opensOnHolidays: boolean;
}

/** Lei 10.101, art. 6, for shops. */
export const defaultSettings: RosterSettings = {
  needs: [],
  sundayOffEveryWeeks: 3,
  opensOnHolidays: true,
};

/** What a roster says of one person's date. It waits to be published while `plan` is not `base`. */
export interface DraftCell {
  plan: DatedPlan;
  /** The plan that stood when the cell was drawn, or that it published. */
  base: DatedPlan;
  pinned: boolean;
  authorName: string;
}

export interface RosterMember {
  employeeId: string;
  name: string;
  positionId: string | null;
  /** With the published plans. */
  timesheet: Timesheet;
  /** When they belong to the team. */
  spells: DateRange[];
  swapDates: LocalDate[];
  askedOff: LocalDate[];
  /** By date. */
  cells: Record<string, DraftCell>;
  /** Without one, they cannot accept a swap or a cover. */
  hasAccount: boolean;
  /** The reader may not change their hours, as when they are the reader's own. */
  isBarred: boolean;
}

/** All that a team's month is drawn, checked and solved from. */
export interface RosterMonth extends RosterSettings {
  range: DateRange;
  today: LocalDate;
  /** Names, by date. */
  holidays: Record<string, string>;
  /** Until it is, the days after this month are still open, and bind nothing. */
  isNextPublished: boolean;
  members: RosterMember[];
}
