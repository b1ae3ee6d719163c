import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import * as Location from 'expo-location';
import { permissionThrough, type NeedsPermission } from './permission';

export interface Position extends Coordinates {
  accuracyM: number | null;
  /** Android says so when another app supplies the position. */
  mocked: boolean;
}

export interface Locator extends NeedsPermission {
  /** A fresh reading. Rejects when the device has none to give. */
  position(): Promise<Position>;
  /** Null offline and in browsers, which have no geocoder. */
  addressOf(coordinates: Coordinates): Promise<string | null>;
}

// The last two reach the browser's own call, which would otherwise answer with any old position.
const FRESH_READING = { accuracy: Location.Accuracy.High, maximumAge: 0, timeout: 20_000 };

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

  async position() {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync(FRESH_READING);
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
  },

  async addressOf({ lat, lng }) {
    const [place] = await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng }).catch(
      () => [],
    );
    return (place && lineOf(place)) || null;
  },
};
