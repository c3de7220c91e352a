import dayjs from 'dayjs';
import type { Grade } from '../../../domain/bunkers/grades';
import { foldName } from '../../../domain/text';

/** Works out a month of delivery, as "2027-03", from the date of the price. */
export type Delivery = (priceDate: string) => string;

// Every pattern here is for folded text, in which "0.5%" is "0 5" and "M+1" is "M 1".

const GRADE_NAMES: [Grade, RegExp][] = [
  ['VLSFO', /\b(V?LSFO( ?380)?( (MAX )?0 50?( ?S)?)?|(MARINE FUEL|MF) 0 50?( ?S)?)\b/],
  ['HSFO', /\b((HSFO|HFO)( (IFO)? ?380|380)?|(IFO|HS) ?380|380(?= ?CST))( ?CST)?( 3 50?( ?S)?)?\b/],
  ['MGO', /\b((LS ?)?MGO( DMA)?|DMA|(MARINE )?GAS ?OIL)( (MAX )?0 10?( ?S)?)?\b/],
];

const MONTHS =
  'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER'.split(
    ' ',
  );
const MONTH_NAME = [...MONTHS, 'SEPT', ...MONTHS.map(name => name.slice(0, 3))].join('|');
const FILLER =
  /\b(SPOT|PROMPT|PRICES?(USDT)?|FORWARD|FWD|FIXED|DELIVERED|USD?|PER|P?MT|T|TONNES?|TON)\b/g;

const monthOf = (year: number, month: number) => `${year}-${String(month).padStart(2, '0')}`;

/** With no year, it is the next such month. */
function namedMonth(name: string, year: string | undefined, priceDate: string): string {
  const month = MONTHS.findIndex(known => known.startsWith(name)) + 1;
  if (year) return monthOf(2000 + (Number(year) % 100), month);
  const priced = dayjs(priceDate);
  return monthOf(priced.year() + (month <= priced.month() ? 1 : 0), month);
}

const DELIVERIES: [RegExp, (parts: string[]) => Delivery][] = [
  [
    /\b(20\d\d) (0[1-9]|1[0-2])( \d\d(T[\d ]+Z)?)?\b/,
    ([, y, m]) =>
      () =>
        monthOf(+y, +m),
  ],
  [
    /^(0?[1-9]|1[0-2]) (20\d\d)$/,
    ([, m, y]) =>
      () =>
        monthOf(+y, +m),
  ],
  [
    new RegExp(`\\b(${MONTH_NAME})(?: ?(20\\d\\d|\\d\\d))?\\b`),
    ([, name, year]) =>
      date =>
        namedMonth(name, year, date),
  ],
  [
    /\bM ?(\d\d?)\b/,
    ([, ahead]) =>
      date =>
        dayjs(date).add(+ahead, 'month').format('YYYY-MM'),
  ],
];

/** Takes apart a heading or cell such as "Singapore IFO380 Mar-27 (USD/mt)". */
export function readWords(text: string) {
  let rest = foldName(text);
  const take = (pattern: RegExp) => {
    const parts = rest.match(pattern);
    rest = rest.replace(pattern, ' ').replace(/ +/g, ' ').trim();
    return parts;
  };
  const grade = GRADE_NAMES.find(([, pattern]) => take(pattern))?.[0];
  const saysPrice = take(FILLER) !== null;
  let delivery: Delivery | undefined;
  for (const [pattern, toDelivery] of DELIVERIES) {
    const parts = delivery ? null : take(pattern);
    if (parts) delivery = toDelivery(parts);
  }
  return { grade, delivery, saysPrice, rest };
}
