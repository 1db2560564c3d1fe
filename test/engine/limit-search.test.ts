import * as fc from 'fast-check';

import { findLastPassingAmount } from '@/engine/assessment/limit-search';
import { MAX_AMOUNT } from '@/engine/money';
import { assertProperty } from '@/test/support/arbitraries';

const limitArbitrary = fc.integer({ min: 1, max: 2_000_000_000 });

/** Each function is negative up to a distance of 0, and not negative from a distance of 1. */
const EXCESS_BY_DISTANCE = {
  linear: (distance) => 0.0626 * (distance - 0.5),
  convex: (distance) => Math.max(-1000, distance - 1, 4 * distance - 5000),
  concave: (distance) => Math.min(distance - 1, distance / 100 + 5000),
  discontinuous: (distance) => (distance > 0 ? distance + 4_000_000 : -1),
  step: (distance) => (distance > 0 ? 1 : -1),
};

describe.each(Object.entries(EXCESS_BY_DISTANCE))('with a %s excess', (_name, getExcess) => {
  test('finds a ceiling', () => {
    assertProperty(limitArbitrary, (limit) => {
      expect(findLastPassingAmount(0, MAX_AMOUNT, (amount) => getExcess(amount - limit))).toBe(limit);
    });
  });

  test('finds a floor', () => {
    assertProperty(limitArbitrary, (limit) => {
      expect(findLastPassingAmount(MAX_AMOUNT, 0, (amount) => getExcess(limit - amount))).toBe(limit);
    });
  });
});
