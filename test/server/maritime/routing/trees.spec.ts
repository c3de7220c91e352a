import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { pointAt } from '../../../../server/maritime/routing/sphere';
import { Tree } from '../../../../server/maritime/routing/tree';
import { TreeCache } from '../../../../server/maritime/routing/treeCache';

const NODE_COUNT = 12;

function createNetwork(edges) {
  const directed = edges
    .flatMap(edge => [edge, { ...edge, from: edge.to, to: edge.from }])
    .sort((a, b) => a.from - b.from);
  const nodes = [...Array(NODE_COUNT).keys()];
  return {
    scales: new Uint8Array(NODE_COUNT),
    places: Float32Array.from(nodes.flatMap(node => Object.values(pointAt({ lat: 0, lon: node })))),
    firstEdge: Uint32Array.from(
      [...nodes, NODE_COUNT],
      node => directed.filter(edge => edge.from < node).length,
    ),
    edgeEnds: Uint32Array.from(directed, edge => edge.to),
    edgeCosts: Float32Array.from(directed, edge => edge.cost),
    edgePassages: Int32Array.from(directed, edge => edge.passages),
  };
}

function runBellmanFord(edges, closed) {
  const costs = Array(NODE_COUNT).fill(Infinity);
  costs[0] = 0;
  for (let round = 0; round < NODE_COUNT; round++) {
    for (const { from, to, cost } of edges.filter(edge => !(edge.passages & closed))) {
      costs[to] = Math.min(costs[to], costs[from] + cost);
      costs[from] = Math.min(costs[from], costs[to] + cost);
    }
  }
  return costs;
}

function countMiles(tree, node) {
  const next = tree.next[node];
  return node === 0 ? 0 : 60.04 * Math.abs(node - next) + countMiles(tree, next);
}

const createRoots = node => [{ node, line: [], cost: 0, passages: 0 }];
const anyNode = fc.nat(NODE_COUNT - 1);
const anyEdges = fc.array(
  fc.record({
    from: anyNode,
    to: anyNode,
    cost: fc.integer({ min: 1, max: 30 }),
    passages: fc.constantFrom(0, 0, 0, 1, 2),
  }),
  { minLength: 10, maxLength: 30 },
);

/** Grows the result from a base tree, in arrays that held a tree with another root. */
function regrowTree(edges, closed) {
  const network = createNetwork(edges);
  const base = new Tree(network).grow(createRoots(0), 0);
  return new Tree(network).grow(createRoots(5), 0).grow(createRoots(0), closed, base);
}

const assertProperty = check =>
  fc.assert(fc.property(anyEdges, fc.nat(3), check), { seed: 6, numRuns: 300 });

test('a regrown tree has the same costs as Bellman-Ford', () => {
  assertProperty((edges, closed) => {
    expect([...regrowTree(edges, closed).costs]).toEqual(runBellmanFord(edges, closed));
  });
});

test("a regrown tree's miles are the lengths of its paths", () => {
  assertProperty((edges, closed) => {
    const tree = regrowTree(edges, closed);
    const reachedNodes = [...tree.costs.keys()].filter(node => tree.costs[node] < Infinity);
    const errors = reachedNodes.map(node => Math.abs(tree.getMiles(node) - countMiles(tree, node)));
    expect(Math.max(...errors)).toBeLessThan(0.5);
  });
});

function acquireAndReleaseMany(cache) {
  return Array.from({ length: 100 }, (_, index) => {
    const tree = cache.acquire(`other ${index}`, () => {});
    cache.release(tree);
    return tree;
  });
}

test('an evicted tree is not reused while it is still acquired', () => {
  const cache = new TreeCache(createNetwork([]));
  const acquired = cache.acquire('first', () => {});
  expect(acquireAndReleaseMany(cache).includes(acquired)).toBe(false);
});

test('an evicted tree is reused once it has been released', () => {
  const cache = new TreeCache(createNetwork([]));
  const released = cache.acquire('first', () => {});
  cache.release(released);
  expect(acquireAndReleaseMany(cache).includes(released)).toBe(true);
});
