import { getProfile, type Tokens } from '@prumo/core/contracts/auth/auth';
import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import { MINUTE_MS } from '@prumo/core/time/units';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect } from 'react';
import type { ZodType } from 'zod';
import { call } from '../../services/api/client';
import { startSession } from '../../services/api/session-keeper';
import { useSession } from '../../stores/session';
import { useApiQuery } from '../api/useApi';
import { useRepeatable } from '../api/useRepeatable';

/** For any call that answers tokens: makes it, and enters that session. */
export const useSignIn = <E extends Endpoint & { response: ZodType<Tokens> }>(endpoint: E) =>
  useRepeatable(async (input: CallInput<E>, config) =>
    startSession(await call(endpoint, input, config)),
  );

/** Keeps the stored role, companies and date in step with the server, and lets a reactivated leaver back in. */
export function useFreshProfile(): void {
  const query = useApiQuery(getProfile, {}, { refetchInterval: 5 * MINUTE_MS });
  const profile = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  useEffect(() => {
    const { session } = useSession.getState();
    if (!profile || !session || session.kind === 'terminal') return;
    const fresh = { id: session.id, kind: 'person', profile } as const;
    // A new session object draws the whole app again.
    if (!isEqual(fresh, session)) useSession.setState({ session: fresh });
  }, [profile]);
}
