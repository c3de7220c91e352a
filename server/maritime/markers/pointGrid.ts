import type { LatLon } from '../../../domain/geo';
import { xOfLon, yOfLat } from '../../../domain/map/mercator';
import type { Cover } from '../../../domain/map/viewport';
import { ensureCapacity } from '../../core/typedArrays';

/** Positions are whole numbers of this many bits, so a square at any level is a shift away. */
const BITS = 30;
const SIDE = 2 ** BITS;
const BUCKET_LEVEL = 8;
export const MAX_DEPTH = 7;
const MAX_CELLS = 4 ** MAX_DEPTH;

// Working arrays of `thin`.
const bestOffsets = new Int32Array(MAX_CELLS).fill(-1);
const occupiedCells = new Float64Array(MAX_CELLS);

const getGridX = (lon: number) => (xOfLon(lon) * SIDE) & (SIDE - 1);
const getGridY = (lat: number) => (yOfLat(lat) * SIDE) | 0;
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

function createCoverTest({ level, column, row, columns, rows }: Cover) {
  const shift = BITS - level;
  const columnMask = (1 << level) - 1;
  return (x: number, y: number): boolean => {
    const rowOffset = (y >> shift) - row;
    return (((x >> shift) - column) & columnMask) < columns && rowOffset >= 0 && rowOffset < rows;
  };
}

export const isPositionCovered = ({ lat, lon }: LatLon, cover: Cover): boolean =>
  createCoverTest(cover)(getGridX(lon), getGridY(lat));

class PointColumns {
  xs = new Int32Array(0);
  ys = new Int32Array(0);
  ranks = new Float64Array(0);

  reserve(length: number): void {
    if (length <= this.xs.length) return;
    this.xs = ensureCapacity(this.xs, length);
    this.ys = ensureCapacity(this.ys, length);
    this.ranks = ensureCapacity(this.ranks, length);
  }
}

/** Ranked points, counting-sorted into buckets. It reuses its arrays, so it can be rebuilt often. */
export class PointGrid {
  private readonly points = new PointColumns();
  // In bucket order, so that `thin` reads sequentially.
  private readonly sortedPoints = new PointColumns();
  private sortedIndexes = new Int32Array(0);
  private readonly bucketOffsets = new Int32Array(4 ** BUCKET_LEVEL + 1);

  static from<Point extends LatLon>(points: readonly Point[], getRank: (point: Point) => number) {
    const grid = new PointGrid();
    points.forEach((point, index) => grid.setPoint(index, point, getRank(point)));
    grid.rebuild(Int32Array.from(points.keys()));
    return grid;
  }

  /** `rank` is an integer from 0 to 2^39. Where points crowd, the lowest rank is kept. */
  setPoint(index: number, { lat, lon }: LatLon, rank: number): void {
    const { points } = this;
    points.reserve(index + 1);
    points.xs[index] = getGridX(lon);
    points.ys[index] = getGridY(lat);
    points.ranks[index] = rank;
  }

  /** Makes these points, as last set, the ones that `thin` chooses from. */
  rebuild(indexes: Int32Array): void {
    const { bucketOffsets, sortedPoints } = this;
    const { xs, ys, ranks } = this.points;
    bucketOffsets.fill(0);
    for (const index of indexes) bucketOffsets[getBucket(xs[index], ys[index])]++;
    for (let bucket = 1; bucket < bucketOffsets.length; bucket++) {
      bucketOffsets[bucket] += bucketOffsets[bucket - 1];
    }

    sortedPoints.reserve(indexes.length);
    this.sortedIndexes = ensureCapacity(this.sortedIndexes, indexes.length);
    for (const index of indexes) {
      const offset = --bucketOffsets[getBucket(xs[index], ys[index])];
      this.sortedIndexes[offset] = index;
      sortedPoints.xs[offset] = xs[index];
      sortedPoints.ys[offset] = ys[index];
      sortedPoints.ranks[offset] = ranks[index];
    }
  }

  filterCovered(indexes: number[], cover: Cover): number[] {
    const { xs, ys } = this.points;
    const isCovered = createCoverTest(cover);
    return indexes.filter(index => index < xs.length && isCovered(xs[index], ys[index]));
  }

  /** The best point in each of a square's cells, 2^depth to a side. The best of them come first. */
  thin({ level, column, row }: Square, depth: number): number[] {
    const { sortedIndexes, bucketOffsets } = this;
    const { xs, ys, ranks } = this.sortedPoints;
    const span = 2 ** (BUCKET_LEVEL - level);
    const [left, top, width] = [Math.floor(column * span), Math.floor(row * span), Math.ceil(span)];
    const shift = BITS - level - depth;
    let cellCount = 0;

    for (let bucketRow = top; bucketRow < top + width; bucketRow++) {
      const firstBucket = (bucketRow << BUCKET_LEVEL) + left;
      const endOffset = bucketOffsets[firstBucket + width];
      for (let offset = bucketOffsets[firstBucket]; offset < endOffset; offset++) {
        const x = (xs[offset] >> shift) - (column << depth);
        const y = (ys[offset] >> shift) - (row << depth);
        if ((x | y) >> depth !== 0) continue;
        const cell = (y << depth) | x;
        const bestOffset = bestOffsets[cell];
        if (bestOffset < 0) occupiedCells[cellCount++] = cell;
        if (bestOffset < 0 || ranks[offset] < ranks[bestOffset]) bestOffsets[cell] = offset;
      }
    }

    // Rank and cell share one number, because a sort without a comparator is several times faster.
    const sortKeys = occupiedCells.subarray(0, cellCount);
    for (let index = 0; index < cellCount; index++) {
      sortKeys[index] += ranks[bestOffsets[sortKeys[index]]] * MAX_CELLS;
    }
    sortKeys.sort();
    const indexes: number[] = [];
    for (let index = 0; index < cellCount; index++) {
      const cell = sortKeys[index] & (MAX_CELLS - 1);
      indexes.push(sortedIndexes[bestOffsets[cell]]);
      bestOffsets[cell] = -1;
    }
    return indexes;
  }
}
