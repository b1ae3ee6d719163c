import { create } from 'zustand';

/** What the latest call showed of the server. */
export const useServerState = create(() => ({
  answers: true,
  /** It follows newer rules than this app knows. */
  isNewer: false,
}));

/** A captive portal lets calls through with no change of network. Returns the way to stop. */
export const onServerBack = (listener: () => void) =>
  useServerState.subscribe((now, before) => now.answers && !before.answers && listener());
