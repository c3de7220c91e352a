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
/** How far back along its two legs a corner is cut, boldest first. */
const CUTS = [1 / 2, 1 / 5, 1 / 16];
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

function cutCorner(into: Leg, outOf: Leg, sail: Sail): Leg[] {
  const corner = into.to;
  const toBeat = into.cost + outOf.cost - 2 * TURN_COST;
  const bend = arcNm(into.from, corner) + arcNm(corner, outOf.to) - arcNm(into.from, outOf.to);
  for (const share of CUTS) {
    if (bend * share < 2 * TURN_COST) break;
    const cut = sail(along(corner, into.from, share), along(corner, outOf.to, share));
    if (cut.cost === Infinity) continue;
    const before = sail(into.from, cut.from);
    const after = sail(cut.to, outOf.to);
    if (before.cost + cut.cost + after.cost < toBeat) return [before, cut, after];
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
