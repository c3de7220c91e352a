import type { LatLon } from '../../../domain/geo';
import { xOfLon, yOfLat } from '../../../domain/map/mercator';
import type { Cover } from '../../../domain/map/viewport';

/** Positions are whole numbers of this many bits, so a square at any level is a shift away. */
const BITS = 30;
const SIDE = 2 ** BITS;
const BUCKET_LEVEL = 8;
export const MAX_DEPTH = 7;

/** The best point so far in each cell of the square that is being thinned. */
const best = new Int32Array(4 ** MAX_DEPTH).fill(-1);

const gridX = (lon: number) => (xOfLon(lon) * SIDE) & (SIDE - 1);
const gridY = (lat: number) => (yOfLat(lat) * SIDE) | 0;

export interface Square {
  level: number;
  column: number;
  row: number;
}

export const squaresOf = ({ level, column, row, columns, rows }: Cover): Square[] =>
  Array.from({ length: columns * rows }, (_, index) => ({
    level,
    column: (column + (index % columns)) % 2 ** level,
    row: row + Math.floor(index / columns),
  }));

export function covers(
  { level, column, row, columns, rows }: Cover,
  { lat, lon }: LatLon,
): boolean {
  const across = ((gridX(lon) >> (BITS - level)) - column) & ((1 << level) - 1);
  if (across >= columns) return false;
  const down = (gridY(lat) >> (BITS - level)) - row;
  return down >= 0 && down < rows;
}

/** Points sorted into buckets by counting, which is quick enough to do anew every second. */
export class PointGrid {
  private readonly xs: Int32Array;
  private readonly ys: Int32Array;
  /** Point numbers, bucket after bucket, and where each bucket starts among them. */
  private readonly order: Int32Array;
  private readonly starts = new Int32Array(4 ** BUCKET_LEVEL + 1);

  /** Where points crowd, the one with the lowest rank is kept. */
  constructor(
    points: readonly LatLon[],
    private readonly ranks: ArrayLike<number>,
  ) {
    const count = points.length;
    const xs = (this.xs = new Int32Array(count));
    const ys = (this.ys = new Int32Array(count));
    const order = (this.order = new Int32Array(count));
    const { starts } = this;
    const shift = BITS - BUCKET_LEVEL;
    const bucketOf = (point: number) =>
      ((ys[point] >> shift) << BUCKET_LEVEL) | (xs[point] >> shift);

    for (let point = 0; point < count; point++) {
      xs[point] = gridX(points[point].lon);
      ys[point] = gridY(points[point].lat);
      starts[bucketOf(point)]++;
    }
    for (let bucket = 1; bucket < starts.length; bucket++) starts[bucket] += starts[bucket - 1];
    for (let point = 0; point < count; point++) order[--starts[bucketOf(point)]] = point;
  }

  /** The best point in each of a square's cells, 2^depth to a side. The best of them come first. */
  thin({ level, column, row }: Square, depth: number): number[] {
    const { xs, ys, order, starts, ranks } = this;
    const span = 2 ** (BUCKET_LEVEL - level);
    const [left, top, width] = [Math.floor(column * span), Math.floor(row * span), Math.ceil(span)];
    const shift = BITS - level - depth;
    const taken: number[] = [];

    for (let bucketRow = top; bucketRow < top + width; bucketRow++) {
      const first = (bucketRow << BUCKET_LEVEL) + left;
      for (let place = starts[first]; place < starts[first + width]; place++) {
        const point = order[place];
        const x = (xs[point] >> shift) - (column << depth);
        const y = (ys[point] >> shift) - (row << depth);
        if ((x | y) >> depth !== 0) continue;
        const cell = (y << depth) | x;
        if (best[cell] < 0) taken.push(cell);
        if (best[cell] < 0 || ranks[point] < ranks[best[cell]]) best[cell] = point;
      }
    }
    const kept = taken.map(cell => best[cell]);
    for (const cell of taken) best[cell] = -1;
    return kept.sort((a, b) => ranks[a] - ranks[b]);
  }
}
