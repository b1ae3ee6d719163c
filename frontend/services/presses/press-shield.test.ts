import { afterAll, expect, test, vi } from 'vitest';
import { isShielded, shieldSpot } from './press-shield';

vi.useFakeTimers();
afterAll(() => vi.useRealTimers());

test.each([
  ['at once, a little to the side', 120, { pageX: 110, pageY: 312 }, true],
  ['at once, on the next control', 120, { pageX: 148, pageY: 300 }, false],
  ['half a second later', 500, { pageX: 100, pageY: 300 }, false],
  ['at once, by a screen reader', 120, {}, false],
])('a second tap %s', (_, afterMs, tap, isIgnored) => {
  shieldSpot({ pageX: 100, pageY: 300 });
  vi.advanceTimersByTime(afterMs);
  expect(isShielded(tap)).toBe(isIgnored);
});
