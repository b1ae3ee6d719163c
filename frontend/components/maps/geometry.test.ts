import { placeAmong } from '@prumo/core/rules/punches/geofence';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clustersOf,
  coordinatesIn,
  frameAround,
  MARKER_SIZE,
  pointOf,
  scaleBarOf,
} from './geometry';

const site = { lat: -23.5662, lng: -46.6861, radiusM: 150 };
const offset = fc.integer({ min: -20_000, max: 20_000 }).map((steps) => steps / 100_000);
const nearby = fc
  .tuple(offset, offset)
  .map(([north, east]) => ({ lat: site.lat + north, lng: site.lng + east }));

test('every pin is in view, as far from the site as the geofence measures it', () => {
  const drawnToScale = fc.property(fc.array(nearby, { minLength: 1 }), (pins) => {
    const frame = frameAround(pins, [site], 358, 220);
    const centre = pointOf(site, frame);
    for (const pin of pins) {
      const { x, y } = pointOf(pin, frame);
      expect(Math.min(x, y, 358 - x, 220 - y)).toBeGreaterThan(MARKER_SIZE / 2);
      const drawnM = Math.hypot(x - centre.x, y - centre.y) * frame.metresPerPoint;
      const { distanceM } = placeAmong([site], pin);
      expect(Math.abs(drawnM - distanceM)).toBeLessThan(1 + distanceM / 100);
    }
  });
  fc.assert(drawnToScale, { seed: 1 });
});

test('colleagues at one door share a marker, and someone across town has their own', () => {
  const pins = [0, 0.0001, 0.02].map((north, id) => ({ ...site, id, lat: site.lat + north }));
  const clusters = clustersOf(pins, frameAround(pins, [site], 358, 220));
  expect(clusters.map((cluster) => cluster.map(({ id }) => id))).toEqual([[0, 1], [2]]);
});

test('the scale bar shows a round distance', () => {
  expect(scaleBarOf({ metresPerPoint: 4 }, 80)).toEqual({ metres: 200, width: 50 });
});

test.each([
  '-23.5225, -46.7031',
  '(-23,5225, -46,7031)',
  'https://maps.example/place/Loja/@-23.5101,-46.7102,17z/data=!3d-23.5225!4d-46.7031',
  'https://maps.example/#map=19/-23.5225/-46.7031',
  'https://maps.example/?ll=-23.5225%2C-46.7031',
])('%s is read as a place', (text) => {
  expect(coordinatesIn(text)).toEqual({ lat: -23.5225, lng: -46.7031 });
});
