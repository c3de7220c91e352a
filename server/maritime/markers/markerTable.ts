import { vesselMarker, type VesselMarker } from '../../../domain/map/vesselMarkers';
import { isMerchant } from '../../../domain/vessels/segments';
import type { JsonWriter } from '../../core/jsonWriter';
import { ensureCapacity } from '../../core/typedArrays';
import type { Fix, LiveVessel } from '../tracking/liveVessel';
import { isStale } from '../vessels/describe';
import type { Particulars } from '../vessels/particulars';
import type { VesselIndex } from '../vessels/vesselIndex';
import { PointGrid } from './pointGrid';

export type IndexedFleet = Pick<VesselIndex, 'vessels' | 'slotsInUse'>;

const OCEAN_GOING_M = 120;
const ABOVE_ANY_KEY = 2 ** 31;
const MAX_COORDINATE_DECIMALS = 5;
/** 32-bit words for the longest overview marker: ["v2147483647",-179.999,-89.999,2,360,8] */
const WORDS_PER_MARKER = 10;

/** Merchant ships first, then large ones. The key keeps the choice steady. */
function getLiveRank({ key, particulars }: LiveVessel): number {
  const isMinor = !isMerchant(particulars.segment);
  const isSmall = (particulars.loaM ?? 0) < OCEAN_GOING_M;
  return (Number(isMinor) * 2 + Number(isSmall)) * ABOVE_ANY_KEY + key;
}
const STALE_RANK_OFFSET = 4 * ABOVE_ANY_KEY;

function writeMarkerJson(writer: JsonWriter, marker: VesselMarker): void {
  const [id, lon, lat, shape, rotation, legendIndex, name] = marker;
  writer.writeAscii('["');
  writer.writeAscii(id);
  writer.writeAscii('"');
  writer.writeElement(lon, MAX_COORDINATE_DECIMALS);
  writer.writeElement(lat, MAX_COORDINATE_DECIMALS);
  writer.writeElement(shape, 0);
  writer.writeElement(rotation, 0);
  writer.writeElement(legendIndex, 0);
  if (name !== undefined) writer.writeJson(`,${JSON.stringify(name)}`);
  writer.writeAscii(']');
}

/**
 * The fleet's markers as of the last `update`, by `VesselIndex` slot. The JSON of overview markers
 * is cached in a typed array, since strings would be promoted and cause major collections.
 */
export class MarkerTable {
  readonly grid = new PointGrid();
  /** The number of vessels with a position. */
  size = 0;
  private readonly fixes: (Fix | null)[] = [];
  private readonly particulars: (Particulars | null)[] = [];
  private fixTimes = new Float64Array(0);
  private liveRanks = new Float64Array(0);
  private staleFlags = new Uint8Array(0);
  private positionedSlots = new Int32Array(0);
  private overviewJson = new Int32Array(0);
  /** In bytes; 0 until the slot's marker has been serialized. */
  private overviewLengths = new Uint8Array(0);

  constructor(private readonly fleet: IndexedFleet) {}

  update(now: number): void {
    const { vessels, slotsInUse } = this.fleet;
    this.reserve(vessels.length);
    const { fixes, particulars, fixTimes, staleFlags, positionedSlots } = this;
    let size = 0;
    for (const slot of slotsInUse) {
      const vessel = vessels[slot];
      const { fix } = vessel;
      const hasMoved = fixes[slot] !== fix;
      if (hasMoved) fixes[slot] = fix;
      if (!fix) continue;
      positionedSlots[size++] = slot;
      const hasNewParticulars = particulars[slot] !== vessel.particulars;
      if (hasNewParticulars) {
        particulars[slot] = vessel.particulars;
        this.liveRanks[slot] = getLiveRank(vessel);
      }
      const hasAged = Number(isStale({ at: fixTimes[slot] }, now)) !== staleFlags[slot];
      if (hasMoved || hasNewParticulars || hasAged) this.setPosition(slot, fix, now);
    }
    this.size = size;
    this.grid.rebuild(positionedSlots.subarray(0, size));
  }

  hasPosition(slot: number): boolean {
    return slot < this.fixes.length && this.fixes[slot] !== null;
  }

  writeMarker(writer: JsonWriter, slot: number, isClose: boolean): void {
    const wordOffset = slot * WORDS_PER_MARKER;
    const cachedLength = isClose ? 0 : this.overviewLengths[slot];
    if (cachedLength > 0) return writer.writeWords(this.overviewJson, wordOffset, cachedLength);

    const start = writer.length;
    writeMarkerJson(writer, this.createMarker(slot, isClose));
    if (isClose) return;
    writer.copyToWords(this.overviewJson, wordOffset, start);
    this.overviewLengths[slot] = writer.length - start;
  }

  private createMarker(slot: number, isClose: boolean): VesselMarker {
    const fix = this.fixes[slot];
    const particulars = this.particulars[slot];
    if (!fix || !particulars) throw new Error(`slot ${slot} has no position`);
    const { name, segment } = particulars;
    const { id } = this.fleet.vessels[slot];
    return vesselMarker({ id, name, segment, stale: this.staleFlags[slot] === 1 }, fix, isClose);
  }

  private setPosition(slot: number, fix: Fix, now: number): void {
    const stale = isStale(fix, now);
    this.fixTimes[slot] = fix.at;
    this.staleFlags[slot] = Number(stale);
    this.overviewLengths[slot] = 0;
    this.grid.setPoint(slot, fix, this.liveRanks[slot] + (stale ? STALE_RANK_OFFSET : 0));
  }

  private reserve(slotCount: number): void {
    this.fixTimes = ensureCapacity(this.fixTimes, slotCount);
    this.liveRanks = ensureCapacity(this.liveRanks, slotCount);
    this.staleFlags = ensureCapacity(this.staleFlags, slotCount);
    this.positionedSlots = ensureCapacity(this.positionedSlots, slotCount);
    this.overviewJson = ensureCapacity(this.overviewJson, slotCount * WORDS_PER_MARKER);
    this.overviewLengths = ensureCapacity(this.overviewLengths, slotCount);
    while (this.fixes.length < slotCount) {
      this.fixes.push(null);
      this.particulars.push(null);
    }
  }
}
