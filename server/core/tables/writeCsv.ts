import { stringify } from 'csv-stringify/sync';
import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';
import { guard } from './formulas';
import { streamInSlices } from '../timeSlices';

export type CsvColumn<Item> = [
  heading: string,
  cell: (item: Item) => string | number | null | undefined,
];

/** The items, or batches of them that are made as they are written. */
type Items<Item> = readonly Item[] | AsyncIterable<Item[]>;

const toLines = (rows: unknown[][]) =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: guard },
  });

/** CSV that Excel opens as UTF-8, in pieces. */
export async function* writeCsv<Item>(columns: CsvColumn<Item>[], items: Items<Item>) {
  yield `\uFEFF${toLines([columns.map(([heading]) => heading)])}`;
  const cellsOf = (item: Item) => columns.map(([, cell]) => cell(item));
  for await (const batch of Symbol.asyncIterator in items ? items : [items]) {
    for await (const lines of streamInSlices(batch, item => toLines([cellsOf(item)])))
      yield lines.join('');
  }
}

/** Answers a route that `gives: 'text/csv'`. The file is saved as `name` with ".csv". */
export async function sendCsv<Item>(
  response: Response,
  name: string,
  columns: CsvColumn<Item>[],
  items: Items<Item>,
): Promise<void> {
  response.attachment(`${name.replace(/[\\/:*?"<>|\p{Cc}]+/gu, '-')}.csv`);
  await pipeline(writeCsv(columns, items), response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
