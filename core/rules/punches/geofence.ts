import haversine from 'haversine-distance';
import type { ShiftDefinition } from '../schedules/shift-definition';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Site extends Coordinates {
  radiusM: number;
}

const LOW_ACCURACY_M = 100;

export const isLowAccuracy = (accuracyM: number | null | undefined): boolean =>
  accuracyM != null && accuracyM > LOW_ACCURACY_M;

export function siteOf(
  shift: Pick<ShiftDefinition, 'siteLat' | 'siteLng' | 'radiusM'> | null,
): Site | null {
  if (shift?.siteLat == null || shift.siteLng === null) return null;
  return { lat: shift.siteLat, lng: shift.siteLng, radiusM: shift.radiusM };
}

/** With no site there is nothing to be outside of. */
export function placeAgainst(site: Site | null, position: Coordinates) {
  if (!site) return { distanceM: null, offSite: false };
  const distanceM = haversine(site, position);
  return { distanceM: Math.round(distanceM), offSite: distanceM > site.radiusM };
}
