import { bearingDeg, distanceNm, type LatLon, travel, wrapDegrees } from '../../domain/geo';
import type { Port } from '../../domain/ports/port';
import { AT_ANCHOR, MOORED } from '../../domain/vessels/status';
import { HOUR } from '../../domain/time';
import type { PositionReport } from '../nmea';
import type { Random } from '../random';
import type { Harbour } from './harbours';
import type { Hull } from './hulls';
import type { Lane, Rotation } from './rotations';

const SHIFT_KN = 5;
/** Within this of a port, a ship leaves the lane for her own berth or anchorage. */
const APPROACH_NM = 14;

/** One voyage: at sea, perhaps at anchor, shifting to the berth, then alongside. */
export interface Voyage {
  lane: Lane;
  from: LatLon;
  /** Where the sea passage ends: her anchorage, or else her berth. */
  landfall: LatLon;
  berth: LatLon;
  speedKn: number;
  draughtM: number;
  /** How far to the side of the lane she keeps. */
  offsetNm: number;
  // Each part's end, counted from her departure.
  arrivesMs: number;
  weighsMs: number;
  berthsMs: number;
  endsMs: number;
}

export type Motion = Omit<PositionReport, 'mmsi' | 'at'>;

export function planVoyages(
  hull: Hull,
  { lanes, trade }: Rotation,
  harbourOf: (port: Port) => Harbour,
  random: Random,
): Voyage[] {
  const berths = lanes.map(lane => random.pick(harbourOf(lane.to).berths));
  const isLiner = trade === 'container' || trade === 'passenger';
  return lanes.map((lane, index) => {
    const { anchorages } = harbourOf(lane.to);
    const waits =
      anchorages.length > 0 && trade !== 'passenger' && random.chance(isLiner ? 0.4 : 0.75);
    const berth = berths[index];
    const landfall = waits ? random.pick(anchorages) : berth;
    const arrivesMs = (lane.miles[lane.miles.length - 1] / hull.speedKn) * HOUR;
    const weighsMs = arrivesMs + (waits ? random.between(4, isLiner ? 20 : 60) * HOUR : 0);
    const berthsMs = weighsMs + (distanceNm(landfall, berth) / SHIFT_KN) * HOUR;
    const load = isLiner || index === 0 ? random.between(0.82, 0.99) : random.between(0.45, 0.54);
    return {
      lane,
      from: berths[(index + 1) % berths.length],
      landfall,
      berth,
      speedKn: hull.speedKn,
      draughtM: hull.draftM * load,
      offsetNm: random.between(0.1, 0.9),
      arrivesMs,
      weighsMs,
      berthsMs,
      endsMs: berthsMs + random.between(10, isLiner ? 26 : 52) * HOUR,
    };
  });
}

function pointAtSea(
  { lane: { points, miles }, from, landfall, offsetNm }: Voyage,
  sailedNm: number,
): LatLon {
  const last = points.length - 1;
  const next = Math.max(
    1,
    miles.findIndex((mile, index) => mile >= sailedNm || index === last),
  );
  const course = bearingDeg(points[next - 1], points[next]);
  const onLane = travel(points[next - 1], course, sailedNm - miles[next - 1]);

  const leaving = Math.max(0, 1 - sailedNm / APPROACH_NM);
  const arriving = Math.max(0, 1 - (miles[last] - sailedNm) / APPROACH_NM);
  const aside = travel(onLane, course + 90, offsetNm * (1 - leaving) * (1 - arriving));
  const pulled = (axis: keyof LatLon) =>
    aside[axis] +
    leaving * (from[axis] - points[0][axis]) +
    arriving * (landfall[axis] - points[last][axis]);
  return { lat: pulled('lat'), lon: wrapDegrees(pulled('lon')) };
}

const underWay = (at: LatLon, towards: LatLon, sogKn: number): Motion => {
  const cogDeg = bearingDeg(at, towards);
  return { lat: at.lat, lon: at.lon, sogKn, cogDeg, headingDeg: cogDeg, navStatus: 0 };
};

export function motionAt(voyage: Voyage, elapsedMs: number): Motion {
  const { lane, landfall, berth, speedKn, arrivesMs, weighsMs, berthsMs } = voyage;
  const hours = elapsedMs / HOUR;
  if (elapsedMs < arrivesMs) {
    const sailedNm = hours * speedKn;
    const swell = 0.4 * Math.sin(hours / 5) + 0.2 * Math.sin(hours * 1.3);
    return underWay(
      pointAtSea(voyage, sailedNm),
      pointAtSea(voyage, sailedNm + 0.01),
      speedKn + swell,
    );
  }
  if (elapsedMs < weighsMs) {
    // Ships at one anchorage swing to the same wind.
    return {
      ...landfall,
      sogKn: 0.1,
      headingDeg: (lane.to.lon + 180 + voyage.offsetNm * 30) % 360,
      navStatus: AT_ANCHOR,
    };
  }
  if (elapsedMs < berthsMs) {
    const shiftedNm = ((elapsedMs - weighsMs) / HOUR) * SHIFT_KN;
    return underWay(travel(landfall, bearingDeg(landfall, berth), shiftedNm), berth, SHIFT_KN);
  }
  return { ...berth, sogKn: 0, headingDeg: bearingDeg(berth, lane.to), navStatus: MOORED };
}
