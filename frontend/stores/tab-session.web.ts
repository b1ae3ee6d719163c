import type { Session } from './session';
import type { TabSession } from './tab-session';

const KEY = 'prumo.tabSession';

export const tabSession: TabSession = {
  read: () => JSON.parse(sessionStorage.getItem(KEY) ?? 'null') as Session | null,
  write: (session) => sessionStorage.setItem(KEY, JSON.stringify(session)),
};
