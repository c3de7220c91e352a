import { OperatorError } from '../errors';
import type { RawRow } from './csv';
import { type DecimalMark, parseNumber } from './numbers';
import { type DateOrder, parseTime } from './times';

/** How a table writes what could be read two ways. */
export interface Spelling {
  dates?: DateOrder;
  decimal?: DecimalMark;
}

export interface Convention<Way extends string = string> {
  name: keyof Spelling;
  ways: [Way, Way];
  parse(text: string, way: Way): number;
  doubt: string;
}

export const DATES: Convention<DateOrder> = {
  name: 'dates',
  ways: ['day-first', 'month-first'],
  parse: parseTime,
  doubt: 'could have the day or the month first',
};

export const DECIMALS: Convention<DecimalMark> = {
  name: 'decimal',
  ways: ['point', 'comma'],
  parse: parseNumber,
  doubt: 'could have a decimal mark or a thousands separator',
};

/** For an importer's `options`. */
export const SPELLING_OPTIONS = {
  dates: 'day-first or month-first, for dates such as 01/02/2027',
  decimal: 'point or comma, for numbers such as 1.234',
};

function chosenWay<Way extends string>({ name, ways }: Convention<Way>, given: string | undefined) {
  const way = ways.find(known => known === given);
  if (given !== undefined && !way) throw new OperatorError(`--${name} takes ${ways.join(' or ')}.`);
  return way;
}

export const spellingFrom = (options: Record<string, string | undefined>): Spelling => ({
  dates: chosenWay(DATES, options.dates),
  decimal: chosenWay(DECIMALS, options.decimal),
});

/** A value could be read two ways, and nothing else in its table settles which. */
export class AmbiguityError extends OperatorError {
  readonly about: keyof Spelling;
  /** The message without the advice on command options. */
  readonly problem: string;

  constructor({ name, ways, doubt }: Convention, place: string, text: string) {
    const problem = `${place}: "${text}" ${doubt}.`;
    super(`${problem} Run again with ${ways.map(way => `--${name} ${way}`).join(' or ')}.`);
    this.about = name;
    this.problem = problem;
  }
}

/** The ways that are proved by cells which only one way can read, such as 13/01/2027 or 12,5. */
export function provenWays({ ways, parse }: Convention, rows: RawRow[], column?: number): string[] {
  const proven = new Set<string>();
  for (const { cells } of rows) {
    for (const cell of column === undefined ? cells : [cells[column]]) {
      if (typeof cell !== 'string' || !/\d[-/.,]\d/.test(cell)) continue;
      const readable = ways.filter(way => !Number.isNaN(parse(cell.trim(), way)));
      if (readable.length === 1) proven.add(readable[0]);
    }
  }
  return [...proven];
}
