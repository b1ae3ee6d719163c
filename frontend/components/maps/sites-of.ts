import type { Site } from '@prumo/core/rules/punches/geofence';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** The sites of some punches, each once. One that has moved between them is there twice. */
export const sitesOf = (punches: { site: Site | null }[]) =>
  uniqBy(
    punches.flatMap(({ site }) => site ?? []),
    ({ lat, lng, radiusM }) => `${lat} ${lng} ${radiusM}`,
  );
