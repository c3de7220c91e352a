import { ensureCapacity } from '../../core/typedArrays';

/**
 * A signature is four sets of 30 bits: letters, letter pairs (two sets) and the first letters of
 * words. Comparing signatures rules out nearly every name without reading it.
 */
export type Signature = [letters: number, lowPairs: number, highPairs: number, initials: number];
const SIGNATURE_LENGTH = 4;
const SPACE = 0x20;

const bitOf = (code: number) => 1 << (code % 30);

/** Adds the bits of a folded text. A pair may span a space. */
function addText(signature: Signature, text: string): void {
  let previousCode = -1;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code === SPACE) continue;
    signature[0] |= bitOf(code);
    if (previousCode >= 0) {
      const pair = ((previousCode * 131 + code * 17) % 1009) % 60;
      signature[pair < 30 ? 1 : 2] |= bitOf(pair);
    }
    if (index === 0 || text.charCodeAt(index - 1) === SPACE) signature[3] |= bitOf(code);
    previousCode = code;
  }
}

function createSignature(texts: string[]): Signature {
  const signature: Signature = [0, 0, 0, 0];
  for (const text of texts) addText(signature, text);
  return signature;
}

/** The bits that a name needs in order to hold all `words`, in any order. */
export function createQuerySignature(words: string[], mustStartWord: boolean): Signature {
  const [letters, lowPairs, highPairs] = createSignature(words);
  return [letters, lowPairs, highPairs, mustStartWord ? bitOf(words[0].charCodeAt(0)) : 0];
}

/** A population count without branches, which would be mispredicted. */
function countBits(bits: number): number {
  const twos = bits - ((bits >> 1) & 0x55555555);
  const fours = (twos & 0x33333333) + ((twos >> 2) & 0x33333333);
  return Math.imul((fours + (fours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** The signature of each slot's names. */
export class SignatureTable {
  private bits = new Int32Array(0);
  private length = 0;

  setNames(slot: number, foldedNames: string[]): void {
    this.length = Math.max(this.length, (slot + 1) * SIGNATURE_LENGTH);
    this.bits = ensureCapacity(this.bits, this.length);
    this.bits.set(createSignature(foldedNames), slot * SIGNATURE_LENGTH);
  }

  /** The slots whose signatures have all of the query's bits. */
  findCandidates([letters, lowPairs, highPairs, initials]: Signature): number[] {
    const { bits, length } = this;
    const slots: number[] = [];
    for (let offset = 0; offset < length; offset += SIGNATURE_LENGTH) {
      const missingBits =
        (letters & ~bits[offset]) |
        (lowPairs & ~bits[offset + 1]) |
        (highPairs & ~bits[offset + 2]) |
        (initials & ~bits[offset + 3]);
      if (missingBits === 0) slots.push(offset / SIGNATURE_LENGTH);
    }
    return slots;
  }

  /** The slots whose signatures lack only bits that one typo can spoil. */
  findTypoCandidates([letters, lowPairs, highPairs]: Signature): number[] {
    const { bits, length } = this;
    const slots: number[] = [];
    for (let offset = 0; offset < length; offset += SIGNATURE_LENGTH) {
      const missingLetters = letters & ~bits[offset];
      if (missingLetters & (missingLetters - 1)) continue;
      const missingPairCount =
        countBits(lowPairs & ~bits[offset + 1]) + countBits(highPairs & ~bits[offset + 2]);
      // A wrong letter spoils two pairs; a swap spoils three, but no letter.
      if (missingPairCount <= (missingLetters ? 2 : 3)) slots.push(offset / SIGNATURE_LENGTH);
    }
    return slots;
  }
}
