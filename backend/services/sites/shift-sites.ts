import { Refusal } from '@prumo/core/contracts/refusal';
import type { GivenShift, Shift } from '@prumo/core/contracts/schedules/shifts';
import { DEFAULT_RADIUS_M } from '@prumo/core/contracts/sites/sites';
import { folded } from '@prumo/core/folded';
import type { Site } from '@prumo/core/rules/punches/geofence';
import type { Transaction } from '../../data/database';
import type { Actor } from '../actor';
import { assertSitesChoosable } from './choose';
import { loadSites } from './read';
import { insertSite } from './write';

type ShiftSites = Pick<Shift, 'name' | 'siteIds' | 'siteLat' | 'siteLng' | 'radiusM'>;

export const NO_SITES = { siteIds: [], siteLat: null, siteLng: null, radiusM: DEFAULT_RADIUS_M };

/** Leaves room in a site's name for a number. */
const LONGEST_STEM = 90;

/** A new one is named after the shift. */
async function findOrAddSite(tx: Transaction, actor: Actor, shiftName: string, place: Site) {
  const { lat, lng, radiusM } = place;
  const known = await loadSites(tx, actor);
  const same = known.find(
    (site) => site.active && site.lat === lat && site.lng === lng && site.radiusM === radiusM,
  );
  if (same) return same;
  const taken = new Set(known.map(({ name }) => folded(name)));
  const stem = [...shiftName].slice(0, LONGEST_STEM).join('');
  let name = shiftName;
  for (let count = 2; taken.has(folded(name)); count++) name = `${stem} (${count})`;
  return insertSite(tx, actor, { name, lat, lng, radiusM });
}

/**
 * A shift's sites after an edit. Other coordinates or another radius give it another first site,
 * and leave the old one as it is for earlier dates and for whoever else has it.
 */
export async function siteIdsAfter(
  tx: Transaction,
  actor: Actor,
  before: ShiftSites,
  given: GivenShift,
) {
  await assertSitesChoosable(tx, actor, given, before);
  const {
    siteIds = before.siteIds,
    siteLat: lat = before.siteLat,
    siteLng: lng = before.siteLng,
  } = given;
  const radiusM = given.radiusM ?? before.radiusM;
  if ((lat === null) !== (lng === null))
    throw new Refusal('half_a_site', { field: lat === null ? 'siteLat' : 'siteLng' });

  const isMoved = lat !== before.siteLat || lng !== before.siteLng || radiusM !== before.radiusM;
  const isTheOnlyOne = siteIds.length === 0 && given.siteLat != null;
  if (!isMoved && !isTheOnlyOne) return siteIds;

  const others = siteIds.filter((id) => id !== before.siteIds[0]);
  if (lat === null || lng === null) return others;
  const first = await findOrAddSite(tx, actor, given.name ?? before.name, { lat, lng, radiusM });
  return [...new Set([first.id, ...others])];
}
