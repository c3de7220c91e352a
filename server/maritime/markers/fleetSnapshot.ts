import { NAMES_FROM_ZOOM } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { SECOND } from '../../../domain/time';
import { JsonWriter } from '../../core/jsonWriter';
import { ensureCapacity } from '../../core/typedArrays';
import { type IndexedFleet, MarkerTable } from './markerTable';
import { MAX_DEPTH, type Square, squaresOf } from './pointGrid';

export const MAX_MARKERS = 7000;
export const SNAPSHOT_TTL_MS = SECOND;
const SMALL_FLEET = 25_000;

/**
 * Cells are 8 to 16 points wide. They are finer in harbour, where ships lie side by side, and in a
 * wide view of a small fleet, which would otherwise look empty.
 */
function cellDepth(level: number, fleetSize: number): number {
  if (level > 12) return MAX_DEPTH;
  if (fleetSize > SMALL_FLEET || level > 5) return 5;
  return level > 3 ? 6 : MAX_DEPTH;
}

/** The most that a square may give for the total to fit. Only the fullest squares lose any. */
function fairShare(counts: number[], total: number): number {
  let left = total;
  for (const [index, count] of counts.toSorted((a, b) => a - b).entries()) {
    const share = Math.floor(left / (counts.length - index));
    if (count > share) return share;
    left -= count;
  }
  return total;
}

/** A range of the serialized markers, best rank first. */
interface MarkerRange {
  firstIndex: number;
  count: number;
}

/** The fleet's markers at `updatedAt`. Each square is thinned and serialized once per update. */
export class FleetSnapshot {
  updatedAt = -Infinity;
  private readonly table: MarkerTable;
  private readonly squares = new Map<string, MarkerRange>();
  /** Markers, each preceded by a comma. */
  private readonly squareJson = new JsonWriter();
  /** Where each marker in `squareJson` starts, and then where the last one ends. */
  private markerOffsets = new Int32Array(1);
  private markerCount = 0;

  constructor(fleet: IndexedFleet) {
    this.table = new MarkerTable(fleet);
  }

  get size(): number {
    return this.table.size;
  }

  updateIfExpired(now: number): void {
    if (Math.abs(now - this.updatedAt) < SNAPSHOT_TTL_MS) return;
    this.table.update(now);
    this.squares.clear();
    this.squareJson.clear();
    this.markerCount = 0;
    this.updatedAt = now;
  }

  /** Returns the comma-separated JSON of the thinned markers, in chunks valid until the next update. */
  getThinnedMarkers(cover: Cover): Buffer[] {
    const ranges = squaresOf(cover)
      .map(square => this.getMarkerRange(square))
      .filter(({ count }) => count > 0);
    const counts = ranges.map(({ count }) => count);
    const maxPerSquare = fairShare(counts, MAX_MARKERS);
    return ranges.map(({ firstIndex, count }, index) => {
      const start = this.markerOffsets[firstIndex] + (index === 0 ? ','.length : 0);
      const end = this.markerOffsets[firstIndex + Math.min(count, maxPerSquare)];
      return this.squareJson.getBytes(start, end);
    });
  }

  /** Writes the comma-separated JSON of the markers of all `slots` that lie in `cover`. */
  writeMarkers(writer: JsonWriter, slots: number[], cover: Cover): void {
    const { table } = this;
    const start = writer.length;
    for (const slot of table.grid.filterCovered(slots, cover)) {
      if (!table.hasPosition(slot)) continue;
      if (writer.length > start) writer.writeAscii(',');
      table.writeMarker(writer, slot, cover.level > NAMES_FROM_ZOOM);
    }
  }

  private getMarkerRange(square: Square): MarkerRange {
    const key = `${square.level} ${square.column} ${square.row}`;
    const range = this.squares.get(key) ?? this.serializeSquare(square);
    this.squares.set(key, range);
    return range;
  }

  private serializeSquare(square: Square): MarkerRange {
    const { table, squareJson, markerCount: firstIndex } = this;
    const slots = table.grid.thin(square, cellDepth(square.level, this.size));
    this.markerOffsets = ensureCapacity(this.markerOffsets, firstIndex + slots.length + 1);
    for (const slot of slots) {
      squareJson.writeAscii(',');
      table.writeMarker(squareJson, slot, square.level > NAMES_FROM_ZOOM);
      this.markerOffsets[++this.markerCount] = squareJson.length;
    }
    return { firstIndex, count: slots.length };
  }
}
