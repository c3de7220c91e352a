import FlatQueue from 'flatqueue';
import * as pixels from './chart';
import { type Point, pointAt } from './sphere';

const { BANK, LAND, SHORE, SHALLOWS, OFFING, PIXEL_HEIGHT_NM, pixelNumber, readPixel } = pixels;

/** So dear that a flood follows any creek before it crosses a neck of land. */
export const LAND_MILE_PRICE = 40;

const PRICES = new Float64Array(OFFING + 1).fill(1);
PRICES[SHALLOWS] = 1.5;
PRICES[SHORE] = 3;
PRICES[BANK] = 15;
PRICES[LAND] = LAND_MILE_PRICE;
// Every coast has its nodes inside the offing, so there is nothing to find beyond it.
PRICES[OFFING] = 6;

// A flood stays in a square of pixels around its start, whose places are called spots.
const SIDE = 768;
const MIDDLE = SIDE / 2;
const START = MIDDLE * SIDE + MIDDLE;
const STEPS = Int32Array.of(1, -1, SIDE, -SIDE, SIDE + 1, SIDE - 1, 1 - SIDE, -1 - SIDE);
const PIXELS_PER_LEG = 3;

const costs = new Float32Array(SIDE * SIDE).fill(Infinity);
const cameFrom = new Int32Array(SIDE * SIDE);
const queue = new FlatQueue<number>();

function stepLengthsNm(y: number): Float64Array {
  const wide = pixels.pixelWidthNm(y);
  const lengths = new Float64Array(STEPS.length).fill(Math.hypot(wide, PIXEL_HEIGHT_NM));
  return lengths.fill(wide, 0, 2).fill(PIXEL_HEIGHT_NM, 2, 4);
}

function spread(spot: number, price: number, stepsNm: Float64Array, wetted: number[]) {
  for (let step = 0; step < STEPS.length; step++) {
    const next = spot + STEPS[step];
    const cost = Math.fround(costs[spot] + stepsNm[step] * price);
    if (cost >= costs[next]) continue;
    wetted.push(next);
    costs[next] = cost;
    cameFrom[next] = spot;
    queue.push(next, cost);
  }
}

/** Every few spots of the way that the flood took to one, without its ends. */
function trail(end: number): number[] {
  const spots = [];
  for (let spot = end, step = 0; spot !== START; spot = cameFrom[spot], step++) {
    if (step > 0 && step % PIXELS_PER_LEG === 0 && cameFrom[spot] !== START) spots.push(spot);
  }
  return spots.reverse();
}

export interface Flooding {
  isGoal(pixel: number): boolean;
  mostCost: number;
  /** How much longer the flood runs on once it has met a goal. */
  spareCost: number;
}

/** Spreads from a point pixel by pixel, cheapest first, to find the way out of narrow waters. */
export function flood(chart: pixels.Chart, from: Point, { isGoal, mostCost, spareCost }: Flooding) {
  const left = (Math.floor(pixels.xOf(from.lon)) - MIDDLE) | 0;
  const bottom = (Math.floor(pixels.yOf(from.lat)) - MIDDLE) | 0;
  const placeOf = (spot: number) =>
    pointAt(pixels.centreOf(left + (spot % SIDE), bottom + Math.floor(spot / SIDE)));
  const stepsNm = stepLengthsNm(bottom + MIDDLE);
  const goals: { pixel: number; cost: number; by: Point[] }[] = [];
  const wetted = [START];
  costs[START] = 0;
  queue.push(START, 0);
  for (let cost = 0, limit = mostCost; cost <= limit; cost = queue.peekValue() ?? Infinity) {
    const spot = queue.pop() ?? START;
    if (cost > costs[spot]) continue;
    const column = spot % SIDE;
    const row = (spot / SIDE) | 0;
    const pixel = pixelNumber(left + column, bottom + row);
    if (isGoal(pixel)) {
      goals.push({ pixel, cost, by: trail(spot).map(placeOf) });
      limit = Math.min(limit, cost + spareCost);
    }
    if (Math.min(column, row) === 0 || Math.max(column, row) === SIDE - 1) continue;
    const value = readPixel(chart, left + column, bottom + row);
    spread(spot, PRICES[Math.min(OFFING, value)], stepsNm, wetted);
  }
  queue.clear();
  for (const spot of wetted) costs[spot] = Infinity;
  return goals;
}
