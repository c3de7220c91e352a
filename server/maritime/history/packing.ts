import { SECOND } from '../../../domain/time';
import { MICRODEGREES, storedUnits, storedValue, type TrackFix } from './records';

// The format is described in docs/scaling.md.

const VERSION = 1;
const MAX_POINT_BYTES = 40;
const MAX_VARINT_SCALE = 2 ** 49;
const EXTRAS = 5;
const IN_MILLISECONDS = 1 << EXTRAS;
const MAX_EXTRAPOLATION = 4;

/** A coordinate that is expected to go on changing at the rate at which it last did. */
class Coordinate {
  value = 0;
  private step = 0;

  expected(timeRatio: number): number {
    return this.value + (timeRatio <= MAX_EXTRAPOLATION ? Math.round(this.step * timeRatio) : 0);
  }

  moveTo(value: number): void {
    this.step = value - this.value;
    this.value = value;
  }
}

class Varints {
  offset = 0;

  constructor(readonly bytes: Buffer) {}

  write(signed: number): void {
    let rest = signed < 0 ? -2 * signed - 1 : 2 * signed;
    for (; rest > 127; rest = Math.floor(rest / 128)) this.bytes[this.offset++] = rest | 128;
    this.bytes[this.offset++] = rest;
  }

  read(): number {
    let value = 0;
    for (let scale = 1; scale <= MAX_VARINT_SCALE; scale *= 128) {
      if (this.offset >= this.bytes.length) break;
      const byte = this.bytes[this.offset++];
      value += (byte & 127) * scale;
      if (byte < 128) return value % 2 ? -(value + 1) / 2 : value / 2;
    }
    throw new Error('Packed history is damaged');
  }
}

/** Packs fixes that are in order of time. */
export function packTrack(fixes: readonly TrackFix[]): Buffer {
  const out = new Varints(Buffer.allocUnsafe(1 + fixes.length * MAX_POINT_BYTES));
  const [lat, lon] = [new Coordinate(), new Coordinate()];
  const extras = [0, 0, 0, 0, 0];
  let at = 0;
  let lastElapsed = 0;
  let flagsAt = 0;

  function writeCoordinate(coordinate: Coordinate, degrees: number, timeRatio: number) {
    const value = Math.round(degrees * MICRODEGREES);
    out.write(value - coordinate.expected(timeRatio));
    coordinate.moveTo(value);
  }
  function writeExtra(index: number, units: number) {
    if (units === extras[index]) return;
    out.bytes[flagsAt] |= 1 << index;
    out.write(units - extras[index]);
    extras[index] = units;
  }

  out.bytes[out.offset++] = VERSION;
  for (const fix of fixes) {
    const elapsed = Math.round(fix.at) - at;
    const inSeconds = elapsed % SECOND === 0;
    flagsAt = out.offset++;
    out.bytes[flagsAt] = inSeconds ? 0 : IN_MILLISECONDS;
    out.write(inSeconds ? elapsed / SECOND : elapsed);
    writeCoordinate(lat, fix.lat, elapsed / lastElapsed);
    writeCoordinate(lon, fix.lon, elapsed / lastElapsed);
    writeExtra(0, storedUnits(fix.sogKn, 10));
    writeExtra(1, storedUnits(fix.cogDeg, 10));
    writeExtra(2, storedUnits(fix.headingDeg, 1));
    writeExtra(3, storedUnits(fix.navStatus, 1));
    writeExtra(4, storedUnits(fix.draughtM, 10));
    at += elapsed;
    lastElapsed = elapsed;
  }
  return Buffer.from(out.bytes.subarray(0, out.offset));
}

export function unpackTrack(bytes: Buffer): TrackFix[] {
  const input = new Varints(bytes);
  if (bytes[input.offset++] !== VERSION) throw new Error('Packed history is of an unknown version');
  const fixes: TrackFix[] = [];
  const [lat, lon] = [new Coordinate(), new Coordinate()];
  const extras = [0, 0, 0, 0, 0];
  let at = 0;
  let lastElapsed = 0;

  while (input.offset < bytes.length) {
    const flags = bytes[input.offset++];
    const elapsed = input.read() * (flags & IN_MILLISECONDS ? 1 : SECOND);
    lat.moveTo(lat.expected(elapsed / lastElapsed) + input.read());
    lon.moveTo(lon.expected(elapsed / lastElapsed) + input.read());
    for (let index = 0; index < EXTRAS; index++) {
      if (flags & (1 << index)) extras[index] += input.read();
    }
    at += elapsed;
    lastElapsed = elapsed;
    fixes.push({
      at,
      lat: lat.value / MICRODEGREES,
      lon: lon.value / MICRODEGREES,
      sogKn: storedValue(extras[0], 10),
      cogDeg: storedValue(extras[1], 10),
      headingDeg: storedValue(extras[2], 1),
      navStatus: storedValue(extras[3], 1),
      draughtM: storedValue(extras[4], 10),
      coarse: false,
    });
  }
  return fixes;
}
