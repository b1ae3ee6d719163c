import type { LocalDate } from '@prumo/core/time/units';
import { and, desc, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { Queryable } from '../../../data/database';
import { everEmployed } from '../../../data/headcount';
import { startedOn } from '../../../data/punch-status';
import { clockLinks } from '../../../models/clocks';
import { employees } from '../../../models/employees';
import type { Actor } from '../../actor';

/** The latest employment comes first. */
const selectEmployments = (db: Queryable, { companyId, zone }: Actor) => {
  const { id, name, cpf, pis, joinedOn, terminatedOn } = employees;
  return db
    .select({ id, name, cpf, pis, joinedOn, terminatedOn, startedOn: startedOn(zone) })
    .from(employees)
    .where(and(eq(employees.companyId, companyId), everEmployed))
    .orderBy(desc(joinedOn), desc(employees.active));
};

export type Employment = Awaited<ReturnType<typeof selectEmployments>>[number];

const selectLinks = (db: Queryable, companyId: string) =>
  db
    .select({ workerId: clockLinks.workerId, cpf: employees.cpf })
    .from(clockLinks)
    .innerJoin(employees, eq(employees.id, clockLinks.employeeId))
    .where(eq(clockLinks.companyId, companyId));

/**
 * Portaria 671, art. 96 §2: in place of a PIS, an old clock takes 9 and the CPF, or 8, the CPF's first
 * ten digits and a check digit.
 */
const idsOf = ({ cpf, pis }: Employment) => [
  `0${cpf}`,
  `9${cpf}`,
  `8${cpf.slice(0, 10)}`,
  ...(pis ? [`0${pis}`] : []),
];

/** Who the company's clocks can name. An id leads to a person, and the date to one of their employments. */
export async function loadDirectory(db: Queryable, actor: Actor) {
  const people = await selectEmployments(db, actor);
  const links = await selectLinks(db, actor.companyId);
  const cpfs = new Map(links.map(({ workerId, cpf }) => [workerId, cpf]));
  for (const person of people) for (const id of idsOf(person)) cpfs.set(id, person.cpf);
  const employments = groupBy(people, ({ cpf }) => cpf);

  return {
    find(workerId: string, date: LocalDate): Employment | undefined {
      const own = employments[cpfs.get(workerId) ?? cpfs.get(workerId.slice(0, -1)) ?? ''];
      return own?.find(({ joinedOn }) => joinedOn <= date) ?? own?.at(-1);
    },
  };
}

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;
