import { NAMES_FROM_ZOOM } from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { SECOND } from '../../../domain/time';
import { JsonWriter } from '../../core/jsonWriter';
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

/** The offsets in `squareJson` of a square's markers, best rank first, and of the end of the last. */
type MarkerOffsets = number[];

/** The fleet's markers at `updatedAt`. Each square is thinned and serialized once per update. */
export class FleetSnapshot {
  updatedAt = -Infinity;
  private readonly table = new MarkerTable();
  private readonly squares = new Map<string, MarkerOffsets>();
  /** Markers, each preceded by a comma. */
  private readonly squareJson = new JsonWriter();

  constructor(private readonly fleet: IndexedFleet) {}

  get size(): number {
    return this.table.size;
  }

  updateIfExpired(now: number): void {
    if (Math.abs(now - this.updatedAt) < SNAPSHOT_TTL_MS) return;
    this.table.update(this.fleet, now);
    this.squares.clear();
    this.squareJson.clear();
    this.updatedAt = now;
  }

  /** Returns the comma-separated JSON of the thinned markers, in chunks valid until the next update. */
  getThinnedMarkers(cover: Cover): Buffer[] {
    const squares = squaresOf(cover)
      .map(square => this.getMarkerOffsets(square))
      .filter(offsets => offsets.length > 1);
    const counts = squares.map(offsets => offsets.length - 1);
    const maxPerSquare = fairShare(counts, MAX_MARKERS);
    return squares.map((offsets, index) => {
      const start = index === 0 ? offsets[0] + ','.length : offsets[0];
      return this.squareJson.getBytes(start, offsets[Math.min(counts[index], maxPerSquare)]);
    });
  }

  /** Writes the comma-separated JSON of the markers of all `slots` that lie in `cover`. */
  writeMarkers(writer: JsonWriter, slots: number[], cover: Cover): void {
    const { table } = this;
    const start = writer.length;
    for (const slot of slots) {
      if (!table.hasPosition(slot) || !table.grid.isCovered(slot, cover)) continue;
      if (writer.length > start) writer.writeAscii(',');
      table.writeMarker(writer, slot, cover.level > NAMES_FROM_ZOOM);
    }
  }

  private getMarkerOffsets(square: Square): MarkerOffsets {
    const key = `${square.level} ${square.column} ${square.row}`;
    const cached = this.squares.get(key);
    if (cached) return cached;

    const { table, squareJson } = this;
    const offsets = [squareJson.length];
    for (const slot of table.grid.thin(square, cellDepth(square.level, this.size))) {
      squareJson.writeAscii(',');
      table.writeMarker(squareJson, slot, square.level > NAMES_FROM_ZOOM);
      offsets.push(squareJson.length);
    }
    this.squares.set(key, offsets);
    return offsets;
  }
}
