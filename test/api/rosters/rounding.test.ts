import { solveByRounding } from '@prumo/backend/services/rosters/solver/rounding';
import loadHighs from 'highs';
import { expect, test } from 'vitest';

const highs = await loadHighs();

/** Each pair needs one of its two at work: three halves would do, but it takes two whole people. */
function coverPairs(cost) {
  const program = `Minimize
    goal: ${cost} a + ${cost} b + ${cost} c
    Subject To
    ab: a + b >= 1
    bc: b + c >= 1
    ac: a + c >= 1
    Binary
    a b c
    End`;
  return solveByRounding(highs, program, ['a', 'b', 'c'], 20);
}

test('part days are rounded to a roster that nothing can beat', () => {
  const rounded = coverPairs(1);
  expect(rounded).toMatchObject({ reached: 2, proven: true });
  expect(rounded.chosen.size).toBe(2);
});

test('a rounding that cannot be proven best is left to the search', () => {
  expect(coverPairs(2)).toBeNull();
});
