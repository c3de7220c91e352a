import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { DAY, isoTime } from '../../domain/time';

test('isoTime equals Date.toISOString, for cached and uncached days', () => {
  const epochMs = fc.integer({ min: -1e14, max: 1e14 });
  const offsetMs = fc.double({ min: 0, max: DAY, noNaN: true });
  const property = fc.property(epochMs, offsetMs, (start, offset) => {
    for (const time of [start, start + offset])
      expect(isoTime(time)).toBe(new Date(time).toISOString());
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
