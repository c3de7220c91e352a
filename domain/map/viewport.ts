import * as z from 'zod';
import { decimalBetween, parseDecimal } from '../input';
import { latOfY, lonOfX, xOfLon, yOfLat } from './mercator';

/** Across 180°, `east` is either less than `west` or more than 180. */
export type Bounds = [west: number, south: number, east: number, north: number];

export interface Viewport {
  bbox: Bounds;
  zoom: number;
}

const BBOX_FORM = 'Give bbox as west,south,east,north in degrees';
const degreesWithin = (limit: number) =>
  z.number(BBOX_FORM).min(-limit, BBOX_FORM).max(limit, BBOX_FORM);
const [lon, lat] = [degreesWithin(3600), degreesWithin(90)];

export const viewportSchema = z.object({
  bbox: z
    .string(BBOX_FORM)
    .default('-180,-90,180,90')
    .transform(text => text.split(',').map(parseDecimal))
    .pipe(z.tuple([lon, lat, lon, lat], BBOX_FORM))
    .refine(([, south, , north]) => south <= north, BBOX_FORM),
  zoom: decimalBetween(-2, 24, 'Give zoom as a number up to 24').default(1),
});

/** The squares, of a grid with 2^level to a side, that cover a viewport. Columns wrap at 180°. */
export interface Cover {
  level: number;
  column: number;
  row: number;
  columns: number;
  rows: number;
}

/** Enough for a 4K screen. A box that is too large for its zoom gets a coarser grid. */
const MAX_SQUARES = 176;
const MAX_LEVEL = 16;
/** Keeps an edge that lies on a grid line from taking in the square beyond it. */
const HAIR = 1e-6;

function coverAt([west, south, east, north]: Bounds, level: number): Cover {
  const side = 2 ** level;
  const span = east >= west ? east - west : 360 - ((west - east) % 360);
  const first = (unit: number) => Math.floor(unit * side + HAIR);
  const count = (from: number, to: number) =>
    Math.max(1, Math.min(side, Math.ceil(to * side - HAIR) - first(from)));
  const columns = count(xOfLon(west), xOfLon(west + span));
  return {
    level,
    column: columns === side ? 0 : first(xOfLon(west)) & (side - 1),
    row: Math.min(side - 1, first(yOfLat(north))),
    columns,
    rows: count(yOfLat(north), yOfLat(south)),
  };
}

/** A square is 256 to 512 points wide on the screen. */
export function coverOf({ bbox, zoom }: Viewport): Cover {
  let cover = coverAt(bbox, Math.max(1, Math.min(MAX_LEVEL, Math.floor(zoom) + 1)));
  while (cover.columns * cover.rows > MAX_SQUARES) cover = coverAt(bbox, cover.level - 1);
  return cover;
}

export function boundsOfCover({ level, column, row, columns, rows }: Cover): Bounds {
  const side = 2 ** level;
  return [
    lonOfX(column / side),
    latOfY((row + rows) / side),
    lonOfX((column + columns) / side),
    latOfY(row / side),
  ];
}

/** The viewport grown to whole squares, so that a small pan asks for the same answer. */
export function snapViewport(viewport: Viewport): Viewport {
  const cover = coverOf(viewport);
  return { bbox: boundsOfCover(cover), zoom: cover.level - 1 };
}
