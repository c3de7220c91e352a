import type { Grade } from '../../../domain/bunkers/grades';
import { PRICE_RANGE } from '../../../domain/bunkers/prices';
import type { Port } from '../../../domain/ports/port';
import { OperatorError } from '../../core/errors';
import type { Refusals } from '../../core/imports';
import { BadRow, type Row, type Table } from '../../core/tables';
import { isInFuture } from '../sources/limits';
import { type PriceEntry, SPOT } from './queries';
import { type Delivery, readWords } from './words';

const KEY_COLUMNS = {
  port: ['Port', 'Port name', 'Location', 'Hub', 'Market', 'Name'],
  code: ['Locode', 'UN/LOCODE', 'Port code', 'Code'],
  date: ['Date', 'Price date', 'As of', 'Assessment date', 'Trade date', 'Updated', 'Day'],
  grade: ['Grade', 'Fuel', 'Fuel grade', 'Fuel type', 'Product'],
  month: ['Month', 'Forward month', 'Delivery month', 'Delivery', 'Contract', 'Tenor', 'Period'],
  country: ['Country'],
  currency: ['Currency'],
  unit: ['Unit', 'UOM'],
  source: ['Source', 'Publisher'],
};
export const LAYOUT = {
  // The price columns are named only to tell the header from a title above it.
  columns: { ...KEY_COLUMNS, price: ['Price'], vlsfo: ['VLSFO'], mgo: ['MGO', 'LSMGO'] },
  required: [['port', 'code', 'date', 'grade']],
} as const;
type Column = keyof typeof LAYOUT.columns;

const OTHER_UNIT = /[€£¥]|\b(EUR|GBP|SGD|CNY|JPY|AED|bbl|barrels?|m3|cbm|litres?|gal(lon)?s?)\b/i;

/** A column of prices, with whatever its heading says of them. */
interface PriceColumn {
  place: number;
  port?: Port;
  grade?: Grade;
  delivery?: Delivery;
}

export interface PriceContext {
  findPorts(text: string): Port[];
  now: number;
  /** For rows that have none of their own. */
  date?: string;
  source: string;
}

function priceColumns(table: Table<Column>, { findPorts }: PriceContext) {
  const keys = [...table.places].filter(([column]) => column in KEY_COLUMNS).map(([, at]) => at);
  const hasPorts = table.has('port') || table.has('code');
  const columns: PriceColumn[] = [];
  const ignored: string[] = [];
  table.headings.forEach((heading, place) => {
    if (heading === '' || keys.includes(place)) return;
    const { grade, delivery, saysPrice, rest } = readWords(heading);
    const [port, namesake] = hasPorts || rest === '' ? [] : findPorts(rest);
    const understood = hasPorts
      ? rest === '' && (grade || delivery || saysPrice)
      : port && !namesake;
    if (understood && (grade || table.has('grade')) && !OTHER_UNIT.test(heading)) {
      columns.push({ place, port, grade, delivery });
    } else ignored.push(heading);
  });
  return { columns, ignored };
}

function portOf(row: Row<Column>, { findPorts }: PriceContext): Port {
  const column = row.text('code') ? 'code' : 'port';
  const text = row.text(column) ?? row.refuse(column, 'is empty');
  const country = column === 'port' && row.text('country');
  const inCountry = country ? findPorts(`${text}, ${country}`) : [];
  const [port, namesake] = inCountry.length > 0 ? inCountry : findPorts(text);
  if (namesake) row.refuse(column, 'fits several ports; give the UN/LOCODE or the country');
  return port ?? row.refuse(column, 'is not a known port');
}

function dateOf(row: Row<Column>, context: PriceContext): string {
  const date = row.day('date') ?? context.date ?? row.refuse('date', 'is empty');
  return isInFuture(Date.parse(date), context.now) ? row.refuse('date', 'is in the future') : date;
}

function gradeOf(row: Row<Column>): Grade {
  const { grade, rest } = readWords(row.text('grade') ?? '');
  return grade && rest === '' ? grade : row.refuse('grade', 'is not VLSFO, HSFO or MGO');
}

function deliveryOf(row: Row<Column>): Delivery | undefined {
  const text = row.text('month');
  if (text === null) return undefined;
  const { delivery, rest } = readWords(text);
  if (rest === '') return delivery;
  const day = row.day('month') ?? row.refuse('month', 'is not a month');
  return () => day.slice(0, 7);
}

function priceIn(row: Row<Column>, place: number): number | null {
  if (OTHER_UNIT.test(row.text(place) ?? '')) row.refuse(place, 'is not in US dollars a tonne');
  const price = row.number(place);
  if (price === null || (price >= PRICE_RANGE.min && price <= PRICE_RANGE.max)) return price;
  return row.refuse(place, `is not between ${PRICE_RANGE.min} and ${PRICE_RANGE.max} USD/t`);
}

/** A bad price is refused alone, and the row's other prices are kept. */
function readRow(row: Row<Column>, columns: PriceColumn[], context: PriceContext) {
  if (!/^(USD|US ?\$|\$)/i.test(row.text('currency') ?? '$')) row.refuse('currency', 'is not USD');
  if (OTHER_UNIT.test(row.text('unit') ?? '')) row.refuse('unit', 'is not US dollars a tonne');
  const date = dateOf(row, context);
  const source = row.text('source') ?? context.source;

  return columns.flatMap(({ place, ...heading }): (PriceEntry | BadRow)[] => {
    const { locode } = heading.port ?? portOf(row, context);
    const grade = heading.grade ?? gradeOf(row);
    const month = (heading.delivery ?? deliveryOf(row))?.(date) ?? SPOT;
    try {
      const priceUsdT = priceIn(row, place);
      if (priceUsdT === null) return [];
      if (month !== SPOT && month < date.slice(0, 7)) row.refuse(place, 'is for a month gone by');
      return [{ locode, grade, date, month, priceUsdT, source }];
    } catch (thrown) {
      if (thrown instanceof BadRow) return [thrown];
      throw thrown;
    }
  });
}

/** The prices of a table, whether its grades, months and ports run down or across. */
export async function readPrices(table: Table<Column>, context: PriceContext, refusals: Refusals) {
  const { columns, ignored } = priceColumns(table, context);
  if (columns.length === 0) return { prices: [], ignored };
  if (!table.has('date') && !context.date) {
    throw new OperatorError(`${table.name} has no "Date" column. Add one, or give --date.`);
  }
  const rows = await table.readAll(
    row => ({ line: row.line, cells: readRow(row, columns, context) }),
    refusals,
  );
  const prices: { line: number; entry: PriceEntry }[] = [];
  for (const { line, cells } of rows) {
    for (const cell of cells) {
      if (cell instanceof BadRow) refusals.add(cell.reason, table.name, line, cell.detail);
      else prices.push({ line, entry: cell });
    }
  }
  return { prices, ignored };
}
