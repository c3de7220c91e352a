import { OperatorError } from '../errors';
import type { Refusals } from '../imports';
import type { RawRow } from './csv';
import { cellText, describeRequired, findHeader, type Header, type Layout } from './header';
import { nameOf, type Source } from './parts';
import { BadRow, Row, type RowContext, Unsettled } from './row';
import { isBlank, readSheets, type Sheet } from './sheets';
import { AmbiguityError, provenWays, type Spelling } from './spelling';

const HEADER_WITHIN_ROWS = 50;

export class Table<Column extends string> implements RowContext<Column> {
  readonly name: string;
  readonly line: number;
  /** Every heading as written, known or not. */
  readonly headings: string[];
  readonly places: Map<Column, number>;
  readonly settled = new Map<number, string>();
  /** May be added to before reading, when the headings show a publisher's known format. */
  readonly spelling: Spelling;

  constructor(
    private readonly sheet: Sheet,
    header: Header<Column>,
    spelling: Spelling = {},
  ) {
    this.name = sheet.name;
    this.line = header.line;
    this.headings = header.headings;
    this.places = header.places;
    this.spelling = { ...spelling };
  }

  has(column: Column): boolean {
    return this.places.has(column);
  }

  heading(column: Column): string | undefined {
    return this.headings[this.places.get(column) ?? -1];
  }

  /** Where the headings stand that the layout does not know. */
  get otherPlaces(): number[] {
    const used = new Set(this.places.values());
    return [...this.headings.keys()].filter(place => this.headings[place] && !used.has(place));
  }

  get ignored(): string[] {
    return this.otherPlaces.map(place => this.headings[place]);
  }

  /**
   * What `parse` makes of each row, in batches. It skips a row by answering undefined, and refuses
   * one by throwing a BadRow. It may be called twice for a row, so it must change nothing.
   */
  async *read<Value>(
    parse: (row: Row<Column>) => Value | undefined,
    refusals: Pick<Refusals, 'add'>,
  ): AsyncGenerator<Value[]> {
    for await (const batch of this.body()) {
      const values: Value[] = [];
      for (let at = 0; at < batch.length; at++) {
        const { line, cells } = batch[at];
        try {
          this.checkWidth(batch[at]);
          const value = parse(new Row(this, line, cells));
          if (value !== undefined) values.push(value);
        } catch (thrown) {
          if (thrown instanceof BadRow) refusals.add(thrown.reason, this.name, line, thrown.detail);
          else if (thrown instanceof Unsettled) {
            this.settled.set(thrown.place, await this.settle(thrown, line));
            at--;
          } else throw thrown;
        }
      }
      yield values;
    }
  }

  async readAll<Value>(
    parse: (row: Row<Column>) => Value | undefined,
    refusals: Pick<Refusals, 'add'>,
  ): Promise<Value[]> {
    const batches: Value[][] = [];
    for await (const batch of this.read(parse, refusals)) batches.push(batch);
    return batches.flat();
  }

  /** The rows below the header, without the copies of it that joined files hold. */
  private async *body(): AsyncGenerator<RawRow[]> {
    const isHeader = ({ cells }: RawRow) =>
      cells.every((cell, place) => cellText(cell) === this.headings[place]);
    for await (const batch of this.sheet.batches()) {
      yield batch.filter(row => row.line > this.line && !isHeader(row));
    }
  }

  /** In CSV, an unquoted separator inside a cell shifts every cell after it. */
  private checkWidth({ cells, separator }: RawRow) {
    const width = this.headings.length;
    if (cells.length > width && separator && !cells.slice(width).every(isBlank)) {
      throw new BadRow('the row has more cells than the header', cells.join(' | '));
    }
  }

  /** Looks for proof in the cell's own column, and then in the others. */
  private async settle({ convention, place, text, likelyWay }: Unsettled, line: number) {
    let ways: string[] = [];
    for await (const batch of this.body()) {
      ways = provenWays(convention, batch, place);
      if (ways.length === 0) ways = likelyWay ? [likelyWay] : provenWays(convention, batch);
      // Where commas part the cells, they do not also mark decimals.
      if (ways.length === 0 && convention.name === 'decimal' && batch[0]?.separator === ',') {
        ways = ['point'];
      }
      if (ways.length > 0) break;
    }
    if (ways.length === 1) return ways[0];
    const where = `${this.name} line ${line}, column "${this.headings[place]}"`;
    throw new AmbiguityError(convention, where, text);
  }
}

export async function firstRows(sheet: Sheet): Promise<RawRow[]> {
  let rows: RawRow[] = [];
  for await (const batch of sheet.batches()) {
    rows = rows.concat(batch);
    if (rows.length >= HEADER_WITHIN_ROWS) break;
  }
  return rows.slice(0, HEADER_WITHIN_ROWS);
}

/** Why a source has no header, given the first of its rows. */
function noTable<Column extends string>(name: string, layout: Layout<Column>, row?: RawRow) {
  if (!row) return new OperatorError(`${name} is empty.`);
  const start = row.cells.join(', ');
  return new OperatorError(
    `${name} has no header row with ${describeRequired(layout)}. It begins: ${cellText(start).slice(0, 120)}`,
  );
}

export interface TableOptions {
  spelling?: Spelling;
  /** For a publisher that is known not to use UTF-8. */
  encoding?: string;
  /** Gains a line for each table's ignored columns, and for each sheet or file passed over. */
  notes?: string[];
}

/** Each table in a source: a zip or a workbook may hold several. Refuses a source with none. */
export async function* readTables<Column extends string>(
  source: Source,
  layout: Layout<Column>,
  { spelling, encoding, notes }: TableOptions = {},
): AsyncGenerator<Table<Column>> {
  let found = false;
  let firstRow: RawRow | undefined;
  for await (const sheet of readSheets(source, encoding)) {
    const rows = await firstRows(sheet);
    const header = findHeader(rows, layout);
    firstRow ??= rows[0];
    if (!header) {
      if (rows.length > 0) notes?.push(`${sheet.name}: passed over, as it has no such table.`);
      continue;
    }
    found = true;
    const table = new Table(sheet, header, spelling);
    const { name, ignored } = table;
    if (ignored.length > 0) notes?.push(`${name}: ignored columns: ${ignored.join(', ')}`);
    yield table;
  }
  if (!found) throw noTable(nameOf(source), layout, firstRow);
}
