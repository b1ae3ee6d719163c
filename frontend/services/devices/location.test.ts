import * as Location from 'expo-location';
import { beforeEach, expect, test, vi } from 'vitest';
import { location } from './location';

vi.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  requestForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(async () => true),
  getCurrentPositionAsync: vi.fn(() => Promise.reject(new Error('No fix'))),
  getLastKnownPositionAsync: vi.fn(async () => fixOf(5 * 60_000)),
  watchPositionAsync: vi.fn(),
  reverseGeocodeAsync: vi.fn(() => Promise.reject(new Error('Offline'))),
}));

const fixOf = (ageMs) => ({
  coords: { latitude: -23.5, longitude: -46.6, accuracy: 10 },
  timestamp: Date.now() - ageMs,
});

beforeEach(() => void vi.resetAllMocks());

test('a position that another app supplies is marked as mocked', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...fixOf(0), mocked: true });
  expect(await location.position()).toEqual({
    lat: -23.5,
    lng: -46.6,
    accuracyM: 10,
    mocked: true,
  });
});

test('with no fix, the last one stands in, as uncertain as five minutes’ walk', async () => {
  expect((await location.position()).accuracyM).toBeCloseTo(430, -1);
});

test('with location turned off, no earlier fix stands in', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await expect(location.position()).rejects.toThrow('no position');
});

test('an address is one line, and null when the geocoder fails', async () => {
  expect(await location.addressOf({ lat: 0, lng: 0 })).toBeNull();
  Location.reverseGeocodeAsync.mockResolvedValue([
    {
      street: 'Rua Augusta',
      streetNumber: '12',
      district: null,
      city: null,
      subregion: 'São Paulo',
    },
  ]);
  expect(await location.addressOf({ lat: 0, lng: 0 })).toBe('Rua Augusta, 12 – São Paulo');
});

test.each([
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{}, true],
])('a permission granted with %j is precise: %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  expect(await location.isPrecise()).toBe(isPrecise);
});

test('a watch passes over an old fix, and ends even if it is stopped while it starts', async () => {
  const [onPosition, remove] = [vi.fn(), vi.fn()];
  Location.watchPositionAsync.mockImplementation(async (_options, onFix) => {
    [fixOf(60_000), fixOf(0)].forEach((fix) => onFix(fix));
    return { remove };
  });
  location.watch(onPosition)();
  await expect.poll(() => remove.mock.calls).toHaveLength(1);
  expect(onPosition).toHaveBeenCalledOnce();
});
