import type { Grade } from '../bunkers/grades';
import { decimalBetween } from '../input';
import { HOUR, isoTime } from '../time';

export const SLOWEST_KN = 1;
export const FASTEST_KN = 30;
const USUAL_KN = 12;

export const speedSchema = decimalBetween(
  SLOWEST_KN,
  FASTEST_KN,
  `Enter a speed between ${SLOWEST_KN} and ${FASTEST_KN} kn`,
);

export const consumptionSchema = decimalBetween(
  0.1,
  1000,
  'Enter a consumption between 0.1 and 1,000 t/day',
);

export const defaultSpeed = (currentKn: number | null | undefined): number =>
  speedSchema.safeParse(currentKn).data ?? USUAL_KN;

/** Tonnes for each tonne of fuel burnt. */
const CO2_FACTORS: Record<Grade, number> = { VLSFO: 3.114, HSFO: 3.114, MGO: 3.206 };
/** Methane and nitrous oxide, each times its warming potential. The same for every grade. */
const OTHER_GASES_FACTOR = 0.00005 * 28 + 0.00018 * 265;

/** Tonnes of CO₂ equivalent, which is what the EU ETS charges for. */
export const co2eOf = (fuelT: number, grade: Grade): number =>
  fuelT * (CO2_FACTORS[grade] + OTHER_GASES_FACTOR);

export const toNearestKilo = (tonnes: number): number => Math.round(tonnes * 1000) / 1000;

export interface Sailing {
  departAt: number;
  speedKn: number;
  consumptionTPerDay: number;
  grade: Grade;
}

export function figuresOf(distanceNm: number, sailing: Sailing) {
  const { departAt, speedKn, consumptionTPerDay, grade } = sailing;
  const hours = distanceNm / speedKn;
  const days = hours / 24;
  const fuelT = consumptionTPerDay * days;
  return {
    days,
    etaUtc: isoTime(departAt + hours * HOUR),
    fuelT: toNearestKilo(fuelT),
    co2T: toNearestKilo(fuelT * CO2_FACTORS[grade]),
    co2eT: toNearestKilo(co2eOf(fuelT, grade)),
  };
}

/** The speed that arrives in time, rounded up to a tenth of a knot; null if the time has passed. */
export function speedToArrive(distanceNm: number, departAt: number, by: number): number | null {
  return by > departAt ? Math.ceil((10 * distanceNm * HOUR) / (by - departAt)) / 10 : null;
}
