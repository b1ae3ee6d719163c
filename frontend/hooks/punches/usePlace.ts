import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { FRESH_FOR_MS, type Position } from '../../services/devices/location';
import { orNullAfter } from '../../services/timeout';
import { useDevices } from '../useDevices';

const ASK_AFTER_SILENCE_MS = 10 * SECOND_MS;
const ADDRESS_PATIENCE_MS = SECOND_MS;

const POSITION_KEY = ['position'];

/** The watch's latest fix. While the watch is silent, the device is also asked outright. */
function usePosition() {
  const { location } = useDevices();
  const queries = useQueryClient();
  const onNextFix = useRef<(position: Position) => void>(undefined);
  useEffect(
    () =>
      location.watch((position) => {
        onNextFix.current?.(position);
        queries.setQueryData(POSITION_KEY, position);
      }),
    [location, queries],
  );

  const nextFix = () => new Promise<Position>((resolve) => (onNextFix.current = resolve));
  const query = {
    retry: false,
    gcTime: 0,
    queryKey: POSITION_KEY,
    queryFn: () => Promise.race([nextFix(), location.position()]),
  };
  const { data, isError } = useQuery({ ...query, refetchInterval: ASK_AFTER_SILENCE_MS });
  return {
    position: isError ? null : data,
    readFresh: () => queries.fetchQuery({ ...query, staleTime: FRESH_FOR_MS }).catch(() => null),
  };
}

/** Follows the device's position and address for as long as the caller is mounted. */
export function usePlace() {
  const { location } = useDevices();
  const queries = useQueryClient();
  const { position, readFresh } = usePosition();
  const addressQuery = (near: Coordinates | null | undefined) => ({
    retry: false,
    gcTime: MINUTE_MS,
    // To about ten metres, so that a wavering fix does not ask the geocoder again and again.
    queryKey: ['address', near?.lat.toFixed(4), near?.lng.toFixed(4)],
    queryFn: () => (near ? location.addressOf(near) : null),
    staleTime: Infinity,
  });
  const { data: address } = useQuery({
    ...addressQuery(position),
    placeholderData: keepPreviousData,
    // Android's geocoder blocks the thread that the camera needs, so nothing is looked up ahead.
    enabled: Platform.OS !== 'android',
  });

  /** For the punch itself, which never takes an old reading. The address is asked for last. */
  async function placeOfPunch(photo: Promise<unknown>) {
    const [fresh] = await Promise.all([readFresh(), photo]);
    if (!fresh) return null;
    const asking = queries.fetchQuery(addressQuery(fresh));
    return { ...fresh, address: await orNullAfter(ADDRESS_PATIENCE_MS, asking) };
  }

  return { position, address, placeOfPunch };
}
