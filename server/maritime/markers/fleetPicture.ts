import {
  NAMES_FROM_ZOOM,
  type VesselMarker,
  vesselMarker,
} from '../../../domain/map/vesselMarkers';
import type { Cover } from '../../../domain/map/viewport';
import { isMerchant } from '../../../domain/vessels/segments';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import { isStale } from '../vessels/describe';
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

interface Thinned {
  points: number[];
  /** The JSON of as many of them as have been asked for. */
  texts: string[];
}

/** The fleet at one moment. Each square is thinned and written once, for all who look at it. */
export class FleetPicture {
  private readonly vessels: LiveVessel[] = [];
  private readonly fixes: Fix[] = [];
  private readonly grid: PointGrid;
  private readonly squares = new Map<string, Thinned>();

  constructor(
    fleet: readonly LiveVessel[],
    readonly at: number,
  ) {
    const ranks = new Float64Array(fleet.length);
    for (const vessel of fleet) {
      if (!vessel.fix) continue;
      ranks[this.fixes.length] = rankOf(vessel, isStale(vessel.fix, at));
      this.vessels.push(vessel);
      this.fixes.push(vessel.fix);
    }
    this.grid = new PointGrid(this.fixes, ranks);
  }

  get size(): number {
    return this.vessels.length;
  }

  /** A JSON array of the markers in the squares. */
  markersJson(cover: Cover): string {
    const squares = squaresOf(cover).map(square => this.thinned(square));
    const counts = squares.map(({ points }) => points.length);
    const share = fairShare(counts, MAX_MARKERS);
    const parts = squares.map(({ points, texts }) => {
      for (const point of points.slice(texts.length, share)) {
        const marker = markerOf(this.vessels[point], this.fixes[point], cover.level, this.at);
        texts.push(JSON.stringify(marker));
      }
      return texts.slice(0, share).join();
    });
    return `[${parts.filter(Boolean).join()}]`;
  }

  private thinned(square: Square): Thinned {
    const key = `${square.level} ${square.column} ${square.row}`;
    const thinned = this.squares.get(key) ?? {
      points: this.grid.thin(square, cellDepth(square.level, this.size)),
      texts: [],
    };
    this.squares.set(key, thinned);
    return thinned;
  }
}
