import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { groupBy } from '../../../domain/groupBy';
import { countOf } from '../../../domain/text';
import { inTransaction } from '../../core/database';
import { OperatorError } from '../../core/errors';
import { readFeatures } from '../../core/geodata/readFeatures';
import type { ImportContext, Importer, Refusals } from '../../core/imports';
import { notifyServers } from '../../core/signals';
import { BadRow } from '../../core/tables';
import { type AreaDefaults, kindIn, readArea } from './areaFiles';
import { loadPorts, type PortDirectory, PORTS_CHANGED } from './directory';
import { lockPorts, type StoredArea, storeImportedAreas } from './queries';

function readOptions(ports: PortDirectory, options: ImportContext['options']): AreaDefaults {
  const port = options.port ? ports.find(options.port) : undefined;
  const kind = options.kind ? kindIn(options.kind) : undefined;
  if (options.port && !port) throw new OperatorError(`No port has the code ${options.port}.`);
  if (options.kind && !kind) throw new OperatorError('--kind takes berth, anchorage or mixed.');
  return { port, kind };
}

async function readAreas(
  file: string,
  ports: PortDirectory,
  defaults: AreaDefaults,
  refusals: Refusals,
): Promise<StoredArea[]> {
  const fileName = basename(file);
  const areas: StoredArea[] = [];
  for (const feature of await readFeatures(await readFile(file), fileName)) {
    try {
      areas.push({ ...readArea(ports, feature, defaults), fileName });
    } catch (thrown) {
      if (!(thrown instanceof BadRow)) throw thrown;
      refusals.add(thrown.reason, fileName, feature.number, thrown.detail);
    }
  }
  if (areas.length > 0) return areas;
  throw new OperatorError(`${fileName} holds no area that can be used. Nothing was changed.`);
}

function summarise(ports: PortDirectory, areas: StoredArea[]): string[] {
  const lines = [...groupBy(areas, area => area.locode)].map(([locode, own]) => {
    const kinds = [...groupBy(own, area => area.kind)];
    const counts = kinds.map(([kind, { length }]) => countOf(length, `${kind} area`));
    return `  ${ports.find(locode)?.name} (${locode}): ${counts.join(', ')}`;
  });
  if (areas.some(area => area.kind === 'mixed')) {
    lines.push('In a mixed area, status and distance from shore tell berth from anchorage.');
  }
  return [`Read ${countOf(areas.length, 'area')}.`, ...lines];
}

export const portAreaImporter: Importer = {
  options: {
    kind: 'berth, anchorage or mixed, for areas that do not say',
    port: 'the code of the port, for areas that give none',
  },
  async run(files, context) {
    const ports = await loadPorts(context);
    const defaults = readOptions(ports, context.options);
    let areas: StoredArea[] = [];
    for (const file of files) {
      context.progress(`Reading ${basename(file)}`);
      areas = areas.concat(await readAreas(file, ports, defaults, context.refusals));
    }
    await inTransaction(context.db, async tx => {
      await lockPorts(tx);
      await storeImportedAreas(tx, areas);
      await notifyServers(tx, { topic: PORTS_CHANGED });
    });
    return summarise(ports, areas);
  },
};
