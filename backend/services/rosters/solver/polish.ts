import type { Choices } from '@prumo/core/rules/rosters/choices';
import { keepsTo } from '@prumo/core/rules/rosters/limits';
import type { ProblemDay } from '@prumo/core/rules/rosters/problem';
import { addDays } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { sumBy } from 'es-toolkit/math/sumBy';
import { shortfallWeight } from './model';

export interface Placed {
  choices: Choices;
  workdays: Set<LocalDate>;
}

/** `others` is how many of the other people work on it. */
type CountedDay = ProblemDay & { others: number };

const SWEEPS = 3;

const subsetsOf = (dates: LocalDate[], size: number): LocalDate[][] =>
  size === 0
    ? [[]]
    : dates.flatMap((date, index) =>
        subsetsOf(dates.slice(index + 1), size - 1).map((rest) => [date, ...rest]),
      );

/** Costs in order of importance. The first three are the solver's goals, which must not get worse. */
function costsOf(days: CountedDay[], { open, askedOff }: Choices, workdays: Set<LocalDate>) {
  const at = (date: LocalDate) => Number(workdays.has(date));
  const spare = (day: CountedDay) => day.others + at(day.date) - day.wanted;
  const isOff = (date: LocalDate) => !workdays.has(date) && open.includes(date);
  return [
    sumBy(days, (day) => shortfallWeight(day) * Math.max(0, -spare(day))),
    sumBy(askedOff, at),
    sumBy(days, (day) => (day.closed ? at(day.date) : 0)),
    // One missing on each of two days is better than two on one.
    sumBy(days, (day) => Math.min(0, spare(day)) ** 2),
    open.filter((date) => isOff(date) && !isOff(addDays(date, -1))).length,
    sumBy(days, (day) => spare(day) ** 2),
  ];
}

const isLess = (costs: number[], others: number[]) =>
  (costs.map((cost, index) => cost - (others[index] ?? 0)).find(Boolean) ?? 0) < 0;

function improveWeeks(days: CountedDay[], person: Placed) {
  let least = costsOf(days, person.choices, person.workdays);
  const prizedIn = (workdays: Set<LocalDate>) =>
    days.filter(({ date, prized, inMonth }) => prized && inMonth && workdays.has(date)).length;
  const fairShare = prizedIn(person.workdays);
  for (const { dates } of person.choices.quotas) {
    const otherWeeks = [...person.workdays].filter((date) => !dates.includes(date));
    for (const week of subsetsOf(dates, person.workdays.size - otherWeeks.length)) {
      const workdays = new Set([...otherWeeks, ...week]);
      if (prizedIn(workdays) !== fairShare) continue;
      const costs = costsOf(days, person.choices, workdays);
      if (!isLess(costs, least) || !keepsTo(person.choices.limits, workdays)) continue;
      [person.workdays, least] = [workdays, costs];
    }
  }
}

/** Each person in turn tries every choice of a week's days off, to have them side by side. */
export function polish(days: ProblemDay[], people: Placed[]) {
  const counted = days.map((day) => ({
    ...day,
    others: people.filter(({ workdays }) => workdays.has(day.date)).length,
  }));
  const count = ({ workdays }: Placed, step: number) => {
    for (const day of counted) if (workdays.has(day.date)) day.others += step;
  };
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    for (const person of people) {
      count(person, -1);
      improveWeeks(counted, person);
      count(person, 1);
    }
  }
}
