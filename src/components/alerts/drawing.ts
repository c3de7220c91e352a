import { parseDecimal } from '../../../domain/input';
import { type Shape, shapeOf } from '../../map/shapes';

export type Points = number[][];

/** The points tapped so far, joined as a line or as an area. */
export function drawnShapes(points: Points, kind: 'line' | 'area'): Shape[] {
  const corners = points.map((coordinates, index) =>
    shapeOf({ type: 'Point', coordinates }, { id: String(index), width: 8 }),
  );
  if (points.length < 2) return corners;
  const outline =
    kind === 'area' && points.length > 2
      ? shapeOf({ type: 'Polygon', coordinates: [[...points, points[0]]] })
      : shapeOf({ type: 'LineString', coordinates: points });
  return [outline, ...corners];
}

const DEGREES = String.raw`([+-]?\d+(?:\.\d+)?)(?:[°\s]+(\d+(?:\.\d+)?)['′]?(?=\s*[NSEW]))?°?`;
const POSITION = new RegExp(
  String.raw`^${DEGREES}\s*([NS]|(?=[,;\s]))[,;\s]*${DEGREES}\s*([EW]?)$`,
);

/** "51.95, 4.05" or "51°57′N 004°03′E" as longitude and latitude. */
export function parsePosition(text: string): number[] | undefined {
  const parts = POSITION.exec(text.trim().toUpperCase());
  if (!parts) return undefined;
  const angle = ([degrees, minutes = '0', side]: string[]) =>
    (side === 'S' || side === 'W' ? -1 : 1) * (parseDecimal(degrees) + parseDecimal(minutes) / 60);
  const [lat, lon] = [angle(parts.slice(1, 4)), angle(parts.slice(4))];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? [lon, lat] : undefined;
}
