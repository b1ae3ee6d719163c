import { urlOf, type Answer, type CallInput, type Endpoint } from '@prumo/core/contracts/endpoint';
import { useEffect, useState } from 'react';
import { deviceDatabase } from '../../services/storage/device-database';
import { readSnapshot, writeSnapshot } from '../../services/storage/snapshots';
import { useApiQuery } from '../useApi';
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
  const [kept, setKept] = useState<{ answer: Answer<E> | null }>();
  const owner = useOwner();
  const storage = useStorageState();
  const name = urlOf(endpoint, input);

  useEffect(() => {
    if (!owner || storage !== 'open') return;
    const keep = async () => {
      const database = await deviceDatabase();
      if (fresh) await writeSnapshot(database, owner, name, fresh);
      else setKept({ answer: await readSnapshot(database, owner, name) });
    };
    keep().catch(() => setKept({ answer: null }));
  }, [owner, storage, name, fresh]);

  const data: Answer<E> | undefined = fresh ?? kept?.answer ?? undefined;
  const stillReading = !data && !kept && (storage === 'opening' || storage === 'open');
  return { data, error: stillReading ? null : error, refetch };
}
