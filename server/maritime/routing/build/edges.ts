import type { Chart } from '../chart';
import { gatesCrossed } from '../gates';
import { type Network, type Nodes, PLACE_SIZE, placeOf } from '../graph';
import { createLookout } from '../lookout';
import { arcNm, type Point, subdivide } from '../sphere';
import type { PlacedNode } from './nodes';

/** For each node, the cost to each of its neighbours. */
type Neighbours = Map<number, number>[];

const FAIRWAY_STEP_NM = 4;

const keyOf = ({ lat, lon }: Point) => `${lat} ${lon}`;

/** Neighbours at sea become neighbours in memory, which makes searches faster. */
const blockOf = ({ point }: PlacedNode) => Math.floor(point.lat / 4) * 360 + point.lon;

function packNodes(placed: PlacedNode[]): Nodes {
  const places = new Float32Array(placed.length * PLACE_SIZE);
  placed.forEach(({ point: { lat, lon, x, y, z } }, node) =>
    places.set([lat, lon, x, y, z], node * PLACE_SIZE),
  );
  return { places, scales: Uint8Array.from(placed, node => node.scale) };
}

function findNeighbours(chart: Chart, placed: PlacedNode[], fairways: Point[][]): Neighbours {
  const nodes = packNodes(placed);
  const lookout = createLookout(chart, nodes);
  const neighbours: Neighbours = placed.map(() => new Map());
  const join = (a: number, b: number, cost: number) => {
    neighbours[a].set(b, cost);
    neighbours[b].set(a, cost);
  };
  nodes.scales.forEach((widest, node) => {
    for (let scale = 0; scale <= widest; scale++) {
      for (const seen of lookout.inSight(placeOf(nodes, node), scale)) {
        join(node, seen.node, seen.cost);
      }
    }
  });
  // A fairway is buoyed and dredged, so its miles cost no more than those of the open sea.
  for (const line of fairways) {
    const stops = line.map(point => lookout.near(point, 0, 1)[0].node);
    for (let at = 1; at < line.length; at++) {
      join(stops[at - 1], stops[at], arcNm(line[at - 1], line[at]));
    }
  }
  return neighbours;
}

/** The nodes joined to the world ocean. A ship among the others finds her way out by flooding. */
function worldOcean(neighbours: Neighbours): number[] {
  const bestJoined = neighbours.reduce((best, next) => (next.size > best.size ? next : best));
  const reached = new Set(bestJoined.keys());
  for (const node of reached) for (const next of neighbours[node].keys()) reached.add(next);
  return [...reached].sort((a, b) => a - b);
}

function packNetwork(placed: PlacedNode[], neighbours: Neighbours): Network {
  const kept = worldOcean(neighbours);
  const renumbered = new Uint32Array(placed.length);
  kept.forEach((old, node) => (renumbered[old] = node));
  const edgeCount = kept.reduce((sum, old) => sum + neighbours[old].size, 0);
  const network: Network = {
    ...packNodes(kept.map(old => placed[old])),
    firstEdge: new Uint32Array(kept.length + 1),
    edgeEnds: new Uint32Array(edgeCount),
    edgeCosts: new Float32Array(edgeCount),
    edgePassages: new Int32Array(edgeCount),
  };
  let edge = 0;
  kept.forEach((old, node) => {
    for (const [oldEnd, cost] of neighbours[old]) {
      const end = renumbered[oldEnd];
      network.edgeEnds[edge] = end;
      network.edgeCosts[edge] = cost;
      network.edgePassages[edge++] = gatesCrossed(placeOf(network, node), placeOf(network, end));
    }
    network.firstEdge[node + 1] = edge;
  });
  return network;
}

/** Fairways meet each other where they share a point, and the sea wherever they are in open water. */
export function joinNodes(chart: Chart, atSea: PlacedNode[], drawn: Point[][]): Network {
  const fairways = drawn.map(line => subdivide(line, FAIRWAY_STEP_NM));
  const stops = new Map(fairways.flat().map(point => [keyOf(point), { point, scale: 0 }]));
  const placed = [...atSea, ...stops.values()].sort((a, b) => blockOf(a) - blockOf(b));
  return packNetwork(placed, findNeighbours(chart, placed, fairways));
}
