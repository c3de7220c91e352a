import type { LatLon } from '../../../domain/geo';
import { MINOR_RANK } from '../../../domain/ports/port';
import { foldName } from '../../../domain/text';
import type { ImportContext } from '../../core/imports';
import {
  BadRow,
  firstRows,
  type Layout,
  readSheets,
  readTables,
  type Row,
  type Sheet,
  spellingFrom,
  Table,
} from '../../core/tables';
import { parseFlag } from '../vessels/flags';
import { isLocode, normalCode } from './codes';

/** What one row of a port list says. */
export interface ListedPort {
  code: string | null;
  country: string;
  /** Its main name first. */
  names: string[];
  position: LatLon | null;
  rank: number;
  /** A row that only gives another name for a place that is listed elsewhere. */
  isReference: boolean;
  file: string;
  line: number;
}

const COLUMNS = {
  code: ['UN/LOCODE', 'Locode', 'Port code', 'Code'],
  name: ['Name', 'Main Port Name', 'Port name', 'Port'],
  plainName: ['NameWoDiacritics'],
  otherNames: ['Alternate Port Name', 'Aliases', 'Other names'],
  country: ['Country', 'Country Code'],
  location: ['Location'],
  change: ['Change', 'Ch'],
  functions: ['Function'],
  size: ['Harbor Size', 'Harbour size'],
  lat: ['Latitude', 'Lat'],
  lon: ['Longitude', 'Lon', 'Long', 'Lng'],
  coordinates: ['Coordinates'],
};
type Column = keyof typeof COLUMNS;

const LAYOUT: Layout<Column> = {
  columns: COLUMNS,
  required: ['name', ['lat', 'coordinates']],
};

/** UNECE's own files have no header, and these columns in this order. */
const UNECE_HEADINGS =
  'Change Country Location Name NameWoDiacritics Subdivision Function Status Date IATA Coordinates Remarks'.split(
    ' ',
  );
/** Names in the World Port Index that ISO 3166 does not have. */
const WPI_COUNTRIES = new Map([
  ['Burma', 'MM'],
  ['Federated States of Micronesia', 'FM'],
  ['Johnson Atoll', 'UM'],
  ['Midway Islands', 'UM'],
  ['Sint Maarten', 'SX'],
  ['Wake Island', 'UM'],
]);
const FUNCTIONS = /^[0-9B-]{8}$/;
const COORDINATES = /^(\d\d)([0-5]\d)([NS]) ?(\d{3})([0-5]\d)([EW])$/i;

function readPosition(row: Row<Column>): LatLon | null {
  const text = row.text('coordinates');
  let [lat, lon] = [row.number('lat'), row.number('lon')];
  if (text !== null && lat === null) {
    const parts = COORDINATES.exec(text) ?? row.refuse('coordinates', 'is not like 5155N 00430E');
    const angle = ([degrees, minutes, side]: string[]) =>
      (Number(degrees) + Number(minutes) / 60) * (/[SW]/i.test(side) ? -1 : 1);
    [lat, lon] = [angle(parts.slice(1)), angle(parts.slice(4))];
  }
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new BadRow('the position is not on the globe', text ?? `${lat}, ${lon}`);
}

/** "Gent (Ghent)" and "Godhavn = Qeqertarsuaq" are two names each; "Kure, Hiroshima" is one. */
const namesIn = (text: string): string[] =>
  text
    .split(/[();=|]/)
    .map(name => name.replace(/,.*|^ex |[\s-]+$/g, '').trim())
    .filter(name => foldName(name).length > 1);

function readNames(row: Row<Column>): string[] {
  const [name, plain] = [row.text('name'), row.text('plainName')];
  // UN/LOCODE gives each name twice. Where its accents were damaged, the two differ in more.
  const isSound = name !== null && (plain === null || foldName(name) === foldName(plain));
  const names = namesIn((isSound ? name : plain) ?? '');
  if (names.length === 0) row.refuse('name', 'is empty');
  return [...names, ...namesIn(row.text('otherNames') ?? '')];
}

/** UN/LOCODE also lists countries, inland places and entries that are being withdrawn. */
function isOtherPlace(row: Row<Column>): boolean {
  // Editions differ in whether the functions come before the status or after it.
  const functions = row.cells.map(String).find(cell => FUNCTIONS.test(cell));
  return row.text('change') === 'X' || !functions?.startsWith('1');
}

function readPort(row: Row<Column>, table: Table<Column>): ListedPort | undefined {
  const isReference = row.text('change') === '=';
  const isLocodeList = table.has('functions') && table.has('location');
  if (isLocodeList && !isReference && isOtherPlace(row)) return undefined;

  const country = row.text('country') ?? '';
  const given = isLocodeList ? country + (row.text('location') ?? '') : row.text('code');
  const code = normalCode(given ?? '');
  // The World Port Index gives some ports only their country's two letters.
  if (code.length > 2 && !isLocode(code)) throw new BadRow('the code is no UN/LOCODE', code);
  return {
    code: isLocode(code) ? code : null,
    country: code.slice(0, 2) || parseFlag(country) || WPI_COUNTRIES.get(country) || '',
    names: readNames(row),
    position: readPosition(row),
    rank: /^(l|m|large|medium)$/i.test(row.text('size') ?? '') ? MINOR_RANK - 1 : MINOR_RANK,
    isReference,
    file: table.name,
    line: row.line,
  };
}

async function uneceTable(sheet: Sheet): Promise<Table<Column> | undefined> {
  const rows = (await firstRows(sheet)).map(({ cells }) => cells.map(String));
  const isEntry = (cells: string[]) =>
    /^[A-Z]{2}$/.test(cells[1]) && cells.slice(6, 8).some(cell => FUNCTIONS.test(cell));
  if (!rows.some(isEntry) || rows.some(cells => /^country$/i.test(cells[1]))) return undefined;
  const places = (Object.keys(COLUMNS) as Column[])
    .map((column): [Column, number] => [column, UNECE_HEADINGS.indexOf(COLUMNS[column][0])])
    .filter(([, place]) => place >= 0);
  return new Table(sheet, { line: 0, headings: UNECE_HEADINGS, places: new Map(places) });
}

/** Reads UN/LOCODE, the World Port Index, or any table of names and positions. */
export async function readPortFile(file: string, context: ImportContext, notes: string[]) {
  const listed: ListedPort[][] = [];
  const read = async (table: Table<Column>) =>
    listed.push(await table.readAll(row => readPort(row, table), context.refusals));

  for await (const sheet of readSheets(file, 'latin1')) {
    const table = await uneceTable(sheet);
    if (table) await read(table);
  }
  if (listed.length === 0) {
    const spelling = spellingFrom(context.options);
    for await (const table of readTables(file, LAYOUT, { spelling, notes })) await read(table);
  }
  return listed.flat();
}
