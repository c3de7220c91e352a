import Papa from 'papaparse';
import { OperatorError } from '../errors';
import type { Part } from './parts';

/** A workbook's numbers stay numbers, so that their decimal mark is never in doubt. */
export type Cell = string | number;

export interface RawRow {
  /** Where the row begins, counted from 1. */
  line: number;
  cells: Cell[];
  /** What parted the cells, unless they come from a workbook. */
  separator?: string;
}

const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LINES = 60;
const MOST_LINES_IN_A_ROW = 100;
const LONGEST_LINE = 2 ** 20;
const NOT_TEXT = /(\0[^\0]){3}|^%PDF|^\uFFFD(PNG|\uFFFD)/;

const parse = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' });

/** The separator that splits the most of the first lines, and splits them most evenly. */
function findSeparator(text: string): string {
  const declared = /^"?sep=(.)/i.exec(text);
  if (declared) return declared[1];
  const sample = text.split('\n', SAMPLE_LINES).join('\n');
  const lines = sample.replace(/(?<=^|[\t;|,]) *"(?:[^"]|"")*"/gm, '').split('\n');
  const scores = SEPARATORS.map(separator => {
    const widths = lines.map(line => line.split(separator).length).filter(width => width > 1);
    const evenness = widths.map(width => widths.filter(other => other === width).length);
    return widths.length + Math.max(0, ...evenness);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** The row that begins at a line, or undefined when its quotes do not close properly. */
function quotedRowAt(lines: string[], first: number, separator: string) {
  const end = Math.min(lines.length, first + MOST_LINES_IN_A_ROW);
  for (let last = first; last < end; last++) {
    if (last > first && !lines[last].includes('"')) continue;
    const { data, errors } = parse(lines.slice(first, last + 1).join('\n'), separator);
    if (errors.length === 0) return { cells: data[0] ?? [], lineCount: last + 1 - first };
    if (errors[0].code !== 'MissingQuotes') return undefined;
  }
}

const removeSpacesBeforeQuotes = (text: string, separator: string) =>
  text.includes('"') ? text.replace(new RegExp(`([${separator}]) +"(?!")`, 'g'), '$1"') : text;

/** Splits text into rows as it arrives. */
class RowSplitter {
  private separator?: string;
  private line = 1;
  pending = '';

  take(more: string, isLast: boolean): RawRow[] {
    const text = (this.pending + more).replace(/\r\n|\r(?!$)/g, '\n');
    const cut = isLast ? text.length : text.lastIndexOf('\n');
    this.pending = text.slice(cut + 1);
    if (cut < 0) return [];

    const separator = (this.separator ??= findSeparator(text));
    const block = removeSpacesBeforeQuotes(text.slice(0, cut), separator);
    const lines = block.split('\n');
    const { data, errors } = parse(block, separator);
    return errors.length === 0 && data.length === lines.length
      ? data.map(cells => ({ line: this.line++, cells, separator }))
      : this.lineByLine(lines, separator, isLast);
  }

  /** For cells with line breaks, and so that a stray quote costs no row but its own. */
  private lineByLine(lines: string[], separator: string, isLast: boolean): RawRow[] {
    const rows: RawRow[] = [];
    for (let at = 0; at < lines.length;) {
      const row = quotedRowAt(lines, at, separator);
      if (!row && !isLast && at + MOST_LINES_IN_A_ROW > lines.length) {
        this.pending = [...lines.slice(at), this.pending].join('\n');
        break;
      }
      const { cells, lineCount } = row ?? { cells: lines[at].split(separator), lineCount: 1 };
      rows.push({ line: this.line, cells, separator });
      this.line += lineCount;
      at += lineCount;
    }
    return rows;
  }
}

export async function* readCsv(part: Part, encoding: string): AsyncGenerator<RawRow[]> {
  const decoder = new TextDecoder(encoding);
  const splitter = new RowSplitter();
  let rows: RawRow[] = [];
  for await (const bytes of part.read()) {
    yield rows;
    const text = decoder.decode(bytes, { stream: true });
    if (NOT_TEXT.test(text.slice(0, 200))) {
      throw new OperatorError(`${part.name} is not UTF-8 text. Save it as "CSV UTF-8" or XLSX.`);
    }
    rows = splitter.take(text, false);
    if (splitter.pending.length > LONGEST_LINE) {
      throw new OperatorError(`${part.name} is not a table: it has a line of over 1 MB.`);
    }
  }
  yield rows.concat(splitter.take(`${decoder.decode()}\n`, true));
}
