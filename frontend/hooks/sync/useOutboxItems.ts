import { useCallback, useEffect, useState } from 'react';
import type { ItemKind, ItemState } from '../../services/outbox/items';
import type { Outbox } from '../../services/outbox/outbox';
import { useOutbox, useStorageState } from './useOutbox';

type Read<Value> = (outbox: Outbox) => Promise<Value>;

/** Reads again whenever the outbox changes. Undefined at first, and null where there is no outbox. */
function useOutboxRead<Value>(read: Read<Value>): Value | null | undefined {
  const outbox = useOutbox();
  const storage = useStorageState();
  const [last, setLast] = useState<{ read: Read<Value>; value: Value }>();
  useEffect(() => {
    if (!outbox) return;
    const load = () => void read(outbox).then((value) => setLast({ read, value }), console.error);
    load();
    return outbox.status.subscribe(load);
  }, [outbox, read]);

  if (storage === 'in_other_tab' || storage === 'unavailable') return null;
  return last?.read === read ? last.value : undefined;
}

export const useOutboxItem = (id: string) =>
  useOutboxRead(useCallback((outbox: Outbox) => outbox.find(id), [id]));

const NONE: never[] = [];
const UNSENT: ItemState[] = ['held', 'waiting', 'refused'];

/** The oldest `limit` of them. Pass the same `states` array on every render. */
export function useOutboxItems<Kind extends ItemKind>(
  kind: Kind,
  states: ItemState[],
  limit?: number,
) {
  const read = useCallback(
    (outbox: Outbox) => outbox.list(kind, states, limit),
    [kind, states, limit],
  );
  return useOutboxRead(read) ?? NONE;
}

export const useUnsentItems = <Kind extends ItemKind>(kind: Kind) => useOutboxItems(kind, UNSENT);
