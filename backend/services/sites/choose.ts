import { Refusal } from '@prumo/core/contracts/refusal';
import type { Parts } from '@prumo/core/rules/timelines/timeline';
import { difference } from 'es-toolkit/array/difference';
import type { Queryable } from '../../data/database';
import type { Actor } from '../actor';
import { loadSites } from './read';

interface WithSites {
  siteIds?: string[];
}

/** A newly chosen site must be the company's own, and active. */
export async function assertSitesChoosable(
  db: Queryable,
  actor: Actor,
  chosen: WithSites,
  before: WithSites,
) {
  const added = difference(chosen.siteIds ?? [], before.siteIds ?? []);
  if (added.length === 0) return;
  const found = (await loadSites(db, actor)).filter(({ id }) => added.includes(id));
  if (found.length < added.length) throw new Refusal('access_denied', { field: 'siteIds' });
  if (found.some(({ active }) => !active))
    throw new Refusal('inactive_choice', { field: 'siteIds' });
}

/** Gives a function that puts `siteNames` in the place of `siteIds`, for the log and the timeline. */
export async function loadSiteNamer(db: Queryable, actor: Actor) {
  const names = new Map<unknown, string>(
    (await loadSites(db, actor)).map(({ id, name }) => [id, name]),
  );
  return ({ siteIds, ...parts }: Parts): Parts =>
    Array.isArray(siteIds) ? { ...parts, siteNames: siteIds.map((id) => names.get(id)) } : parts;
}
