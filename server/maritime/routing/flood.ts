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

// A flood stays in a square of pixels around its start, whose places are called spots.
const SIDE = 768;
const MIDDLE = SIDE / 2;
const START = MIDDLE * SIDE + MIDDLE;
const PIXELS_PER_LEG = 3;

const costs = new Float32Array(SIDE * SIDE).fill(Infinity);
const cameFrom = new Int32Array(SIDE * SIDE);
const queue = new FlatQueue<number>();

/** Given each pixel in turn, and a way to trace the line to it. Returns the cost to stop at. */
type Visitor = (pixel: number, cost: number, lineTo: (end: Point) => Point[]) => number;

/** Spreads from a point pixel by pixel, cheapest first, to find the way out of narrow waters. */
export function flood(chart: pixels.Chart, from: Point, visit: Visitor): void {
  const left = Math.floor(pixels.xOf(from.lon)) - MIDDLE;
  const bottom = Math.floor(pixels.yOf(from.lat)) - MIDDLE;
  const widthNm = pixels.pixelWidthNm(bottom + MIDDLE);
  const diagonalNm = Math.hypot(widthNm, PIXEL_HEIGHT_NM);
  const wetted = [START];
  let spot = START;

  function lineTo(end: Point): Point[] {
    const line = [end];
    for (let at = spot, step = 0; at !== START; at = cameFrom[at], step++) {
      if (step === 0 || step % PIXELS_PER_LEG !== 0 || cameFrom[at] === START) continue;
      line.push(pointAt(pixels.centreOf(left + (at % SIDE), bottom + Math.floor(at / SIDE))));
    }
    return [from, ...line.reverse()];
  }

  function spread(x: number, y: number) {
    for (let north = -1; north <= 1; north++) {
      for (let east = -1; east <= 1; east++) {
        const next = spot + north * SIDE + east;
        if (costs[next] <= costs[spot]) continue;
        const miles = north === 0 ? widthNm : east === 0 ? PIXEL_HEIGHT_NM : diagonalNm;
        const price = PRICES[Math.min(OFFING, readPixel(chart, x + east, y + north))];
        const cost = Math.fround(costs[spot] + miles * price);
        if (cost >= costs[next]) continue;
        wetted.push(next);
        costs[next] = cost;
        cameFrom[next] = spot;
        queue.push(next, cost);
      }
    }
  }

  costs[START] = 0;
  queue.clear();
  queue.push(START, 0);
  for (let cost = queue.peekValue(); cost !== undefined; cost = queue.peekValue()) {
    spot = queue.pop() ?? START;
    if (cost > costs[spot]) continue;
    const column = spot % SIDE;
    const row = (spot - column) / SIDE;
    if (cost >= visit(pixelNumber(left + column, bottom + row), cost, lineTo)) break;
    const inside = Math.min(column, row) > 0 && Math.max(column, row) < SIDE - 1;
    if (inside) spread(left + column, bottom + row);
  }
  for (const wet of wetted) costs[wet] = Infinity;
}
