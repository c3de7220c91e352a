import { foldName } from '../../../domain/text';
import { MATCH, NameQuery } from './nameQuery';
import { withoutShipPrefix } from './names';
import type { VesselIndex } from './vesselIndex';

export interface Ranked {
  slots: number[];
  /** By slot. Lower is better. */
  ranks: Uint8Array;
}

/** With this many names that match as typed, a typo is unlikely. */
const PLENTY = 50;

/** Adds the slots that match at least as well as `worst`, and answers the best match among them. */
function gather(found: Ranked, index: VesselIndex, query: NameQuery, worst: number): number {
  const withTypo = worst >= MATCH.typo;
  let best = MATCH.none;

  function matchName(slot: number, name: string, isShown: boolean): void {
    const match = withTypo
      ? query.matchWithTypo(name, worst === MATCH.typoInPart)
      : query.match(name);
    if (match > worst) return;
    best = Math.min(best, match);
    // A present name comes before a former one that matches as well.
    const rank = 2 * match + (isShown ? 1 : 2);
    if (found.ranks[slot] === 0) found.slots.push(slot);
    found.ranks[slot] = Math.min(rank, found.ranks[slot] || rank);
  }

  const candidates = withTypo
    ? index.signatures.findTypoCandidates(query.signature)
    : index.signatures.findCandidates(query.signature);
  for (const slot of candidates) {
    matchName(slot, index.names[slot], true);
    for (const name of index.otherNames[slot]) matchName(slot, name, false);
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
  const answered = best === MATCH.exact || (best <= MATCH.word && found.slots.length >= PLENTY);
  if (!answered && query.isLoose) {
    gather(found, index, query, best <= MATCH.word ? MATCH.typo : MATCH.typoInPart);
  }
  return found;
}
