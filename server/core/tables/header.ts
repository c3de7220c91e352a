import { foldName } from '../../../domain/text';
import type { Cell, RawRow } from './csv';

export interface Layout<Column extends string> {
  /** The headings that each column may have, likeliest first. Case, spaces and marks don't count. */
  columns: Record<Column, readonly string[]>;
  /** The columns that make a row the header. Of an inner list, any one will do. */
  required: readonly (NoInfer<Column> | readonly NoInfer<Column>[])[];
}

export interface Header<Column extends string> {
  line: number;
  headings: string[];
  places: Map<Column, number>;
}

/** A cell's text on one line, without the control characters that exports leave behind. */
export const cellText = (cell: Cell | undefined = ''): string =>
  typeof cell === 'number' || !/[^ -~]/.test(cell)
    ? String(cell).trim()
    : cell
        .normalize('NFC')
        .replace(/[\p{Cc}\s\u200b]+/gu, ' ')
        .trim();

const keyOf = (heading: string) => foldName(heading).replaceAll(' ', '') || heading;
const withoutUnit = (heading: string) => heading.replace(/[([].*[)\]]$|[ _,]+(m|t|mt|ft)$/i, '');

function placesIn<Column extends string>(headings: string[], aliases: [Column, string[]][]) {
  const places = new Map<Column, number>();
  const taken = new Set<number>();
  for (const keys of [headings.map(keyOf), headings.map(withoutUnit).map(keyOf)]) {
    for (const [column, names] of aliases) {
      const place = names
        .map(name => keys.findIndex((key, index) => key === name && !taken.has(index)))
        .find(index => index >= 0);
      if (place === undefined || places.has(column)) continue;
      places.set(column, place);
      taken.add(place);
    }
  }
  return places;
}

/** Of the rows that have the required columns, the first that names the most. */
export function findHeader<Column extends string>(rows: RawRow[], layout: Layout<Column>) {
  const aliases = (Object.keys(layout.columns) as Column[]).map((column): [Column, string[]] => [
    column,
    layout.columns[column].map(keyOf),
  ]);
  let best: Header<Column> | undefined;
  for (const { line, cells } of rows) {
    const headings = cells.map(cell => cellText(cell));
    const places = placesIn(headings, aliases);
    const complete = choicesOf(layout).every(choice => choice.some(column => places.has(column)));
    if (complete && places.size > (best?.places.size ?? -1)) best = { line, headings, places };
  }
  return best;
}

const choicesOf = <Column extends string>({ required }: Layout<Column>) =>
  required.map(entry => (typeof entry === 'string' ? [entry] : entry));

/** '"IMO" or "MMSI", and "Name"'. */
export const describeRequired = <Column extends string>(layout: Layout<Column>): string =>
  choicesOf(layout)
    .map(choice => choice.map(column => `"${layout.columns[column][0]}"`).join(' or '))
    .join(', and ');
