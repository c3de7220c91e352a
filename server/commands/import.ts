import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { formatNumber } from '../../domain/text';
import { SECOND } from '../../domain/time';
import { OperatorError } from '../core/errors';
import { type Importer, Refusals } from '../core/imports';
import { createBunkerImporter } from '../maritime/bunkers/importer';
import { aisImporter } from '../maritime/history/importer';
import { layerImporters } from '../maritime/layers/importer';
import { portAreaImporter } from '../maritime/ports/areaImporter';
import { portImporter } from '../maritime/ports/importer';
import { registerImporter } from '../maritime/vessels/importer';
import { type Command, fromCallersFolder, withDatabase } from './command';

const IMPORTERS = new Map<string, Importer>([
  ['ais', aisImporter],
  ['vessels', registerImporter],
  ['ports', portImporter],
  ['port-areas', portAreaImporter],
  ['bunkers', createBunkerImporter()],
  ...layerImporters,
]);

function describeKind(kind: string, { options = {} }: Importer): string {
  const lines = Object.entries(options).map(([name, help]) => `\n      --${name}  ${help}`);
  return `  ${kind}${lines.join('')}`;
}

function readArguments(kind: string, importer: Importer, args: string[]) {
  const names = Object.keys(importer.options ?? {});
  const options = Object.fromEntries(names.map(name => [name, { type: 'string' as const }]));
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch {
    throw new OperatorError(`Check the options. This kind takes:\n${describeKind(kind, importer)}`);
  }
}

function findFile(name: string): string {
  const path = fromCallersFolder(name);
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new OperatorError(`There is no file at ${name}. Nothing was changed.`);
  }
  return path;
}

function progressPrinter() {
  let shownAt = 0;
  return (message: string) => {
    if (Date.now() - shownAt < SECOND) return;
    shownAt = Date.now();
    console.error(message);
  };
}

function printRefusals({ causes }: Refusals) {
  if (causes.size === 0) console.log('Nothing was refused.');
  for (const [cause, { count, places }] of causes) {
    console.log(`Refused ${formatNumber(count)}: ${cause}`);
    for (const place of places) console.log(`  ${place}`);
    if (count > places.length) console.log(`  and ${formatNumber(count - places.length)} more`);
  }
}

export const importCommand: Command = {
  usage: 'import KIND FILE...',
  async run([kind, ...args]) {
    const importer = IMPORTERS.get(kind);
    const given = importer && readArguments(kind, importer, args);
    if (!importer || !given?.positionals.length) {
      const kinds = [...IMPORTERS].map(entry => describeKind(...entry)).join('\n');
      throw new OperatorError(`Usage: npm run import -- KIND FILE...\nKinds:\n${kinds}`);
    }
    const files = given.positionals.map(findFile);
    const refusals = new Refusals();
    const context = { now: Date.now, options: given.values, refusals, progress: progressPrinter() };
    await withDatabase(async storage => {
      const summary = await importer.run(files, { ...storage, ...context }).catch(error => {
        if (refusals.causes.size > 0) printRefusals(refusals);
        throw error;
      });
      console.log(summary.join('\n'));
      printRefusals(refusals);
    });
  },
};
