import type { Profile } from '@prumo/core/contracts/auth/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { tabSession } from './tab-session';

/** The employment has ended, and the session can only deliver what is queued. */
interface LeaverSession {
  kind: 'leaver';
  profile: Pick<Profile, 'id' | 'companies'>;
  companyId: string;
  utcOffset: string;
}

export type Session = { id: string } & (
  | { kind: 'person'; profile: Profile }
  | { kind: 'terminal'; terminalId: string; companyId: string }
  | LeaverSession
);

interface SessionState {
  session: Session | null;
  /** The server ended it, and Sign-in says so. */
  expired: boolean;
  /** What the device was when the server ended it, until it is put to another use. */
  revokedTerminal: Extract<Session, { kind: 'terminal' }> | null;
  /** Someone signed out offline, and the server has yet to hear. */
  signOutPending: boolean;
}

const accountOf = (session: Session | null) =>
  session && session.kind !== 'terminal' ? session.profile.id : undefined;

/** A reloaded tab stays in its own company, for as long as the same person is signed in. */
function withOwnSession(shared: SessionState): SessionState {
  const own = tabSession.read();
  const isSamePerson = accountOf(own) && accountOf(own) === accountOf(shared.session);
  return isSamePerson ? { ...shared, session: own } : shared;
}

/** Holds no token. It is kept so that the app can start, and punch, with no network. */
export const useSession = create(
  persist(
    (): SessionState => ({
      session: null,
      expired: false,
      revokedTerminal: null,
      signOutPending: false,
    }),
    {
      name: 'prumo.session',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (stored, blank) => withOwnSession({ ...blank, ...(stored as Partial<SessionState>) }),
    },
  ),
);

useSession.subscribe(({ session }) => tabSession.write(session));

/**
 * Whose queue and cache a session uses. A terminal's belong to its company, so that enrolling the
 * device again keeps them.
 */
export function ownerKeyOf(session: Session): string {
  if (session.kind === 'terminal') return `terminal:${session.companyId}`;
  const company = session.kind === 'leaver' ? session : session.profile.membership;
  return `person:${session.profile.id}:${company?.companyId ?? ''}`;
}

/** A terminal has no account. */
export function ownerIn(ownerKey: string) {
  const [kind, first = '', second = ''] = ownerKey.split(':');
  return kind === 'person'
    ? { accountId: first, companyId: second }
    : { accountId: null, companyId: first };
}
