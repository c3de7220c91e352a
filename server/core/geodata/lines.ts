import type { Position } from 'geojson';
import { EARTH_RADIUS_NM, type LatLon, RADIANS, wrapDegrees } from '../../../domain/geo';

/**
 * Where the step (dx, dy) from the origin crosses the edge a-b, from 0 to 1, or NaN. A point on the
 * edge counts as left of it, so two steps that meet on the edge cross it once.
 */
export function crossingFraction(
  dx: number,
  dy: number,
  ax: number,
  ay: number,
  bx: number,
  by: number,
): number {
  const startSide = ax * by - ay * bx;
  const endSide = (ax - dx) * (by - dy) - (ay - dy) * (bx - dx);
  if (startSide >= 0 === endSide >= 0) return NaN;
  if ((dx * ay - dy * ax) * (dx * by - dy * bx) > 0) return NaN;
  return startSide / (startSide - endSide);
}

/** Each edge of a line, the short way round, in degrees east and north of `origin`. */
function eachEdge(
  line: Position[],
  origin: LatLon,
  visit: (ax: number, ay: number, bx: number, by: number) => void,
): void {
  for (let i = 1; i < line.length; i++) {
    const half = wrapDegrees(line[i][0] - line[i - 1][0]) / 2;
    const turns = 360 * Math.round((line[i - 1][0] + half - origin.lon) / 360);
    const ax = line[i - 1][0] - origin.lon - turns;
    visit(ax, line[i - 1][1] - origin.lat, ax + 2 * half, line[i][1] - origin.lat);
  }
}

/** How far along the leg, from 0 to 1, it first crosses the line; null when it does not. */
export function lineCrossing(from: LatLon, to: LatLon, line: Position[]): number | null {
  const dx = wrapDegrees(to.lon - from.lon);
  const dy = to.lat - from.lat;
  let first = Infinity;
  eachEdge(line, from, (ax, ay, bx, by) => {
    const fraction = crossingFraction(dx, dy, ax, ay, bx, by);
    if (fraction < first) first = fraction;
  });
  return first === Infinity ? null : first;
}

/** The distance to the nearest point of a line or ring. Exact enough up to some tens of miles. */
export function distanceToLineNm(point: LatLon, line: Position[]): number {
  const squeeze = Math.cos(point.lat * RADIANS);
  let nearest = Infinity;
  eachEdge(line, point, (ax, ay, bx, by) => {
    const x = ax * squeeze;
    const dx = (bx - ax) * squeeze;
    const dy = by - ay;
    const along = Math.min(1, Math.max(0, -(x * dx + ay * dy) / (dx * dx + dy * dy) || 0));
    nearest = Math.min(nearest, (x + along * dx) ** 2 + (ay + along * dy) ** 2);
  });
  return Math.sqrt(nearest) * RADIANS * EARTH_RADIUS_NM;
}
