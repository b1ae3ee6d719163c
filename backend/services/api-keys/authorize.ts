import type { Endpoint } from '@prumo/core/contracts/endpoint';
import type { Language } from '@prumo/core/contracts/language';
import { Refusal } from '@prumo/core/contracts/refusal';
import { isOpenToKeys } from '@prumo/core/rules/access';
import { MINUTE_MS, type Instant } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, sql } from 'drizzle-orm';
import { apiKeys } from '../../models/api-keys';
import { memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { authorize, membershipHoldsAt } from '../auth/identity';
import { wasRevoked } from '../auth/revocations';
import type { Context } from '../context';
import { sha256 } from '../secrets';

/** Tells a key from an access token, for us and for scanners of leaked secrets. */
export const KEY_PREFIX = 'prumo_';

/** For a query that joins the membership of a key's maker, who may have kept a copy of it. */
export const makerIsAdminAt = (now: Instant) =>
  sql<boolean>`(${memberships.role} = 'admin' and ${membershipHoldsAt(isoOf(now))})`;

async function findKey({ db, clock }: Context, token: string) {
  const [found] = await db
    .select({ key: apiKeys, cpf: memberships.cpf, zone: companies.timezone })
    .from(apiKeys)
    .innerJoin(memberships, eq(memberships.id, apiKeys.createdBy))
    .innerJoin(companies, eq(companies.id, apiKeys.companyId))
    .where(and(eq(apiKeys.hash, sha256(token)), makerIsAdminAt(clock.now())));
  if (!found) throw new Refusal('not_signed_in');
  return found;
}

/** At most once a minute. It also stops a revoked key that a restored backup brought back. */
async function noteUse(context: Context, { id, lastUsedAt }: typeof apiKeys.$inferSelect) {
  const now = context.clock.now();
  if (lastUsedAt && now - lastUsedAt.getTime() < MINUTE_MS) return;
  if (await wasRevoked(context, id)) throw new Refusal('not_signed_in');
  await context.db
    .update(apiKeys)
    .set({ lastUsedAt: new Date(now) })
    .where(eq(apiKeys.id, id));
}

export async function authorizeKey(
  context: Context,
  token: string,
  access: Exclude<Endpoint['access'], 'public'>,
  language: Language,
) {
  const { key, cpf, zone } = await findKey(context, token);
  await noteUse(context, key);
  if (access === 'signed-in' || !isOpenToKeys(access)) throw new Refusal('access_denied');
  const nobody = { employeeId: null, terminalId: null, needsSecondFactor: false };
  const bearer = { ...key, ...nobody, accountId: key.id, cpf, zone };
  return { ...authorize(context, bearer, access, language), isKey: true };
}
