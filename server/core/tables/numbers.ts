export type DecimalMark = 'point' | 'comma';

const FORMS: Record<DecimalMark, RegExp> = {
  point:
    /^[+-]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, ']\d{3})+|[1-9]\d?(,\d\d)+,\d{3})(\.\d*)?(e[+-]?\d+)?$/i,
  comma: /^[+-]?(?=,?\d)(\d*|[1-9]\d{0,2}([. ']\d{3})+)(,\d*)?(e[+-]?\d+)?$/i,
};
const GROUPING: Record<DecimalMark, RegExp> = { point: /[, ']/g, comma: /[. ']/g };
const CURRENCY = /(US\$|USD|EUR|GBP|[$€£¥]) ?/i;
const UNIT = / ?(m|metres|meters|m?t|tonnes|dwt|gt|kn|kts|knots|°)$/i;

/** Removes a currency or unit, and rewrites "−5", "(5)" and "5-" as "-5". */
const normalizeNumberText = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/’/g, "'")
    .replace(CURRENCY, '')
    .replace(UNIT, '')
    .trim()
    .replace(/^[−–]/, '-')
    .replace(/^\((.+)\)$/, '-$1')
    .replace(/^(.*\d)-$/, '-$1');

/** The number that the text spells with this decimal mark, or NaN. */
export function parseNumber(text: string, mark: DecimalMark): number {
  const digits = normalizeNumberText(text);
  if (!FORMS[mark].test(digits)) return NaN;
  const value = Number(digits.replace(GROUPING[mark], '').replace(',', '.'));
  return Number.isFinite(value) ? value : NaN;
}
