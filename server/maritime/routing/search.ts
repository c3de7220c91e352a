import FlatQueue from 'flatqueue';
import type { Approach } from './approaches';
import type { PassageSet } from './gates';
import { type Link, placeOf, type SeaGraph } from './graph';
import { leastCostTo } from './landmarks';
import { harbourLegs, type Leg } from './smoothing';
import { arcNm } from './sphere';

/** The cheapest legs from one end to the other; null if there are none under `mostCost`. */
export type Search = (
  from: Approach,
  to: Approach,
  closed: PassageSet,
  mostCost: number,
) => Leg[] | null;

const NONE = -1;
const UNSEEN = 0;
const QUEUED = 1;
const SETTLED = 2;
/** Weighted A*: the path costs at most 0.5% over the optimum, and far fewer near-ties are expanded. */
const HEURISTIC_WEIGHT = 1.005;

/** The cheapest open link to each node. */
function openLinks({ links }: Approach, closed: PassageSet): Map<number, Link> {
  const open = links.filter(link => !(link.passages & closed)).sort((a, b) => b.cost - a.cost);
  return new Map(open.map(link => [link.node, link]));
}

/** A* over the network, guided by landmarks. Its working arrays are made once. */
export function createSearch(graph: SeaGraph): Search {
  const { firstEdge, edgeEnds, edgeCosts, edgePassages } = graph;
  const size = graph.scales.length;
  const states = new Uint8Array(size);
  const costs = new Float64Array(size);
  const costsToGo = new Float32Array(size);
  const cameFrom = new Int32Array(size);
  const queue = new FlatQueue<number>();

  function reach(node: number, from: number, cost: number, estimate: (node: number) => number) {
    if (states[node] === UNSEEN) costsToGo[node] = HEURISTIC_WEIGHT * estimate(node);
    else if (cost >= costs[node]) return;
    states[node] = QUEUED;
    costs[node] = cost;
    cameFrom[node] = from;
    queue.push(node, cost + costsToGo[node]);
  }

  function legsTo(arrival: Link, departures: Map<number, Link>): Leg[] {
    const legs: Leg[] = [];
    let node = arrival.node;
    for (; cameFrom[node] !== NONE; node = cameFrom[node]) {
      const cost = costs[node] - costs[cameFrom[node]];
      legs.push({ from: placeOf(graph, cameFrom[node]), to: placeOf(graph, node), cost });
    }
    return [
      ...harbourLegs(graph, departures.get(node)?.line ?? []),
      ...legs.reverse(),
      ...harbourLegs(graph, arrival.line.toReversed()),
    ];
  }

  return (from, to, closed, mostCost) => {
    const departures = openLinks(from, closed);
    const arrivals = openLinks(to, closed);
    const byLandmarks = leastCostTo(graph, [...arrivals.values()], closed);
    const estimate = (node: number) =>
      Math.max(byLandmarks(node), arcNm(placeOf(graph, node), to.point));
    states.fill(UNSEEN);
    queue.clear();
    for (const { node, cost } of departures.values()) reach(node, NONE, cost, estimate);

    let best: Link | undefined;
    let bestCost = mostCost;
    while ((queue.peekValue() ?? Infinity) < bestCost) {
      const node = queue.pop() ?? NONE;
      if (states[node] === SETTLED) continue;
      states[node] = SETTLED;
      const arrival = arrivals.get(node);
      if (arrival && costs[node] + arrival.cost < bestCost) {
        best = arrival;
        bestCost = costs[node] + arrival.cost;
      }
      for (let edge = firstEdge[node], last = firstEdge[node + 1]; edge < last; edge++) {
        if (states[edgeEnds[edge]] === SETTLED || edgePassages[edge] & closed) continue;
        reach(edgeEnds[edge], node, costs[node] + edgeCosts[edge], estimate);
      }
    }
    return best ? legsTo(best, departures) : null;
  };
}
