import { getProfile, logout, refresh } from '@prumo/core/contracts/auth/auth';
import type { AccessClaims, Tokens } from '@prumo/core/contracts/auth/auth';
import { jwtDecode } from 'jwt-decode';
import { useSession, type Session } from '../../stores/session';
import { createSerialQueue } from '../serial-queue';
import { ApiRefusal, Unreachable } from './errors';
import { tokenVault } from './token-vault';
import { bearer, callWithoutSession } from './transport';

let access: { token: string; sessionId: string } | undefined;
let renewal: Promise<void> | undefined;

/** The stored token and the session change together, so neither is seen with the other's old value. */
const atVault = createSerialQueue();

const storedToken = async () => ({ refreshToken: await atVault(() => tokenVault.read()) });

export const currentSessionId = () => useSession.getState().session?.id;

async function sessionOf(accessToken: string): Promise<Session> {
  const { sid: id, sub, role, companyId, utcOffset } = jwtDecode<AccessClaims>(accessToken);
  const current = useSession.getState().session;
  if (role === 'leaver' && companyId && utcOffset) {
    const companies = current && current.kind !== 'terminal' ? current.profile.companies : [];
    return { id, kind: 'leaver', profile: { id: sub, companies }, companyId, utcOffset };
  }
  if (current?.id === id && current.kind !== 'leaver') return current;
  if (role === 'terminal' && companyId) return { id, kind: 'terminal', terminalId: sub, companyId };
  const profile = await callWithoutSession(getProfile, {}, { headers: bearer(accessToken) });
  return { id, kind: 'person', profile };
}

async function adoptTokens({ accessToken, refreshToken }: Tokens, isWanted: () => boolean) {
  const session = await sessionOf(accessToken);
  await atVault(async () => {
    if (isWanted()) await tokenVault.write(refreshToken);
    // A sign-out during the write stands, or the next person would punch as this one.
    if (!isWanted()) return;
    access = { token: accessToken, sessionId: session.id };
    useSession.setState({ session, expired: false, revokedTerminal: null, signOutPending: false });
  });
}

/** Takes the tokens of any way of signing in. The app then shows that session's Home. */
export const startSession = (tokens: Tokens): Promise<void> => adoptTokens(tokens, () => true);

async function renew(sessionId: string): Promise<void> {
  const isCurrent = () => currentSessionId() === sessionId;
  try {
    const body = { ...(await storedToken()), sessionId };
    if (!isCurrent()) return;
    const tokens = await callWithoutSession(refresh, { body });
    if (isCurrent()) await adoptTokens(tokens, isCurrent);
  } catch (error) {
    if (error instanceof ApiRefusal && error.status === 401 && isCurrent()) {
      useSession.setState(({ session }) => ({
        session: null,
        expired: true,
        revokedTerminal: session?.kind === 'terminal' ? session : null,
      }));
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
  const body = await storedToken();
  if (!isPending()) return;
  const told = await callWithoutSession(logout, { body }).then(
    () => true,
    () => false,
  );
  await atVault(async () => {
    if (!told || !isPending()) return;
    await tokenVault.write(undefined);
    useSession.setState({ signOutPending: false });
  });
}

export function signOut(): void {
  access = undefined;
  useSession.setState({ session: null, expired: false, signOutPending: true });
  void finishSignOut();
}
