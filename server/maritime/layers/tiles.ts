import { GeoJSONVT, type GeoJSONVTFeature } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry, Position } from 'geojson';
import { type LatLon, RADIANS, wrapDegrees } from '../../../domain/geo';
import { LAYER_TILE_MAX_ZOOM } from '../../../domain/layers/kinds';
import { boundsOf, flattenArea } from '../../core/geodata/rings';
import { type WeatherGrid, windAt } from './weather/grid';
import { type LayerData, stateOn, type Zone } from './zone';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A zone that is drawn as a dot. */
export interface Marker extends LatLon {
  zone: Zone;
}

const EXTENT = 4096;
const ARROWS_ACROSS = 12;
/** The slicer keeps every tile that it has cut, so it is made anew after this many. */
const TILES_PER_SLICER = 20_000;

/** The ring's edges, less those that only cut the area open at 180° or towards a pole. */
function outlineOf(ring: Position[]): Position[][] {
  const { west, east } = boundsOf(ring);
  const isSeam = (a: Position, b: Position) => {
    if (Math.abs(a[0] - b[0]) > 1e-6) return false;
    const toPole = Math.abs(a[1]) === 90 || Math.abs(b[1]) === 90;
    return Math.abs(wrapDegrees(a[0])) > 179.999 || (toPole && east - west > 359.999);
  };
  const lines = [[ring[0]]];
  for (let i = 1; i < ring.length; i++) {
    if (isSeam(ring[i - 1], ring[i])) lines.push([]);
    lines[lines.length - 1].push(ring[i]);
  }
  return lines.filter(line => line.length > 1);
}

function shapesOf({ geometry }: Zone, outlined: boolean): Geometry[] {
  if (geometry.type === 'Point') return [];
  const coordinates = flattenArea(geometry);
  const fill: Geometry = { type: 'MultiPolygon', coordinates };
  if (!outlined) return [fill];
  return [fill, { type: 'MultiLineString', coordinates: coordinates.flat().flatMap(outlineOf) }];
}

/** Evenly spaced at every zoom, whatever the grid's own spacing. */
function windArrows(grid: WeatherGrid, { z, x, y }: TileAddress): GeoJSONVTFeature[] {
  const offsets = Array.from({ length: ARROWS_ACROSS }, (_, i) => (i + 0.5) / ARROWS_ACROSS);
  return offsets.flatMap(down =>
    offsets.flatMap((across): GeoJSONVTFeature[] => {
      const lat = Math.atan(Math.sinh(Math.PI * (1 - (2 * (y + down)) / 2 ** z))) / RADIANS;
      const wind = windAt(grid, { lat, lon: ((x + across) / 2 ** z) * 360 - 180 });
      if (!wind?.kn) return [];
      const place: [number, number] = [Math.round(across * EXTENT), Math.round(down * EXTENT)];
      return [{ type: 1, geometry: [place], tags: wind }];
    }),
  );
}

/** Cuts vector tiles with the source layers `zones` and `wind`, shaded for a given day. */
export function createTiler({ zones, grid }: LayerData, markers: Marker[], outlined: boolean) {
  const drawn = (zone: Zone, geometry: Geometry): Feature => ({
    type: 'Feature',
    geometry,
    properties: { zone },
  });

  function createSlicer() {
    const features = [
      ...zones.flatMap(zone => shapesOf(zone, outlined).map(shape => drawn(zone, shape))),
      ...markers.map(at => drawn(at.zone, { type: 'Point', coordinates: [at.lon, at.lat] })),
    ];
    return new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: LAYER_TILE_MAX_ZOOM, extent: EXTENT, indexMaxZoom: 6, indexMaxPoints: 20_000 },
    );
  }

  let slicer = createSlicer();
  let cut = 0;

  return (address: TileAddress, day: string): Uint8Array => {
    if (++cut % TILES_PER_SLICER === 0) slicer = createSlicer();
    const features = (slicer.getTile(address.z, address.x, address.y)?.features ?? []).map(
      feature => ({ ...feature, tags: { shade: stateOn(feature.tags?.zone, day).shade } }),
    );
    return fromGeojsonVt(
      { zones: { features }, wind: { features: grid ? windArrows(grid, address) : [] } },
      { version: 2, extent: EXTENT },
    );
  };
}
