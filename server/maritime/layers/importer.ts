import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { formatDay } from '../../../domain/format';
import { isOutdated, LAYER_KINDS, type LayerKind, LAYERS } from '../../../domain/layers/kinds';
import { DAY, isoTime } from '../../../domain/time';
import { inTransaction } from '../../core/database';
import type { ImportContext, Importer } from '../../core/imports';
import { notifyServers } from '../../core/signals';
import { SPELLING_OPTIONS } from '../../core/tables';
import { checkFileSize, dateOption } from '../sources/limits';
import { LAYERS_CHANGED, saveLayer } from './queries';
import { readZones } from './reading/readZones';
import { readWeather } from './weather/readWeather';

/** A list of incidents may be current although its latest is some days old. */
const QUIET_SPELL = 30 * DAY;

/** The latest date in the data. Data that names none is as new as its import. */
function dateOfData(kind: LayerKind, times: number[], now: number): number {
  const past = times.filter(time => time <= now);
  if (past.length === 0) return now;
  const latest = past.reduce((a, b) => Math.max(a, b));
  return kind === 'piracy' && now - latest < QUIET_SPELL ? now : latest;
}

async function importLayer(kind: LayerKind, files: string[], context: ImportContext) {
  const { db, options } = context;
  const now = context.now();
  const givenDate = dateOption(options.date, now);
  for (const file of files) checkFileSize(basename(file), (await stat(file)).size);
  const { times, notes, ...content } = await (kind === 'weather'
    ? readWeather(files, context)
    : readZones(kind, files, context));

  const source = options.source ?? files.map(file => basename(file)).join(', ');
  const updatedAt = isoTime(givenDate ?? dateOfData(kind, times, now));
  await inTransaction(db, async tx => {
    await saveLayer(tx, kind, { ...content, source, edition: options.edition ?? null, updatedAt });
    await notifyServers(tx, { topic: LAYERS_CHANGED });
  });
  const age = isOutdated(kind, updatedAt, now) ? ', and is shown as outdated' : '';
  return [...notes, `${LAYERS[kind].name}: the data is dated ${formatDay(updatedAt)}${age}.`];
}

export const layerImporter = (kind: LayerKind): Importer => ({
  options: {
    source: "who published the data; otherwise the files' names are shown",
    edition: 'a circular or version number',
    date: 'the date of the data, when the file does not hold it',
    title: 'a name for areas that have none',
    ...SPELLING_OPTIONS,
  },
  run: (files, context) => importLayer(kind, files, context),
});

export const layerImporters = LAYER_KINDS.map((kind): [string, Importer] => [
  `layer:${kind}`,
  layerImporter(kind),
]);
