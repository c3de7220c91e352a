import {
  getLegendIndex,
  getMarkerDecimals,
  getMarkerPose,
} from '../../../domain/map/vesselMarkers';
import { isMerchant } from '../../../domain/vessels/segments';
import type { JsonWriter } from '../../core/jsonWriter';
import { ensureCapacity } from '../../core/typedArrays';
import { MICRODEGREES } from '../history/records';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import { isStale } from '../vessels/describe';
import type { Particulars } from '../vessels/particulars';
import type { VesselIndex } from '../vessels/vesselIndex';
import { PointGrid } from './pointGrid';

export type IndexedFleet = Pick<VesselIndex, 'vessels' | 'slotsInUse'>;

const OCEAN_GOING_M = 120;
const ABOVE_ANY_KEY = 2 ** 31;
const STALE_TIER = 4;

// The fields of a row. POSE holds the shape, the legend index and the rotation, from the lowest bits up.
const KEY = 0;
const LON = 1;
const LAT = 2;
const POSE = 3;
const ROW_LENGTH = 4;
const STALE_LEGEND = getLegendIndex(null, true);

/** Merchant ships first, then large ones. */
const getTier = ({ segment, loaM }: Particulars) =>
  2 * Number(!isMerchant(segment)) + Number((loaM ?? 0) < OCEAN_GOING_M);

/**
 * Each vessel's marker as a row of numbers, by `VesselIndex` slot. Serializing from rows avoids the
 * cache misses of visiting vessels, and leaves the garbage collector nothing to promote.
 */
export class MarkerTable {
  readonly grid = new PointGrid();
  /** The number of vessels with a position. */
  size = 0;
  private rows = new Int32Array(0);
  private legendIndexes = new Uint8Array(0);
  private tiers = new Uint8Array(0);
  private fixTimes = new Float64Array(0);
  private staleFlags = new Uint8Array(0);
  private positionedSlots = new Int32Array(0);
  // What each row was written from.
  private readonly fixes: (Fix | null)[] = [];
  private readonly particulars: (Particulars | null)[] = [];

  update({ vessels, slotsInUse }: IndexedFleet, now: number): void {
    this.reserve(vessels.length);
    const { fixes, fixTimes, staleFlags, positionedSlots } = this;
    let size = 0;
    for (const slot of slotsInUse) {
      const vessel = vessels[slot];
      const { fix } = vessel;
      const hasMoved = fixes[slot] !== fix;
      if (hasMoved) fixes[slot] = fix;
      if (!fix) continue;
      positionedSlots[size++] = slot;
      const hasNewParticulars = this.particulars[slot] !== vessel.particulars;
      if (hasNewParticulars) this.setParticulars(slot, vessel);
      const hasAged = Number(isStale({ at: fixTimes[slot] }, now)) !== staleFlags[slot];
      if (hasMoved || hasNewParticulars || hasAged) this.setPosition(slot, fix, now);
    }
    this.size = size;
    this.grid.rebuild(positionedSlots.subarray(0, size));
  }

  hasPosition(slot: number): boolean {
    return slot < this.fixes.length && this.fixes[slot] !== null;
  }

  /** Writes the JSON of the slot's `vesselMarker`. */
  writeMarker(writer: JsonWriter, slot: number, isClose: boolean): void {
    const { rows } = this;
    const row = slot * ROW_LENGTH;
    const pose = rows[row + POSE];
    const decimals = getMarkerDecimals(isClose);
    writer.writeAscii('["v');
    writer.writeNumber(rows[row + KEY]);
    writer.writeAscii('"');
    writer.writeElement(rows[row + LON] / MICRODEGREES, decimals);
    writer.writeElement(rows[row + LAT] / MICRODEGREES, decimals);
    writer.writeElement(pose & 0xff, 0);
    writer.writeElement(pose >> 16, 0);
    writer.writeElement((pose >> 8) & 0xff, 0);
    const name = isClose && this.particulars[slot]?.name;
    if (name) {
      writer.writeAscii(',');
      writer.writeJson(JSON.stringify(name));
    }
    writer.writeAscii(']');
  }

  private setParticulars(slot: number, { key, particulars }: LiveVessel): void {
    this.particulars[slot] = particulars;
    this.rows[slot * ROW_LENGTH + KEY] = key;
    this.legendIndexes[slot] = getLegendIndex(particulars.segment, false);
    this.tiers[slot] = getTier(particulars);
  }

  private setPosition(slot: number, fix: Fix, now: number): void {
    const { rows } = this;
    const row = slot * ROW_LENGTH;
    const stale = isStale(fix, now);
    const { shape, rotation } = getMarkerPose(fix);
    this.fixTimes[slot] = fix.at;
    this.staleFlags[slot] = Number(stale);
    const legendIndex = stale ? STALE_LEGEND : this.legendIndexes[slot];
    rows[row + LON] = Math.round(fix.lon * MICRODEGREES);
    rows[row + LAT] = Math.round(fix.lat * MICRODEGREES);
    rows[row + POSE] = shape | (legendIndex << 8) | (rotation << 16);
    // The key keeps the choice steady within a tier.
    const tier = this.tiers[slot] + (stale ? STALE_TIER : 0);
    this.grid.setPoint(slot, fix, tier * ABOVE_ANY_KEY + rows[row + KEY]);
  }

  private reserve(slotCount: number): void {
    this.rows = ensureCapacity(this.rows, slotCount * ROW_LENGTH);
    this.legendIndexes = ensureCapacity(this.legendIndexes, slotCount);
    this.tiers = ensureCapacity(this.tiers, slotCount);
    this.fixTimes = ensureCapacity(this.fixTimes, slotCount);
    this.staleFlags = ensureCapacity(this.staleFlags, slotCount);
    this.positionedSlots = ensureCapacity(this.positionedSlots, slotCount);
    while (this.fixes.length < slotCount) {
      this.fixes.push(null);
      this.particulars.push(null);
    }
  }
}
