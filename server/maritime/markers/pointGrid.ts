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
const getBucket = (x: number, y: number) =>
  ((y >> (BITS - BUCKET_LEVEL)) << BUCKET_LEVEL) | (x >> (BITS - BUCKET_LEVEL));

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
  // These four arrays are in bucket order, so that `thin` reads them sequentially.
  private readonly pointIndexes: Int32Array;
  private readonly xs: Int32Array;
  private readonly ys: Int32Array;
  private readonly ranks: Float64Array;
  private readonly bucketOffsets = new Int32Array(4 ** BUCKET_LEVEL + 1);

  /** Where points crowd, the one with the lowest rank is kept. */
  constructor(points: readonly LatLon[], ranks: ArrayLike<number>) {
    const count = points.length;
    const { bucketOffsets } = this;
    const xs = new Int32Array(count);
    const ys = new Int32Array(count);
    for (let index = 0; index < count; index++) {
      xs[index] = gridX(points[index].lon);
      ys[index] = gridY(points[index].lat);
      bucketOffsets[getBucket(xs[index], ys[index])]++;
    }
    for (let bucket = 1; bucket < bucketOffsets.length; bucket++) {
      bucketOffsets[bucket] += bucketOffsets[bucket - 1];
    }

    this.pointIndexes = new Int32Array(count);
    this.xs = new Int32Array(count);
    this.ys = new Int32Array(count);
    this.ranks = new Float64Array(count);
    for (let index = 0; index < count; index++) {
      const offset = --bucketOffsets[getBucket(xs[index], ys[index])];
      this.pointIndexes[offset] = index;
      this.xs[offset] = xs[index];
      this.ys[offset] = ys[index];
      this.ranks[offset] = ranks[index];
    }
  }

  /** The best point in each of a square's cells, 2^depth to a side. The best of them come first. */
  thin({ level, column, row }: Square, depth: number): number[] {
    const { xs, ys, pointIndexes, bucketOffsets, ranks } = this;
    const span = 2 ** (BUCKET_LEVEL - level);
    const [left, top, width] = [Math.floor(column * span), Math.floor(row * span), Math.ceil(span)];
    const shift = BITS - level - depth;
    const occupiedCells: number[] = [];

    for (let bucketRow = top; bucketRow < top + width; bucketRow++) {
      const firstBucket = (bucketRow << BUCKET_LEVEL) + left;
      const endOffset = bucketOffsets[firstBucket + width];
      for (let offset = bucketOffsets[firstBucket]; offset < endOffset; offset++) {
        const x = (xs[offset] >> shift) - (column << depth);
        const y = (ys[offset] >> shift) - (row << depth);
        if ((x | y) >> depth !== 0) continue;
        const cell = (y << depth) | x;
        if (best[cell] < 0) occupiedCells.push(cell);
        if (best[cell] < 0 || ranks[offset] < ranks[best[cell]]) best[cell] = offset;
      }
    }
    const offsets = occupiedCells.map(cell => best[cell]);
    for (const cell of occupiedCells) best[cell] = -1;
    return offsets.sort((a, b) => ranks[a] - ranks[b]).map(offset => pointIndexes[offset]);
  }
}
