import type { LocalDate, Minutes } from '@prumo/core/time/units';
import { folded } from '@prumo/core/folded';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../../../data/database';
import { assignmentOn } from '../../../../data/dated';
import { firstPunchOn } from '../../../../data/punch-status';
import { subquery } from '../../../../data/subquery';
import { bankEntries } from '../../../../models/hours';
import { assignments, employees, positions, teams } from '../../../../models/employees';
import { periodMembers, periods } from '../../../../models/closing';
import { shifts } from '../../../../models/schedules/shifts';
import type { Actor } from '../../../actor';
import { readCompany } from '../../../company/companies';
import { accountKind } from '../../read';
import { mayChangeOwnHours } from '../../../reach';

/** A team, position or shift. */
export interface Named {
  id: string;
  name: string;
  active: boolean;
  /** The end of a team's last closed period. */
  through?: LocalDate | null;
  /** The import will create it. */
  isNew?: boolean;
}

export const openingBalanceMin = subquery<Minutes | null>`
  select sum(${bankEntries.minutes})::int from ${bankEntries}
  where ${bankEntries.employeeId} = ${employees.id} and ${bankEntries.origin} = 'opening'`;

const selectPeople = (db: Queryable, { companyId, zone }: Actor, date: LocalDate) =>
  db
    .select({
      ...getTableColumns(employees),
      teamId: teams.id,
      teamName: teams.name,
      shiftId: shifts.id,
      shiftName: shifts.name,
      positionTitle: positions.title,
      openingBalanceMin,
      hasAccount: sql<boolean>`${accountKind} is not null`,
      firstPunchOn: firstPunchOn(zone),
      through: subquery<LocalDate | null>`select max(${periodMembers.lastDay})::text
        from ${periodMembers} where ${periodMembers.employeeId} = ${employees.id}`,
    })
    .from(employees)
    .innerJoin(assignments, assignmentOn(employees.id, date))
    .innerJoin(teams, eq(teams.id, assignments.teamId))
    .leftJoin(shifts, eq(shifts.id, assignments.shiftId))
    .leftJoin(positions, eq(positions.id, employees.positionId))
    .where(eq(employees.companyId, companyId));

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
    activeByCpf: new Map(people.filter(({ active }) => active).map((one) => [one.cpf, one])),
    byRegistration: new Map(people.map((one) => [one.registration, one])),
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
    shift: byName(await db.select().from(shifts).where(eq(shifts.companyId, companyId))),
  };
}

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;
