import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { reasonEndpoints } from '@prumo/core/contracts/requests/reasons';
import { folded } from '@prumo/core/folded';
import {
  defaultReason,
  isOfferedForLeave,
  legalLimitOn,
  type Reason,
} from '@prumo/core/rules/requests/reason-settings';
import { builtInReasons, isBuiltIn } from '@prumo/core/rules/requests/reasons';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../../data/database';
import { foundOrDenied } from '../../../data/errors';
import { reasons } from '../../../models/reasons';
import type { Actor } from '../../actor';

/** The company's own by name, then the built-in ones. */
export async function loadReasons(db: Queryable, { companyId, language, today }: Actor) {
  const stored = await db
    .select()
    .from(reasons)
    .where(eq(reasons.companyId, companyId))
    .orderBy(reasons.foldedName);
  const builtIn = builtInReasons.map((code): Reason => {
    const usual = defaultReason(code, language);
    const settings = stored.find(({ id }) => id === code);
    return { ...usual, ...settings, name: usual.name, effect: usual.effect };
  });
  return [...stored.filter(({ id }) => !isBuiltIn(id)), ...builtIn].map((reason: Reason) => ({
    ...reason,
    builtIn: isBuiltIn(reason.id),
    legalLimit: legalLimitOn(reason.id, today),
  }));
}

export const readReason = async (db: Queryable, actor: Actor, id: string) =>
  foundOrDenied((await loadReasons(db, actor)).filter((reason) => reason.id === id));

export async function findReasons(
  db: Queryable,
  actor: Actor,
  { search, active, sort, descending, limit, cursor }: QueryOf<typeof reasonEndpoints.list>,
) {
  const found = (await loadReasons(db, actor))
    .filter(isOfferedForLeave)
    .filter((reason) => reason.active === (active ?? reason.active))
    .filter(({ name }) => folded(name).includes(folded(search ?? '')));
  if (sort) found.sort((a, b) => a[sort].localeCompare(b[sort], actor.language));
  if (descending) found.reverse();
  const left = found.slice(found.findIndex(({ id }) => id === cursor) + 1);
  const items = left.slice(0, limit);
  return { items, nextCursor: (left.length > limit && items.at(-1)?.id) || null };
}
