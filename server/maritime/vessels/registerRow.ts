import { METRES_PER_FOOT } from '../../../domain/format';
import { IDENTIFYING_HEADINGS } from '../../../domain/sheets';
import { isValidImo, parseIdentifier } from '../../../domain/vessels/identifiers';
import type { Row } from '../../core/tables';
import { parseFlag } from './flags';
import type { RegisterEntry } from './particulars';
import { kindOfAisType, kindOfTypeWords, subSegmentsNamed } from './shipTypes';

const COLUMNS = {
  imo: IDENTIFYING_HEADINGS.vessel.imo,
  name: IDENTIFYING_HEADINGS.vessel.name,
  callSign: ['Call sign'],
  flag: ['Flag', 'Flag state', 'Flag name', 'Flag code', 'Flag country', 'Registry', 'Country'],
  type: ['Detailed type', 'Ship type', 'Vessel type', 'Type of ship', 'Type of vessel', 'Type'],
  segment: ['Segment', 'Category'],
  subSegment: ['Sub-segment', 'Size class'],
  yearBuilt: [
    'Year built',
    'Year of build',
    'Build year',
    'Built year',
    'Built',
    'Blt',
    'YOB',
    'Date of build',
    'Build date',
    'Delivered',
    'Year',
  ],
  dwt: ['DWT', 'Deadweight', 'Summer DWT', 'Summer deadweight', 'Deadweight tonnage', 'SDWT'],
  gt: ['GT', 'Gross tonnage', 'Gross tons', 'Gross', 'GRT'],
  loaM: ['LOA', 'LOA m', 'Length overall', 'Overall length', 'Length'],
  beamM: ['Beam', 'Beam m', 'Breadth', 'Breadth extreme', 'Breadth moulded', 'Width'],
  draftM: ['Maximum', 'Max', 'Summer', 'Scantling', '', 'Design'].flatMap(kind => [
    `${kind} draught`,
    `${kind} draft`,
    `${kind} draft m`,
  ]),
  size: [
    'Dimensions',
    'Length / beam',
    'Length x beam',
    'LOA / beam',
    'LOA x beam',
    'Length x breadth',
    'Size',
  ],
};
type Column = keyof typeof COLUMNS;
type RegisterRow = Row<Column>;

export const REGISTER_LAYOUT = { columns: COLUMNS, required: ['imo'] as const };

const LARGEST = { dwt: 700_000, gt: 600_000, loaM: 500, beamM: 130, draftM: 35 };
const NOT_KNOWN = /^(unknown|undefined|not available|none|null|0)$/i;

function readImo(row: RegisterRow): number {
  const text = row.text('imo') ?? row.refuse('imo', 'is empty');
  const imo = parseIdentifier(text)?.number ?? NaN;
  return isValidImo(imo) ? imo : row.refuse('imo', 'is not a valid IMO number');
}

/** Registers give a year, a month or a whole date. */
function readYear(row: RegisterRow): number | undefined {
  const written = /(?<!\d)(18|19|20)\d\d(?=\D|$|[01]\d([0-3]\d)?$)/.exec(
    row.text('yearBuilt') ?? '',
  );
  const year = written ? Number(written[0]) : row.whole('yearBuilt');
  if (!year) return undefined;
  return year >= 1800 && year < 2100 ? year : row.refuse('yearBuilt', 'is not a year');
}

/** Zero stands for unknown. */
function possible(row: RegisterRow, column: Column, value: number | null, largest: number) {
  if (!value) return undefined;
  return value > 0 && value <= largest ? value : row.refuse(column, 'is impossible for a ship');
}

function readLength(row: RegisterRow, column: 'loaM' | 'beamM' | 'draftM', ofSize?: string) {
  const from = row.number(column) || ofSize === undefined ? column : 'size';
  const given = row.number(from, from === 'size' ? ofSize : undefined);
  const inFeet = /(?<![a-z])(ft|feet)\b/i.test(row.heading(from));
  const metres = given && inFeet ? Math.round(given * METRES_PER_FOOT * 100) / 100 : given;
  return possible(row, from, metres, LARGEST[column]);
}

const kindOf = (text: string) =>
  /^\d+(\.0)?$/.test(text) ? kindOfAisType(Number(text)) : kindOfTypeWords(text);

/** "183 / 32", or "183 x 32 x 13.2" with the draught. */
function splitSize(text: string): string[] | undefined {
  const pieces = text.split(/\s*[/x×*]\s*/i);
  return pieces.length > 1 && pieces.every(piece => /^(\d|-|$)/.test(piece)) ? pieces : undefined;
}

/** Words that mean nothing to us cost only their own cell; they are listed in `unread`. */
export function readRegisterRow(row: RegisterRow) {
  const unread: string[] = [];
  function words<Value>(column: Column, parse: (text: string) => Value | undefined) {
    const text = row.text(column);
    if (text === null || NOT_KNOWN.test(text)) return undefined;
    const value = parse(text);
    if (value === undefined) unread.push(`${row.heading(column)} "${text}"`);
    return value;
  }

  const imo = readImo(row);
  const [segment, named] = words('type', kindOf) ?? words('segment', kindOf) ?? [];
  const [length, beam, draught] = words('size', splitSize) ?? [];
  const given: RegisterEntry = {
    name: words('name', text => text.replace(/ +/g, ' ')),
    callSign: words('callSign', text => text.toUpperCase()),
    flag: words('flag', parseFlag),
    segment,
    subSegment:
      named ?? (segment && words('subSegment', text => subSegmentsNamed(text, [segment])[0])),
    yearBuilt: readYear(row),
    dwt: possible(row, 'dwt', row.whole('dwt'), LARGEST.dwt),
    gt: possible(row, 'gt', row.whole('gt'), LARGEST.gt),
    loaM: readLength(row, 'loaM', length),
    beamM: readLength(row, 'beamM', beam),
    draftM: readLength(row, 'draftM', draught),
  };
  const entry: RegisterEntry = Object.fromEntries(
    Object.entries(given).filter(([, value]) => value !== undefined),
  );
  return { imo, entry, unread };
}
