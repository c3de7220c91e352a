const PLAIN_LETTERS: Record<string, string> = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  Þ: 'TH',
};

const ALREADY_FOLDED = /^[A-Z0-9]+( [A-Z0-9]+)*$/;

/** The form in which names are compared: upper case, no accents, no punctuation, single spaces. */
export function foldName(text: string): string {
  if (ALREADY_FOLDED.test(text)) return text;
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’`]/g, '')
    .toUpperCase()
    .replace(/[ÆÐĐĦŁØŒÞ]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export const formatNumber = (value: number, maxDecimals = 0): string =>
  value.toLocaleString('en', { maximumFractionDigits: maxDecimals });

/** "1 vessel", "1,200 vessels". */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;
