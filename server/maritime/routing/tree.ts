import { BucketQueue, EMPTY_QUEUE } from './bucketQueue';
import type { PassageSet } from './gates';
import { type Link, type Network, placeOf } from './graph';
import { arcNm, lengthNm } from './sphere';

/** The cheapest way from every node to one place. */
export interface Tree {
  /** Infinity where there is no way. */
  costs: Float32Array;
  miles: Float32Array;
  /** The next node on the way, or `ROOT` from the last one. */
  next: Int32Array;
  passages: Int32Array;
}

export const ROOT = -1;

const queue = new BucketQueue();

const emptyTree = (size: number): Tree => ({
  costs: new Float32Array(size).fill(Infinity),
  miles: new Float32Array(size),
  next: new Int32Array(size),
  passages: new Int32Array(size),
});

function isMostlyClosed({ passages }: Tree, closed: PassageSet): boolean {
  let closedCount = 0;
  for (let node = 0; node < passages.length; node++) if (passages[node] & closed) closedCount++;
  return closedCount > passages.length / 2;
}

/** A copy without the branches that use closed passages, with the nodes beside them queued. */
function prune({ firstEdge, edgeEnds }: Network, whole: Tree, closed: PassageSet): Tree {
  const costs = whole.costs.slice();
  const passages = whole.passages.slice();
  for (let node = 0; node < costs.length; node++) {
    if (!(passages[node] & closed)) continue;
    costs[node] = Infinity;
    for (let edge = firstEdge[node]; edge < firstEdge[node + 1]; edge++) {
      const end = edgeEnds[edge];
      if (!(passages[end] & closed)) queue.push(end, costs[end]);
    }
  }
  return { costs, passages, miles: whole.miles.slice(), next: whole.next.slice() };
}

function relaxEdges(network: Network, { costs, miles, next, passages }: Tree, closed: PassageSet) {
  const { firstEdge, edgeEnds, edgeCosts, edgePassages } = network;
  const isRelaxed = new Uint8Array(costs.length);
  for (let node = queue.pop(); node !== EMPTY_QUEUE; node = queue.pop()) {
    if (isRelaxed[node]) continue;
    isRelaxed[node] = 1;
    const nodeCost = costs[node];
    if (next[node] !== ROOT) {
      miles[node] = miles[next[node]] + arcNm(placeOf(network, node), placeOf(network, next[node]));
    }
    for (let edge = firstEdge[node], last = firstEdge[node + 1]; edge < last; edge++) {
      const end = edgeEnds[edge];
      const cost = Math.fround(nodeCost + edgeCosts[edge]);
      if (cost >= costs[end] || edgePassages[edge] & closed) continue;
      costs[end] = cost;
      next[end] = node;
      passages[end] = passages[node] | edgePassages[edge];
      isRelaxed[end] = 0;
      queue.push(end, cost);
    }
  }
}

/** Dijkstra's search. Given a tree grown with fewer passages closed, it regrows only what differs. */
export function growTree(network: Network, roots: Link[], closed: PassageSet, from?: Tree): Tree {
  const isReusable = from !== undefined && !isMostlyClosed(from, closed);
  const tree = isReusable ? prune(network, from, closed) : emptyTree(network.scales.length);
  for (const { node, line, cost, passages } of roots) {
    if (passages & closed || Math.fround(cost) >= tree.costs[node]) continue;
    tree.costs[node] = cost;
    tree.miles[node] = lengthNm(line);
    tree.next[node] = ROOT;
    tree.passages[node] = passages;
    queue.push(node, tree.costs[node]);
  }
  relaxEdges(network, tree, closed);
  return tree;
}
