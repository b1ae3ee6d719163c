import type { Punch } from '@prumo/core/contracts/punches/punches';
import { useFormat } from '../../../../hooks/useFormat';
import { PinMap } from '../../../maps/PinMap';

/** Where the day's punches were made. Those of a terminal have no position. */
export function DayMap({ punches }: { punches: Punch[] }) {
  const { time } = useFormat();
  const pins = punches.flatMap(({ id, at, lat, lng, offSite }) =>
    lat === null || lng === null ? [] : { id, lat, lng, label: time(at), flagged: offSite },
  );
  if (pins.length === 0) return null;
  return (
    <PinMap
      pins={pins}
      sites={punches.flatMap(({ site }) => site ?? []).slice(0, 1)}
      height={220}
    />
  );
}
