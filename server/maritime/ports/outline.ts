import type { MultiPolygon, Position } from 'geojson';
import { type LatLon, RADIANS, travel, wrapDegrees } from '../../../domain/geo';

export type Box = [west: number, south: number, east: number, north: number];

const CIRCLE_POINTS = 36;

/** The box that reaches `nm` from a point. Near 180° it runs past that longitude. */
export function boxAround({ lat, lon }: LatLon, nm: number): Box {
  const north = nm / 60;
  const east = north / Math.max(0.01, Math.cos(lat * RADIANS));
  return [lon - east, lat - north, lon + east, lat + north];
}

export function boxOf(points: Position[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

/** On a flat chart around the point, which is exact enough within a port. */
export function distanceToEdgeNm(point: LatLon, from: Position, to: Position): number {
  const shrink = Math.cos(point.lat * RADIANS);
  const x = wrapDegrees(from[0] - point.lon) * shrink;
  const y = from[1] - point.lat;
  const dx = wrapDegrees(to[0] - from[0]) * shrink;
  const dy = to[1] - from[1];
  const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return 60 * Math.sqrt((x + along * dx) ** 2 + (y + along * dy) ** 2);
}

export const isNearOutline = ({ coordinates }: MultiPolygon, point: LatLon, nm: number): boolean =>
  coordinates.some(rings =>
    rings.some(ring =>
      ring.some((to, index) => index > 0 && distanceToEdgeNm(point, ring[index - 1], to) <= nm),
    ),
  );

export function circleRing(centre: LatLon, radiusNm: number): Position[] {
  const rounded = (degrees: number) => Math.round(degrees * 1e4) / 1e4;
  return Array.from({ length: CIRCLE_POINTS + 1 }, (_, step) => {
    const { lat, lon } = travel(centre, (-360 * (step % CIRCLE_POINTS)) / CIRCLE_POINTS, radiusNm);
    return [rounded(centre.lon + wrapDegrees(lon - centre.lon)), rounded(lat)];
  });
}
