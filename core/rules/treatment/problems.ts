import type { SettledDay } from '../hours/settled-day';

/** `missing_pair` is two marks of four. `missed_time` is lateness or leaving early. */
const dayProblems = [
  'incomplete',
  'inverted',
  'missing_pair',
  'absence',
  'missed_time',
  'warning',
] as const;
export type DayProblem = (typeof dayProblems)[number];

/** `unaccepted` is a phone's drifted punch, which does not count; `clock_drift` is a terminal's. */
export const punchProblems = [
  'unaccepted',
  'clock_drift',
  'mocked_position',
  'off_site',
  'offline',
] as const;
export type PunchProblem = (typeof punchProblems)[number];

export const problems = [...dayProblems, ...punchProblems] as const;
export type Problem = (typeof problems)[number];

/** The others leave worked time out of the figures, so only a fix or the closing settles them. */
export const isCheckable = (problem: Problem) =>
  problem !== 'incomplete' && problem !== 'unaccepted';

/** Time short that no approved request covers. */
export const uncoveredMinOf = (
  day: Pick<SettledDay, 'deficitMin' | 'unpaidMin' | 'unexcusedMin' | 'bankLeaveMin'>,
) => Math.max(0, day.deficitMin - day.unpaidMin - day.unexcusedMin - day.bankLeaveMin);
