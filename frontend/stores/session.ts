import type { Profile } from '@prumo/core/contracts/auth/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Session = { id: string } & (
  { kind: 'person'; profile: Profile } | { kind: 'terminal'; terminalId: string; companyId: string }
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
    },
  ),
);

/**
 * Whose queue and cache a session uses. A terminal's belong to its company, so that enrolling the
 * device again keeps them.
 */
export const ownerKeyOf = (session: Session): string =>
  session.kind === 'terminal'
    ? `terminal:${session.companyId}`
    : `person:${session.profile.id}:${session.profile.membership?.companyId ?? ''}`;
