/** Numbers that crews type for want of one, some of which pass the check digit. */
const PLACEHOLDER_IMO = /^(1234567|7654321|1193046|(\d)\2{6}|\d0{6})$/;

/** Seven digits with the right check digit, and no placeholder. */
export function isValidImo(imo: number): boolean {
  if (!Number.isInteger(imo) || imo < 1_000_000 || imo > 9_999_999) return false;
  let sum = 0;
  for (let weight = 2, rest = Math.floor(imo / 10); rest > 0; rest = Math.floor(rest / 10)) {
    sum += (rest % 10) * weight++;
  }
  return sum % 10 === imo % 10 && !PLACEHOLDER_IMO.test(String(imo));
}

export interface Identifier {
  kind: 'imo' | 'mmsi';
  number: number;
}

const LABEL = /^(IMO|MMSI)\s*(NUMBER|NO|NR)?[\s.:#-]*/i;

/** Reads "9632820", "IMO 9632820" or "229 474 000", also as a spreadsheet formats numbers. */
export function parseIdentifier(text: string): Identifier | undefined {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(LABEL, '')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/\s|[.,'](?=\d{3})/g, '');
  if (/^\d{7}$/.test(digits)) return { kind: 'imo', number: Number(digits) };
  if (/^\d{9}$/.test(digits)) return { kind: 'mmsi', number: Number(digits) };
}

/** The digits of an MMSI that name a country. A tender has them after 98, a handheld after 8. */
export const countryDigitsOf = (mmsi: number): string | undefined =>
  /^(?=\d{9}$)(?:98|8)?([2-7]\d\d)/.exec(String(mmsi))?.[1];
