import type { MultiPolygon, Polygon, Position } from 'geojson';

export type AreaGeometry = Polygon | MultiPolygon;

const polygonsOf = (geometry: AreaGeometry): Position[][][] =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

/** The top or bottom side of a world-wide box, as opposed to a step over 180°. */
function spansTheWorld(line: Position[], end: number): boolean {
  const [from, to] = [line[end - 1][0], line[end][0]];
  const before = line[end - 2] ?? line.at(-2);
  const after = line[end + 1] ?? line[1];
  return Math.abs(to - from) > 360 - 1e-9 && before[0] === from && after[0] === to;
}

/** Sends each step the short way, so longitudes run on past ±180 and never jump. */
export function unwrapLine(line: Position[]): Position[] {
  let turns = 0;
  return line.map(([lon, lat], i) => {
    const step = i === 0 ? 0 : lon - line[i - 1][0];
    if (Math.abs(step) > 180 && !spansTheWorld(line, i)) turns -= Math.round(step / 360);
    return [lon + 360 * turns, lat];
  });
}

/** A ring that goes once round the world is closed through the nearer pole. */
function unwrapRing(ring: Position[]): Position[] {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  const line = unwrapLine(first[0] === last[0] && first[1] === last[1] ? ring : [...ring, first]);
  const endLon = line[line.length - 1][0];
  if (Math.abs(endLon - first[0]) < 180) return line;
  const pole = line.reduce((sum, [, lat]) => sum + lat, 0) < 0 ? -90 : 90;
  return [...line, [endLon, pole], [first[0], pole], line[0]];
}

export function boundsOf(line: Position[]) {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon, lat] of line) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
export type Bounds = ReturnType<typeof boundsOf>;

/** Moves a ring by whole turns, until its west end lies within one turn east of `from`. */
function startingFrom(ring: Position[], from: number): Position[] {
  const shift = -360 * Math.floor((boundsOf(ring).west - from) / 360);
  return shift === 0 ? ring : ring.map(([lon, lat]) => [lon + shift, lat]);
}

/** The area as polygons on a flat plane. Each starts within ±180 and may run on east of 180. */
export function flattenArea(geometry: AreaGeometry): Position[][][] {
  return polygonsOf(geometry)
    .filter(rings => rings[0]?.length >= 3)
    .map(rings => {
      const [shell, ...holes] = rings.filter(ring => ring.length >= 3).map(unwrapRing);
      const placed = startingFrom(shell, -180);
      const { west } = boundsOf(placed);
      return [placed, ...holes.map(hole => startingFrom(hole, west))];
    });
}
