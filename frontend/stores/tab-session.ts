import type { Session } from './session';

/** What one browser tab remembers apart from the others. */
export interface TabSession {
  read(): Session | null;
  write(session: Session | null): void;
}

/** A phone has no tabs. */
export const tabSession: TabSession = { read: () => null, write: () => undefined };
