import type { lookUpPerson, TerminalPerson } from '@prumo/core/contracts/terminals/device';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { PageQuery } from '@prumo/core/contracts/paging';
import { spellingsOfTag } from '@prumo/core/rules/employees/badges';
import { addDays } from '@prumo/core/time/calendar';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentOn, shiftOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { stillEmployedOn } from '../../data/headcount';
import { keyset, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { assignments, employees } from '../../models/employees';
import { planChanges } from '../../models/schedules/calendar';
import type { TerminalCaller } from '../actor';
import { attemptLimit } from '../attempts';
import type { Context } from '../context';
import { loadEmploymentEnds } from '../hours/last-days';
import { badgeHash, badgeHashesOf, badgeKeyOf } from '../secrets';

/** Yesterday's leaver may still be on their last night shift. */
const mayStillPunch = ({ companyId, today }: TerminalCaller) =>
  and(eq(employees.companyId, companyId), stillEmployedOn(addDays(today, -1)));

/** What decides when a leaver's badge stops working. */
const lastPlan = subquery`select row(${shiftOn(assignments.shiftId, employees.terminatedOn)},
    (select times from ${planChanges} changed
      where changed.employee_id = ${employees.id} and changed.date = ${employees.terminatedOn}))::text
  from ${assignments}
  where not ${employees.active} and ${assignmentOn(employees.id, employees.terminatedOn)}`;

/** A leaver's tag can be handed to someone else before their last day is over. */
const heldTag = subquery<string | null>`select ${employees.nfcTagId}
  where ${employees.active} or not exists (select from ${employees} heir where heir.active
    and heir.company_id = ${employees.companyId} and heir.nfc_tag_id = ${employees.nfcTagId})`;

function selectHolders(db: Queryable, cursor = NO_CURSOR) {
  const { id, name, registration, pinHash, qrToken, terminatedOn } = employees;
  return db
    .select({ id, name, registration, pinHash, qrToken, terminatedOn, heldTag, cursor })
    .from(employees);
}

type Holders = Awaited<ReturnType<typeof selectHolders>>;

async function entriesOf(
  context: Context,
  actor: TerminalCaller,
  holders: Holders,
): Promise<TerminalPerson[]> {
  const ends = await loadEmploymentEnds(context.db, actor, holders);
  const key = badgeKeyOf(context, actor.companyId);
  return holders.flatMap((holder) => {
    const { id, name, registration, heldTag } = holder;
    const endsAt = ends.get(id) ?? null;
    if (endsAt !== null && endsAt <= actor.now) return [];
    return {
      id,
      name,
      registration,
      ...badgeHashesOf(key, { ...holder, nfcTagId: heldTag }),
      endsAt: endsAt === null ? null : isoOf(endsAt),
    };
  });
}

export async function readTerminalPeople(
  context: Context,
  actor: TerminalCaller,
  query: PageQuery,
) {
  const page = keyset(query, employees.registration, employees.id);
  const { items, nextCursor } = page.pageOf(
    await selectHolders(context.db, page.cursor)
      .where(and(mayStillPunch(actor), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { items: await entriesOf(context, actor, items), nextCursor };
}

/** A sum needs no sorting, so every terminal can ask for it every few seconds. */
export async function peopleVersionOf(context: Context, actor: TerminalCaller): Promise<string> {
  const { name, registration, pinHash, nfcTagId, qrToken, terminatedOn } = employees;
  const person = sql`row(${name}, ${registration}, ${pinHash}, ${nfcTagId}, ${qrToken},
    ${terminatedOn}, ${lastPlan})`;
  const { digest } = onlyRow(
    await context.db
      .select({ digest: sql<string | null>`sum(hashtextextended(${person}::text, 0))::text` })
      .from(employees)
      .where(mayStillPunch(actor)),
  );
  return badgeHash(badgeKeyOf(context, actor.companyId), `people:${digest}`);
}

const fruitlessLookUps = attemptLimit('terminal-lookup', 30, 1);

export async function findHolder(
  context: Context,
  actor: TerminalCaller,
  { method, value }: BodyOf<typeof lookUpPerson>,
) {
  await fruitlessLookUps.count(context, actor.terminalId);
  const tagIds = spellingsOfTag(value);
  const matches = {
    nfc: and(inArray(employees.nfcTagId, tagIds), inArray(heldTag, tagIds)),
    qr: eq(employees.qrToken, value),
    registration: eq(employees.registration, value),
  };
  const holders = await selectHolders(context.db).where(and(mayStillPunch(actor), matches[method]));
  const [person = null] = await entriesOf(context, actor, holders);
  if (person) await fruitlessLookUps.takeBack(context, actor.terminalId);
  return { person };
}
