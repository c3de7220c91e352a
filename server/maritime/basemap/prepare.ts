import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Log } from '../../core/log';

/** Raise it whenever the tiles' content changes. */
const EDITION = 2;

export const TILE_SETS = ['land', 'places', 'satellite', 'satellite-land'] as const;
export type Basemap = Record<(typeof TILE_SETS)[number], Buffer[]>;

const fileIn = (cacheDir: string) => join(cacheDir, `basemap-${EDITION}.bin`);

/** Cuts every tile once, so that a server only has to read them. */
export async function prepareBasemap(cacheDir: string, log: Pick<Log, 'info'>): Promise<void> {
  if (existsSync(fileIn(cacheDir))) return;
  log.info('Drawing the base map, which is done once');
  const { readGeography } = await import('./geography');
  const { cutLandTiles, cutPlaceTiles } = await import('./vectorTiles');
  const { cutSatelliteTiles } = await import('./satellite');
  const geography = readGeography();
  const basemap: Basemap = {
    land: cutLandTiles(geography),
    places: cutPlaceTiles(),
    ...(await cutSatelliteTiles(geography.land)),
  };
  const unfinished = join(cacheDir, randomUUID());
  await mkdir(cacheDir, { recursive: true });
  await writeFile(unfinished, serialize(basemap));
  await rename(unfinished, fileIn(cacheDir));
}

export async function openBasemap(cacheDir: string, log: Pick<Log, 'info'>): Promise<Basemap> {
  await prepareBasemap(cacheDir, log);
  return deserialize(await readFile(fileIn(cacheDir)));
}
