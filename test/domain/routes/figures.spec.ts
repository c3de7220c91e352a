import { expect, test } from '@playwright/test';
import { consumptionAt, typicalBurn } from '../../../domain/routes/consumption';
import {
  defaultSpeed,
  figuresOf,
  speedSchema,
  speedToArrive,
} from '../../../domain/routes/figures';
import { misfitOf } from '../../../domain/routes/limits';
import { formatVariantTitle } from '../../../domain/routes/wording';
import { DAY } from '../../../domain/time';

const sailing = { departAt: Date.UTC(2027, 0, 1), speedKn: 12, consumptionTPerDay: 30 };

test('3,600 nm at 12 kn and 30 t/day is 12.5 days and 375 t', () => {
  expect(figuresOf(3600, { ...sailing, grade: 'VLSFO' })).toEqual({
    days: 12.5,
    etaUtc: '2027-01-13T12:00:00.000Z',
    fuelT: 375,
    co2T: 1167.75,
    co2eT: expect.closeTo(1186.16, 2),
  });
  expect(figuresOf(3600, { ...sailing, grade: 'HSFO' }).co2T).toBe(1167.75);
  expect(figuresOf(3600, { ...sailing, grade: 'MGO' }).co2T).toBe(1202.25);
});

test('a speed is from 1 to 30 kn, with either decimal mark (B52)', () => {
  expect([1, 30, '12,5', ' 12.5 '].map(speed => speedSchema.parse(speed))).toEqual([
    1, 30, 12.5, 12.5,
  ]);
  for (const speed of [0, -3, 0.9, 30.1, '', 'fast', '1,2,3', null, NaN]) {
    expect(speedSchema.safeParse(speed).error.issues[0].message).toBe(
      'Enter a speed between 1 and 30 kn',
    );
  }
});

test('the default speed is her own when that is a valid one', () => {
  expect([14.2, 0, 0.4, 45, null, undefined].map(defaultSpeed)).toEqual([14.2, 12, 12, 12, 12, 12]);
});

test('the speed needed is rounded up, so that she is not late', () => {
  expect(speedToArrive(3600, 0, 12.5 * DAY)).toBe(12);
  expect(speedToArrive(3601, 0, 12.5 * DAY)).toBe(12.1);
  expect(speedToArrive(3600, DAY, DAY)).toBeNull();
});

test('the default consumption follows size, load and speed', () => {
  const capesize = { segment: 'Bulk carrier', subSegment: 'Capesize' };
  expect(consumptionAt(typicalBurn(capesize), 14)).toBe(52);
  expect(consumptionAt(typicalBurn(capesize), 11)).toBeCloseTo(29, 0);
  expect(consumptionAt(typicalBurn(capesize, 'ballast'), 14)).toBeCloseTo(44, 0);
  expect(consumptionAt(typicalBurn(capesize), 1)).toBeGreaterThan(3);
  expect(typicalBurn({ segment: 'Tanker', subSegment: null })).toEqual([25, 13]);
  expect(consumptionAt(typicalBurn(), 12)).toBe(25);
});

test('a canal takes less draught from a larger hull, and an unknown size rules nothing out', () => {
  expect(misfitOf('suez', { beamM: 48, draughtM: 19 })).toBeNull();
  expect(misfitOf('suez', { beamM: 60, draughtM: 19 })).toBe(
    'Her draught of 19 m is over the 17.2 m limit',
  );
  expect(misfitOf('kiel', { loaM: 150, draughtM: 9.5 })).toBeNull();
  expect(misfitOf('kiel', { loaM: 230, draughtM: 9.5 })).toContain('draught');
  expect(misfitOf('panama', { loaM: null, beamM: null, draughtM: null })).toBeNull();
});

test('a variant is named by what sets it apart', () => {
  const getTitles = (...vias) => {
    const variants = vias.map(via => ({ via }));
    return variants.map(variant => formatVariantTitle(variant, variants));
  };
  expect(getTitles(['dover', 'suez'], ['dover', 'cape-of-good-hope'])).toEqual([
    'Via Suez Canal',
    'Via Cape of Good Hope',
  ]);
  expect(getTitles(['dover'], [])).toEqual(['Via Dover Strait', 'Avoiding Dover Strait']);
  expect(getTitles(['panama', 'dover'], ['panama'], ['magellan', 'dover'])[1]).toBe(
    'Avoiding Dover Strait',
  );
  expect(getTitles(['gibraltar'])).toEqual(['Via Strait of Gibraltar']);
  expect(getTitles([])).toEqual(['Direct route']);
});
