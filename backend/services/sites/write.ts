import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { sites } from '../../models/sites';
import type { Actor } from '../actor';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';
import { readSite } from './read';

type SiteDraft = BodyOf<typeof siteEndpoints.create>;
type SiteChange = BodyOf<typeof siteEndpoints.update>;

const refuseTakenName = refuseConflicts({ sites_name: ['name_taken', 'name'] });

export async function insertSite(tx: Transaction, actor: Actor, draft: SiteDraft) {
  const site = onlyRow(
    await tx
      .insert(sites)
      .values({ ...draft, companyId: actor.companyId })
      .returning()
      .catch(refuseTakenName),
  );
  await logChanges(tx, actor, [
    { subject: 'site', action: 'created', subjectId: site.id, subjectName: site.name },
  ]);
  return site;
}

export const addSite = ({ db }: Context, actor: Actor, draft: SiteDraft) =>
  db.transaction(async (tx) => ({ ...(await insertSite(tx, actor, draft)), headcount: 0 }));

/** The ledger looks for these names, to let in a punch that is older than its fence. */
const asLogged = ({ name, lat, lng, radiusM, active }: SiteChange) => ({
  name,
  siteLat: lat,
  siteLng: lng,
  radiusM,
  active,
});

export const changeSite = ({ db }: Context, actor: Actor, id: string, change: SiteChange) =>
  db.transaction(async (tx) => {
    const before = await readSite(tx, actor, id);
    const { shiftCount, headcount } = before;
    if (change.active === false && shiftCount + headcount > 0)
      throw new Refusal('site_in_use', { shifts: shiftCount, people: headcount });

    await tx
      .update(sites)
      .set({ id, ...change })
      .where(eq(sites.id, id))
      .catch(refuseTakenName);
    const after = { ...before, ...change };
    const entry = { subject: 'site', subjectId: id, subjectName: after.name } as const;
    await logChanges(
      tx,
      actor,
      editEntries(entry, fieldChanges(asLogged(before), asLogged(change))),
    );
    return after;
  });
