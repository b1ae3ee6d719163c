import { urlOf, type Answer, type CallInput, type Endpoint } from '@prumo/core/contracts/endpoint';
import { useEffect, useState } from 'react';
import { deviceDatabase } from '../../services/storage/device-database';
import { readSnapshot, writeSnapshot } from '../../services/storage/snapshots';
import { useApiQuery } from '../api/useApi';
import { useOwner, useStorageState } from './useOutbox';

interface KeptQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Like `useApiQuery`, but shows the last answer that this device kept until a new one arrives. */
export function useKeptQuery<E extends Endpoint>(
  endpoint: E,
  input: CallInput<E>,
): KeptQuery<Answer<E>> {
  const { data: fresh, error, refetch } = useApiQuery(endpoint, input);
  const [kept, setKept] = useState<{ answer?: Answer<E> }>();
  const owner = useOwner();
  const storage = useStorageState();
  const name = urlOf(endpoint, input);

  useEffect(() => {
    if (!owner || storage !== 'open') return;
    const keep = async () => {
      const database = await deviceDatabase();
      if (fresh) return writeSnapshot(database, owner, name, fresh);
      // An older version of the app may have kept another shape.
      const answer = endpoint.response?.safeParse(await readSnapshot(database, owner, name)).data;
      setKept({ answer: answer as Answer<E> | undefined });
    };
    keep().catch(() => setKept({}));
  }, [endpoint, owner, storage, name, fresh]);

  const data: Answer<E> | undefined = fresh ?? kept?.answer;
  const stillReading = !data && !kept && (storage === 'opening' || storage === 'open');
  return { data, error: stillReading ? null : error, refetch };
}
