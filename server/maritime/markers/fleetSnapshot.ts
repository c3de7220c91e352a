import {
  NAMES_FROM_ZOOM,
  type VesselMarker,
  vesselMarker,
} from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { isMerchant } from '../../../domain/vessels/segments';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import { isStale } from '../vessels/describe';
import type { Particulars } from '../vessels/particulars';
import { MAX_DEPTH, PointGrid, type Square, squaresOf } from './pointGrid';

export const MAX_MARKERS = 7000;
const SMALL_FLEET = 25_000;
const OCEAN_GOING_M = 120;
const ABOVE_ANY_KEY = 2 ** 31;

/**
 * Cells are 8 to 16 points wide. They are finer in harbour, where ships lie side by side, and in a
 * wide view of a small fleet, which would otherwise look empty.
 */
function cellDepth(level: number, fleetSize: number): number {
  if (level > 12) return MAX_DEPTH;
  if (fleetSize > SMALL_FLEET || level > 5) return 5;
  return level > 3 ? 6 : MAX_DEPTH;
}

/** Live before stale, merchant ships first, then large ones. The key keeps the choice steady. */
function rankOf({ key, particulars }: LiveVessel, stale: boolean): number {
  const minor = !isMerchant(particulars.segment);
  const small = (particulars.loaM ?? 0) < OCEAN_GOING_M;
  return (Number(stale) * 4 + Number(minor) * 2 + Number(small)) * ABOVE_ANY_KEY + key;
}

export function markerOf(vessel: LiveVessel, fix: Fix, level: number, now: number): VesselMarker {
  const { name, segment } = vessel.particulars;
  const identity = { id: vessel.id, name, segment, stale: isStale(fix, now) };
  return vesselMarker(identity, fix, level > NAMES_FROM_ZOOM);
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

interface ThinnedSquare {
  /** Indexes into the snapshot, best rank first. */
  indexes: number[];
  /** Comma-separated JSON of the first N markers, by N. */
  jsonByCount: Map<number, string>;
}

/** The fleet's positions at `updatedAt`. A marker is serialized again only after its vessel changes. */
export class FleetSnapshot {
  updatedAt = -Infinity;
  private readonly vessels: LiveVessel[] = [];
  private readonly fixes: Fix[] = [];
  private readonly particulars: Particulars[] = [];
  private readonly ranks: number[] = [];
  private readonly overviewJson: (string | undefined)[] = [];
  private readonly detailJson: (string | undefined)[] = [];
  private readonly squares = new Map<string, ThinnedSquare>();
  private grid = new PointGrid([], []);

  get size(): number {
    return this.fixes.length;
  }

  update(fleet: readonly LiveVessel[], now: number): void {
    let size = 0;
    for (const vessel of fleet) if (vessel.fix) this.updateEntry(size++, vessel, vessel.fix, now);
    this.fixes.length = size;
    this.grid = new PointGrid(this.fixes, this.ranks);
    this.squares.clear();
    this.updatedAt = now;
  }

  /** Returns a JSON array of the markers in `cover`. */
  serializeMarkers(cover: Cover): string {
    const squares = squaresOf(cover).map(square => this.getThinnedSquare(square));
    const counts = squares.map(({ indexes }) => indexes.length);
    const maxPerSquare = fairShare(counts, MAX_MARKERS);
    const parts = squares.map(({ indexes, jsonByCount }) => {
      const count = Math.min(indexes.length, maxPerSquare);
      const json =
        jsonByCount.get(count) ??
        indexes
          .slice(0, count)
          .map(index => this.serializeMarker(index, cover.level))
          .join();
      jsonByCount.set(count, json);
      return json;
    });
    return `[${parts.filter(Boolean).join()}]`;
  }

  private updateEntry(index: number, vessel: LiveVessel, fix: Fix, now: number): void {
    const rank = rankOf(vessel, isStale(fix, now));
    const isUnchanged =
      this.fixes[index] === fix &&
      this.particulars[index] === vessel.particulars &&
      this.ranks[index] === rank;
    if (isUnchanged) return;
    this.vessels[index] = vessel;
    this.fixes[index] = fix;
    this.particulars[index] = vessel.particulars;
    this.ranks[index] = rank;
    this.overviewJson[index] = undefined;
    this.detailJson[index] = undefined;
  }

  private serializeMarker(index: number, level: number): string {
    const cache = level > NAMES_FROM_ZOOM ? this.detailJson : this.overviewJson;
    cache[index] ??= JSON.stringify(
      markerOf(this.vessels[index], this.fixes[index], level, this.updatedAt),
    );
    return cache[index];
  }

  private getThinnedSquare(square: Square): ThinnedSquare {
    const key = `${square.level} ${square.column} ${square.row}`;
    const thinned = this.squares.get(key) ?? {
      indexes: this.grid.thin(square, cellDepth(square.level, this.size)),
      jsonByCount: new Map(),
    };
    this.squares.set(key, thinned);
    return thinned;
  }
}
