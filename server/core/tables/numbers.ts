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

const MAX_EXACT_LENGTH = 15;
const POWERS_OF_TEN = Array.from({ length: MAX_EXACT_LENGTH }, (_, exponent) =>
  Number(`1e${exponent}`),
);
const ZERO_CODE = '0'.charCodeAt(0);

/** Fast path for text such as "-12.5". Returns undefined for other forms, and for "1.234", which is ambiguous. */
export function parsePlainNumber(text: string): number | undefined {
  const start = text[0] === '-' ? 1 : 0;
  if (text.length === start || text.length > MAX_EXACT_LENGTH) return undefined;

  let mantissa = 0;
  let pointIndex = -1;
  for (let index = start; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit >= 0 && digit <= 9) mantissa = mantissa * 10 + digit;
    else if (text[index] === '.' && pointIndex < 0 && index > start) pointIndex = index;
    else return undefined;
  }

  const decimalCount = pointIndex < 0 ? 0 : text.length - pointIndex - 1;
  const mayBeThousands = decimalCount === 3 && pointIndex - start <= 3 && text[start] !== '0';
  if (mayBeThousands) return undefined;
  return (start === 1 ? -mantissa : mantissa) / POWERS_OF_TEN[decimalCount];
}
