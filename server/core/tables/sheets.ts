import { buffer } from 'node:stream/consumers';
import { isoTime, SECOND } from '../../../domain/time';
import { type Cell, type RawRow, readCsv } from './csv';
import { openParts, type Part, type Source, unreadable } from './parts';

/** The rows of one CSV file, or of one sheet of a workbook. */
export interface Sheet {
  name: string;
  /** From the start, each time it is called. Rows with nothing in them are left out. */
  batches(): AsyncIterable<RawRow[]>;
}

export const isBlank = (cell: Cell): boolean => typeof cell === 'string' && cell.trim() === '';

function sheetOf(name: string, read: () => AsyncIterable<RawRow[]> | RawRow[][]): Sheet {
  async function* batches() {
    for await (const batch of read()) {
      const rows = batch.filter(row => !row.cells.every(isBlank));
      if (rows.length > 0) yield rows;
    }
  }
  return { name, batches };
}

function workbookCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return String(value ?? '');
  // Excel keeps times as fractions of a day, which can fall a millisecond short.
  return isoTime(Math.round(value.getTime() / SECOND) * SECOND).replace('T00:00:00.000Z', '');
}

async function readWorkbook(part: Part): Promise<Sheet[]> {
  // Loaded on first use, to shorten the server's start.
  const { default: readXlsxFile } = await import('read-excel-file/node');
  try {
    const sheets = await readXlsxFile(await buffer(part.read()));
    return sheets.map(({ sheet, data }) => {
      const rows = data.map((cells, index) => ({
        line: index + 1,
        cells: cells.map(workbookCell),
      }));
      return sheetOf(sheets.length > 1 ? `${part.name} (${sheet})` : part.name, () => [rows]);
    });
  } catch (error) {
    throw unreadable(part.name, error);
  }
}

/** Every sheet in a source, as bare rows. `readTables` finds a header in them. */
export async function* readSheets(source: Source, encoding = 'utf-8'): AsyncGenerator<Sheet> {
  for await (const part of openParts(source)) {
    if (part.isWorkbook) yield* await readWorkbook(part);
    else yield sheetOf(part.name, () => readCsv(part, encoding));
  }
}
