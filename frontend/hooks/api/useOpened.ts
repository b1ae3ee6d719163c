import type { Answer, CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { call } from '../../services/api/client';

export interface Opened<Item> {
  record: Item;
  readAgain: () => Promise<Item>;
}

/** Loads a record for `useEditForm`. It shares no cache, so it never starts from an old copy. */
export function useOpened<E extends Endpoint>(endpoint: E, input: CallInput<E>, enabled = true) {
  const readAgain = () => call(endpoint, input);
  return useQuery<Opened<Answer<E>>>({
    queryKey: [endpoint.path, input, useId()],
    queryFn: async () => ({ record: await readAgain(), readAgain }),
    gcTime: 0,
    enabled,
  });
}
