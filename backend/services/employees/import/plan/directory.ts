import type { LocalDate, Minutes } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { Queryable } from '../../../../data/database';
import { assignmentOn } from '../../../../data/dated';
import { everEmployed, stillEmployedOn } from '../../../../data/headcount';
import { firstPunchOn } from '../../../../data/punch-status';
import { subquery } from '../../../../data/subquery';
import { agreements } from '../../../../models/agreements';
import { bankEntries } from '../../../../models/hours';
import { assignments, employees, positions, teams } from '../../../../models/employees';
import { periodMembers, periods } from '../../../../models/closing';
import { payrollCodes } from '../../../../models/payroll';
import { shifts } from '../../../../models/schedules/shifts';
import { vacationOpenings } from '../../../../models/vacations';
import type { Actor } from '../../../actor';
import { readCompany } from '../../../company/companies';
import { accountKind } from '../../read';
import { mayChangeOwnHours } from '../../../reach';

/** A team, position, shift or agreement. */
export interface Named {
  id: string;
  name: string;
  active: boolean;
  /** The end of a team's last closed period. */
  through?: LocalDate | null;
  /** The import will create it. */
  isNew?: boolean;
}

const ofOpenings = sql`from ${bankEntries}
  where ${bankEntries.employeeId} = ${employees.id} and ${bankEntries.origin} = 'opening'`;

/** What a person brought from a previous system, under a sheet's names. */
export const openingColumns = {
  openingBalance: subquery<Minutes | null>`select sum(${bankEntries.minutes})::int ${ofOpenings}`,
  openingExpiry: subquery<LocalDate | null>`select min(${bankEntries.expiresOn})::text ${ofOpenings}`,
  openingPercent: subquery<number | null>`
    select max((${bankEntries.rates} -> 0 ->> 'percent')::float8) ${ofOpenings}`,
};

const selectPeople = (db: Queryable, { companyId, zone, today }: Actor, date: LocalDate) =>
  db
    .select({
      ...getTableColumns(employees),
      teamId: teams.id,
      teamName: teams.name,
      shiftId: shifts.id,
      shiftName: shifts.name,
      positionTitle: positions.title,
      agreementName: agreements.name,
      regime: assignments.regime,
      ...openingColumns,
      vacationDays: vacationOpenings.days,
      payrollCode: payrollCodes.code,
      isEmployed: stillEmployedOn(today),
      hasAccount: sql<boolean>`${accountKind} is not null`,
      firstPunchOn: firstPunchOn(zone),
      through: subquery<LocalDate | null>`select max(${periodMembers.lastDay})::text
        from ${periodMembers} where ${periodMembers.employeeId} = ${employees.id}`,
    })
    .from(employees)
    .innerJoin(assignments, assignmentOn(employees.id, date))
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(shifts, eq(shifts.id, assignments.shiftId))
    .leftJoin(agreements, eq(agreements.id, assignments.agreementId))
    .leftJoin(vacationOpenings, eq(vacationOpenings.employeeId, employees.id))
    .leftJoin(payrollCodes, eq(payrollCodes.employeeId, employees.id))
    .leftJoin(positions, eq(positions.id, employees.positionId))
    .where(and(eq(employees.companyId, companyId), everEmployed));

export type StoredEmployee = Awaited<ReturnType<typeof selectPeople>>[number];

const byName = (records: Named[]) =>
  new Map(records.map((record) => [folded(record.name), record]));

/** All that a file is compared with, with each person's team and shift on `date`. */
export async function loadDirectory(db: Queryable, actor: Actor, date: LocalDate) {
  const { companyId } = actor;
  const people = await selectPeople(db, actor, date);
  const through = subquery<LocalDate | null>`select max(${periods.to})::text from ${periods}
    where ${periods.companyId} = ${companyId} and ${periods.teamId} = ${teams.id}`;
  return {
    people,
    byCpf: groupBy(people, ({ cpf }) => cpf),
    cnpj: (await readCompany(db, companyId)).cnpj,
    mayChangeOwnHours: await mayChangeOwnHours(db, actor),
    team: byName(
      await db
        .select({ ...getTableColumns(teams), through })
        .from(teams)
        .where(eq(teams.companyId, companyId)),
    ),
    position: byName(
      await db
        .select({ id: positions.id, name: positions.title, active: positions.active })
        .from(positions)
        .where(eq(positions.companyId, companyId)),
    ),
    agreement: byName(
      await db.select().from(agreements).where(eq(agreements.companyId, companyId)),
    ),
    shift: byName(await db.select().from(shifts).where(eq(shifts.companyId, companyId))),
  };
}

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;
