import { isoTime } from '../../../domain/time';
import type { Cell } from './csv';
import { unguard } from './formulas';
import { cellText, type Header } from './header';
import { parsePlainNumber } from './numbers';
import { type Convention, DATES, DECIMALS, type Spelling } from './spelling';
import { parseDay, parseUtcIsoTime } from './times';

/** Thrown while reading a row, it refuses that row alone. `reason` must not vary with the row. */
export class BadRow {
  constructor(
    readonly reason: string,
    readonly detail?: string,
  ) {}
}

export class BadCell extends BadRow {
  constructor(
    readonly heading: string,
    readonly text: string,
    readonly problem: string,
  ) {
    super(`"${heading}" ${problem}`, text);
  }
}

/** Thrown by a cell that could be read two ways. The table settles it and reads the row again. */
export class Unsettled {
  constructor(
    readonly convention: Convention,
    readonly place: number,
    readonly text: string,
    /** The way to take unless the column proves the other. */
    readonly likelyWay?: string,
  ) {}
}

export interface RowContext<Column extends string> extends Header<Column> {
  spelling: Spelling;
  /** The way that each column was found to be written. */
  settled: Map<number, string>;
}

/** Text that needs no trimming, normalizing or further checks. */
const PLAIN_TEXT = /^\w(?:[\w :.-]*\w)?$/;
const NO_TEXT = /^([-–—]*|#?n\/a)$/i;
const NO_VALUE = /^(n\.?a\.?|nan|null|none|unknown|undefined|tb[acdn]|\?+)$/i;
const SPREADSHEET_ERROR = /^#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;
const DAYS = { ...DATES, parse: parseDay };

/** A column is given by its name in the layout, or by its place. An empty cell is null. */
export class Row<Column extends string> {
  constructor(
    private readonly table: RowContext<Column>,
    readonly line: number,
    readonly cells: Cell[],
  ) {}

  text(column: Column | number): string | null {
    const cell = this.cell(column);
    if (cell === '') return null;
    if (typeof cell === 'string' && PLAIN_TEXT.test(cell)) return cell;
    const text = cellText(cell);
    if (text.includes('\uFFFD')) this.refuse(column, 'is not UTF-8 text (save as "CSV UTF-8")');
    if (SPREADSHEET_ERROR.test(text)) this.refuse(column, 'holds a spreadsheet error');
    return NO_TEXT.test(text) ? null : unguard(text);
  }

  /** `piece` reads a part of the cell, such as one half of "183 / 32". */
  number(column: Column | number, piece?: string): number | null {
    return this.readNumber(column, piece, false);
  }

  /** A number that is seldom a fraction, such as a tonnage: "61.500" is read as thousands. */
  whole(column: Column | number, piece?: string): number | null {
    const value = this.readNumber(column, piece, true);
    return value === null ? null : Math.round(value);
  }

  /** Milliseconds since 1970. A time that names no zone is UTC. */
  time(column: Column | number): number | null {
    const text = this.text(column);
    if (text === null) return null;
    return parseUtcIsoTime(text) ?? this.readBy(DATES, column, text, 'is not a date');
  }

  /** A calendar date, as "2027-01-07". */
  day(column: Column | number): string | null {
    const time = this.readBy(DAYS, column, this.text(column), 'is not a date');
    return time === null ? null : isoTime(time).slice(0, 10);
  }

  /** Refuses this row, as '"Built" is not a year', with the cell's text as the detail. */
  refuse(column: Column | number, problem: string): never {
    throw new BadCell(this.heading(column), cellText(this.cell(column)), problem);
  }

  heading(column: Column | number): string {
    return this.table.headings[this.placeOf(column)] || String(column);
  }

  private placeOf(column: Column | number): number {
    return typeof column === 'number' ? column : (this.table.places.get(column) ?? -1);
  }

  private cell(column: Column | number): Cell {
    const place = this.placeOf(column);
    return place >= 0 && place < this.cells.length ? this.cells[place] : '';
  }

  private readNumber(column: Column | number, piece: string | undefined, whole: boolean) {
    const cell = piece ?? this.cell(column);
    if (cell === '') return null;
    if (typeof cell === 'number') return cell;
    const plainNumber = parsePlainNumber(cell);
    if (plainNumber !== undefined) return plainNumber;
    const text = piece === undefined ? this.text(column) : NO_TEXT.test(piece) ? null : piece;
    const asThousands = whole ? (cell.includes('.') ? 'comma' : 'point') : undefined;
    return this.readBy(DECIMALS, column, text, 'is not a number', asThousands);
  }

  private readBy(
    convention: Convention,
    column: Column | number,
    text: string | null,
    problem: string,
    likelyWay?: string,
  ): number | null {
    if (text === null || NO_VALUE.test(text)) return null;
    const place = this.placeOf(column);
    const way = this.table.spelling[convention.name] ?? this.table.settled.get(place);
    let value = convention.parse(text, way ?? convention.ways[0]);
    if (way === undefined) {
      const other = convention.parse(text, convention.ways[1]);
      if (Number.isNaN(value)) value = other;
      else if (!Number.isNaN(other) && other !== value) {
        throw new Unsettled(convention, place, text, likelyWay);
      }
    }
    return Number.isNaN(value) ? this.refuse(column, problem) : value;
  }
}
