import Flatbush from 'flatbush';
import { RADIANS } from '../../../domain/geo';
import type { Chart } from './chart';
import { type Nodes, placeOf, SCALES } from './graph';
import { legCost } from './legs';
import { arcNm, type Point } from './sphere';

interface Neighbour {
  node: number;
  place: Point;
  miles: number;
}

export interface Lookout {
  /** The nodes of a scale within some miles, nearest first. */
  near(from: Point, scale: number, withinNm: number): Neighbour[];
  /** The nearest node of a scale that can be sailed to in each direction. */
  inSight(from: Point, scale: number): { node: number; place: Point; cost: number }[];
}

const TRIES_PER_DIRECTION = 4;

function indexScale(nodes: Nodes, scale: number) {
  const members = Uint32Array.from(nodes.scales.keys()).filter(node => nodes.scales[node] >= scale);
  const index = new Flatbush(members.length, 16, Float32Array);
  for (const node of members) {
    const { lat, lon } = placeOf(nodes, node);
    index.add(lon, lat);
  }
  index.finish();
  return { members, index };
}

/** The course from one point to another as a share of the full circle. */
function turnToward(from: Point, to: Point): number {
  const east = from.x * to.y - from.y * to.x;
  const north = to.z - from.z * (from.x * to.x + from.y * to.y + from.z * to.z);
  return Math.atan2(east, north) / (2 * Math.PI) + 0.5;
}

export function createLookout(chart: Chart, nodes: Nodes): Lookout {
  const indexes = SCALES.map((_, scale) => indexScale(nodes, scale));

  function near(from: Point, scale: number, withinNm: number) {
    const { members, index } = indexes[scale];
    const tall = withinNm / 60;
    const wide = Math.min(179, tall / Math.cos(from.lat * RADIANS));
    const wraps = Math.abs(from.lon) + wide > 180;
    const found: Neighbour[] = [];
    for (const lon of wraps ? [from.lon, from.lon - 360 * Math.sign(from.lon)] : [from.lon]) {
      for (const member of index.search(lon - wide, from.lat - tall, lon + wide, from.lat + tall)) {
        const place = placeOf(nodes, members[member]);
        const miles = arcNm(from, place);
        if (miles <= withinNm) found.push({ node: members[member], place, miles });
      }
    }
    return found.sort((a, b) => a.miles - b.miles);
  }

  function inSight(from: Point, scale: number) {
    const { reachNm, directions } = SCALES[scale];
    const triesLeft = new Array<number>(directions).fill(TRIES_PER_DIRECTION);
    const seen = [];
    for (const { node, place, miles } of near(from, scale, reachNm)) {
      const direction = Math.round(turnToward(from, place) * directions) % directions;
      if (miles === 0 || triesLeft[direction]-- <= 0) continue;
      const cost = legCost(chart, from, place, miles);
      if (cost === Infinity) continue;
      triesLeft[direction] = 0;
      seen.push({ node, place, cost });
    }
    return seen;
  }

  return { near, inSight };
}
