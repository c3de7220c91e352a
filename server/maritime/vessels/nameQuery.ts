import { closeUp } from './names';
import { createQuerySignature, type Signature } from './signatures';

/** How well a name answers a query. Lower is better. */
export const MATCH = { exact: 0, start: 1, word: 2, within: 3, typo: 4, typoInPart: 5, none: 6 };

/** Fewer letters than this must begin a word, and be right. */
const SHORTEST_LOOSE_QUERY = 3;
const SHORTEST_PART_WITH_TYPO = 4;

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

/** Compares typed text with names. Both are folded, so they hold only letters, digits and spaces. */
export class NameQuery {
  readonly signature: Signature;
  readonly isLoose: boolean;
  private readonly letters: string;
  private readonly patterns: Record<'exact' | 'start' | 'word' | 'within', RegExp>;

  constructor(folded: string) {
    const words = folded.split(' ');
    this.letters = closeUp(folded);
    this.isLoose = this.letters.length >= SHORTEST_LOOSE_QUERY;
    this.signature = createQuerySignature(words, !this.isLoose);
    const anySpacing = [...this.letters].join(' ?');
    this.patterns = {
      exact: new RegExp(`^${anySpacing}$`),
      start: new RegExp(`^${anySpacing}`),
      word: new RegExp(`^${words.map(word => `(?=(?:.* )?${word})`).join('')}`),
      within: new RegExp(anySpacing),
    };
  }

  match(name: string): number {
    const { exact, start, word, within } = this.patterns;
    if (start.test(name)) return exact.test(name) ? MATCH.exact : MATCH.start;
    if (word.test(name)) return MATCH.word;
    return this.isLoose && within.test(name) ? MATCH.within : MATCH.none;
  }

  matchWithTypo(name: string, inPart: boolean): number {
    const { letters } = this;
    const closed = closeUp(name);
    if (differsByTypo(closed, letters, true)) return MATCH.typo;
    if (!inPart || letters.length < SHORTEST_PART_WITH_TYPO) return MATCH.none;
    let wordAt = 0;
    for (const word of name.split(' ')) {
      if (differsByTypo(closed.slice(wordAt), letters, false)) return MATCH.typoInPart;
      wordAt += word.length;
    }
    return MATCH.none;
  }
}
