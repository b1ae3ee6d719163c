import type { Choices } from '@prumo/core/rules/rosters/choices';
import type { Problem, ProblemDay } from '@prumo/core/rules/rosters/problem';
import { dayNumberOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';

type Term = [weight: number, variable: string];

/** What is minimised in one round, with the rows that define its variables. */
export interface Goal {
  terms: Term[];
  rows: string[];
}

/** A day after the month gives way to one in it, and both to a person's full week of work. */
export const shortfallWeight = ({ inMonth }: ProblemDay) => (inMonth ? 4 : 1);
const LOST_WORKDAY_WEIGHT = 16;

/** One when that person works on that date. */
export const works = (person: number, date: LocalDate) => `w${person}_${dayNumberOf(date)}`;

const shortOn = ({ date }: ProblemDay) => `short${dayNumberOf(date)}`;

export const sumOf = (terms: Term[]) =>
  terms.map(([weight, name]) => `${weight < 0 ? '-' : '+'} ${Math.abs(weight)} ${name}`).join('\n');

const each = (person: number, dates: LocalDate[], weight = 1) =>
  dates.map((date): Term => [weight, works(person, date)]);

const together = (goals: Goal[]): Goal => ({
  terms: goals.flatMap(({ terms }) => terms),
  rows: goals.flatMap(({ rows }) => rows),
});

/** The law is never broken. A week's workdays can fall short, as when the law leaves too few. */
function lawfulWeeks({ limits, quotas }: Choices, person: number): Goal {
  const weeks = quotas.filter(({ dates }) => dates.length > 0);
  const lost = (week: number) => `lost${person}_${week}`;
  return {
    terms: weeks.map((_, week) => [LOST_WORKDAY_WEIGHT, lost(week)]),
    rows: [
      ...weeks.map(
        ({ dates, workdays }, week) =>
          `${sumOf(each(person, dates))} + ${lost(week)} = ${workdays}`,
      ),
      ...limits.map(
        ({ terms, most }) =>
          `${sumOf(terms.map(([date, weight]) => [weight, works(person, date)]))} <= ${most}`,
      ),
    ],
  };
}

function covered({ people }: Problem, day: ProblemDay): Goal {
  const short = shortOn(day);
  const present = people.flatMap(({ open }, person) =>
    open.includes(day.date) ? each(person, [day.date]) : [],
  );
  return {
    terms: [[shortfallWeight(day), short]],
    rows: [`${sumOf([...present, [1, short]])} >= ${day.wanted}`],
  };
}

/** Each further Sunday or holiday costs a person more than the last, so the least sum is even. */
function sharedEvenly({ days }: Problem, { open, fixedPrizedDays }: Choices, person: number): Goal {
  const own = days.filter(({ date }) => open.includes(date));
  const prized = own.flatMap(({ date, prized, inMonth }) => (prized && inMonth ? date : []));
  const closed = own.flatMap(({ date, closed }) => (closed ? date : []));
  const steps = prized.map((_, step) => `step${person}_${step}`);
  return {
    terms: [
      ...steps.map((name, step): Term => [fixedPrizedDays + step + 1, name]),
      ...each(person, closed, days.length),
    ],
    rows: steps.flatMap((name, step) => [
      `${name} <= 1`,
      ...(step > 0 ? [] : [`${sumOf(each(person, prized))} - ${steps.join(' - ')} = 0`]),
    ]),
  };
}

/** Past each of these shares of a day's need, a gap costs more than any Sunday that it spares. */
const GAP_DEPTHS = [0.1, 0.25, 0.5];
const DEEP_GAP_WEIGHT = 8;

/** Otherwise all the shortfall that cannot be avoided would be heaped on Sundays. */
function shallowGap(day: ProblemDay): Goal {
  const depths = [...new Set(GAP_DEPTHS.map((share) => Math.ceil(share * day.wanted)))];
  const past = (depth: number) => `past${depth}_${shortOn(day)}`;
  return {
    terms: depths.map((depth) => [DEEP_GAP_WEIGHT, past(depth)]),
    rows: depths.map((depth) => `${shortOn(day)} - ${past(depth)} <= ${depth}`),
  };
}

const unchanged = ({ open, published }: Choices, person: number): Goal => ({
  terms: open.map((date) => [published.includes(date) ? -1 : 1, works(person, date)]),
  rows: [],
});

/** In the order in which they are met. As one weighted sum, they take the solver far too long. */
export function goalsOf(problem: Problem): Goal[] {
  const { mode, days, people } = problem;
  const wanted = days.filter((day) => day.wanted > 0);
  const fair = (choices: Choices, person: number) => sharedEvenly(problem, choices, person);
  return [
    together([...people.map(lawfulWeeks), ...wanted.map((day) => covered(problem, day))]),
    { terms: people.flatMap(({ askedOff }, person) => each(person, askedOff)), rows: [] },
    together(
      mode === 'adjust' ? people.map(unchanged) : [...people.map(fair), ...wanted.map(shallowGap)],
    ),
  ].filter(({ terms }) => terms.length > 0);
}

export const workVariablesOf = ({ people }: Problem) =>
  people.flatMap(({ open }, person) => open.map((date) => works(person, date)));

/** In the CPLEX LP format. */
export const programOf = (problem: Problem, { terms }: Goal, rows: string[]) =>
  [
    'Minimize',
    `goal: ${sumOf(terms)}`,
    'Subject To',
    ...rows.map((row, index) => `r${index}: ${row}`),
    'Binary',
    ...workVariablesOf(problem),
    'End',
  ].join('\n');
