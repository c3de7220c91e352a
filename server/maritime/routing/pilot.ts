import type { LatLon } from '../../../domain/geo';
import type { PassageId } from '../../../domain/routes/passages';
import type { Approach, Approaches } from './approaches';
import { milesToGates, passagesAlong, type PassageSet, passageSetOf } from './gates';
import type { SeaGraph } from './graph';
import { createSearch } from './search';
import { harbourLegs, smooth } from './smoothing';
import { lengthNm, subdivide } from './sphere';

export interface SeaRoute {
  /** From start to end, close enough together to be drawn with straight lines. */
  points: LatLon[];
  distanceNm: number;
  /** In the order sailed. */
  via: PassageId[];
}

export interface Orders {
  closed: PassageSet;
  /** The closed passages that are known to lie in the way. */
  inTheWay?: PassageSet;
  /** The search gives up on routes much longer than this. */
  mostNm?: number;
}

/** Lays one route between two ends. */
export type Pilot = (from: Approach, to: Approach, orders: Orders) => SeaRoute | null;

const DRAWN_LEG_NM = 50;

export function createPilot(graph: SeaGraph, approaches: Approaches): Pilot {
  const search = createSearch(graph);

  function waypoints(from: Approach, to: Approach, { closed, mostNm = Infinity }: Orders) {
    const inHarbour = approaches.within(from, to);
    const legs =
      inHarbour && !(passageSetOf(passagesAlong(inHarbour)) & closed)
        ? harbourLegs(graph, inHarbour)
        : search(from, to, closed, from.links[0].cost + mostNm + to.links[0].cost);
    return legs && smooth(graph, legs, closed);
  }

  return (from, to, orders) => {
    if (from.links.length === 0 || to.links.length === 0) return null;
    // A search gropes about until it is past a closed passage, so it starts from the nearer end.
    const { inTheWay = 0 } = orders;
    const backwards = milesToGates(to.point, inTheWay) < milesToGates(from.point, inTheWay);
    const line = backwards ? waypoints(to, from, orders)?.reverse() : waypoints(from, to, orders);
    if (!line) return null;
    return {
      points: subdivide(line, DRAWN_LEG_NM).map(({ lat, lon }) => ({ lat, lon })),
      distanceNm: lengthNm(line),
      via: passagesAlong(line),
    };
  };
}
