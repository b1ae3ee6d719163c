import type { Endpoint } from '@prumo/core/contracts/endpoint';
import type { Language } from '@prumo/core/contracts/language';
import { Refusal } from '@prumo/core/contracts/refusal';
import { reachOf, type Action, type Role } from '@prumo/core/rules/access';
import { isoOf, localDateOf } from '@prumo/core/time/zone';
import { and, eq, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import { createBatcher } from '../../data/batching';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { prepared } from '../../data/prepared';
import { accounts, memberships, sessions } from '../../models/auth';
import { companies } from '../../models/company';
import { terminals } from '../../models/terminals';
import type { Caller, SignedIn } from '../actor';
import { perServer, type Context } from '../context';
import { verifyAccessToken } from './access-tokens';
import { actingRoleAt, needsSecondFactor } from './acting-role';
import { extendLastWorkdays } from './leavers';

export const membershipHoldsAt = (isoInstant: string | SQLWrapper) =>
  sql`(${memberships.endsAt} is null or ${memberships.endsAt} > ${isoInstant})`;

const asOf = sql`${sql.placeholder('now')}::timestamptz`;

const mayStillDeliver = sql`(${memberships.employeeId} is not null
  and ${memberships.endsAt} > ${asOf} - interval '60 days')`;

const identityColumns = {
  sessionId: sessions.id,
  accountId: sessions.accountId,
  terminalId: sessions.terminalId,
  companyId: sessions.companyId,
  role: sql<Role | null>`case when ${terminals.active} then 'terminal'
        when ${membershipHoldsAt(asOf)} then ${actingRoleAt(asOf)} else 'leaver' end`,
  needsSecondFactor,
  name: sql<string>`coalesce(${accounts.name}, ${terminals.name})`,
  employeeId: memberships.employeeId,
  cpf: memberships.cpf,
  zone: companies.timezone,
};

/** Who is behind the sessions `ids` at `now`. A removed admin's or revoked terminal's gives no row. */
export const selectIdentities = (db: Queryable) =>
  db
    .select(identityColumns)
    .from(sessions)
    .leftJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(terminals, eq(terminals.id, sessions.terminalId))
    .leftJoin(companies, eq(companies.id, sessions.companyId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.accountId, sessions.accountId),
        eq(memberships.companyId, sessions.companyId),
        or(membershipHoldsAt(asOf), mayStillDeliver),
      ),
    )
    .where(
      and(
        isAnyOf(sessions.id, sql.placeholder('ids')),
        or(isNull(sessions.companyId), terminals.active, sql`${memberships.id} is not null`),
      ),
    );

type Identity = Awaited<ReturnType<typeof selectIdentities>>[number];

/** Nothing is cached, so a change of role holds from the next call; calls share a query instead. */
export const identityLoader = perServer(({ punchDb, clock }) => {
  // As one JSON value, since reading them column by column would be a twentieth of a punch.
  const names = Object.keys(identityColumns).map((name) => sql.identifier(name));
  const query = prepared<{ rows: Identity[] | null }>(
    'identities',
    sql`select json_agg(found) as rows from ${selectIdentities(punchDb)} found${names}`,
  );
  return createBatcher<string, Identity | undefined>(async (batch) => {
    const [found] = await query(punchDb, {
      ids: batch.map(({ item }) => item),
      now: isoOf(clock.now()),
    });
    const bySession = new Map(found?.rows?.map((row) => [row.sessionId, row]));
    for (const entry of batch) entry.resolve(bySession.get(entry.item));
  });
});

export async function identify(context: Context, accessToken: string): Promise<Identity> {
  const identity = await identityLoader(context)(verifyAccessToken(context, accessToken).sid);
  if (!identity) throw new Refusal('not_signed_in');
  const { role, accountId } = identity;
  const isStillAtWork =
    role === 'leaver' && accountId && (await extendLastWorkdays(context, accountId));
  return isStillAtWork ? identify(context, accessToken) : identity;
}

export function asPerson(identity: Identity, { openToLeavers }: Endpoint): SignedIn {
  const { sessionId, accountId, companyId, role } = identity;
  if (role === 'leaver' && !openToLeavers) throw new Refusal('employment_ended');
  if (!accountId) throw new Refusal('access_denied');
  return { sessionId, accountId, companyId };
}

/** Whom a session or an API key stands for. */
type Bearer = Omit<Identity, 'sessionId'>;

function holderOf({ role, terminalId, accountId, employeeId, cpf }: Bearer) {
  if (role === 'terminal') return terminalId && ({ kind: 'terminal', role, terminalId } as const);
  if (role === 'leaver') {
    return accountId && employeeId && ({ kind: 'leaver', role, accountId, employeeId } as const);
  }
  return (
    role && accountId && cpf && ({ kind: 'member', role, accountId, employeeId, cpf } as const)
  );
}

export function authorize(
  context: Context,
  identity: Bearer,
  action: Action,
  language: Language,
): Caller {
  const { companyId, zone, name } = identity;
  const holder = holderOf(identity);
  const reach = holder && reachOf(holder.role, action);
  if (!reach || !companyId || !zone) {
    if (identity.role === 'leaver') throw new Refusal('employment_ended');
    throw new Refusal(identity.needsSecondFactor ? 'admin_needs_second_factor' : 'access_denied');
  }
  const now = context.clock.now();
  return { reach, name, companyId, zone, language, now, today: localDateOf(now, zone), ...holder };
}
