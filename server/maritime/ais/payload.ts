const MAX_CHARACTERS = 80;
const SLACK = 6;
const SPACE = 32;

/** The six-bit value of each armouring character, or 64 for any other byte. */
const SIXBIT = Uint8Array.from({ length: 256 }, (_, byte) => {
  if (byte >= 48 && byte <= 87) return byte - 48;
  return byte >= 96 && byte <= 119 ? byte - 56 : 64;
});

/** The bits of one message. The same instance is loaded again for each. */
export class Payload {
  length = 0;
  private readonly sixbits = new Uint8Array(MAX_CHARACTERS + SLACK);

  /** False when a character is not part of the armouring. Bits past any known message are left. */
  load(bytes: Uint8Array, start: number, end: number, fillBits: number): boolean {
    const { sixbits } = this;
    const count = Math.min(end - start, MAX_CHARACTERS);
    let seen = 0;
    for (let index = 0; index < count; index++) {
      seen |= sixbits[index] = SIXBIT[bytes[start + index]];
    }
    this.length = count * 6 - fillBits;
    return seen < 64;
  }

  /** Up to 30 bits; NaN when the message ends before they do. */
  unsigned(from: number, width: number): number {
    if (from + width > this.length) return NaN;
    const { sixbits } = this;
    let index = (from / 6) | 0;
    let missing = width - (6 - (from % 6));
    let value = sixbits[index] & (63 >> (from % 6));
    if (missing <= 0) return value >> -missing;
    for (; missing >= 6; missing -= 6) value = (value << 6) | sixbits[++index];
    return (value << missing) | (sixbits[index + 1] >> (6 - missing));
  }

  signed(from: number, width: number): number {
    return (this.unsigned(from, width) << (32 - width)) >> (32 - width);
  }

  /** Text ends at the first "@", or with the message. */
  text(from: number, characters: number): string | null {
    const codes: number[] = [];
    for (let index = 0; index < characters; index++) {
      const value = this.unsigned(from + index * 6, 6);
      if (!value) break;
      if (value !== SPACE || codes.length > 0) codes.push(value < 32 ? value + 64 : value);
    }
    while (codes.at(-1) === SPACE) codes.pop();
    return codes.length > 0 ? String.fromCharCode(...codes) : null;
  }
}
