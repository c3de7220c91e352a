import type { LatLon } from '../../../domain/geo';
import { MINOR_RANK, type Port } from '../../../domain/ports/port';
import type { Db } from '../../core/database';
import { notFound } from '../../core/errors';
import type { Core } from '../../core/services';
import type { Area } from './area';
import { builtIn, minorPort } from './builtIn';
import { PortCatalogue } from './catalogue';
import { type ImportedPort, listAreas, listImportedPorts, type StoredArea } from './queries';
import { openShore, type Shore } from './shore';
import { PortWaters } from './waters';

/** The signal that ports or their areas have changed in the database. */
export const PORTS_CHANGED = 'ports';

/** The reach of the approximate area round a port's listed point, by rank. */
const RADIUS_NM = [7, 7, 5, 3];
const TERMINAL_RADIUS_NM = 2;

export interface PortDirectory {
  /**
   * Largest first. The same array until the ports change, so that an index over it can be cached
   * by identity.
   */
  all(): readonly Port[];
  /** By any of its codes, in any letter case, with or without a space. */
  find(code: string): Port | undefined;
  /** By name or code, best match first. */
  search(text: string): Port[];
  nearest(point: LatLon, count: number, accept?: (port: Port) => boolean): Port[];
  /** Nearest first. */
  within(point: LatLon, nm: number): Port[];
  /** The same object until the ports or their areas change. */
  areas(): PortWaters;
}

export function requirePort(ports: PortDirectory, code: string): Port {
  const port = ports.find(code);
  if (!port) throw notFound('Port');
  return port;
}

function withImported(ports: Port[], imported: ImportedPort[]): Port[] {
  const merged = new Map(ports.map(port => [port.locode, port]));
  const owners = new Map(ports.flatMap(port => port.aliasCodes.map(code => [code, port.locode])));
  for (const entry of imported) {
    const known = merged.get(owners.get(entry.locode) ?? entry.locode);
    const port = known ?? { ...minorPort(entry.locode, entry.name, entry), ...entry };
    merged.set(port.locode, {
      ...port,
      ...(port.rank === MINOR_RANK && { lat: entry.lat, lon: entry.lon }),
      aliasCodes: [...new Set([...port.aliasCodes, ...entry.aliasCodes])],
      aliasNames: [...new Set([...port.aliasNames, ...entry.aliasNames])],
    });
  }
  return [...merged.values()];
}

function areasOf(catalogue: PortCatalogue, stored: StoredArea[]): Area[] {
  const listedPoints = catalogue.ports.map(({ locode, lat, lon, parentLocode, rank }) => {
    const radiusNm = parentLocode ? TERMINAL_RADIUS_NM : RADIUS_NM[rank - 1];
    return { locode, lat, lon, radiusNm, kind: 'mixed' as const };
  });
  const circles = [...listedPoints, ...builtIn().centres].map(circle => ({
    ...circle,
    source: 'approximate' as const,
  }));
  return [...circles, ...stored].flatMap(({ locode, ...area }) => {
    const port = catalogue.find(locode);
    return port ? { ...area, port } : [];
  });
}

/** The built-in ports, with any that were imported and any stored areas. */
export function createDirectory(
  shore: Shore,
  imported: ImportedPort[] = [],
  stored: StoredArea[] = [],
): PortDirectory {
  const catalogue = new PortCatalogue(withImported(builtIn().ports, imported));
  const areas = new PortWaters(areasOf(catalogue, stored), shore);
  return {
    all: () => catalogue.ports,
    find: code => catalogue.find(code),
    search: text => catalogue.search(text),
    nearest: (point, count, accept) => catalogue.nearest(point, count, accept),
    within: (point, nm) => catalogue.within(point, nm),
    areas: () => areas,
  };
}

const readDirectory = async (db: Db, shore: Shore) =>
  createDirectory(shore, await listImportedPorts(db), await listAreas(db));

/** The ports as they stand now, for a command. */
export const loadPorts = async (storage: { db: Db; settings: { CACHE_DIR: string } }) =>
  readDirectory(storage.db, await openShore(storage.settings.CACHE_DIR));

/** The ports for a server, which follow every import. */
export async function openPorts({ db, settings, signals }: Core): Promise<PortDirectory> {
  const shore = await openShore(settings.CACHE_DIR);
  let current: PortDirectory;
  let latestReading = 0;
  async function reload() {
    const reading = ++latestReading;
    const directory = await readDirectory(db, shore);
    if (reading === latestReading || !current) current = directory;
  }
  signals.on(PORTS_CHANGED, reload);
  await reload();
  return {
    all: () => current.all(),
    find: code => current.find(code),
    search: text => current.search(text),
    nearest: (point, count, accept) => current.nearest(point, count, accept),
    within: (point, nm) => current.within(point, nm),
    areas: () => current.areas(),
  };
}
