import type { GeoFeature } from '../../../core/geodata/readFeatures';
import { BadRow, type Spelling } from '../../../core/tables';
import { AmbiguityError, DATES } from '../../../core/tables/spelling';

const MAX_TITLE = 120;
const MAX_TEXT = 4000;
const DAY_IN_NAME = /(?<!\d)((?:19|20)\d\d)[-_]?(\d\d)[-_]?(\d\d)(?:T(\d\d)(\d\d)|(?!\d))/;

/** The first of the named properties that holds something. */
export function textOf({ properties }: GeoFeature, ...names: string[]): string | undefined {
  for (const name of names) {
    const value = properties[name];
    // An empty date in a shapefile reads as an invalid one, or as a day in 1899.
    if (value instanceof Date && value.getFullYear() > 1900) return calendarDay(value);
    const text = typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
    if (text) return text.slice(0, MAX_TEXT);
  }
}

/** A shapefile's dates are read as midnight in the server's own time zone. */
const calendarDay = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString();

export const titleOf = (feature: GeoFeature): string | undefined =>
  textOf(feature, 'title', 'name', 'geoname', 'area_name', 'label')?.slice(0, MAX_TITLE);

export const ruleOf = (feature: GeoFeature): string | undefined =>
  textOf(feature, 'constrainttext', 'rule', 'text', 'description', 'descriptio', 'notes');

export function timeOf(feature: GeoFeature, names: string[], { dates }: Spelling) {
  const text = textOf(feature, ...names);
  if (text === undefined) return undefined;
  const readings = (dates ? [dates] : DATES.ways).map(way => DATES.parse(text, way));
  const [time, other] = new Set(readings.filter(Number.isFinite));
  if (time === undefined) throw new BadRow('the date cannot be read', text);
  if (other === undefined) return time;
  throw new AmbiguityError(DATES, `${feature.fileName} feature ${feature.number}`, text);
}

/** The date in a name such as "cis_SGRDREA_20201102T1800Z". */
export function timeInName(name: string): number | undefined {
  const [, year, month, day, hour = '00', minute = '00'] = DAY_IN_NAME.exec(name) ?? [];
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`) || undefined;
}

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' ');
