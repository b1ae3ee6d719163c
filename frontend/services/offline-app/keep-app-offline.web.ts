const TAB_LOCK = 'prumo-tab';

// Every tab shares this lock for as long as it lives, which lets each count the others.
void navigator.locks?.request(
  TAB_LOCK,
  { mode: 'shared' },
  () => new Promise<never>(() => undefined),
);

async function isOnlyTab() {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === TAB_LOCK).length === 1;
}

/**
 * A new version waits while any tab runs the old one, whose files the server no longer has. A reload
 * alone would not end that wait, so a tab that has just started, and is alone, switches over.
 */
async function register() {
  const { active, waiting } = await navigator.serviceWorker.register('/service-worker.js');
  if (!active || !waiting || !(await isOnlyTab())) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

let registering: Promise<void> | undefined;

/** Has the browser keep the app's files, so that it starts without a network. The build makes the worker. */
export async function keepAppOffline(): Promise<void> {
  if (__DEV__) return;
  await (registering ??= register().catch((error: unknown) => {
    console.warn('The app will need a network to start', error);
  }));
}
