import { countOf, formatNumber } from '../../../domain/text';
import { inTransaction } from '../../core/database';
import { OperatorError } from '../../core/errors';
import type { ImportContext, Importer } from '../../core/imports';
import { readTables, SPELLING_OPTIONS, spellingFrom } from '../../core/tables';
import { storeRegister } from '../tracking/register';
import type { RegisterEntry } from './particulars';
import { readRegisterRow, REGISTER_LAYOUT } from './registerRow';

const MOST_UNREAD_SHOWN = 20;

/** The rows read so far, by hull. Where rows repeat an IMO, later values win. */
class Register {
  readonly entries = new Map<number, RegisterEntry>();
  readonly notes: string[] = [];
  private readonly unread = new Map<string, number>();
  rowCount = 0;

  add({ imo, entry, unread }: ReturnType<typeof readRegisterRow>) {
    this.rowCount++;
    this.entries.set(imo, Object.assign(this.entries.get(imo) ?? {}, entry));
    for (const words of unread) this.unread.set(words, (this.unread.get(words) ?? 0) + 1);
  }

  describeUnread(): string[] {
    if (this.unread.size === 0) return [];
    const commonest = [...this.unread].sort(([, a], [, b]) => b - a).slice(0, MOST_UNREAD_SHOWN);
    return [
      `${countOf(this.unread.size, 'wording')} not understood, and left unknown:`,
      ...commonest.map(([words, count]) => `  ${words} in ${countOf(count, 'row')}`),
    ];
  }
}

async function readInto(register: Register, file: string, context: ImportContext) {
  const before = register.rowCount;
  const options = { spelling: spellingFrom(context.options), notes: register.notes };
  for await (const table of readTables(file, REGISTER_LAYOUT, options)) {
    for await (const rows of table.read(readRegisterRow, context.refusals)) {
      for (const row of rows) register.add(row);
      context.progress(`${table.name}: ${countOf(register.rowCount - before, 'row')} read`);
    }
  }
  if (register.rowCount === before) {
    throw new OperatorError(`${file} has no row that can be used. Nothing was changed.`);
  }
}

export const registerImporter: Importer = {
  options: { decimal: SPELLING_OPTIONS.decimal },
  async run(files, context) {
    const register = new Register();
    for (const file of files) await readInto(register, file, context);
    const { entries, rowCount, notes } = register;
    const added = await inTransaction(context.db, tx => storeRegister(tx, entries));
    const repeats = rowCount - entries.size;
    return [
      `Read ${countOf(rowCount, 'row')}: ${countOf(entries.size, 'vessel')}, of which ${formatNumber(added)} new.`,
      ...(repeats > 0 ? [`${countOf(repeats, 'row')} repeated an IMO; later values won.`] : []),
      ...notes,
      ...register.describeUnread(),
    ];
  },
};
