import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';

export type CsvColumn<Item> = [
  heading: string,
  cell: (item: Item) => string | number | null | undefined,
];

const ROWS_PER_TURN = 500;

// Text that a spreadsheet would run gets a leading apostrophe. It does so after a semicolon or tab
// too, where a spreadsheet set to that separator begins a new cell.
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;
const guard = (text: string) => text.replace(FORMULA_START, "$1'");

const toLines = (rows: unknown[][]) =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: guard },
  });

/** CSV that Excel opens as UTF-8, in pieces, between which other requests get their turn. */
export async function* writeCsv<Item>(columns: CsvColumn<Item>[], items: readonly Item[]) {
  yield `\uFEFF${toLines([columns.map(([heading]) => heading)])}`;
  for (let at = 0; at < items.length; at += ROWS_PER_TURN) {
    const some = items.slice(at, at + ROWS_PER_TURN);
    yield toLines(some.map(item => columns.map(([, cell]) => cell(item))));
    await nextTurn();
  }
}

/** Answers a route that `gives: 'text/csv'`. The file is saved as `name` with ".csv". */
export async function sendCsv<Item>(
  response: Response,
  name: string,
  columns: CsvColumn<Item>[],
  items: readonly Item[],
): Promise<void> {
  response.attachment(`${name.replace(/[\\/:*?"<>|\p{Cc}]+/gu, '-')}.csv`);
  await pipeline(writeCsv(columns, items), response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
