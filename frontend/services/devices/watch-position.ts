import { SECOND_MS } from '@prumo/core/time/units';
import { Accuracy, watchPositionAsync, type LocationCallback } from 'expo-location';

const EVERY_SECOND = {
  accuracy: Accuracy.High,
  timeInterval: SECOND_MS,
  // Android would otherwise report only after 50 m.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Returns the way to stop. A watch that cannot start just stays silent. */
export function watchPosition(onFix: LocationCallback): () => void {
  const watching = watchPositionAsync(EVERY_SECOND, onFix).catch(() => null);
  return () => void watching.then((subscription) => subscription?.remove());
}
