import { getProfile, logout, refresh } from '@prumo/core/contracts/auth';
import type { AccessClaims, Tokens } from '@prumo/core/contracts/auth';
import { jwtDecode } from 'jwt-decode';
import { useSession, type Session } from '../../stores/session';
import { ApiRefusal, Unreachable } from './errors';
import { tokenVault } from './token-vault';
import { bearer, callWithoutSession } from './transport';

let access: { token: string; sessionId: string } | undefined;
let renewal: Promise<void> | undefined;

export const currentSessionId = () => useSession.getState().session?.id;

async function sessionOf(accessToken: string): Promise<Session> {
  const { sid: id, sub, role, companyId } = jwtDecode<AccessClaims>(accessToken);
  const current = useSession.getState().session;
  if (current?.id === id) return current;
  if (role === 'terminal' && companyId) return { id, kind: 'terminal', terminalId: sub, companyId };
  const profile = await callWithoutSession(getProfile, {}, { headers: bearer(accessToken) });
  return { id, kind: 'person', profile };
}

/** Takes the tokens of any way of signing in. The app then shows that session's Home. */
export async function startSession({ accessToken, refreshToken }: Tokens): Promise<void> {
  const session = await sessionOf(accessToken);
  await tokenVault.write(refreshToken);
  access = { token: accessToken, sessionId: session.id };
  useSession.setState({ session, expired: false, signOutPending: false });
}

async function renew(sessionId: string): Promise<void> {
  try {
    const tokens = await callWithoutSession(refresh, {
      body: { refreshToken: await tokenVault.read() },
    });
    if (currentSessionId() === sessionId) await startSession(tokens);
  } catch (error) {
    if (error instanceof ApiRefusal && error.status === 401 && currentSessionId() === sessionId) {
      useSession.setState({ session: null, expired: true });
    }
    throw error;
  }
}

/**
 * A token of that session and no other: someone else may sign in while a call waits, here or in
 * another tab. Calls that find the token `rejected` share one refresh.
 */
export async function accessTokenOf(sessionId: string, rejected?: string): Promise<string> {
  if (currentSessionId() === sessionId && (!access || access.token === rejected)) {
    await (renewal ??= renew(sessionId).finally(() => (renewal = undefined)));
  }
  if (access?.sessionId !== sessionId) throw new Unreachable('The session has changed');
  return access.token;
}

/** Tells the server of a sign-out. If it cannot be reached, this is tried again on reconnect. */
export async function finishSignOut(): Promise<void> {
  const isPending = () => useSession.getState().signOutPending;
  if (!isPending()) return;
  const body = { refreshToken: await tokenVault.read() };
  const told = await callWithoutSession(logout, { body }).then(
    () => true,
    () => false,
  );
  if (!told || !isPending()) return;
  await tokenVault.write(undefined);
  useSession.setState({ signOutPending: false });
}

export function signOut(): void {
  access = undefined;
  useSession.setState({ session: null, expired: false, signOutPending: true });
  void finishSignOut();
}
