import type { Field } from '../../../domain/fields';
import {
  IDENTIFYING_HEADINGS,
  MOST_SHEET_ROWS,
  type PreviewQuery,
  type SheetPreview,
  type SheetProblem,
  TOO_MANY_ROWS,
} from '../../../domain/sheets';
import { invalid, tooLarge } from '../../core/errors';
import {
  cellText,
  firstRows,
  type Layout,
  readSheets,
  type Row,
  type Sheet,
  type Source,
  Table,
} from '../../core/tables';
import { describeRequired, findHeader } from '../../core/tables/header';
import { BadCell } from '../../core/tables/row';
import { cellReader, planFields } from './columns';
import { type Entry, NAMING_COLUMNS, namingsIn } from './entries';

export interface SheetContent extends Omit<SheetPreview, 'rows'> {
  entries: Entry[];
}

const LAYOUTS: Record<PreviewQuery['type'], Layout<string>> = {
  vessel: { columns: IDENTIFYING_HEADINGS.vessel, required: [['imo', 'mmsi', 'name']] },
  port: { columns: IDENTIFYING_HEADINGS.port, required: [['locode', 'name']] },
};

async function gather(batches: AsyncIterable<Entry[]>): Promise<Entry[]> {
  let entries: Entry[] = [];
  for await (const batch of batches) {
    entries = entries.concat(batch);
    if (entries.length > MOST_SHEET_ROWS) throw tooLarge(TOO_MANY_ROWS);
  }
  return entries;
}

async function readHeaded(table: Table<string>, known: Field[], query: PreviewQuery) {
  const columns = table.otherPlaces.map(place => ({ place, heading: table.headings[place] }));
  const fields = planFields(columns, known, query);
  const readers = fields.map(cellReader);
  const naming = NAMING_COLUMNS.filter(column => table.has(column));
  const problems: SheetProblem[] = [];

  function readRow(row: Row<string>): Entry {
    const bad: SheetProblem[] = [];
    function orNull<Value>(read: (row: Row<string>) => Value): Value | null {
      try {
        return read(row);
      } catch (thrown) {
        if (!(thrown instanceof BadCell)) throw thrown;
        const message = `"${thrown.text.slice(0, 60)}" ${thrown.problem}`;
        bad.push({ row: row.line, column: thrown.heading, message });
        return null;
      }
    }
    const names = naming.map(column => [column, orNull(() => row.text(column))]);
    const values = readers.map(orNull);
    problems.push(...bad);
    return { row: row.line, naming: Object.fromEntries(names), values };
  }

  const add = (cause: string, _file: string, row: number) =>
    problems.push({ row, column: null, message: `Left out, because ${cause}` });
  const entries = await gather(table.read(readRow, { add }));
  return { columns, fields, entries, problems, notes: [] } satisfies SheetContent;
}

async function readBare(sheet: Sheet, { type }: PreviewQuery): Promise<SheetContent> {
  let wideRows = 0;
  async function* batches() {
    for await (const rows of sheet.batches()) {
      wideRows += rows.filter(({ cells }) => cells.length > 1).length;
      yield rows.flatMap(({ line, cells }) =>
        cells
          .flatMap(cell => namingsIn(cellText(cell), type))
          .map(naming => ({ row: line, naming, values: [] })),
      );
    }
  }
  const entries = await gather(batches());
  const note = `No header row has ${describeRequired(LAYOUTS[type])}, so every cell was read as a ${type}. Add one to fill fields.`;
  return { columns: [], fields: [], entries, problems: [], notes: wideRows > 1 ? [note] : [] };
}

/** Reads the first sheet that has a header or, when none has, the first as a bare list. */
export async function readSheet(source: Source, known: Field[], query: PreviewQuery) {
  const layout = LAYOUTS[query.type];
  const sheets = [];
  for await (const sheet of readSheets(source)) {
    const rows = await firstRows(sheet);
    if (rows.length > 0) sheets.push({ sheet, header: findHeader(rows, layout) });
  }
  const chosen = sheets.find(({ header }) => header) ?? sheets.at(0);
  if (!chosen) throw invalid(`${query.fileName} is empty.`);

  const { sheet, header } = chosen;
  const { dates, decimal } = query;
  const content: SheetContent = header
    ? await readHeaded(new Table(sheet, header, { dates, decimal }), known, query)
    : await readBare(sheet, query);
  if (content.entries.length + content.problems.length === 0) {
    throw invalid(`${query.fileName} names no ${query.type}`);
  }
  if (sheets.length > 1)
    content.notes.push(`Only ${sheet.name} was read, and not the other sheets.`);
  return content;
}
