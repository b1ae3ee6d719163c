import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useConnectivity } from '../connectivity';
import { ApiRefusal } from './errors';

export function refetchOnReconnect(): void {
  useConnectivity.subscribe(({ online, foreground }) => {
    onlineManager.setOnline(online);
    focusManager.setFocused(foreground);
  });
}

/** Offline, calls fail at once instead of pausing, so that a screen can say what is wrong. */
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) =>
          failures < 1 && !(error instanceof ApiRefusal) && useConnectivity.getState().online,
      },
      mutations: { networkMode: 'always' },
    },
  });

let current: { sessionId: string | undefined; client: QueryClient } | undefined;

/** Each session starts with an empty cache, so nothing crosses between people or companies. */
export function queryClientOf(sessionId: string | undefined): QueryClient {
  if (!current || current.sessionId !== sessionId)
    current = { sessionId, client: createQueryClient() };
  return current.client;
}
