import * as z from 'zod';
import type { Grade } from '../bunkers/grades';
import { decimalBetween } from '../input';
import { co2eOf } from '../routes/figures';

export interface CostedRoute {
  name: string;
  distanceNm: number;
  ecaNm: number;
  days: number;
  fuelT: number;
  /** The share of the emissions for which allowances are owed; null when that is unknown. */
  allowanceShare: number | null;
  /** The canals on the way that charge dues. */
  canals: readonly string[];
}

/** Null wherever nobody has given a figure. */
export interface Assumptions {
  grade: Grade;
  mgoInEcas: boolean;
  priceUsdT(grade: Grade): number | null;
  duesUsd(canal: string): number | null;
  allowanceEur: number | null;
  usdPerEur: number | null;
  hireUsdPerDay: number | null;
}

type Amount = number | null;

const sum = (amounts: Amount[]): Amount =>
  amounts.reduce<Amount>((a, b) => (a === null || b === null ? null : a + b), 0);

/** In whole dollars, so that a column adds up as shown. None of a thing costs nothing. */
function costOf(quantity: Amount, ...rates: Amount[]): Amount {
  if (quantity === 0) return 0;
  const cost = rates.reduce((a, b) => (a === null || b === null ? null : a * b), quantity);
  return cost && Math.round(cost);
}

/** A cost that lacks one of its prices is null, and so is the total. */
export function voyageCost(route: CostedRoute, assumptions: Assumptions) {
  const { grade, mgoInEcas, priceUsdT, allowanceEur, usdPerEur } = assumptions;
  const ecaShare = mgoInEcas && route.ecaNm > 0 ? Math.min(1, route.ecaNm / route.distanceNm) : 0;
  const mgoT = route.fuelT * (grade === 'MGO' ? 1 : ecaShare);
  const fuelOilT = route.fuelT - mgoT;
  const co2eT = co2eOf(fuelOilT, grade) + co2eOf(mgoT, 'MGO');
  const allowances = route.allowanceShare === null ? null : route.allowanceShare * co2eT;
  const costs = {
    fuelOilUsd: costOf(fuelOilT, priceUsdT(grade)),
    mgoUsd: costOf(mgoT, priceUsdT('MGO')),
    allowancesUsd: costOf(allowances, allowanceEur, usdPerEur),
    hireUsd: costOf(route.days, assumptions.hireUsdPerDay),
    duesUsd: sum(route.canals.map(canal => costOf(1, assumptions.duesUsd(canal)))),
  };
  return { fuelOilT, mgoT, allowances, ...costs, totalUsd: sum(Object.values(costs)) };
}
export type VoyageCost = ReturnType<typeof voyageCost>;

/** A typed sum of dollars. Money has no third decimal, so "650,000" and "650.000" are thousands. */
export const dollarsSchema = z
  .string()
  .transform((text): string | number => text.replace(/[,.\s'](?=\d{3}(\D|$))/g, ''))
  .pipe(decimalBetween(0, 100_000_000, 'Enter a sum in dollars, or 0'));
