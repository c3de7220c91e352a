import { LRUCache } from 'lru-cache';
import type { LatLon } from '../../../domain/geo';
import { clearanceNm, pixelOf } from './chart';
import { flood, LAND_MILE_PRICE } from './flood';
import { gatesCrossed, passagesAlong, passageSetOf } from './gates';
import { type Link, placeOf, SCALES, type SeaGraph } from './graph';
import type { Lookout } from './lookout';
import { arcNm, type Point, pointAt } from './sphere';

/** The coast data shows docks and small rivers as land, so a ship may seem to be this far ashore. */
export const MOST_INLAND_NM = 30;

/** Ways out that cost this much more than the best are kept, for harbours with two entrances. */
const SPARE_COST = 8;
/** Closer in than this, what a ship can see depends on the shape of her bay. */
const CLEAR_VIEW_NM = 2;
const ENOUGH_IN_SIGHT = 3;
const HARBOUR_SIZE_NM = 25;
const SIEVE_MASK = 2 ** 21 - 1;

/** One end of a route. It has no links when it is too far from navigable water. */
export interface Approach {
  point: Point;
  links: Link[];
}

export interface Approaches {
  to(position: LatLon): Approach;
  /** The ways from a point to the nearest nodes by water, best first. */
  waysOut(point: Point, spareCost: number): Link[];
  /** The line between two places in one harbour, if they need not put to sea to meet. */
  within(from: Approach, to: Approach): Point[] | undefined;
}

const cheapestLink = ({ links }: Approach) => Math.min(...links.map(link => link.cost));

export function createApproaches(graph: SeaGraph, lookout: Lookout): Approaches {
  const nodeAtPixel = new Map<number, number>();
  graph.scales.forEach((_, node) => nodeAtPixel.set(pixelOf(placeOf(graph, node)), node));
  // Rules out most pixels far more cheaply than the map can.
  const sieve = new Uint8Array(SIEVE_MASK + 1);
  for (const pixel of nodeAtPixel.keys()) sieve[pixel & SIEVE_MASK] = 1;
  const recent = new LRUCache<string, Approach, LatLon>({
    max: 500,
    memoMethod: (_key, _stale, { context }) => approach(pointAt(context)),
  });

  const holdsNode = (pixel: number) => sieve[pixel & SIEVE_MASK] === 1 && nodeAtPixel.has(pixel);

  function waysOut(point: Point, spareCost: number): Link[] {
    const mostCost = MOST_INLAND_NM * LAND_MILE_PRICE;
    const met = flood(graph, point, { isGoal: holdsNode, mostCost, spareCost });
    return met.map(({ pixel, cost, by }) => {
      const node = nodeAtPixel.get(pixel) ?? 0;
      const line = [point, ...by, placeOf(graph, node)];
      return { node, line, cost, passages: passageSetOf(passagesAlong(line)) };
    });
  }

  const linksInSight = (point: Point): Link[] =>
    SCALES.flatMap((_, scale) => lookout.inSight(point, scale)).map(({ node, place, cost }) => ({
      node,
      line: [point, place],
      cost,
      passages: gatesCrossed(point, place),
    }));

  function approach(point: Point): Approach {
    const links = clearanceNm(graph, point) < CLEAR_VIEW_NM ? [] : linksInSight(point);
    if (links.length < ENOUGH_IN_SIGHT) links.push(...waysOut(point, SPARE_COST));
    return { point, links };
  }

  function within(from: Approach, to: Approach) {
    if (arcNm(from.point, to.point) > HARBOUR_SIZE_NM) return undefined;
    const goal = pixelOf(to.point);
    const mostCost = cheapestLink(from) + cheapestLink(to);
    const met = flood(graph, from.point, {
      isGoal: pixel => pixel === goal,
      mostCost,
      spareCost: 0,
    });
    return met.length > 0 ? [from.point, ...met[0].by, to.point] : undefined;
  }

  return {
    to: position => recent.memo(`${position.lat} ${position.lon}`, { context: position }),
    waysOut,
    within,
  };
}
