import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { createFormatter, formatDuration, formatLatLon, formatTimeAt } from '../../domain/format';
import { bearingDeg, distanceNm, travel, wrapDegrees } from '../../domain/geo';
import { parseDecimal } from '../../domain/input';
import { foldName } from '../../domain/text';
import { HOUR, MINUTE } from '../../domain/time';

test('quantities follow the chosen units, and unknown is never zero', () => {
  const format = createFormatter({ distanceUnit: 'km', lengthUnit: 'ft', timeZone: 'utc' });
  expect([format.distance(1000), format.length(100), format.speed(0), format.speed(null)]).toEqual([
    '1,852 km',
    '328.1 ft',
    '0.0 kn',
    'Unknown',
  ]);
  expect(format.fromField(format.toField('2027-01-07T23:30:00Z', 'datetime'))).toBe(
    Date.parse('2027-01-07T23:30:00Z'),
  );
});

test('rounding carries into the next unit', () => {
  expect(formatLatLon({ lat: -0.9999999, lon: 4.05 })).toBe('01°00.00′S 004°03.00′E');
  expect([59.6 * MINUTE, 23.999 * HOUR, 47.6 * HOUR].map(formatDuration)).toEqual([
    '1 h',
    '1 d',
    '2 d',
  ]);
  expect(formatTimeAt('2023-07-04T22:30Z', 330, Date.parse('2023-01-02'))).toBe(
    '5 Jul 04:00 UTC+5:30',
  );
});

test('typed names and numbers are read as people mean them', () => {
  expect(['  Lüderitz ', 'Tromsø', "St. John's"].map(foldName)).toEqual([
    'LUDERITZ',
    'TROMSO',
    'ST JOHNS',
  ]);
  expect([' 12,5', '.5', '', '1,2,3', '12 kn', '1e3'].map(parseDecimal)).toEqual([
    12.5,
    0.5,
    NaN,
    NaN,
    NaN,
    NaN,
  ]);
});

test('travelling a course and distance gives that course and distance back', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const property = fc.property(
    between(-85, 85),
    between(-180, 180),
    between(0, 360),
    between(1, 9000),
    (lat, lon, course, nm) => {
      const end = travel({ lat, lon }, course, nm);
      expect(distanceNm({ lat, lon }, end)).toBeCloseTo(nm, 3);
      expect(wrapDegrees(bearingDeg({ lat, lon }, end) - course)).toBeCloseTo(0, 3);
      expect(Math.abs(end.lon)).toBeLessThanOrEqual(180);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 200 });
});
