import { foldName } from '../../../domain/text';

/** How well a name answers a query. Lower is better. */
export const MATCH = { exact: 0, start: 1, word: 2, within: 3, typo: 4, typoInPart: 5, none: 6 };

const SHORTEST_WITH_TYPO = 3;
const SHORTEST_PART_WITH_TYPO = 4;

/** Crews and clerks place spaces as they please, so names are compared without them. */
export const closeUp = (folded: string): string => folded.replaceAll(' ', '');

export const nameKey = (name: string): string => closeUp(foldName(name));

export const sameName = (one: string, other: string): boolean => nameKey(one) === nameKey(other);

export const withoutShipPrefix = (folded: string): string =>
  folded.replace(/^(M ?[VTSY]|S ?S|F ?V) /, '');

/**
 * The letters and letter pairs in some words, as three sets of 30 bits. Comparing them rules out
 * nearly every name without reading it.
 */
export function signatureOf(words: string[]): number[] {
  const signature = [0, 0, 0];
  for (const word of words) {
    for (let at = 0; at < word.length; at++) {
      signature[0] |= 1 << (word.charCodeAt(at) % 30);
      if (at === 0) continue;
      const pair = ((word.charCodeAt(at - 1) * 131 + word.charCodeAt(at) * 17) % 1009) % 60;
      signature[pair < 30 ? 1 : 2] |= 1 << (pair % 30);
    }
  }
  return signature;
}

/** Whether one wrong, missing, extra or swapped letter turns the text, or its start, into `typed`. */
function differsByTypo(text: string, typed: string, whole: boolean): boolean {
  let at = 0;
  while (at < typed.length && text[at] === typed[at]) at++;
  const agrees = (inText: number, inTyped: number) =>
    (!whole || text.length - inText === typed.length - inTyped) &&
    text.startsWith(typed.slice(at + inTyped), at + inText);
  const swapped = text[at] === typed[at + 1] && text[at + 1] === typed[at];
  return agrees(1, 1) || agrees(1, 0) || agrees(0, 1) || (swapped && agrees(2, 2));
}

export class NameQuery {
  readonly words: string[];
  private readonly letters: string;

  constructor(text: string) {
    this.words = foldName(text).split(' ');
    this.letters = this.words.join('');
  }

  /** How a folded name matches as typed. */
  match(name: string): number {
    const letters = closeUp(name);
    if (letters === this.letters) return MATCH.exact;
    if (letters.startsWith(this.letters)) return MATCH.start;
    if (!this.words.every(word => letters.includes(word))) return MATCH.none;
    const startsWord = (word: string) => name.startsWith(word) || name.includes(` ${word}`);
    if (this.words.every(startsWord)) return MATCH.word;
    return letters.includes(this.letters) ? MATCH.within : MATCH.none;
  }

  matchWithTypo(name: string): number {
    const { letters } = this;
    if (letters.length < SHORTEST_WITH_TYPO) return MATCH.none;
    if (differsByTypo(closeUp(name), letters, true)) return MATCH.typo;
    if (letters.length < SHORTEST_PART_WITH_TYPO) return MATCH.none;
    let wordAt = 0;
    do {
      if (differsByTypo(closeUp(name.slice(wordAt)), letters, false)) return MATCH.typoInPart;
      wordAt = name.indexOf(' ', wordAt) + 1;
    } while (wordAt > 0);
    return MATCH.none;
  }
}
