import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { GeoJSON } from 'geojson';
import { gzipSync } from 'node:zlib';
import { LAND_MAX_ZOOM } from '../../../domain/map/baseMaps';
import type { Geography } from './geography';
import { readPlaceNames } from './placeNames';
import { pyramid } from './pyramid';

const EXTENT = 8192;
const TILING = { extent: EXTENT, maxZoom: LAND_MAX_ZOOM, tolerance: 12, buffer: 64 };
/** Open sea and unbroken land make thousands of equal tiles, all of them this small. */
const REPEATED_BYTES = 200;

const WHOLE_TILE: GeoJSONVTTile = {
  features: [
    {
      type: 3,
      tags: {},
      geometry: [
        [
          [0, 0],
          [EXTENT, 0],
          [EXTENT, EXTENT],
          [0, EXTENT],
          [0, 0],
        ],
      ],
    },
  ],
};

/** Every tile, gzipped, in the pyramid's order. A feature with `fromZoom` waits for that zoom. */
function cutTiles(layers: Record<string, GeoJSON>, everywhere: Record<string, GeoJSONVTTile> = {}) {
  const indexes = Object.entries(layers).map(
    ([name, content]) => [name, new GeoJSONVT(content, TILING)] as const,
  );
  const repeated = new Map<string, Buffer>();
  return pyramid(LAND_MAX_ZOOM).map(({ z, x, y }) => {
    const content = { ...everywhere };
    for (const [name, index] of indexes) {
      const features = index
        .getTile(z, x, y)
        ?.features.filter(({ tags }) => z >= (tags?.fromZoom ?? 0));
      if (features?.length) content[name] = { features };
    }
    const tile = fromGeojsonVt(content, { version: 2, extent: EXTENT });
    if (tile.length > REPEATED_BYTES) return gzipSync(tile);
    const packed = repeated.get(tile.join()) ?? gzipSync(tile);
    repeated.set(tile.join(), packed);
    return packed;
  });
}

export const cutLandTiles = (geography: Geography): Buffer[] =>
  cutTiles(geography, { sea: WHOLE_TILE });
export const cutPlaceTiles = (): Buffer[] => cutTiles(readPlaceNames());
