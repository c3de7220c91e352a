import { type LatLon, wrapDegrees } from '../../../domain/geo';
import type { Polyline } from '../../../domain/routes/route';

const toMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** A line as GeoJSON, which has to be cut where it crosses 180°. */
export function toPolyline(points: readonly LatLon[]): Polyline {
  let line: number[][] = [];
  const lines = [line];
  let last = points[0];
  for (const point of points) {
    if (Math.abs(point.lon - last.lon) > 180) {
      const edge = 180 * Math.sign(last.lon);
      const share = (edge - last.lon) / wrapDegrees(point.lon - last.lon) || 0;
      const lat = toMetre(last.lat + share * (point.lat - last.lat));
      line.push([edge, lat]);
      lines.push((line = [[-edge, lat]]));
    }
    line.push([toMetre(point.lon), toMetre(point.lat)]);
    last = point;
  }
  return lines.length === 1
    ? { type: 'LineString', coordinates: line }
    : { type: 'MultiLineString', coordinates: lines };
}
