import { OperatorError } from '../../core/errors';
import { sha256 } from '../../core/http/access';
import type { Importer } from '../../core/imports';
import { createBunkerImporter } from '../bunkers/importer';
import { layerImporters } from '../layers/importer';
import { registerImporter } from '../vessels/importer';

export interface DailySource {
  kind: string;
  importer: Importer;
  /** Read together, like the files of one command. */
  addresses: URL[];
  digest: string;
}

const withoutPrefix = (kind: string) => kind.replace(/^layer:/, '');

const IMPORTERS = new Map<string, Importer>([
  ...layerImporters.map(([kind, importer]) => [withoutPrefix(kind), importer] as const),
  ['bunkers', createBunkerImporter()],
  ['vessels', registerImporter],
]);

function parseEntry(entry: string, place: number) {
  const [, name = '', address = ''] = /^([\w:]+)\s*=\s*(https?:\/\/.+)$/i.exec(entry) ?? [];
  const kind = withoutPrefix(name.toLowerCase());
  if (IMPORTERS.has(kind) && URL.canParse(address)) return { kind, address: new URL(address) };
  throw new OperatorError(
    `Check the settings:\n  DAILY_SOURCES entry ${place + 1} must look like kind=https://host/file, ` +
      `with any comma in the address written as %2C. The kinds are ${[...IMPORTERS.keys()].join(', ')}`,
  );
}

export function parseDailySources(setting: string[]): DailySource[] {
  const entries = setting.map(parseEntry);
  return [...IMPORTERS].flatMap(([kind, importer]) => {
    const addresses = entries.filter(entry => entry.kind === kind).map(entry => entry.address);
    const digest = sha256(addresses.join(' ')).toString('hex');
    return addresses.length > 0 ? { kind, importer, addresses, digest } : [];
  });
}

export const hostsOf = ({ addresses }: DailySource): string =>
  [...new Set(addresses.map(address => address.hostname))].join(', ');
