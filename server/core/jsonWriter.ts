const COMMA = 0x2c;
const MINUS = 0x2d;
const POINT = 0x2e;
const ZERO = 0x30;
const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9];
/** A sign, ten digits and a decimal point. */
const MAX_NUMBER_BYTES = 12;
const WORD_BYTES = 4;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface JsonFragment {
  words: Int32Array;
  byteCount: number;
}

/** Encodes a constant once, for `writeFragment`. */
export function encodeFragment(json: string): JsonFragment {
  const writer = new JsonWriter(json.length);
  writer.writeJson(json);
  const words = new Int32Array(Math.ceil(writer.length / WORD_BYTES));
  writer.copyToWords(words, 0, 0);
  return { words, byteCount: writer.length };
}

/** Writes JSON as UTF-8 with no intermediate strings, for responses that are mostly numbers. */
export class JsonWriter {
  length = 0;
  private bytes: Buffer;
  private view: DataView;

  constructor(initialCapacity = 64 * 1024) {
    this.bytes = Buffer.allocUnsafeSlow(initialCapacity);
    this.view = new DataView(this.bytes.buffer);
  }

  /** For short text. `text` must be ASCII, and is not escaped. */
  writeAscii(text: string): void {
    const bytes = this.reserve(text.length);
    const { length } = this;
    for (let index = 0; index < text.length; index++)
      bytes[length + index] = text.charCodeAt(index);
    this.length = length + text.length;
  }

  /** Several times faster than `writeAscii` for more than a few characters. */
  writeFragment({ words, byteCount }: JsonFragment): void {
    this.writeWords(words, 0, byteCount);
  }

  /** For any text that is already JSON, such as the output of `JSON.stringify`. */
  writeJson(json: string): void {
    this.length += this.reserve(MAX_BYTES_PER_CODE_UNIT * json.length).write(json, this.length);
  }

  /** Rounds to `maxDecimals`. The magnitude of `value * 10 ** maxDecimals` must be below 2^31. */
  writeNumber(value: number, maxDecimals = 0): void {
    const bytes = this.reserve(MAX_NUMBER_BYTES);
    let units = Math.round(value * POWERS_OF_TEN[maxDecimals]) | 0;
    if (units < 0) {
      bytes[this.length++] = MINUS;
      units = -units | 0;
    }
    let decimals = maxDecimals;
    for (; decimals > 0 && units % 10 === 0; decimals--) units = (units / 10) | 0;
    let digitCount = decimals + 1;
    while (digitCount < POWERS_OF_TEN.length && units >= POWERS_OF_TEN[digitCount]) digitCount++;

    this.length += decimals > 0 ? digitCount + 1 : digitCount;
    let offset = this.length;
    for (let digit = 1; digit <= digitCount; digit++) {
      const quotient = (units / 10) | 0;
      bytes[--offset] = ZERO + units - 10 * quotient;
      if (digit === decimals) bytes[--offset] = POINT;
      units = quotient;
    }
  }

  /** Writes a comma and a number, as for any element of an array but the first. */
  writeElement(value: number, maxDecimals: number): void {
    this.reserve(1)[this.length++] = COMMA;
    this.writeNumber(value, maxDecimals);
  }

  /** Saves the bytes from `start` on. For a few dozen bytes, a loop is faster than `Buffer.copy`. */
  copyToWords(words: Int32Array, wordOffset: number, start: number): void {
    this.reserve(WORD_BYTES);
    const { view, length } = this;
    for (let offset = start, index = wordOffset; offset < length; offset += WORD_BYTES) {
      words[index++] = view.getInt32(offset, true);
    }
  }

  /** Writes bytes that `copyToWords` saved. */
  writeWords(words: Int32Array, wordOffset: number, byteCount: number): void {
    this.reserve(byteCount + WORD_BYTES);
    const { view } = this;
    const end = this.length + byteCount;
    for (let offset = this.length, index = wordOffset; offset < end; offset += WORD_BYTES) {
      view.setInt32(offset, words[index++], true);
    }
    this.length = end;
  }

  /** Returns a view, which `clear` invalidates. */
  getBytes(start = 0, end = this.length): Buffer {
    return this.bytes.subarray(start, end);
  }

  clear(): void {
    this.length = 0;
  }

  private reserve(byteCount: number): Buffer {
    if (this.length + byteCount > this.bytes.length) {
      const larger = Buffer.allocUnsafeSlow(2 * (this.length + byteCount));
      this.bytes.copy(larger, 0, 0, this.length);
      this.bytes = larger;
      this.view = new DataView(larger.buffer);
    }
    return this.bytes;
  }
}
