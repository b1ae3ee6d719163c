import type { lookUpPerson, TerminalPerson } from '@prumo/core/contracts/terminals/device';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { PageQuery } from '@prumo/core/contracts/paging';
import { badgeHashInput, spellingsOfTag } from '@prumo/core/rules/employees/badges';
import { endOfLastDay } from '@prumo/core/rules/punches/timing';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import { addDays } from '@prumo/core/time/calendar';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { assignmentOn, shiftOn } from '../../data/dated';
import { onlyRow } from '../../data/errors';
import { keyset, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { assignments, employees } from '../../models/employees';
import type { TerminalCaller } from '../actor';
import { attemptLimit } from '../attempts';
import type { Context } from '../context';
import { badgeHash, badgeKeyOf } from '../secrets';

/** Yesterday's leaver may still be on their last night shift. */
const mayStillPunch = ({ companyId, today }: TerminalCaller) =>
  and(
    eq(employees.companyId, companyId),
    or(employees.active, gte(employees.terminatedOn, addDays(today, -1))),
  );

const lastShift = subquery<ShiftDefinition | null>`select
  ${shiftOn(assignments.shiftId, employees.terminatedOn)} from ${assignments}
  where not ${employees.active} and ${assignmentOn(employees.id, employees.terminatedOn)}`;

/** A leaver's tag can be handed to someone else before their last day is over. */
const heldTag = subquery<string | null>`select ${employees.nfcTagId}
  where ${employees.active} or not exists (select from ${employees} heir where heir.active
    and heir.company_id = ${employees.companyId} and heir.nfc_tag_id = ${employees.nfcTagId})`;

function selectHolders(db: Queryable, cursor = NO_CURSOR) {
  const { id, name, registration, pinHash, qrToken, terminatedOn } = employees;
  return db
    .select({ id, name, registration, pinHash, qrToken, terminatedOn, heldTag, lastShift, cursor })
    .from(employees);
}

type Holders = Awaited<ReturnType<typeof selectHolders>>;

function entriesOf(context: Context, actor: TerminalCaller, holders: Holders): TerminalPerson[] {
  const key = badgeKeyOf(context, actor.companyId);
  return holders.flatMap((holder) => {
    const { id, name, registration, pinHash, terminatedOn, heldTag } = holder;
    const endsAt = terminatedOn ? endOfLastDay(terminatedOn, holder.lastShift, actor.zone) : null;
    if (endsAt !== null && endsAt <= actor.now) return [];
    return {
      id,
      name,
      registration,
      pinHash,
      nfcHash: heldTag && badgeHash(key, badgeHashInput.nfc(heldTag)),
      qrHash: badgeHash(key, badgeHashInput.qr(holder.qrToken)),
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
  return { items: entriesOf(context, actor, items), nextCursor };
}

/** A sum needs no sorting, so every terminal can ask for it every few seconds. */
export async function peopleVersionOf(context: Context, actor: TerminalCaller): Promise<string> {
  const { name, registration, pinHash, nfcTagId, qrToken, terminatedOn } = employees;
  const person = sql`row(${name}, ${registration}, ${pinHash}, ${nfcTagId}, ${qrToken}, ${terminatedOn})`;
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
  const [person = null] = entriesOf(context, actor, holders);
  if (person) await fruitlessLookUps.takeBack(context, actor.terminalId);
  return { person };
}
