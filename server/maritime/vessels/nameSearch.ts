import { foldName } from '../../../domain/text';
import { MATCH, NameQuery, signatureOf, withoutShipPrefix } from './names';
import type { VesselIndex } from './vesselIndex';

export interface Ranked {
  slots: number[];
  /** By slot. Lower is better. */
  ranks: Uint8Array;
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** The slots whose names have all of the query's letters and pairs, but for those of one typo. */
function plausibleSlots({ signatures }: VesselIndex, query: NameQuery, withTypo: boolean) {
  const [letters, lowPairs, highPairs] = signatureOf(query.words);
  const slots: number[] = [];
  for (let at = 0; at < signatures.length; at += 3) {
    const lostLetters = letters & ~signatures[at];
    if (withTypo ? lostLetters & (lostLetters - 1) : lostLetters) continue;
    const lostPairs =
      countBits(lowPairs & ~signatures[at + 1]) + countBits(highPairs & ~signatures[at + 2]);
    // A wrong letter spoils two pairs; a swap spoils three, but no letter.
    if (lostPairs <= (withTypo ? (lostLetters ? 2 : 3) : 0)) slots.push(at / 3);
  }
  return slots;
}

/** Adds the slots that match at least as well as `worst`, and answers the best match among them. */
function gather(found: Ranked, index: VesselIndex, query: NameQuery, worst: number): number {
  const withTypo = worst >= MATCH.typo;
  let best = MATCH.none;
  for (const slot of plausibleSlots(index, query, withTypo)) {
    const names = index.names[slot];
    for (let at = 0; at < names.length; at++) {
      const match = withTypo ? query.matchWithTypo(names[at]) : query.match(names[at]);
      if (match > worst) continue;
      best = Math.min(best, match);
      // A present name comes before a former one that matches as well.
      const rank = 2 * match + (at === 0 ? 1 : 2);
      if (found.ranks[slot] === 0) found.slots.push(slot);
      found.ranks[slot] = Math.min(rank, found.ranks[slot] || rank);
    }
  }
  return best;
}

/** Looks for a typo in a whole name unless one is exact, and in part of one only as a last resort. */
export function searchNames(index: VesselIndex, text: string): Ranked {
  const found: Ranked = { slots: [], ranks: new Uint8Array(index.vessels.length) };
  const typed = foldName(text);
  if (typed === '') return found;
  const bare = withoutShipPrefix(typed);
  const query = new NameQuery(bare);
  let best = gather(found, index, query, MATCH.within);
  if (bare !== typed)
    best = Math.min(best, gather(found, index, new NameQuery(typed), MATCH.start));
  if (best !== MATCH.exact) {
    gather(found, index, query, best <= MATCH.word ? MATCH.typo : MATCH.typoInPart);
  }
  return found;
}
