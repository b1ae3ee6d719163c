import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { SECOND_MS } from '@prumo/core/time/units';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { orNullAfter } from '../../services/timeout';
import { useDevices } from '../useDevices';

const READ_EVERY_MS = 10 * SECOND_MS;
const FRESH_FOR_MS = 20 * SECOND_MS;
const ADDRESS_PATIENCE_MS = SECOND_MS;

/** Follows the device's position and address for as long as the caller is mounted. */
export function usePlace() {
  const { location } = useDevices();
  const queries = useQueryClient();
  const unkept = { gcTime: 0, retry: false };
  const positionQuery = { ...unkept, queryKey: ['position'], queryFn: () => location.position() };
  const addressQuery = (near: Coordinates | undefined) => ({
    ...unkept,
    // To about ten metres, so that a wavering fix does not ask the geocoder again and again.
    queryKey: ['address', near?.lat.toFixed(4), near?.lng.toFixed(4)],
    queryFn: () => (near ? location.addressOf(near) : null),
    staleTime: Infinity,
  });

  const { data: position, isError } = useQuery({
    ...positionQuery,
    refetchInterval: READ_EVERY_MS,
  });
  const { data: address } = useQuery({
    ...addressQuery(position),
    placeholderData: keepPreviousData,
  });

  /** For the punch itself, which never takes an old reading. Null if there is no other. */
  async function readFresh() {
    const fresh = await queries
      .fetchQuery({ ...positionQuery, staleTime: FRESH_FOR_MS })
      .catch(() => null);
    if (!fresh) return null;
    const asking = queries.fetchQuery(addressQuery(fresh));
    return { ...fresh, address: await orNullAfter(ADDRESS_PATIENCE_MS, asking) };
  }

  return { position: isError ? null : position, address, readFresh };
}
