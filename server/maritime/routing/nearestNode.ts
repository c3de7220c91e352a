import { type Approaches, MOST_INLAND_NM } from './approaches';
import { cellOf, LAND, OPEN, pixelOf, readChart } from './chart';
import { SCALES, type SeaGraph } from './graph';
import { legCost } from './legs';
import type { Lookout } from './lookout';
import type { Point } from './sphere';

export const NO_NODE = -1;
const MAX_CACHED_NODES = 500_000;

/**
 * Finds the node that a position would sail to first, fast enough to ask for a whole fleet. The
 * answer is kept for the pixel along a coast, and for the whole cell elsewhere.
 */
export function createNearestNode(graph: SeaGraph, lookout: Lookout, approaches: Approaches) {
  const nodeCache = new Map<number, number>();

  function nearestInSight(point: Point): number | undefined {
    for (const [scale, { spacingNm }] of SCALES.entries()) {
      const seen = lookout
        .near(point, scale, spacingNm)
        .find(({ place, miles }) => legCost(graph, point, place, miles) < Infinity);
      if (seen) return seen.node;
    }
    return undefined;
  }

  function find(point: Point, onCoast: boolean): number | undefined {
    const value = readChart(graph, point);
    if (value === LAND && !onCoast) return lookout.near(point, 0, MOST_INLAND_NM).at(0)?.node;
    const seen = value >= OPEN ? nearestInSight(point) : undefined;
    return seen ?? approaches.waysOut(point, 0).at(0)?.node;
  }

  return (point: Point): number => {
    const cell = cellOf(point);
    const onCoast = graph.cells[cell] >= 0;
    const key = onCoast ? pixelOf(point) : ~Math.max(0, cell);
    const cachedNode = nodeCache.get(key);
    if (cachedNode !== undefined) return cachedNode;

    if (nodeCache.size >= MAX_CACHED_NODES) nodeCache.clear();
    const node = find(point, onCoast) ?? NO_NODE;
    nodeCache.set(key, node);
    return node;
  };
}
