import type { Chart } from './chart';
import { gatesCrossed, type PassageSet } from './gates';
import { harbourLegCost, legCost } from './legs';
import { along, arcNm, type Point } from './sphere';

export interface Leg {
  from: Point;
  to: Point;
  cost: number;
}

type Sail = (from: Point, to: Point) => Leg;

const ROUNDS = 2;
const LEAST_CUT_NM = 1;
/** A waypoint has to save this much to be worth a turn. */
const TURN_COST = 0.1;

export const harbourLegs = (chart: Chart, line: Point[]): Leg[] =>
  line
    .slice(1)
    .map((to, at) => ({ from: line[at], to, cost: harbourLegCost(chart, line[at], to) }));

/** Joins legs in pairs wherever one great circle does as well, until none does. */
function pullTaut(legs: Leg[], sail: Sail, needed = new Map<Leg, Leg>()): Leg[] {
  const pulled: Leg[] = [];
  for (let at = 0; at < legs.length; at++) {
    const leg = legs[at];
    const next = legs.at(at + 1);
    if (next && needed.get(leg) !== next) {
      const direct = sail(leg.from, next.to);
      if (direct.cost <= leg.cost + next.cost + TURN_COST) {
        pulled.push(direct);
        at++;
        continue;
      }
      needed.set(leg, next);
    }
    pulled.push(leg);
  }
  return pulled.length < legs.length ? pullTaut(pulled, sail, needed) : pulled;
}

/** What remains of a leg once the stretch `gone` is cut from it. */
const remainder = (leg: Leg, gone: Leg, from: Point, to: Point): Leg => ({
  from,
  to,
  cost: Math.max(leg.cost - gone.cost, arcNm(from, to)),
});

function cutCorner(into: Leg, outOf: Leg, sail: Sail): Leg[] {
  const corner = into.to;
  const milesIn = arcNm(into.from, corner);
  const milesOut = arcNm(corner, outOf.to);
  for (let back = Math.min(milesIn, milesOut) * 2; back > LEAST_CUT_NM; back /= 3) {
    const from = along(corner, into.from, Math.min(0.5, back / milesIn));
    const to = along(corner, outOf.to, Math.min(0.5, back / milesOut));
    if (arcNm(from, corner) + arcNm(corner, to) - arcNm(from, to) < 2 * TURN_COST) break;
    const cut = sail(from, to);
    if (cut.cost === Infinity) continue;
    const before = sail(from, corner);
    const after = sail(corner, to);
    const saving = before.cost + after.cost - cut.cost;
    if (saving < 2 * TURN_COST || saving === Infinity) continue;
    return [remainder(into, before, into.from, from), cut, remainder(outOf, after, to, outOf.to)];
  }
  return [into, outOf];
}

function cutCorners(legs: Leg[], sail: Sail): Leg[] {
  const cut: Leg[] = [];
  for (const leg of legs) {
    const last = cut.pop();
    cut.push(...(last ? cutCorner(last, leg, sail) : [leg]));
  }
  return cut;
}

/** Turns a path from node to node into the waypoints that a navigator would lay. */
export function smooth(chart: Chart, path: Leg[], closed: PassageSet): Point[] {
  const sail: Sail = (from, to) => {
    const cost = legCost(chart, from, to);
    return { from, to, cost: cost < Infinity && gatesCrossed(from, to) & closed ? Infinity : cost };
  };
  let legs = pullTaut(path, sail);
  for (let round = 0; round < ROUNDS; round++) legs = pullTaut(cutCorners(legs, sail), sail);
  return [legs[0].from, ...legs.map(leg => leg.to)];
}
