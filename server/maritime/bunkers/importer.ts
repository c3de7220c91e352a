import { basename } from 'node:path';
import { formatDay } from '../../../domain/format';
import { countOf } from '../../../domain/text';
import { OperatorError } from '../../core/errors';
import type { Importer } from '../../core/imports';
import { readTables, SPELLING_OPTIONS, spellingFrom } from '../../core/tables';
import { dayOf } from '../layers/zone';
import { loadPorts, type PortDirectory } from '../ports/directory';
import { dateOption } from '../sources/limits';
import { portFinder } from './portNames';
import { keyOf, type PriceEntry, savePrices, SPOT } from './queries';
import { LAYOUT, readPrices } from './readPrices';

const EXPECTED =
  'It needs the columns Port, Date, Grade and Price in USD/t, or a column for each grade.';

function summarise(entries: PriceEntry[]): string {
  const spot = entries.filter(({ month }) => month === SPOT).length;
  const ports = new Set(entries.map(({ locode }) => locode)).size;
  const latest = entries.reduce((day, { date }) => (date > day ? date : day), '');
  return (
    `Stored ${countOf(spot, 'spot price')} and ${countOf(entries.length - spot, 'forward price')} ` +
    `for ${countOf(ports, 'port')}. The latest is dated ${formatDay(latest)}.`
  );
}

/** A server passes its own `ports`, which a command has to load. */
export const createBunkerImporter = (ports?: PortDirectory): Importer => ({
  options: {
    source: "who published the prices; otherwise the file's name is shown",
    date: 'the date of the prices, when the file has no such column',
    ...SPELLING_OPTIONS,
  },
  async run(files, context) {
    const { db, options, refusals } = context;
    const now = context.now();
    const givenDate = dateOption(options.date, now);
    const date = givenDate === undefined ? undefined : dayOf(givenDate);
    const findPorts = portFinder(ports ?? (await loadPorts(context)));
    const entries = new Map<string, PriceEntry>();
    const notes: string[] = [];

    for (const file of files) {
      const name = basename(file);
      const reading = { findPorts, now, date, source: options.source ?? name };
      let count = 0;
      context.progress(`Reading ${name}`);
      for await (const table of readTables(file, LAYOUT, { spelling: spellingFrom(options) })) {
        const { prices, ignored } = await readPrices(table, reading, refusals);
        if (ignored.length > 0) notes.push(`${table.name}: ignored columns: ${ignored.join(', ')}`);
        count += prices.length;
        for (const { line, entry } of prices) {
          const earlier = entries.get(keyOf(entry)) ?? entry;
          if (earlier.priceUsdT === entry.priceUsdT) entries.set(keyOf(entry), entry);
          else refusals.add('a different price came earlier', table.name, line, keyOf(entry));
        }
      }
      if (count === 0)
        throw new OperatorError([`${name} holds no usable price.`, EXPECTED, ...notes].join(' '));
    }

    await savePrices(db, [...entries.values()]);
    return [summarise([...entries.values()]), ...notes];
  },
});
