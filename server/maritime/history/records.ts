import type { Fix } from '../tracking/liveVessel';

/** A position as history holds it. */
export interface TrackFix extends Fix {
  draughtM: number | null;
}

// Stored values are whole numbers, in which 0 stands for "unknown".
export const storedUnits = (value: number | null, perUnit: number): number =>
  value === null ? 0 : Math.round(value * perUnit) + 1;
export const storedValue = (units: number, perUnit: number): number | null =>
  units === 0 ? null : (units - 1) / perUnit;
export const MICRODEGREES = 1e6;

const KEY = 0;
const AT = 4;
const LAT = 12;
const LON = 16;
const SOG = 20;
const COG = 22;
const HEADING = 24;
const DRAUGHT = 26;
const STATUS = 28;
const FLAGS = 29;
export const RECORD_BYTES = 30;

const COARSE = 1;
/** A latest position that history does not hold. */
export const THINNED_OUT = 2;
/** A jump that awaits confirmation. The record of the same vessel's latest position follows it. */
export const HELD = 4;

/** Writes fixes of many vessels as plain records of a fixed size. */
export class RecordWriter {
  private view: DataView;
  private size = 0;

  /** `initialCapacity` is a number of records, above 0. */
  constructor(initialCapacity = 32) {
    this.view = new DataView(new ArrayBuffer(RECORD_BYTES * initialCapacity));
  }

  add(key: number, fix: Fix, draughtM: number | null, flags = 0): void {
    if (this.size === this.view.byteLength) this.grow();
    const { view, size: offset } = this;
    view.setInt32(offset + KEY, key, true);
    view.setFloat64(offset + AT, fix.at, true);
    view.setInt32(offset + LAT, Math.round(fix.lat * MICRODEGREES), true);
    view.setInt32(offset + LON, Math.round(fix.lon * MICRODEGREES), true);
    view.setUint16(offset + SOG, storedUnits(fix.sogKn, 10), true);
    view.setUint16(offset + COG, storedUnits(fix.cogDeg, 10), true);
    view.setUint16(offset + HEADING, storedUnits(fix.headingDeg, 1), true);
    view.setUint16(offset + DRAUGHT, storedUnits(draughtM, 10), true);
    view.setUint8(offset + STATUS, storedUnits(fix.navStatus, 1));
    view.setUint8(offset + FLAGS, (fix.coarse ? COARSE : 0) | flags);
    this.size += RECORD_BYTES;
  }

  bytes(): Buffer {
    return Buffer.from(this.view.buffer, 0, this.size);
  }

  private grow(): void {
    const larger = new Uint8Array(this.size * 2);
    larger.set(this.bytes());
    this.view = new DataView(larger.buffer);
  }
}

/** Visits each record in the order written, or only those whose key passes `filter`. */
export function readRecords(
  bytes: Buffer,
  visit: (key: number, fix: TrackFix, flags: number) => void,
  filter?: (key: number) => boolean,
): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let offset = 0; offset < bytes.length; offset += RECORD_BYTES) {
    const key = view.getInt32(offset + KEY, true);
    if (filter && !filter(key)) continue;
    const flags = view.getUint8(offset + FLAGS);
    const fix = {
      at: view.getFloat64(offset + AT, true),
      lat: view.getInt32(offset + LAT, true) / MICRODEGREES,
      lon: view.getInt32(offset + LON, true) / MICRODEGREES,
      sogKn: storedValue(view.getUint16(offset + SOG, true), 10),
      cogDeg: storedValue(view.getUint16(offset + COG, true), 10),
      headingDeg: storedValue(view.getUint16(offset + HEADING, true), 1),
      navStatus: storedValue(view.getUint8(offset + STATUS), 1),
      draughtM: storedValue(view.getUint16(offset + DRAUGHT, true), 10),
      coarse: (flags & COARSE) !== 0,
    };
    visit(key, fix, flags);
  }
}

export function recordsByKey(bytes: Buffer): Map<number, TrackFix[]> {
  const groups = new Map<number, TrackFix[]>();
  readRecords(bytes, (key, fix) => {
    if (!groups.get(key)?.push(fix)) groups.set(key, [fix]);
  });
  return groups;
}

export const BUCKETS = 256;
export const bucketOf = (key: number): number => key % BUCKETS;

/** Records sorted into buckets by key, so that one vessel's can be found without reading all. */
export class BucketedRecords {
  count = 0;
  private readonly writers: (RecordWriter | undefined)[] = Array(BUCKETS).fill(undefined);

  add(key: number, fix: Fix, draughtM: number | null): void {
    (this.writers[bucketOf(key)] ??= new RecordWriter()).add(key, fix, draughtM);
    this.count++;
  }

  buckets(): { bucket: number; records: Buffer }[] {
    return this.writers.flatMap((writer, bucket) =>
      writer ? [{ bucket, records: writer.bytes() }] : [],
    );
  }
}
