import * as chart from '../chart';
import type { Ring } from './coasts';

const { HEIGHT, WIDTH, pixelNumber, xOf, yOf } = chart;

type SideVisitor = (x: number, y: number, east: number, north: number) => void;

function forEachSide(rings: Ring[], visit: SideVisitor) {
  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const x = xOf(ring[at - 1][0]);
      const y = yOf(ring[at - 1][1]);
      visit(x, y, xOf(ring[at][0]) - x, yOf(ring[at][1]) - y);
    }
  }
}

/** A ring that runs off one side of the chart comes back on the other. */
function withWrappedCopy(ring: Ring): Ring[] {
  const beyond = ring.find(([lon]) => Math.abs(lon) > 180);
  if (!beyond) return [ring];
  return [ring, ...[-360, 360].map(turn => ring.map(([lon, lat]) => [lon + turn, lat]))];
}

/** The runs of pixels whose centres are inside the rings, as ascending pairs of start and end. */
export function runsInside(rings: Ring[]): Uint32Array {
  const crossings: number[] = [];
  forEachSide(rings.flatMap(withWrappedCopy), (x, y, east, north) => {
    const end = Math.min(HEIGHT, Math.round(Math.max(y, y + north)));
    for (let row = Math.max(0, Math.round(Math.min(y, y + north))); row < end; row++) {
      const column = Math.round(x + (east * (row + 0.5 - y)) / north);
      crossings.push(row * WIDTH + Math.min(WIDTH, Math.max(0, column)));
    }
  });
  return new Uint32Array(crossings).sort();
}

export function runsOutside(rings: Ring[]): Uint32Array {
  const inside = runsInside(rings);
  const outside = new Uint32Array(inside.length + 2).fill(WIDTH * HEIGHT, -1);
  outside.set(inside, 1);
  return outside;
}

/** The pixels under the lines, ascending. They join side to side, so no leg slips between two. */
export function pixelsUnder(lines: Ring[]): Uint32Array {
  const pixels: number[] = [];
  const add = (column: number, row: number) => {
    const pixel = pixelNumber(column, row);
    if (row >= 0 && row < HEIGHT && pixel !== pixels.at(-1)) pixels.push(pixel);
  };
  forEachSide(lines, (x, y, east, north) => {
    const steps = Math.ceil(3 * Math.max(Math.abs(east), Math.abs(north))) || 1;
    let row = Math.floor(y);
    for (let step = 0; step <= steps; step++) {
      const column = Math.floor(x + (east * step) / steps);
      add(column, row);
      row = Math.floor(y + (north * step) / steps);
      add(column, row);
    }
  });
  return new Uint32Array(pixels).sort();
}
