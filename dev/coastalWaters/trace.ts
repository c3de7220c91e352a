import { contours } from 'd3-contour';
import type { Position } from 'geojson';
import simplify from 'simplify-js';
import { RADIANS, wrapDegrees } from '../../domain/geo';
import { AreaIndex } from '../../server/core/geodata/areaIndex';
import { type Bounds, boundsOf, flattenArea } from '../../server/core/geodata/rings';
import { readAtlas } from '../../server/maritime/layers/inland';

/** A country's mainland, or one of its islands. */
export interface Land extends Bounds {
  country: string;
  rings: Position[][];
}

interface Grid extends Bounds {
  step: number;
  columns: number;
  rows: number;
}

const LANDS: Land[] = readAtlas('countries-10m').flatMap(({ geometry, properties }) =>
  flattenArea(geometry).map(rings => ({ country: properties?.name, rings, ...boundsOf(rings[0]) })),
);

function gridAround(lands: Land[], reachNm: number, step: number): Grid {
  const middle = (lands[0].west + lands[0].east) / 2;
  const { west, south, east, north } = boundsOf(
    lands.flatMap(land => land.rings[0].map(([x, y]) => [middle + wrapDegrees(x - middle), y])),
  );
  const margin = reachNm / 60;
  const side = margin / Math.cos(Math.max(north, -south) * RADIANS);
  const box = {
    west: west - side,
    east: east + side,
    south: south - margin,
    north: north + margin,
  };
  const count = (span: number) => Math.ceil(span / step) + 1;
  return { ...box, step, columns: count(box.east - box.west), rows: count(box.north - box.south) };
}

/** Lowers each cell within reach of the edge a-b to its distance from it. */
function stampEdge(miles: Float32Array, grid: Grid, a: Position, b: Position, reachNm: number) {
  const { west, east, south, step, columns, rows } = grid;
  const middle = (west + east) / 2;
  const x = (middle + wrapDegrees(a[0] - middle) - west) / step;
  const y = (a[1] - south) / step;
  const [dx, dy] = [(b[0] - a[0]) / step, (b[1] - a[1]) / step];
  const squeeze = Math.cos(a[1] * RADIANS);
  const reach = reachNm / 60 / step;
  const span = (from: number, change: number, pad: number, limit: number) => [
    Math.max(0, Math.floor(from + Math.min(0, change) - pad)),
    Math.min(limit - 1, Math.ceil(from + Math.max(0, change) + pad)),
  ];
  const [left, right] = span(x, dx, reach / squeeze, columns);
  const [bottom, top] = span(y, dy, reach, rows);
  const run = dx * squeeze;
  for (let row = bottom; row <= top; row++) {
    for (let column = left; column <= right; column++) {
      const px = (column - x) * squeeze;
      const py = row - y;
      const along = Math.min(1, Math.max(0, (px * run + py * dy) / (run * run + dy * dy) || 0));
      const nm = Math.sqrt((px - along * run) ** 2 + (py - along * dy) ** 2) * step * 60;
      if (nm < miles[row * columns + column]) miles[row * columns + column] = nm;
    }
  }
}

/** Each cell's miles from the nearest of the lands, up to `reachNm`. */
function milesFrom(lands: Land[], grid: Grid, reachNm: number): Float32Array {
  const { west, south, step, columns, rows } = grid;
  const index = new AreaIndex(lands, ({ rings }) => ({ type: 'Polygon', coordinates: rings }));
  const miles = new Float32Array(columns * rows).map((_, cell) => {
    const lat = south + Math.floor(cell / columns) * step;
    return index.at({ lat, lon: west + (cell % columns) * step }).length > 0 ? 0 : reachNm;
  });
  for (const ring of lands.flatMap(land => land.rings)) {
    for (let i = 1; i < ring.length; i++) stampEdge(miles, grid, ring[i - 1], ring[i], reachNm);
  }
  return miles;
}

/** The chosen lands, with the water within `nm` of them that lies no nearer to any other land. */
export function traceWaters(chosen: (land: Land) => boolean, nm: number): Position[][][] {
  const own = LANDS.filter(chosen).sort((a, b) => b.east - b.west - (a.east - a.west));
  const reachNm = nm * 1.1 + 3;
  const grid = gridAround(own, reachNm, nm > 100 ? 0.05 : 0.025);
  const others = LANDS.filter(
    land => !chosen(land) && land.north > grid.south - 4 && land.south < grid.north + 4,
  );
  const toOthers = milesFrom(others, grid, reachNm);
  const margins = milesFrom(own, grid, reachNm).map(
    (miles, cell) => Math.min(nm, toOthers[cell]) - miles,
  );
  const { coordinates } = contours()
    .size([grid.columns, grid.rows])
    .contour(Array.from(margins), 0);
  const toDegrees = (ring: Position[]) =>
    simplify(
      ring.map(([x, y]) => ({ x, y })),
      0.5,
      true,
    ).map(({ x, y }) => [grid.west + (x - 0.5) * grid.step, grid.south + (y - 0.5) * grid.step]);
  return coordinates
    .map(rings => rings.map(toDegrees))
    .filter(([shell]) => shell.length > 3)
    .map(rings => rings.filter(ring => ring.length > 3));
}
