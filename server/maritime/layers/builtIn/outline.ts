import type { MultiPolygon, Position } from 'geojson';
import { bearingDeg, distanceNm, RADIANS, travel } from '../../../../domain/geo';
import { flattenArea, unwrapLine } from '../../../core/geodata/rings';

const GEODESIC_STEP_NM = 20;

/** Reads "lat,lon lat,lon", the order in which the rules give positions. */
export const points = (text: string): Position[] =>
  text
    .trim()
    .split(/\s+/)
    .map(pair => pair.split(',').map(Number).reverse());

const fractions = (steps: number) =>
  Array.from({ length: Math.max(0, Math.ceil(steps) - 1) }, (_, i) => (i + 1) / Math.ceil(steps));

const fillIn = (line: Position[], between: (from: Position, to: Position) => Position[]) =>
  line.flatMap((to, i) => (i === 0 ? [to] : [...between(line[i - 1], to), to]));

/** Adds points so that each edge follows the great circle. */
export const geodesic = (line: Position[]): Position[] =>
  fillIn(line, (...ends) => {
    const [from, to] = ends.map(([lon, lat]) => ({ lat, lon }));
    const nm = distanceNm(from, to);
    return fractions(nm / GEODESIC_STEP_NM)
      .map(share => travel(from, bearingDeg(from, to), nm * share))
      .map(({ lat, lon }) => [lon, lat]);
  });

const stretch = (lat: number) => Math.asinh(Math.tan(lat * RADIANS));

/** Adds points so that each edge keeps one course. Parallels and meridians need none. */
export const rhumb = (line: Position[]): Position[] =>
  fillIn(unwrapLine(line), ([fromLon, fromLat], [toLon, toLat]) =>
    fractions(fromLat === toLat ? 0 : Math.abs(toLon - fromLon)).map(share => {
      const north = stretch(fromLat) + (stretch(toLat) - stretch(fromLat)) * share;
      return [fromLon + (toLon - fromLon) * share, Math.atan(Math.sinh(north)) / RADIANS];
    }),
  );

/** An area of one polygon for each ring. */
export const area = (...rings: Position[][]): MultiPolygon => ({
  type: 'MultiPolygon',
  coordinates: flattenArea({ type: 'MultiPolygon', coordinates: rings.map(ring => [ring]) }),
});

/** An area bounded by rhumb lines through the points of each stretch in turn. */
export function rhumbArea(...stretches: string[]): MultiPolygon {
  const corners = points(stretches.join(' '));
  return area(rhumb([...corners, corners[0]]));
}

export const reversed = (stretch: string): string =>
  stretch.trim().split(/\s+/).reverse().join(' ');
