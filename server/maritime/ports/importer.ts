import { basename } from 'node:path';
import { countOf, formatNumber } from '../../../domain/text';
import { inTransaction } from '../../core/database';
import { OperatorError } from '../../core/errors';
import type { Importer, Refusals } from '../../core/imports';
import { notifyServers } from '../../core/signals';
import { SPELLING_OPTIONS } from '../../core/tables';
import { loadPorts, PORTS_CHANGED } from './directory';
import { queueAreaLearning } from './learning';
import { PortMerger } from './merging';
import { type ListedPort, readPortFile } from './portFiles';
import { lockPorts, storeImportedPorts } from './queries';

function mergeFile(merger: PortMerger, name: string, listed: ListedPort[], refusals: Refusals) {
  const counts = { added: 0, merged: 0, skipped: 0 };
  // A port should be made from the row that has its code, so those rows go first.
  for (const port of listed.toSorted((a, b) => Number(!a.code) - Number(!b.code))) {
    const outcome = merger.take(port);
    if (typeof outcome === 'string') counts[outcome]++;
    else refusals.add(outcome.refused, port.file, port.line, port.names[0]);
  }
  const { added, merged } = counts;
  if (added + merged === 0) {
    throw new OperatorError(`${name} holds no port that can be used. Nothing was changed.`);
  }
  const read = countOf(added + merged, 'port');
  return `${name}: read ${read}; ${formatNumber(added)} new, ${formatNumber(merged)} already known.`;
}

export const portImporter: Importer = {
  options: { decimal: SPELLING_OPTIONS.decimal },
  run: (files, context) =>
    inTransaction(context.db, async tx => {
      await lockPorts(tx);
      const merger = new PortMerger(await loadPorts({ ...context, db: tx }));
      const summary: string[] = [];
      for (const file of files) {
        context.progress(`Reading ${basename(file)}`);
        const listed = await readPortFile(file, context, summary);
        summary.push(mergeFile(merger, basename(file), listed, context.refusals));
      }
      await storeImportedPorts(tx, [...merger.changed]);
      await queueAreaLearning(tx);
      await notifyServers(tx, { topic: PORTS_CHANGED });
      return summary;
    }),
};
