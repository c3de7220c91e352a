import { type LatLon, RADIANS } from '../../../domain/geo';

/**
 * The coast index: the world in pixels of 1/128°, grouped into cells of 1/8°. Only the cells along
 * a coast store their pixels, as a tile of four bits each.
 */
export interface Chart {
  /** A cell's tile number, or the complement (~) of the value of all its pixels. */
  cells: Int32Array;
  tiles: Uint8Array;
}

// Beyond these latitudes there is only ice.
const SOUTH = -78;
const NORTH = 82;
const PIXELS_PER_DEGREE = 128;

export const CELL_SIDE = 16;
export const TILE_PIXELS = CELL_SIDE * CELL_SIDE;
export const WIDTH = 360 * PIXELS_PER_DEGREE;
export const HEIGHT = (NORTH - SOUTH) * PIXELS_PER_DEGREE;
export const COLUMNS = WIDTH / CELL_SIDE;
export const ROWS = HEIGHT / CELL_SIDE;
export const PIXEL_HEIGHT_NM = 60 / PIXELS_PER_DEGREE;

/** Mostly land, but the coast runs through it: a quay, or a creek narrower than a pixel. */
export const BANK = 0;
export const LAND = 1;
/** Mostly water, but the coast runs through it. */
export const SHORE = 2;
/** A shoal, a river, or water that only one of the two coastlines shows. */
export const SHALLOWS = 3;
/** Open water. Each value above this one is another step clear of all that is not. */
export const OPEN = 4;
/** As far off as a passing ship cares to keep, and the most that a tile can hold. */
export const OFFING = 15;
export const CLEARANCE_STEP_NM = 0.5;

export const xOf = (lon: number): number => (lon + 180) * PIXELS_PER_DEGREE;
export const yOf = (lat: number): number => (lat - SOUTH) * PIXELS_PER_DEGREE;

const wrapX = (x: number) => (x < 0 ? x + WIDTH : x >= WIDTH ? x - WIDTH : x);

export const centreOf = (x: number, y: number): LatLon => ({
  lat: (y + 0.5) / PIXELS_PER_DEGREE + SOUTH,
  lon: (wrapX(x) + 0.5) / PIXELS_PER_DEGREE - 180,
});

export const pixelWidthNm = (y: number): number =>
  PIXEL_HEIGHT_NM * Math.cos(Math.min(NORTH, Math.abs(centreOf(0, y).lat)) * RADIANS);

export const pixelNumber = (x: number, y: number): number => (y * WIDTH + wrapX(x)) | 0;

export const pixelOf = ({ lat, lon }: LatLon): number =>
  pixelNumber(Math.floor(xOf(lon)), Math.floor(yOf(lat)));

const cellNumber = (x: number, y: number) => (y >> 4) * COLUMNS + (wrapX(x) >> 4);

export const cellOf = ({ lat, lon }: LatLon): number => cellNumber(xOf(lon), Math.floor(yOf(lat)));

export function readPixel(chart: Chart, x: number, y: number): number {
  if (y < 0 || y >= HEIGHT) return LAND;
  const tile = chart.cells[cellNumber(x, y)];
  if (tile < 0) return ~tile;
  const pair = chart.tiles[(tile << 7) | ((y & 15) << 3) | ((x & 15) >> 1)];
  return x & 1 ? pair >> 4 : pair & 15;
}

export const readChart = (chart: Chart, { lat, lon }: LatLon): number =>
  readPixel(chart, Math.floor(xOf(lon)), Math.floor(yOf(lat)));

/** About how far it is to the nearest land or shoal; negative when not in open water. */
export const clearanceNm = (chart: Chart, position: LatLon): number =>
  (readChart(chart, position) - OPEN) * CLEARANCE_STEP_NM;

/** The mean price of the pixels under a short leg, given the price of each value up to `OFFING`. */
export function meanPrice(chart: Chart, prices: Float64Array, a: LatLon, b: LatLon): number {
  const x = xOf(a.lon);
  const y = yOf(a.lat);
  const across = xOf(b.lon) - x;
  const east = across - WIDTH * Math.round(across / WIDTH);
  const north = yOf(b.lat) - y;
  const steps = Math.ceil(Math.max(Math.abs(east), Math.abs(north), 1));
  const stepX = east / steps;
  const stepY = north / steps;
  let sum = 0;
  let step = 0;
  while (step <= steps && sum < Infinity) {
    const pixel = readPixel(
      chart,
      Math.floor(x + stepX * step) | 0,
      Math.floor(y + stepY * step) | 0,
    );
    const value = Math.min(pixel, OFFING);
    // Far from land, one sample stands for up to three pixels, all well within its clearance.
    const stride = Math.min(1 + (Math.max(0, value - OPEN) >> 2), steps + 1 - step);
    sum += stride * prices[value];
    step += stride;
  }
  return sum / (steps + 1);
}
