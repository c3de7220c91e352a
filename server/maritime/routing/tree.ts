import FlatQueue from 'flatqueue';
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

const queue = new FlatQueue<number>();

const emptyTree = (size: number): Tree => ({
  costs: new Float32Array(size).fill(Infinity),
  miles: new Float32Array(size),
  next: new Int32Array(size),
  passages: new Int32Array(size),
});

/** A copy without the branches that use closed passages, with the nodes beside them queued. */
function prune({ firstEdge, edgeEnds }: Network, whole: Tree, closed: PassageSet): Tree {
  const tree = structuredClone(whole);
  const { costs, passages } = tree;
  for (let node = 0; node < costs.length; node++) {
    if (!(passages[node] & closed)) continue;
    costs[node] = Infinity;
    for (let edge = firstEdge[node]; edge < firstEdge[node + 1]; edge++) {
      const end = edgeEnds[edge];
      if (!(passages[end] & closed)) queue.push(end, costs[end]);
    }
  }
  return tree;
}

function spread(network: Network, { costs, miles, next, passages }: Tree, closed: PassageSet) {
  const { firstEdge, edgeEnds, edgeCosts, edgePassages } = network;
  for (let reached = queue.peekValue(); reached !== undefined; reached = queue.peekValue()) {
    const node = queue.pop() ?? ROOT;
    if (reached > costs[node]) continue;
    if (next[node] !== ROOT) {
      miles[node] = miles[next[node]] + arcNm(placeOf(network, node), placeOf(network, next[node]));
    }
    for (let edge = firstEdge[node], last = firstEdge[node + 1]; edge < last; edge++) {
      const end = edgeEnds[edge];
      const cost = Math.fround(reached + edgeCosts[edge]);
      if (cost >= costs[end] || edgePassages[edge] & closed) continue;
      costs[end] = cost;
      next[end] = node;
      passages[end] = passages[node] | edgePassages[edge];
      queue.push(end, cost);
    }
  }
}

/** Dijkstra's search. Given a tree grown with fewer passages closed, it regrows only what differs. */
export function growTree(network: Network, roots: Link[], closed: PassageSet, from?: Tree): Tree {
  const tree = from ? prune(network, from, closed) : emptyTree(network.scales.length);
  for (const { node, line, cost, passages } of roots) {
    if (passages & closed || Math.fround(cost) >= tree.costs[node]) continue;
    tree.costs[node] = cost;
    tree.miles[node] = lengthNm(line);
    tree.next[node] = ROOT;
    tree.passages[node] = passages;
    queue.push(node, tree.costs[node]);
  }
  spread(network, tree, closed);
  return tree;
}
