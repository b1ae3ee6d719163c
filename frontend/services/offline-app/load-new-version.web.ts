/** Downloads the new version first, so that `keepAppOffline` finds it waiting after the reload. */
export async function loadNewVersion(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update();
  const worker = registration?.installing;
  if (worker) await new Promise((resolve) => worker.addEventListener('statechange', resolve));
  location.reload();
}
