import { randomUUID } from 'node:crypto';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import { Refusal } from '@prumo/core/contracts/refusal';
import { laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, gte, inArray, ne } from 'drizzle-orm';
import { insertMany } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { agreements } from '../../models/agreements';
import { memberships } from '../../models/auth';
import { employees, positions } from '../../models/employees';
import { requests } from '../../models/requests';
import { vacations } from '../../models/vacations';
import type { Actor } from '../actor';
import { membershipHoldsAt } from '../auth/identity';
import type { Side } from './carry-bank';

/** The branch's position with the same title, which it gains if it has none. */
export async function positionAt(
  tx: Transaction,
  { companyId }: Actor,
  { positionTitle: title }: Employee,
) {
  if (title === null) return null;
  const rows = await tx
    .insert(positions)
    .values({ companyId, title })
    .onConflictDoUpdate({
      target: [positions.companyId, positions.foldedName],
      set: { active: true },
    })
    .returning();
  return onlyRow(rows).id;
}

/** The branch's agreement with the same name. Unions are local, so none is created. */
export async function agreementAt(
  tx: Transaction,
  { companyId }: Actor,
  { agreementId }: Employee,
) {
  if (agreementId === null) return null;
  const { id, foldedName } = agreements;
  const theirs = tx.select({ foldedName }).from(agreements).where(eq(id, agreementId));
  const [namesake] = await tx
    .select({ id })
    .from(agreements)
    .where(
      and(eq(agreements.companyId, companyId), agreements.active, inArray(foldedName, theirs)),
    );
  return namesake?.id ?? null;
}

/** Leaves room in a registration number for a suffix. */
const LONGEST_STEM = 16;

/** Their own. If they have come back, their earlier employment keeps it, and this one is numbered. */
export async function registrationAt(
  tx: Transaction,
  { companyId }: Actor,
  { cpf, registration }: Employee,
) {
  const earlier = await tx
    .select({ registration: employees.registration })
    .from(employees)
    .where(and(eq(employees.companyId, companyId), eq(employees.cpf, cpf)));
  return earlier.some((one) => one.registration === registration)
    ? `${registration.slice(0, LONGEST_STEM)}-${earlier.length + 1}`
    : registration;
}

/** Someone who already administers the branch from outside goes on doing so. */
export async function roleAt(
  tx: Transaction,
  { companyId, now }: Actor,
  { authUserId, role }: Employee,
) {
  if (authUserId === null) return role;
  const [held] = await tx
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.accountId, authUserId),
        eq(memberships.companyId, companyId),
        membershipHoldsAt(isoOf(now)),
      ),
    );
  if (!held) return role;
  if (held.employeeId !== null || held.role !== 'admin') throw new Refusal('already_member');
  return held.role;
}

export async function carryLogin(
  tx: Transaction,
  { authUserId: accountId, role, cpf }: Employee,
  { actor, employeeId }: Side,
) {
  if (accountId === null) return;
  const link = { employeeId, role, cpf, endsAt: null };
  // Never chosen, so signing in opens the old branch until their last day there ends.
  await tx
    .insert(memberships)
    .values({ ...link, accountId, companyId: actor.companyId, chosenAt: new Date(0) })
    .onConflictDoUpdate({ target: [memberships.accountId, memberships.companyId], set: link });
}

/** An admin stays one there, from outside, as they may have been before. */
export function dropLogin(tx: Transaction, { id, role }: Employee) {
  const isLink = eq(memberships.employeeId, id);
  return role === 'admin'
    ? tx.update(memberships).set({ employeeId: null }).where(isLink)
    : tx.delete(memberships).where(isLink);
}

/** The approved days from that date on. Days that were sold count where the vacation begins. */
export async function carryVacations(tx: Transaction, from: Side, to: Side, date: LocalDate) {
  const booked = await tx
    .select()
    .from(vacations)
    .where(
      and(
        eq(vacations.employeeId, from.employeeId),
        vacations.active,
        eq(vacations.status, 'approved'),
        gte(vacations.end, date),
      ),
    );
  await insertMany(
    tx,
    vacations,
    booked.map(({ start, end, status, soldDays }) => ({
      companyId: to.actor.companyId,
      employeeId: to.employeeId,
      start: laterOf(start, date),
      end,
      status,
      soldDays: start < date ? 0 : soldDays,
    })),
  );
}

/** Or their days would be absences there. A document stays with the company that was given it. */
export async function carryLeaves(tx: Transaction, from: Side, to: Side, date: LocalDate) {
  const approved = await tx
    .select()
    .from(requests)
    .where(
      and(
        eq(requests.employeeId, from.employeeId),
        eq(requests.status, 'approved'),
        ne(requests.type, 'correction'),
        gte(requests.endDate, date),
      ),
    );
  await insertMany(
    tx,
    requests,
    approved.map((leave) => ({
      ...leave,
      id: randomUUID(),
      companyId: to.actor.companyId,
      employeeId: to.employeeId,
      date: laterOf(leave.date, date),
      docFileId: null,
    })),
  );
}
