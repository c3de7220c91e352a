import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { areaSchema } from '../../domain/alerts/geometry';
import { newRuleSchema } from '../../domain/alerts/rules';
import { SEA_AREAS } from '../../server/team/regions/seaAreas';
import { parsePosition } from '../../src/components/alerts/drawing';

test('every built-in sea area is a sound polygon', () => {
  const unsound = SEA_AREAS.filter(({ geometry }) => !areaSchema.safeParse(geometry).success);
  expect(unsound.map(({ name }) => name)).toEqual([]);
});

test('any geometry is accepted or refused in words', () => {
  const number = fc.oneof(
    fc.integer({ min: -200, max: 200 }),
    fc.constantFrom(180, -180, null, 'x'),
  );
  const nested = depth => (depth === 0 ? number : fc.array(nested(depth - 1), { maxLength: 4 }));
  const target = fc.record({
    type: fc.constantFrom('LineString', 'Polygon', 'MultiPolygon', 'Point'),
    coordinates: fc.oneof(...[0, 1, 2, 3, 4].map(nested)),
  });
  const kind = fc.constantFrom(
    { trigger: 'lineCross' },
    { trigger: 'arrive', targetType: 'region' },
  );
  fc.assert(
    fc.property(kind, target, (rule, target) => {
      const { error } = newRuleSchema.safeParse({
        subjectType: 'vessel',
        subjectId: 'v1',
        ...rule,
        target,
      });
      expect(error?.issues[0].message ?? '').not.toMatch(/^Invalid/);
    }),
    { seed: 6, numRuns: 1000 },
  );
});

test('a position is read as decimals or as degrees and minutes', () => {
  for (const text of [
    '-33.5, -4.25',
    '-33.5 -4.25',
    '33.5S 4.25w',
    '33°30.00′S 004°15.00′W',
    '33 30 S, 4 15 W',
  ]) {
    expect(parsePosition(text), text).toEqual([-4.25, -33.5]);
  }
  for (const text of ['', '51.95', '5195', '95, 4', '51,95 4,05'])
    expect(parsePosition(text), text).toBeUndefined();
});
