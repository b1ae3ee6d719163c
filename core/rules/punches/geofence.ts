import { minBy } from 'es-toolkit/array/minBy';
import haversine from 'haversine-distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Site extends Coordinates {
  radiusM: number;
  /** A site that the first release kept with a punch, or on a device, has neither. */
  id?: string;
  name?: string;
}

const LOW_ACCURACY_M = 100;

export const isLowAccuracy = (accuracyM: number | null | undefined): boolean =>
  accuracyM != null && accuracyM > LOW_ACCURACY_M;

export interface Place {
  /** The site that a position is in or, when it is off site, the one whose edge is nearest. */
  site: Site | null;
  /** From that site's centre. */
  distanceM: number | null;
  offSite: boolean;
}

/** With no site there is nothing to be outside of. */
export const UNFENCED: Place = { site: null, distanceM: null, offSite: false };

/** Where sites overlap, the position is at the one with the nearest centre. */
export function placeAmong(sites: readonly Site[], position: Coordinates): Place {
  const measured = sites.map((site) => ({ site, metres: haversine(site, position) }));
  const around = measured.filter(({ site, metres }) => metres <= site.radiusM);
  const nearest =
    minBy(around, ({ metres }) => metres) ??
    minBy(measured, ({ site, metres }) => metres - site.radiusM);
  if (!nearest) return UNFENCED;
  return {
    site: nearest.site,
    distanceM: Math.round(nearest.metres),
    offSite: around.length === 0,
  };
}
