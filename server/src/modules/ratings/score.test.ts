import { expect, it } from 'vitest';
import { calculateRankScore } from './score.js';

it.each([
  { starSum: 0, ratingCount: 0, completedCount: 0, expected: 3.5 },
  { starSum: 50, ratingCount: 10, completedCount: 0, expected: 4.5 },
  { starSum: 50, ratingCount: 10, completedCount: 10, expected: 4.55 },
  { starSum: 0, ratingCount: 0, completedCount: 20, expected: 3.6 },
  { starSum: 0, ratingCount: 0, completedCount: 21, expected: 3.6 },
])(
  'scores $starSum stars in $ratingCount ratings and $completedCount appointments as $expected',
  ({ expected, ...input }) => {
    expect(calculateRankScore(input)).toBeCloseTo(expected, 10);
  },
);
