import { getServerInfo } from '@prumo/core/contracts/server/status';
import { useConnectivity } from '../services/connectivity';
import { useApiQuery } from './api/useApi';

/** None where the operator has set none, or while the device is offline. */
export function useMapboxToken() {
  const token = useApiQuery(getServerInfo, {}, { staleTime: Infinity }).data?.mapboxToken;
  return useConnectivity(({ online }) => online) ? token : undefined;
}
