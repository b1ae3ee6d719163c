import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import type { DayProblem, Problem, PunchProblem } from '@prumo/core/rules/treatment/problems';
import type { DateRange } from '@prumo/core/time/units';
import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { fallsOn } from '../../data/local-days';
import { awaitsAcceptance, isAnnulled } from '../../data/punch-status';
import { subquery } from '../../data/subquery';
import { punches } from '../../models/ledger';
import { dayTreatments } from '../../models/treatment';
import type { CompanyNow } from '../company-now';
import { settledDateOfPunch } from '../hours/day-of-punch';
import { dayColumns as day, daysIn, type Settled } from '../hours/settled-days';

// The one meaning of each problem, for the grid, the dashboard and closing.

const versionOf = (marks: SQLWrapper) => sql<string>`md5(coalesce(${marks}::jsonb, '[]')::text)`;

export const versionOn = (db: Settled, employeeId: SQLWrapper, date: SQLWrapper) =>
  versionOf(subquery`select seen.marks from ${daysIn(db)} seen
    where seen.employee_id = ${employeeId} and seen.date = ${date}`);

export const isChecked = (
  db: Settled,
  problem: Problem | SQL,
  employeeId: SQLWrapper,
  date: SQLWrapper,
) =>
  sql`exists (select from ${dayTreatments} checked
    where checked.employee_id = ${employeeId} and checked.date = ${date} and checked.kind = 'check'
      and checked.undone_at is null and ${problem} = any(checked.problems)
      and checked.version = ${versionOn(db, sql`checked.employee_id`, sql`checked.date`)})`;

const isUnexplained = sql`${day.deficitMin} > ${day.unpaidMin} + ${day.unexcusedMin} + ${day.bankLeaveMin}
  and not (${day.explanation} -> 'leaves')::jsonb @> '[{"effect": "explain"}]'`;

const lacksPair = sql`${day.markCount} = 2 and not ${day.provisional}
  and json_array_length(${day.explanation} -> 'dueTimes') > 2`;

export const dayConditions: Record<DayProblem, SQLWrapper> = {
  incomplete: day.incomplete,
  inverted: day.inverted,
  missing_pair: sql`${lacksPair} and not ${day.inverted}`,
  absence: sql`${day.absent} and ${isUnexplained}`,
  missed_time: sql`not ${day.absent} and not ${day.inverted} and ${isUnexplained} and not (${lacksPair})`,
  warning: sql`${day.warningCount} > 0`,
};

/** For a stored day: it has the problem, and nobody has checked it. */
export const dayHas = (db: Settled, problem: DayProblem) =>
  sql`(${dayConditions[problem]} and not ${isChecked(db, problem, day.employeeId, day.date)})`;

const isDrifted = sql`'clock_drift' = any(${punches.events})`;

export const punchConditions: Record<PunchProblem, SQL> = {
  unaccepted: awaitsAcceptance,
  clock_drift: sql`${isDrifted} and ${punches.source} <> 'app'`,
  mocked_position: sql`'mocked_position' = any(${punches.events})`,
  off_site: sql`'off_site' = any(${punches.events})`,
  offline: sql`${punches.source} = 'app' and 'offline' = any(${punches.events}) and not ${isDrifted}`,
};

/** A punch that counts in no day is shown on its calendar date. */
export const dateOfPunch = (db: Settled, { zone }: CompanyNow) =>
  sql`coalesce(${settledDateOfPunch(db)}, (${punches.at} at time zone ${zone})::date)`;

/** For a row of `punches`: it stands and has the problem, and nobody has checked its day. */
const punchHas = (db: Settled, company: CompanyNow, problem: PunchProblem) =>
  sql`(${punchConditions[problem]} and not ${isAnnulled}
    and not ${isChecked(db, problem, punches.employeeId, dateOfPunch(db, company))})`;

interface PeoplesDays extends DateRange {
  isTheirs: (employeeId: Column) => SQL;
}

/** A query of `id, employee_id, date, at`. The offset spares other people's punches the look-up of their day. */
export const punchesWith = (
  db: Settled,
  company: CompanyNow,
  among: PeoplesDays,
  problem: PunchProblem,
) => sql`select * from (
    select ${punches.id}, ${punches.employeeId}, ${dateOfPunch(db, company)} as date, ${punches.at}
    from ${punches}
    where ${punches.companyId} = ${company.companyId} and ${among.isTheirs(punches.employeeId)}
      and ${fallsOn(punches.at, datesReachedBy(among), company.zone)}
      and ${punchHas(db, company, problem)} offset 0) placed
  where date between ${among.from} and ${among.to}`;
