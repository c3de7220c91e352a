const code = (character: string) => character.charCodeAt(0);
const [COMMA, SEMICOLON, COLON, DASH, POINT, ZERO, SPACE] = [...',;:-.0 '].map(code);
const [TIME_TAG, SOURCE_TAG, GROUP_TAG, RECEIVER, BASE] = [...'csgrb'].map(code);

const EARLIEST_SECONDS = 1e9;

/** Seconds, with or without a fraction, or milliseconds. Null for any other text. */
function readEpoch(bytes: Buffer, start: number, end: number): number | null {
  let value = 0;
  for (let index = start; index < end; index++) {
    if (bytes[index] === POINT) {
      value = Number(bytes.toString('latin1', start, end));
      break;
    }
    const digit = bytes[index] - ZERO;
    if (digit < 0 || digit > 9) return null;
    value = value * 10 + digit;
  }
  if (!(value >= EARLIEST_SECONDS)) return null;
  return Math.round(value < EARLIEST_SECONDS * 1000 ? value * 1000 : value);
}

/** Stands for a name that is only ever compared, without making a string of it. */
function fingerprint(bytes: Buffer, start: number, end: number): number {
  let hash = 0;
  for (let index = start; index < end; index++) hash = (Math.imul(hash, 31) + bytes[index]) | 0;
  return hash;
}

/** What the text around a sentence says of it: when, where and in which group it was received. */
export class Stamp {
  at: number | null = null;
  station: number | null = null;
  group: number | null = null;

  clear(): void {
    this.at = this.station = this.group = null;
  }

  /** `s:2573435,c:1699169531,g:1-2-3454` */
  readTagBlock(bytes: Buffer, start: number, end: number): void {
    for (let from = start, to = start; from < end; from = ++to) {
      let lastDash = from;
      for (; to < end && bytes[to] !== COMMA; to++) if (bytes[to] === DASH) lastDash = to;
      if (bytes[from + 1] !== COLON) continue;
      if (bytes[from] === TIME_TAG) this.at = readEpoch(bytes, from + 2, to);
      if (bytes[from] === SOURCE_TAG) this.station = fingerprint(bytes, from + 2, to);
      if (bytes[from] === GROUP_TAG) this.group = fingerprint(bytes, lastDash, to);
    }
  }

  /** `PGHP,1,2010,6,11,11,46,11,390,…` */
  readGatehouse(sentence: string): void {
    const [, type, year, month, ...rest] = sentence.split(',', 9).map(Number);
    if (type !== 1 || rest.length < 5) return;
    const at = Date.UTC(year, month - 1, ...rest);
    if (at >= EARLIEST_SECONDS * 1000) this.at = at;
  }

  /** The fields after a checksum: `,d-104,r003669947,1152921696` */
  readTrailer(bytes: Buffer, start: number, end: number): void {
    const isSeparator = (byte: number) => byte === COMMA || byte === SEMICOLON || byte <= SPACE;
    let at: number | null = null;
    for (let from = start, to = start; from < end; from = ++to) {
      while (to < end && !isSeparator(bytes[to])) to++;
      if (bytes[from] === RECEIVER || bytes[from] === BASE) {
        this.station ??= fingerprint(bytes, from, to);
      }
      at = readEpoch(bytes, from, to) ?? at;
    }
    this.at ??= at;
  }
}
