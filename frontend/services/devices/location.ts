import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import * as Location from 'expo-location';
import { orNullAfter } from '../timeout';
import { permissionThrough, type NeedsPermission } from './permission';
import { watchPosition } from './watch-position';

export interface Position extends Coordinates {
  accuracyM: number | null;
  /** Android says so when another app supplies the position. */
  mocked: boolean;
}

export interface Locator extends NeedsPermission {
  /** False when only an approximate position is allowed, which also reads as `granted`. */
  isPrecise(): Promise<boolean>;
  /** Reports each new fix until it is stopped. Its first comes sooner than `position`'s. */
  watch(onPosition: (position: Position) => void): () => void;
  /** Rejects when the device has none to give. */
  position(): Promise<Position>;
  /** Null offline and in browsers, which have no geocoder. */
  addressOf(coordinates: Coordinates): Promise<string | null>;
}

const FRESH_READING = {
  accuracy: Location.Accuracy.High,
  // This reaches the browser's own call, which would otherwise answer with any old position.
  maximumAge: 0,
  // Android would ask to turn on Google's location service at every reading, however often declined.
  mayShowUserSettingsDialog: false,
};

export const FRESH_FOR_MS = 20 * SECOND_MS;

const FIX_PATIENCE_MS = 10 * SECOND_MS;
const OLDEST_LAST_FIX_MS = 15 * MINUTE_MS;
const WALKING_M_PER_MS = 1.4 / SECOND_MS;

const positionOf = ({ coords, mocked = false }: Location.LocationObject): Position => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  mocked,
});

/** In a basement no fix comes. The last one stands in, as uncertain as the walk since then. */
async function lastPosition(): Promise<Position> {
  const allowed =
    (await Location.hasServicesEnabledAsync()) &&
    (await Location.getForegroundPermissionsAsync()).granted;
  const last =
    allowed && (await Location.getLastKnownPositionAsync({ maxAge: OLDEST_LAST_FIX_MS }));
  if (!last) throw new Error('The device has no position');
  const walkedM = Math.abs(Date.now() - last.timestamp) * WALKING_M_PER_MS;
  return { ...positionOf(last), accuracyM: (last.coords.accuracy ?? 0) + walkedM };
}

const joined = (parts: (string | null)[], separator: string) =>
  parts.filter(Boolean).join(separator);

function lineOf(place: Location.LocationGeocodedAddress): string {
  const street = joined([place.street, place.streetNumber], ', ') || place.name;
  return joined([street, joined([place.district, place.city ?? place.subregion], ', ')], ' – ');
}

export const location: Locator = {
  ...permissionThrough(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),

  async isPrecise() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
  },

  // An iPhone starts with the last fix that it had, however old.
  watch: (onPosition) =>
    watchPosition((fix) => {
      if (Date.now() - fix.timestamp < FRESH_FOR_MS) onPosition(positionOf(fix));
    }),

  async position() {
    const fix = await orNullAfter(FIX_PATIENCE_MS, Location.getCurrentPositionAsync(FRESH_READING));
    return fix ? positionOf(fix) : lastPosition();
  },

  async addressOf({ lat, lng }) {
    const [place] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng }).catch(
      () => [],
    );
    return (place && lineOf(place)) || null;
  },
};
