import type { Punch } from '@prumo/core/contracts/punches/punches';
import { useFormat } from '../../../../hooks/useFormat';
import { PinMap } from '../../../maps/PinMap';
import { sitesOf } from '../../../maps/sites-of';

/** Where the day's punches were made. Those of a terminal have no position. */
export function DayMap({ punches }: { punches: Punch[] }) {
  const { time } = useFormat();
  const pins = punches.flatMap(({ id, at, lat, lng, offSite }) =>
    lat === null || lng === null ? [] : { id, lat, lng, label: time(at), flagged: offSite },
  );
  if (pins.length === 0) return null;
  return <PinMap pins={pins} sites={sitesOf(punches)} height={220} />;
}
