import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import axios from 'axios';
import type { BaseMap, MapProvider } from '../../domain/map/baseMaps';
import { SECOND } from '../../domain/time';

// A client of its own, which never holds our token.
const outside = axios.create({ timeout: 8 * SECOND });

interface TileSet {
  tiles?: string[];
  minzoom?: number;
}

/** Rejects when the source refuses its first tile. A set that covers one region may lack it. */
async function tryTile(source: SourceSpecification): Promise<void> {
  if (source.type !== 'vector' && source.type !== 'raster') return;
  const { tiles = [], minzoom = 0 } = source.url
    ? (await outside.get<TileSet>(source.url)).data
    : source;
  const address = tiles[0].replace('{z}', String(minzoom)).replace(/\{[xy]\}/g, '0');
  await outside.get(address.replace('{ratio}', ''), {
    responseType: 'arraybuffer',
    validateStatus: status => status < 300 || status === 404,
  });
}

const styleOfTiles = (address: string): StyleSpecification => ({
  version: 8,
  sources: { imagery: { type: 'raster', tiles: [address], tileSize: 256 } },
  layers: [{ id: 'imagery', type: 'raster', source: 'imagery' }],
});

async function styleFor(provider: MapProvider, baseMap: BaseMap) {
  const { styleUrl, darkStyleUrl, satelliteTilesUrl } = provider;
  const address = { light: styleUrl, dark: darkStyleUrl, satellite: satelliteTilesUrl }[baseMap];
  if (!address) return undefined;
  if (baseMap === 'satellite') return styleOfTiles(address);
  return (await outside.get<StyleSpecification>(address)).data;
}

/** The provider's style for a base map, if one is set and it serves its tiles. */
export async function workingProviderStyle(provider: MapProvider, baseMap: BaseMap) {
  try {
    const style = await styleFor(provider, baseMap);
    if (!Array.isArray(style?.layers)) return undefined;
    await Promise.all(Object.values(style.sources).map(tryTile));
    return style;
  } catch {
    return undefined;
  }
}
