import { closeUp } from './names';

/**
 * A signature is four sets of 30 bits: letters, letter pairs (two sets) and the first letters of
 * words. Comparing signatures rules out nearly every name without reading it.
 */
export type Signature = [letters: number, lowPairs: number, highPairs: number, initials: number];
export const SIGNATURE_LENGTH = 4;

const bitOf = (code: number) => 1 << (code % 30);

export function signatureOf(runs: string[], wordStarts: string[]): Signature {
  const signature: Signature = [0, 0, 0, 0];
  for (const word of wordStarts) signature[3] |= bitOf(word.charCodeAt(0));
  for (const run of runs) {
    for (let at = 0; at < run.length; at++) {
      signature[0] |= bitOf(run.charCodeAt(at));
      if (at === 0) continue;
      const pair = ((run.charCodeAt(at - 1) * 131 + run.charCodeAt(at) * 17) % 1009) % 60;
      signature[pair < 30 ? 1 : 2] |= bitOf(pair);
    }
  }
  return signature;
}

export const signatureOfNames = (folded: string[]): Signature =>
  signatureOf(folded.map(closeUp), folded.join(' ').split(' '));

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The slots whose signatures have all the wanted bits, or all but those that one typo can spoil. */
export function plausibleSlots(signatures: number[], wanted: Signature, withTypo: boolean) {
  const [letters, lowPairs, highPairs, initials] = wanted;
  const slots: number[] = [];
  for (let at = 0; at < signatures.length; at += SIGNATURE_LENGTH) {
    const lostLetters = letters & ~signatures[at];
    const tooMany = withTypo ? lostLetters & (lostLetters - 1) : lostLetters;
    if (tooMany | (initials & ~signatures[at + 3])) continue;
    const lostPairs =
      countBits(lowPairs & ~signatures[at + 1]) + countBits(highPairs & ~signatures[at + 2]);
    // A wrong letter spoils two pairs; a swap spoils three, but no letter.
    if (lostPairs <= (withTypo ? (lostLetters ? 2 : 3) : 0)) slots.push(at / SIGNATURE_LENGTH);
  }
  return slots;
}
