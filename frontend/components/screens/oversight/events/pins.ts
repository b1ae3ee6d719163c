import type { Punch } from '@prumo/core/contracts/punches/punches';
import type { Pin } from '../../../maps/geometry';

/** The punch's pin, or none when it has no position. */
export function pinsOf(punch: Punch, label: string): Pin[] {
  const { id, lat, lng, thumbnailUrl, accuracyM, offSite } = punch;
  if (lat === null || lng === null) return [];
  return [{ id, lat, lng, label, thumbnailUrl, accuracyM, flagged: offSite }];
}
