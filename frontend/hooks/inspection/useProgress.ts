import { getExportProgress } from '@prumo/core/contracts/inspection/inspection';
import { SECOND_MS } from '@prumo/core/time/units';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useApiQuery } from '../api/useApi';

/** `renew` gives the `progressId` to send with the next long call. */
export function useProgressId() {
  const [id, setId] = useState('');
  function renew() {
    const next = randomUUID();
    setId(next);
    return next;
  }
  return { id, renew };
}

export function usePercentDone(id: string): number {
  const options = { enabled: id !== '', refetchInterval: SECOND_MS, gcTime: 0 };
  return useApiQuery(getExportProgress, { params: { id } }, options).data?.percent ?? 0;
}
