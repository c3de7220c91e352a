import { MAX_AHEAD_MS } from './fields';
import { FragmentJoiner } from './fragments';
import { decodeMessage } from './messages';
import { Payload } from './payload';
import type { ReportSink } from './reports';
import { Stamp } from './stamp';

const BANG = 0x21;
const HASH = 0x23;
const DOLLAR = 0x24;
const STAR = 0x2a;
const COMMA = 0x2c;
const ZERO = 0x30;
const COLON = 0x3a;
const BACKSLASH = 0x5c;
const AIS_COMMAS = 6;

const threeBytes = (bytes: Uint8Array, at: number) =>
  (bytes[at] << 16) | (bytes[at + 1] << 8) | bytes[at + 2];
const [VDM, VDO, GHP] = ['VDM', 'VDO', 'GHP'].map(name => threeBytes(Buffer.from(name), 0));

const HEX = Int16Array.from({ length: 256 }, (_, byte) => {
  const value = parseInt(String.fromCharCode(byte), 16);
  return Number.isNaN(value) ? -256 : value;
});

const opensUnit = (byte: number) => byte === BANG || byte === DOLLAR || byte === BACKSLASH;

/** Finds the tag blocks and sentences in a line, wherever in it they stand, and decodes them. */
export class SentenceParser {
  private readonly stamp = new Stamp();
  private readonly payload = new Payload();
  private readonly joiner: FragmentJoiner;
  private readonly commas = new Int32Array(AIS_COMMAS);
  private commaCount = 0;
  private isSound = false;

  constructor(private readonly sink: ReportSink) {
    this.joiner = new FragmentJoiner(cause => sink.refuse(cause));
  }

  readLine(bytes: Buffer, start: number, end: number, receivedAt: number): void {
    if (bytes[start] === HASH) return this.sink.refuse('not_ais');
    let understood = false;
    let stray = false;
    for (let index = start; index < end;) {
      if (!opensUnit(bytes[index])) {
        stray ||= bytes[index] > 0x20;
        index++;
        continue;
      }
      const next =
        bytes[index] === BACKSLASH
          ? this.readTagBlock(bytes, index + 1, end)
          : this.readSentence(bytes, index + 1, end, receivedAt);
      if (next === undefined) stray = true;
      else understood = true;
      index = next ?? index + 1;
    }
    if (!stray) return;
    this.stamp.clear();
    if (!understood) this.sink.refuse('not_ais');
  }

  end(): void {
    this.joiner.abandonAll();
  }

  /** Notes a unit's commas and whether its checksum holds. Answers with where its body ends. */
  private scan(bytes: Buffer, start: number, end: number): number {
    let sum = 0;
    let commaCount = 0;
    let index = start;
    for (; index < end; index++) {
      const byte = bytes[index];
      if (byte <= COMMA || byte === BACKSLASH) {
        if (byte === STAR || opensUnit(byte)) break;
        if (byte === COMMA && commaCount++ < AIS_COMMAS) this.commas[commaCount - 1] = index;
      }
      sum ^= byte;
    }
    this.commaCount = commaCount;
    this.isSound =
      index + 2 < end &&
      bytes[index] === STAR &&
      HEX[bytes[index + 1]] * 16 + HEX[bytes[index + 2]] === sum;
    return index;
  }

  /** Its checksum is not held against it: Kystverket, for one, adds tags without mending it. */
  private readTagBlock(bytes: Buffer, start: number, end: number): number | undefined {
    const bodyEnd = this.scan(bytes, start, end);
    const close = bytes[bodyEnd] === STAR ? bodyEnd + 3 : bodyEnd;
    const looksTagged = close > bodyEnd || bytes[start + 1] === COLON;
    if (!looksTagged || close >= end || bytes[close] !== BACKSLASH) return undefined;
    this.stamp.readTagBlock(bytes, start, bodyEnd);
    return close + 1;
  }

  private readSentence(bytes: Buffer, start: number, end: number, receivedAt: number) {
    const star = this.scan(bytes, start, end);
    const formatter = this.commaCount > 0 ? threeBytes(bytes, this.commas[0] - 3) : 0;
    if (formatter === GHP && this.isSound) {
      this.stamp.readGatehouse(bytes.toString('latin1', start, star));
      return star + 3;
    }
    if (formatter !== VDM && formatter !== VDO) return undefined;

    let next = star;
    while (next < end && !opensUnit(bytes[next])) next++;
    if (next > star + 3) this.stamp.readTrailer(bytes, star + 3, next);
    if (!this.isSound) this.sink.refuse('bad_checksum');
    else if (this.commaCount !== AIS_COMMAS) this.sink.refuse('malformed');
    else this.readFields(bytes, start, receivedAt);
    this.stamp.clear();
    return next;
  }

  private readFields(bytes: Buffer, start: number, receivedAt: number): void {
    const { commas, stamp, payload } = this;
    const count = bytes[commas[0] + 1] - ZERO;
    const number = bytes[commas[1] + 1] - ZERO;
    const fillBits = Math.max(0, bytes[commas[5] + 1] - ZERO);
    if (number < 1 || number > count || count > 9 || fillBits > 5) {
      return this.sink.refuse('malformed');
    }
    if (count === 1) {
      const isArmoured = payload.load(bytes, commas[4] + 1, commas[5], fillBits);
      return this.decode(isArmoured, stamp.at, receivedAt);
    }
    const [talker, sequence, channel] = [start + 1, commas[3] - 1, commas[4] - 1];
    const whole = this.joiner.add({
      key: (count << 24) | (bytes[talker] << 16) | (bytes[sequence] << 8) | bytes[channel],
      number,
      count,
      group: stamp.group,
      station: stamp.station,
      at: stamp.at,
      receivedAt,
      payload: bytes.toString('latin1', commas[4] + 1, commas[5]),
    });
    if (!whole) return;
    const joined = Buffer.from(whole.payload, 'latin1');
    this.decode(payload.load(joined, 0, joined.length, fillBits), whole.at, receivedAt);
  }

  private decode(isArmoured: boolean, ownTime: number | null, receivedAt: number): void {
    const at = ownTime ?? receivedAt;
    if (!isArmoured) this.sink.refuse('malformed');
    else if (at > receivedAt + MAX_AHEAD_MS) this.sink.refuse('future');
    else decodeMessage(this.payload, at, this.sink);
  }
}
