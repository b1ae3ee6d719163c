import { changeFrom, valueOn, type Version } from '@prumo/core/rules/versions';
import { addDays, laterOf, LATEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { agreements } from '../../models/agreements';
import { assignments, employees, teams } from '../../models/employees';
import { shifts } from '../../models/schedules/shifts';
import type { Actor } from '../actor';
import { fieldChanges } from '../change-log/write';
import { changeHours, type HoursTransaction } from '../hours/change-hours';

type Placement = Pick<
  typeof assignments.$inferSelect,
  'teamId' | 'shiftId' | 'agreementId' | 'regime'
>;

/** What is left out stays as it is. */
type Move = Partial<Placement>;

const sameHours = (a: Placement, b?: Placement) =>
  a.shiftId === b?.shiftId && a.agreementId === b.agreementId && a.regime === b.regime;

const samePlacement = (a: Placement, b?: Placement) => a.teamId === b?.teamId && sameHours(a, b);

function moved(placement: Placement, move: Move): Placement {
  const {
    teamId = placement.teamId,
    shiftId = placement.shiftId,
    agreementId = placement.agreementId,
    regime = placement.regime,
  } = move;
  return { teamId, shiftId, agreementId, regime };
}

function rowsOf(employeeId: string, versions: Version<Placement>[]) {
  const distinct = versions.filter(
    ({ value }, index) => !samePlacement(value, versions[index - 1]?.value),
  );
  return distinct.map(({ effectiveFrom, value }, index) => {
    const next = distinct[index + 1];
    const effectiveTo = next ? addDays(next.effectiveFrom, -1) : LATEST_DATE;
    return { employeeId, effectiveFrom, effectiveTo, ...value };
  });
}

/** The histories of those whom the move would change. */
async function loadMovers(
  tx: Transaction,
  actor: Actor,
  moves: Map<string, Move>,
  from: LocalDate,
) {
  const employeeIds = [...moves.keys()];
  const people = await tx
    .select({ id: employees.id, name: employees.name })
    .from(employees)
    .where(and(isAnyOf(employees.id, employeeIds), eq(employees.companyId, actor.companyId)))
    .orderBy(employees.id)
    .for('no key update');
  const byId = new Map(
    people.map((person) => [
      person.id,
      {
        ...person,
        move: moves.get(person.id) ?? {},
        versions: [] as Version<Placement>[],
        changes: false,
        changesPastHours: false,
      },
    ]),
  );
  const rows = await tx
    .select()
    .from(assignments)
    .where(isAnyOf(assignments.employeeId, employeeIds))
    .orderBy(assignments.effectiveFrom);
  for (const { employeeId, effectiveFrom, effectiveTo, ...value } of rows) {
    const person = byId.get(employeeId);
    if (!person) continue;
    person.versions.push({ effectiveFrom, value });
    if (effectiveTo < from) continue;
    const after = moved(value, person.move);
    person.changes ||= !samePlacement(value, after);
    person.changesPastHours ||=
      laterOf(from, effectiveFrom) < actor.today && !sameHours(value, after);
  }
  return [...byId.values()].filter(({ changes }) => changes);
}

async function loadPlacementNamer(tx: Transaction, companyId: string) {
  const namesIn = (table: typeof teams | typeof shifts | typeof agreements) =>
    tx.select({ id: table.id, name: table.name }).from(table).where(eq(table.companyId, companyId));
  const rows = await namesIn(teams).unionAll(namesIn(shifts)).unionAll(namesIn(agreements));
  const names = new Map(rows.map(({ id, name }) => [id, name]));
  return ({ teamId, shiftId, agreementId, regime }: Placement) => ({
    teamName: names.get(teamId),
    shiftName: shiftId && names.get(shiftId),
    agreementName: agreementId && names.get(agreementId),
    regime,
  });
}

/**
 * Changes people's team, shift, agreement or regime, by id, from a date on. The caller has checked
 * that those can be chosen. Returns how many people it changed.
 */
export async function moveEmployees(
  tx: HoursTransaction,
  actor: Actor,
  moves: Map<string, Move>,
  from: LocalDate,
) {
  const movers = await loadMovers(tx, actor, moves, from);
  if (movers.length === 0) return 0;
  const employeeIds = movers.map(({ id }) => id);
  await tx.delete(assignments).where(isAnyOf(assignments.employeeId, employeeIds));
  await insertMany(
    tx,
    assignments,
    movers.flatMap(({ id, versions, move }) =>
      rowsOf(
        id,
        changeFrom(versions, from, (placement) => moved(placement, move)),
      ),
    ),
  );

  const named = await loadPlacementNamer(tx, actor.companyId);
  await changeHours(tx, actor, {
    days: movers.map(({ id, changesPastHours }) => ({
      employeeIds: [id],
      from,
      field: 'effectiveFrom',
      ownAllowed: !changesPastHours,
    })),
    log: movers.map(({ id, name, versions, move }) => {
      const before = valueOn(versions, from);
      const changes = fieldChanges(named(before), named(moved(before, move)));
      return {
        subject: 'employee',
        action: 'changed',
        subjectId: id,
        subjectName: name,
        employeeId: id,
        from,
        changes,
      };
    }),
  });
  return movers.length;
}
