import type { Choices } from '@prumo/core/rules/rosters/choices';
import { fillWithin, keepsTo } from '@prumo/core/rules/rosters/limits';
import type { Problem } from '@prumo/core/rules/rosters/problem';
import { SECOND_MS, type LocalDate } from '@prumo/core/time/units';
import { once } from 'es-toolkit/function/once';
import { sumBy } from 'es-toolkit/math/sumBy';
import loadHighs, { type Highs } from 'highs';
import { goalsOf, programOf, sumOf, works, workVariablesOf, type Goal } from './model';
import { polish, type Placed } from './polish';
import { solveByRounding } from './rounding';

export interface Solution {
  /** The open dates that each person works, by employee id. */
  workdays: Record<string, LocalDate[]>;
  /** It is lawful all the same, but a better one may exist. */
  timedOut: boolean;
}

/** Rounding takes more and longer steps with each person, and past this the search is as quick. */
const MOST_PEOPLE_TO_ROUND = 50;

const solver = once(() => loadHighs());

/** What stands if time runs out before the solver has anything. */
function firstLawful(choices: Choices): Placed {
  const workdays = new Set<LocalDate>();
  for (const quota of choices.quotas) {
    const published = quota.dates.filter((date) => choices.published.includes(date));
    const dates = [...new Set([...published, ...quota.dates])];
    fillWithin(choices.limits, workdays, dates, quota.workdays);
  }
  return { choices, workdays };
}

function solveBySearch(highs: Highs, program: string, names: string[], seconds: number) {
  const result = highs.solve(program, {
    output_flag: false,
    time_limit: seconds,
    // Every goal is a whole number, so a gap under one proves the best.
    mip_abs_gap: 0.9,
    mip_rel_gap: 0,
  });
  if (result.Status === 'Infeasible' || !Number.isFinite(result.ObjectiveValue)) return null;
  const isChosen = (name: string) => {
    const column = result.Columns[name];
    return column !== undefined && 'Primal' in column && column.Primal > 0.5;
  };
  return {
    chosen: new Set(names.filter(isChosen)),
    reached: Math.round(result.ObjectiveValue),
    proven: result.Status === 'Optimal',
  };
}

async function meetGoal(problem: Problem, goal: Goal, rows: string[], deadline: number) {
  const highs = await solver();
  const program = programOf(problem, goal, rows);
  const attempt = (solve: typeof solveBySearch) => {
    const secondsLeft = (deadline - performance.now()) / SECOND_MS;
    return secondsLeft > 0 ? solve(highs, program, workVariablesOf(problem), secondsLeft) : null;
  };
  const rounded = problem.people.length <= MOST_PEOPLE_TO_ROUND ? attempt(solveByRounding) : null;
  const result = rounded ?? attempt(solveBySearch);
  if (!result) return null;
  const { chosen, reached, proven } = result;
  const placed = problem.people.map((choices, person) => ({
    choices,
    workdays: new Set(choices.open.filter((date) => chosen.has(works(person, date)))),
  }));
  if (!placed.every(({ choices, workdays }) => keepsTo(choices.limits, workdays))) return null;
  return { placed, reached, proven };
}

async function solveProblem(problem: Problem, deadline: number, report: (done: number) => void) {
  const goals = goalsOf(problem);
  let placed = problem.people.map(firstLawful);
  let rows: string[] = [];
  let timedOut = false;
  for (const [index, goal] of goals.entries()) {
    rows = rows.concat(goal.rows);
    const met = await meetGoal(problem, goal, rows, deadline);
    placed = met?.placed ?? placed;
    timedOut = !met?.proven;
    if (!met?.proven) break;
    rows.push(`${sumOf(goal.terms)} <= ${met.reached}`);
    report((index + 1) / (goals.length + 1));
  }
  if (problem.mode === 'generate') polish(problem.days, placed);
  return { placed, timedOut };
}

/** Each position gets its share of the time that is left, by its size. */
export async function solveProblems(
  problems: Problem[],
  timeLimitMs: number,
  onProgress: (done: number) => void,
): Promise<Solution> {
  const end = performance.now() + timeLimitMs;
  const total = sumBy(problems, ({ people }) => people.length);
  const solution: Solution = { workdays: {}, timedOut: false };
  let done = 0;
  for (const problem of [...problems].sort((a, b) => b.people.length - a.people.length)) {
    const size = problem.people.length;
    const deadline = performance.now() + ((end - performance.now()) * size) / (total - done);
    const report = (part: number) => onProgress((done + part * size) / total);
    const { placed, timedOut } = await solveProblem(problem, deadline, report);
    for (const { choices, workdays } of placed)
      solution.workdays[choices.employeeId] = [...workdays];
    solution.timedOut ||= timedOut;
    done += size;
  }
  return solution;
}
