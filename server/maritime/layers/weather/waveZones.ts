import { contours } from 'd3-contour';
import type { Position } from 'geojson';
import type { Zone } from '../zone';
import { circlesTheWorld, type Field } from './grid';

const HEIGHTS_M = [2, 3, 4, 6] as const;

/** The areas with waves over each height of the legend. */
export function waveZones(field: Field): Zone[] {
  const { west, south, lonStep, latStep, columns, rows, values } = field;
  // A world-wide grid repeats its first column, so that its two ends meet.
  const width = circlesTheWorld(field) ? columns + 1 : columns;
  const heights = Array.from(
    { length: width * rows },
    (_, cell) => values[Math.floor(cell / width) * columns + ((cell % width) % columns)] ?? NaN,
  );
  const toDegrees = (place: number, count: number, first: number, step: number) =>
    Number((first + Math.min(count - 1, Math.max(0, place - 0.5)) * step).toFixed(3));
  const locate = ([x, y]: Position) => [
    toDegrees(x, width, west, lonStep),
    toDegrees(y, rows, south, latStep),
  ];

  return HEIGHTS_M.flatMap(height => {
    const polygons = contours().size([width, rows]).contour(heights, height).coordinates;
    if (polygons.length === 0) return [];
    const coordinates = polygons.map(rings => rings.map(ring => ring.map(locate)));
    return {
      title: `Waves over ${height} m`,
      text: '',
      shade: `waves${height}`,
      geometry: { type: 'MultiPolygon', coordinates },
    };
  });
}
