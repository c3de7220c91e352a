import { expect, test } from '@playwright/test';
import { dollarsSchema, voyageCost } from '../../domain/costs/voyageCost';

const route = {
  distanceNm: 3600,
  ecaNm: 720,
  days: 12.5,
  fuelT: 375,
  allowanceShare: 0.5,
  canals: ['Suez'],
};
const assumptions = {
  grade: 'VLSFO',
  mgoInEcas: true,
  priceUsdT: grade => ({ VLSFO: 500, MGO: 700 })[grade],
  duesUsd: () => 400_000,
  allowanceEur: 80,
  usdPerEur: 1.1,
  hireUsdPerDay: 20_000,
};
const cost = (routeChange, change) =>
  voyageCost({ ...route, ...routeChange }, { ...assumptions, ...change });

test('a route burns MGO inside ECAs, and pays for allowances in euros', () => {
  expect(cost()).toEqual({
    fuelOilT: 300,
    mgoT: 75,
    allowances: expect.closeTo((300 * 3.1631 + 75 * 3.2551) / 2),
    fuelOilUsd: 150_000,
    mgoUsd: 52_500,
    allowancesUsd: 52_495,
    hireUsd: 250_000,
    duesUsd: 400_000,
    totalUsd: 904_995,
  });
  expect(cost({}, { mgoInEcas: false })).toMatchObject({ fuelOilT: 375, mgoUsd: 0 });
  expect(cost({}, { grade: 'MGO' })).toMatchObject({ fuelOilUsd: 0, mgoUsd: 262_500 });
});

test('a missing figure leaves no total, unless the route has no use for it', () => {
  expect(cost({}, { usdPerEur: null })).toMatchObject({ allowancesUsd: null, totalUsd: null });
  expect(cost({ allowanceShare: null }).totalUsd).toBeNull();
  const unpriced = { duesUsd: () => null, allowanceEur: null };
  expect(cost({}, unpriced).duesUsd).toBeNull();
  expect(cost({ canals: [], allowanceShare: 0 }, unpriced).totalUsd).toBe(452_500);
});

test('dollars are read as people type them', () => {
  const typed = ['650,000', '650.000', '1 250 000', '18,500.50', '18500,5', '0'];
  expect(typed.map(text => dollarsSchema.parse(text))).toEqual([
    650_000, 650_000, 1_250_000, 18_500.5, 18_500.5, 0,
  ]);
  expect(dollarsSchema.safeParse('-5').success).toBe(false);
});
