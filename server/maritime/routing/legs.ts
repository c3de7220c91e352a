import { type Chart, CLEARANCE_STEP_NM, clearanceNm, meanPrice, OFFING, OPEN } from './chart';
import { arcNm, halfway, type Point } from './sphere';

/** What the search pays for a mile. These steer the line; its distance is always its length. */
export const MILE_PRICES = {
  /** Right under the coast, easing to 1 in the offing. */
  inshore: 3,
  /** Ships keep out of the Southern Ocean's gales and ice, though great circles lead there. */
  galesFromLat: -42,
  perDegreeOfGales: 0.015,
};

const OFFING_NM = (OFFING - OPEN) * CLEARANCE_STEP_NM;
/** Up to this length a great circle is straight on the chart. */
const STRAIGHT_NM = 24;
/** Clearances are measured along eight directions only, and so run a little long. */
const SURE_SHARE = 0.8;

const PRICES = Float64Array.from({ length: OFFING + 1 }, (_, value) => {
  const closeness = (OFFING - value) / (OFFING - OPEN);
  return value < OPEN ? Infinity : 1 + (MILE_PRICES.inshore - 1) * closeness ** 2;
});

const weatherPrice = (lat: number) =>
  1 + Math.max(0, MILE_PRICES.galesFromLat - lat) * MILE_PRICES.perDegreeOfGales;

/** The cost of sailing a great circle; Infinity if it leaves open water. */
export function legCost(chart: Chart, a: Point, b: Point, miles = arcNm(a, b)): number {
  if (miles <= STRAIGHT_NM) {
    return miles * meanPrice(chart, PRICES, a, b) * weatherPrice((a.lat + b.lat) / 2);
  }
  const middle = halfway(a, b);
  const clearance = clearanceNm(chart, middle);
  if (clearance < 0) return Infinity;
  if (clearance * SURE_SHARE >= miles / 2 + OFFING_NM) return miles * weatherPrice(middle.lat);
  const firstHalf = legCost(chart, a, middle, miles / 2);
  return firstHalf === Infinity ? Infinity : firstHalf + legCost(chart, middle, b, miles / 2);
}

/** The cost of a leg that has to be sailed, open water or not: the way out of a harbour. */
export const harbourLegCost = (chart: Chart, a: Point, b: Point): number =>
  Math.min(legCost(chart, a, b), arcNm(a, b) * MILE_PRICES.inshore * weatherPrice(a.lat));
