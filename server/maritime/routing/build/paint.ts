import type { LatLon } from '../../../../domain/geo';
import * as chart from '../chart';
import type { Coasts, Ring } from './coasts';
import { pixelsUnder, runsInside, runsOutside } from './raster';

const { BANK, LAND, SHORE, SHALLOWS, OFFING, CELL_SIDE, COLUMNS, ROWS, TILE_PIXELS, WIDTH } = chart;

export interface Geography extends Coasts {
  shoals: LatLon[][];
  lakes: LatLon[][];
  fairways: LatLon[][];
}

/** A chart in the making: a byte to a pixel, and all open water still marked `OFFING`. */
export interface Draft {
  cells: Int32Array;
  tiles: Uint8Array[];
}

/** Paints its part of a band one cell tall. Bands are given in order, by their first pixel. */
type Brush = (band: Uint8Array, start: number) => void;

function fill(runs: Uint32Array, value: number): Brush {
  let at = 0;
  return (band, start) => {
    for (; at < runs.length && runs[at] < start + band.length; at += 2) {
      band.fill(value, Math.max(0, runs[at] - start), runs[at + 1] - start);
      if (runs[at + 1] > start + band.length) return;
    }
  };
}

function stroke(lines: Ring[], change: (value: number) => number): Brush {
  const pixels = pixelsUnder(lines);
  let at = 0;
  return (band, start) => {
    for (; at < pixels.length && pixels[at] < start + band.length; at++) {
      band[pixels[at] - start] = change(band[pixels[at] - start]);
    }
  };
}

const toLine = (points: LatLon[]): Ring => points.map(({ lat, lon }) => [lon, lat]);
const toRing = (points: LatLon[]): Ring => toLine([...points, points[0]]);

/** The seas' outlines are closed along 180°, which is no coast. */
function withoutSeam(ring: Ring): Ring[] {
  const onSeam = (at: number) => Math.abs(ring[at][0]) > 179.999;
  const lines: Ring[] = [];
  ring.forEach((position, at) => {
    if (at === 0 || (onSeam(at) && onSeam(at - 1))) lines.push([]);
    lines[lines.length - 1].push(position);
  });
  return lines;
}

function brushesFor({ coarseLand, fineSeas, shoals, lakes, fairways }: Geography): Brush[] {
  return [
    ...shoals.map(shoal => fill(runsInside([toRing(shoal)]), SHALLOWS)),
    fill(runsInside(coarseLand), SHALLOWS),
    stroke(shoals.map(toRing), () => SHALLOWS),
    fill(runsOutside(fineSeas), LAND),
    stroke(fineSeas.flatMap(withoutSeam), value => (value <= LAND ? BANK : SHORE)),
    ...lakes.map(lake => fill(runsInside([toRing(lake)]), OFFING)),
    stroke(fairways.map(toLine), value => Math.max(value, SHALLOWS)),
  ];
}

/** A cell's pixels, or undefined when they are all alike. */
function cutTile(band: Uint8Array, words: Uint32Array, column: number): Uint8Array | undefined {
  const left = column * CELL_SIDE;
  const fourAlike = band[left] * 0x01010101;
  let differences = 0;
  for (let row = 0; row < CELL_SIDE; row++) {
    const first = (row * WIDTH + left) >> 2;
    for (let word = 0; word < CELL_SIDE / 4; word++) differences |= words[first + word] ^ fourAlike;
  }
  if (differences === 0) return undefined;
  const tile = new Uint8Array(TILE_PIXELS);
  for (let at = 0; at < TILE_PIXELS; at++) {
    tile[at] = band[Math.floor(at / CELL_SIDE) * WIDTH + left + (at % CELL_SIDE)];
  }
  return tile;
}

/** Water is open only where both coastlines agree, so a route is off the land at every zoom. */
export function paintChart(geography: Geography): Draft {
  const brushes = brushesFor(geography);
  const cells = new Int32Array(ROWS * COLUMNS);
  const tiles: Uint8Array[] = [];
  const band = new Uint8Array(CELL_SIDE * WIDTH);
  const words = new Uint32Array(band.buffer);
  for (let row = 0; row < ROWS; row++) {
    band.fill(OFFING);
    for (const brush of brushes) brush(band, row * band.length);
    for (let column = 0; column < COLUMNS; column++) {
      const tile = cutTile(band, words, column);
      cells[row * COLUMNS + column] = tile ? tiles.push(tile) - 1 : ~band[column * CELL_SIDE];
    }
  }
  return { cells, tiles };
}
