import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const CLOCK =
  /(?:T|,? +|_)(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))? ?([AP]M)? ?(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?$/i;
const UTC_ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d):(\d\d):(\d\d)Z?$/;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T_ ]?(\d\d)(\d\d)(\d\d)?Z?)?$/;
const YEAR_FIRST = /^(\d{4})[-/. ](\d\d?|[a-z]{3,9})[-/. ](\d\d?)$/i;
const NUMERIC = /^(\d\d?)([-/]|\. ?)(\d\d?)\2(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]*(\d{4}|\d\d)$/i;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/i;

function dayOf(yearText: string, monthText: string, dayText: string): number {
  const century = yearText.length > 2 ? 0 : Number(yearText) < 70 ? 2000 : 1900;
  const month =
    Number(monthText) || MONTHS.findIndex(name => name.startsWith(monthText.toLowerCase())) + 1;
  const year = century + Number(yearText);
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  return date.getUTCMonth() === month - 1 && date.getUTCFullYear() === year ? date.getTime() : NaN;
}

function parseDate(text: string, order: DateOrder): number {
  let found = YEAR_FIRST.exec(text);
  if (found) return dayOf(found[1], found[2], found[3]);
  if ((found = NUMERIC.exec(text))) {
    const [, first, mark, second, year] = found;
    const dayFirst = order === 'day-first' || mark.startsWith('.');
    return dayFirst ? dayOf(year, second, first) : dayOf(year, first, second);
  }
  if ((found = DAY_THEN_NAME.exec(text))) return dayOf(found[3], found[2], found[1]);
  if ((found = NAME_THEN_DAY.exec(text))) return dayOf(found[3], found[1], found[2]);
  return WEEKDAY.test(text) ? parseDate(text.replace(WEEKDAY, ''), order) : NaN;
}

const timeOfDay = (hour: number, minute: number, second: number) =>
  hour < 24 && minute < 60 && second < 61
    ? hour * HOUR + minute * MINUTE + Math.round(second * SECOND)
    : NaN;

function parseClock(clock: RegExpExecArray): number {
  const [, hours, minutes, seconds = '0', half, sign, zoneHours = 0, zoneMinutes = 0] = clock;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const offset = Number(zoneHours) * HOUR + Number(zoneMinutes) * MINUTE;
  const time = timeOfDay(hour, Number(minutes), Number(seconds.replace(',', '.')));
  return sign === '-' ? time + offset : time - offset;
}

/** A spreadsheet's day number, or seconds or milliseconds since 1970. */
function parseCount(count: number): number {
  if (count > 20_000 && count < 80_000) {
    return EXCEL_EPOCH + Math.round((count * DAY) / SECOND) * SECOND;
  }
  if (count > 5e8 && count < 5e9) return Math.round(count * SECOND);
  return count > 5e11 && count < 5e12 ? Math.round(count) : NaN;
}

let lastIsoDate = { text: '', startMs: NaN };

/** Fast path for the most common timestamp format. Returns undefined for any other `text`. */
export function parseUtcIsoTime(text: string): number | undefined {
  const match = UTC_ISO_TIME.exec(text);
  if (!match) return undefined;
  const [, date, hours, minutes, seconds] = match;
  if (date !== lastIsoDate.text)
    lastIsoDate = { text: date, startMs: parseDate(date, 'day-first') };
  const time = lastIsoDate.startMs + timeOfDay(Number(hours), Number(minutes), Number(seconds));
  return Number.isNaN(time) ? undefined : time;
}

/** Milliseconds since 1970, or NaN. A time that names no zone is UTC. */
export function parseTime(text: string, order: DateOrder): number {
  const clock = CLOCK.exec(text);
  if (clock) return parseDate(text.slice(0, clock.index), order) + parseClock(clock);
  const compact = COMPACT.exec(text);
  if (compact) {
    const [, year, month, day, hour = 0, minute = 0, second = 0] = compact;
    return dayOf(year, month, day) + timeOfDay(Number(hour), Number(minute), Number(second));
  }
  return /^\d+([.,]\d+)?$/.test(text)
    ? parseCount(Number(text.replace(',', '.')))
    : parseDate(text, order);
}

/** The start of the calendar day as it is written, whatever time and zone follow it. */
export const parseDay = (text: string, order: DateOrder): number =>
  Math.floor(parseTime(text.replace(CLOCK, ''), order) / DAY) * DAY;
