import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';
import type { Transaction } from '../../core/database';

const HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
const END_OF_ROWS = -1;

/** An `integer` or a `bytea`. */
type Cell = number | Buffer;

const sizeOf = (cell: Cell) => (typeof cell === 'number' ? 4 : cell.length);

/** Inserts rows in COPY's binary form, which spares both sides the hex text of a bytea. */
export async function copyRows(tx: Transaction, target: string, rows: Cell[][]): Promise<void> {
  if (rows.length === 0) return;
  let size = HEADER.length + 2;
  for (const row of rows) size += row.reduce<number>((sum, cell) => sum + 4 + sizeOf(cell), 2);

  const data = Buffer.allocUnsafe(size);
  let offset = HEADER.copy(data);
  for (const row of rows) {
    offset = data.writeInt16BE(row.length, offset);
    for (const cell of row) {
      offset = data.writeInt32BE(sizeOf(cell), offset);
      if (typeof cell === 'number') data.writeInt32BE(cell, offset);
      else data.set(cell, offset);
      offset += sizeOf(cell);
    }
  }
  data.writeInt16BE(END_OF_ROWS, offset);
  await pipeline([data], tx.query(copyStreams.from(`COPY ${target} FROM STDIN (FORMAT binary)`)));
}
