import type { Chart } from './chart';
import type { PassageSet } from './gates';
import type { Point } from './sphere';

export interface Nodes {
  /** For each node: lat, lon, x, y, z. */
  places: Float32Array;
  /** The widest of `SCALES` at which each node is joined to others. */
  scales: Uint8Array;
}

/** The edges of node n are those from `firstEdge[n]` up to `firstEdge[n + 1]`. */
export interface Network extends Nodes {
  firstEdge: Uint32Array;
  edgeEnds: Uint32Array;
  edgeCosts: Float32Array;
  edgePassages: Int32Array;
}

export interface SeaGraph extends Chart, Network {
  /** For each landmark table, node and landmark: the cost between the last two. */
  landmarks: Uint16Array;
}

/** A way from a position onto the network. */
export interface Link {
  node: number;
  /** From the position to the node, both included. */
  line: Point[];
  cost: number;
  passages: PassageSet;
}

/** Inshore, coastal and ocean. A node is joined to the nearest one in sight in each direction. */
export const SCALES = [
  { spacingNm: 9, reachNm: 25, directions: 10 },
  { spacingNm: 28, reachNm: 100, directions: 16 },
  { spacingNm: 110, reachNm: 480, directions: 32 },
];

export const PLACE_SIZE = 5;

export function placeOf({ places }: Nodes, node: number): Point {
  const at = node * PLACE_SIZE;
  return {
    lat: places[at],
    lon: places[at + 1],
    x: places[at + 2],
    y: places[at + 3],
    z: places[at + 4],
  };
}
