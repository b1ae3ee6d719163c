import { datesIn } from '../../time/calendar';
import type { LocalDate } from '../../time/units';
import { choicesOf, isPrized, type Choices, type PinConflict } from './choices';
import { groupsOf, neededOn } from './coverage';
import type { RosterMonth } from './roster';
import { drawnRow, kindOn } from './rows';
import { wholeWeeksOf } from './weeks';

/** `adjust` changes as few published days as it can; `generate` makes the fairest month. */
export const solveModes = ['generate', 'adjust'] as const;
export type SolveMode = (typeof solveModes)[number];

export interface ProblemDay {
  date: LocalDate;
  /** The others only complete the last week. */
  inMonth: boolean;
  prized: boolean;
  /** Nobody of this position is wanted. */
  closed: boolean;
  /** The need, less those who work whatever is chosen. */
  wanted: number;
}

/** One position's month, which is solved by itself. */
export interface Problem {
  mode: SolveMode;
  days: ProblemDay[];
  people: Choices[];
}

export function problemsOf(roster: RosterMonth, mode: SolveMode) {
  const dates = datesIn({ ...roster.range, to: wholeWeeksOf(roster.range).to });
  const allRows = roster.members.map((member) => drawnRow(roster, member));
  const conflicts: PinConflict[] = [];
  const problems = groupsOf(roster, allRows).map(({ need, rows }): Problem => {
    const people = rows.map((row) => ({ row, ...choicesOf(roster, row) }));
    conflicts.push(...people.flatMap((person) => person.conflicts.slice(0, 1)));
    const days = dates.map((date) => {
      const needed = neededOn(roster, need, date);
      const fixed = people.filter(
        ({ row, choices }) => !choices.open.includes(date) && kindOn(row, date) === 'work',
      );
      return {
        date,
        inMonth: date <= roster.range.to,
        prized: isPrized(roster, date),
        closed: needed === 0,
        wanted: needed - fixed.length,
      };
    });
    return {
      // People for whom no headcount is asked are only kept within the law.
      mode: need.byWeekday.some(Boolean) ? mode : 'adjust',
      days,
      people: people.map(({ choices }) => choices).filter(({ open }) => open.length > 0),
    };
  });
  return { problems: problems.filter(({ people }) => people.length > 0), conflicts };
}
