import type { LocationCallback } from 'expo-location';

/** expo-location files a browser's fixes under the browser's id for the watch, which may not be its own. */
export function watchPosition(onFix: LocationCallback): () => void {
  const id = navigator.geolocation.watchPosition(onFix, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
}
