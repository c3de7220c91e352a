import { BucketQueue, EMPTY_QUEUE } from './bucketQueue';
import type { PassageSet } from './gates';
import { type Link, type Network, placeOf } from './graph';
import { arcNm, lengthNm } from './sphere';

export const ROOT = -1;

const queue = new BucketQueue();
const pathStack: number[] = [];

/** The cheapest way from every node to one place. */
export class Tree {
  /** Infinity where there is no way. */
  readonly costs: Float32Array;
  /** The next node on the way, or `ROOT` from the last one. */
  readonly next: Int32Array;
  readonly passages: Int32Array;
  /** NaN until `getMiles` needs it. */
  private readonly miles: Float32Array;
  private readonly isRelaxed: Uint8Array;

  constructor(private readonly network: Network) {
    const size = network.scales.length;
    this.costs = new Float32Array(size);
    this.next = new Int32Array(size);
    this.passages = new Int32Array(size);
    this.miles = new Float32Array(size);
    this.isRelaxed = new Uint8Array(size);
  }

  /**
   * Replaces the tree by Dijkstra's search. Given a `base` tree with the same roots and fewer
   * passages closed, it searches only the branches that differ.
   */
  grow(roots: Link[], closed: PassageSet, base?: Tree): this {
    const { costs, miles, next, passages } = this;
    miles.fill(NaN);
    if (base && !base.isMostlyClosed(closed)) {
      this.copyOpenBranches(base, closed);
    } else {
      costs.fill(Infinity);
      passages.fill(0);
    }
    for (const root of roots) {
      const { node } = root;
      if (root.passages & closed || Math.fround(root.cost) > costs[node]) continue;
      costs[node] = root.cost;
      miles[node] = lengthNm(root.line);
      next[node] = ROOT;
      passages[node] = root.passages;
      queue.push(node, costs[node]);
    }
    this.relaxEdges(closed);
    return this;
  }

  /** The length of the way from `start`, whose cost must be finite. */
  getMiles(start: number): number {
    const { miles, next, network } = this;
    for (let node = start; Number.isNaN(miles[node]); node = next[node]) pathStack.push(node);
    for (let node = pathStack.pop(); node !== undefined; node = pathStack.pop()) {
      miles[node] = miles[next[node]] + arcNm(placeOf(network, node), placeOf(network, next[node]));
    }
    return miles[start];
  }

  private isMostlyClosed(closed: PassageSet): boolean {
    const { passages } = this;
    let closedCount = 0;
    for (let node = 0; node < passages.length; node++) if (passages[node] & closed) closedCount++;
    return closedCount > passages.length / 2;
  }

  /** Copies the branches that use no closed passage, and queues their nodes that border the rest. */
  private copyOpenBranches(base: Tree, closed: PassageSet): void {
    const { firstEdge, edgeEnds } = this.network;
    const { costs, passages } = this;
    costs.set(base.costs);
    passages.set(base.passages);
    this.next.set(base.next);
    for (let node = 0; node < costs.length; node++) {
      if (!(passages[node] & closed)) continue;
      costs[node] = Infinity;
      for (let edge = firstEdge[node], last = firstEdge[node + 1]; edge < last; edge++) {
        const end = edgeEnds[edge];
        if (!(passages[end] & closed)) queue.push(end, costs[end]);
      }
    }
  }

  private relaxEdges(closed: PassageSet): void {
    const { firstEdge, edgeEnds, edgeCosts, edgePassages } = this.network;
    const { costs, miles, next, passages, isRelaxed } = this;
    isRelaxed.fill(0);
    for (let node = queue.pop(); node !== EMPTY_QUEUE; node = queue.pop()) {
      if (isRelaxed[node]) continue;
      isRelaxed[node] = 1;
      const nodeCost = costs[node];
      for (let edge = firstEdge[node] | 0, last = firstEdge[node + 1] | 0; edge < last; edge++) {
        const end = edgeEnds[edge] | 0;
        const cost = Math.fround(nodeCost + edgeCosts[edge]);
        if (cost >= costs[end] || edgePassages[edge] & closed) continue;
        if (next[end] === ROOT) miles[end] = NaN;
        costs[end] = cost;
        next[end] = node;
        passages[end] = passages[node] | edgePassages[edge];
        isRelaxed[end] = 0;
        queue.push(end, cost);
      }
    }
  }
}
