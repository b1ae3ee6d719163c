import { randomInt, randomUUID } from 'node:crypto';
import type { Terminal, terminalEndpoints } from '@prumo/core/contracts/terminals/terminals';
import type { BodyOf, QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { badgeHashInput } from '@prumo/core/rules/employees/badges';
import { MINUTE_MS } from '@prumo/core/time/units';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { foundOrDenied } from '../../data/errors';
import { keysetByName, NO_CURSOR } from '../../data/paging';
import { subquery } from '../../data/subquery';
import { sessions } from '../../models/auth';
import { terminals } from '../../models/terminals';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import { badgeHash, badgeKeyOf } from '../secrets';
import { issueCredential, signOutTerminal } from './credentials';
import { forgetSignedOutDevices, stranded } from './signed-out-devices';

const enrolled = subquery<boolean>`select count(*) > 0 from ${sessions}
  where ${sessions.terminalId} = ${terminals.id}`;

const selectTerminals = (db: Queryable, cursor = NO_CURSOR) =>
  db.select({ ...getTableColumns(terminals), enrolled, stranded, cursor }).from(terminals);

type TerminalRow = Awaited<ReturnType<typeof selectTerminals>>[number];

/** A device checks in every minute. */
const SILENT_AFTER_MS = 5 * MINUTE_MS;

function stateOf({ active, enrolled, lastSeenAt }: TerminalRow, { now }: Actor): Terminal['state'] {
  if (!active) return 'revoked';
  if (!enrolled || !lastSeenAt) return 'waiting';
  return now - lastSeenAt.getTime() > SILENT_AFTER_MS ? 'silent' : 'online';
}

const present = (row: TerminalRow, actor: Actor) => ({
  ...row,
  state: stateOf(row, actor),
  lastSeenAt: row.lastSeenAt?.toISOString() ?? null,
});

const entryAbout = (id: string, name: string) =>
  ({ subject: 'terminal', subjectId: id, subjectName: name }) as const;

const randomPin = () => String(randomInt(1_000_000)).padStart(6, '0');

const hashAdminPin = (context: Context, { companyId }: Actor, terminalId: string, pin: string) =>
  badgeHash(badgeKeyOf(context, companyId), badgeHashInput.pin(terminalId, pin));

export async function findTerminals(
  { db }: Context,
  actor: Actor,
  query: QueryOf<typeof terminalEndpoints.list>,
) {
  const page = keysetByName(terminals, actor.companyId, query, {
    lastSeenAt: sql`coalesce(${terminals.lastSeenAt}, '-infinity')`,
    queueLength: terminals.queueLength,
  });
  const rows = await selectTerminals(db, page.cursor)
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows.map((row) => present(row, actor)));
}

export async function readTerminal(db: Queryable, actor: Actor, id: string) {
  const isIt = and(eq(terminals.id, id), eq(terminals.companyId, actor.companyId));
  return present(foundOrDenied(await selectTerminals(db).where(isIt)), actor);
}

export const addTerminal = (
  context: Context,
  actor: Actor,
  { name, adminPin }: BodyOf<typeof terminalEndpoints.create>,
) =>
  context.db.transaction(async (tx) => {
    const { companyId } = actor;
    const id = randomUUID();
    const pin = adminPin ?? randomPin();
    await tx
      .insert(terminals)
      .values({ id, companyId, name, adminPinHash: hashAdminPin(context, actor, id, pin) });
    await logChanges(tx, actor, [{ ...entryAbout(id, name), action: 'created' }]);
    return {
      ...(await issueCredential(context, tx, id)),
      ...(await readTerminal(tx, actor, id)),
      ...(!adminPin && { adminPin: pin }),
    };
  });

export const changeTerminal = (
  context: Context,
  actor: Actor,
  id: string,
  { adminPin, ...change }: BodyOf<typeof terminalEndpoints.update>,
) =>
  context.db.transaction(async (tx) => {
    const before = await readTerminal(tx, actor, id);
    const adminPinHash = adminPin ? hashAdminPin(context, actor, id, adminPin) : undefined;
    await tx
      .update(terminals)
      .set({ id, ...change, adminPinHash })
      .where(eq(terminals.id, id));
    // A stolen tablet must not come back to life when its terminal is reactivated.
    if (change.active === false) await signOutTerminal(tx, id);

    const after = await readTerminal(tx, actor, id);
    const changes = fieldChanges(before, change);
    if (adminPin) changes.pin = { from: '••••', to: '••••' };
    await logChanges(tx, actor, editEntries(entryAbout(id, after.name), changes));
    return after;
  });

export const renewCredential = (context: Context, actor: Actor, id: string) =>
  context.db.transaction(async (tx) => {
    await tx.select().from(terminals).where(eq(terminals.id, id)).for('no key update');
    const terminal = await readTerminal(tx, actor, id);
    if (!terminal.active) throw new Refusal('terminal_revoked');
    await signOutTerminal(tx, id);
    await logChanges(tx, actor, [{ ...entryAbout(id, terminal.name), action: 'issued' }]);
    return { ...(await readTerminal(tx, actor, id)), ...(await issueCredential(context, tx, id)) };
  });

export const settleStrandedPunches = ({ db }: Context, actor: Actor, id: string) =>
  db.transaction(async (tx) => {
    const terminal = await readTerminal(tx, actor, id);
    if (await forgetSignedOutDevices(tx, id)) {
      await logChanges(tx, actor, [{ ...entryAbout(id, terminal.name), action: 'accepted' }]);
    }
    return { ...terminal, stranded: null };
  });
