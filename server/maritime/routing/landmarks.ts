import { CLOSED_BY_DEFAULT, type PassageId } from '../../../domain/routes/passages';
import { type PassageSet, passageSetOf } from './gates';
import type { Link, Network, SeaGraph } from './graph';
import { Tree } from './tree';

const PER_TABLE = 16;
const UNITS_PER_COST = 2;
const MOST_UNITS = 0xffff;

const COMMON_CLOSURES: PassageId[][] = [
  ['suez', 'panama'],
  ['bab-el-mandeb', 'panama'],
  ['suez'],
  ['bab-el-mandeb'],
  ['panama'],
  [],
];

/** Costs measured through a canal say little once it is shut, so each closure has its own table. */
export const LANDMARK_TABLES: PassageSet[] = [
  ...COMMON_CLOSURES.map(closure => passageSetOf([...closure, ...CLOSED_BY_DEFAULT])),
  passageSetOf([]),
];

/** Each landmark is the node farthest from those before it. */
export function measureLandmarks(network: Network): Uint16Array {
  const size = network.scales.length;
  const landmarks = new Uint16Array(LANDMARK_TABLES.length * size * PER_TABLE);
  const tree = new Tree(network);
  LANDMARK_TABLES.forEach((closed, table) => {
    const toNearest = new Float32Array(size).fill(Infinity);
    let farthest = 0;
    for (let landmark = 0; landmark < PER_TABLE; landmark++) {
      const root = { node: farthest, line: [], cost: 0, passages: 0 };
      const { costs } = tree.grow([root], closed);
      toNearest[farthest] = 0;
      for (let node = 0; node < size; node++) {
        const units = Math.min(MOST_UNITS, Math.round(costs[node] * UNITS_PER_COST));
        landmarks[(table * size + node) * PER_TABLE + landmark] = units;
        toNearest[node] = costs[node] === Infinity ? 0 : Math.min(toNearest[node], costs[node]);
        if (toNearest[node] > toNearest[farthest]) farthest = node;
      }
    }
  });
  return landmarks;
}

/** The least that it can cost from a node to the goal, by the triangle inequality. */
export function leastCostTo(graph: SeaGraph, goal: Link[], closed: PassageSet) {
  const { landmarks, scales } = graph;
  const tableStart = LANDMARK_TABLES.findIndex(table => !(table & ~closed)) * scales.length;
  const nearSide = new Int32Array(PER_TABLE).fill(MOST_UNITS);
  const farSide = new Int32Array(PER_TABLE).fill(-MOST_UNITS);
  for (const { node, cost } of goal) {
    for (let landmark = 0; landmark < PER_TABLE; landmark++) {
      const units = landmarks[(tableStart + node) * PER_TABLE + landmark];
      nearSide[landmark] = Math.min(nearSide[landmark], units + cost * UNITS_PER_COST);
      farSide[landmark] = Math.max(farSide[landmark], units - cost * UNITS_PER_COST);
    }
  }
  return (node: number): number => {
    const start = (tableStart + node) * PER_TABLE;
    let least = 0;
    for (let landmark = 0; landmark < PER_TABLE; landmark++) {
      const units = landmarks[start + landmark];
      least = Math.max(least, nearSide[landmark] - units, units - farSide[landmark]);
    }
    return least / UNITS_PER_COST;
  };
}
